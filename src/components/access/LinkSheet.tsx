import qrcode from 'qrcode-generator';
import { useMemo } from 'react';
import { Platform, Share, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { PersonalLink } from '../../../domain';
import { colors } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import { Button, Callout, Sheet, Text } from '../ui';
import { CopyButton } from './CopyButton';

const QR_SIZE = 200;
/** The blank modules that a scanner needs around the code. */
const QUIET = 4;
const LOOPBACK = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])[:/]/;

function qrDrawing(text: string): { side: number; path: string } {
  const code = qrcode(0, 'M');
  code.addData(text);
  code.make();
  const count = code.getModuleCount();
  let path = '';
  for (let row = 0; row < count; row++)
    for (let column = 0; column < count; column++)
      if (code.isDark(row, column)) path += `M${column + QUIET} ${row + QUIET}h1v1h-1z`;
  return { side: count + 2 * QUIET, path };
}

interface Props {
  name: string;
  link: PersonalLink;
  onClose: () => void;
}

export function LinkSheet({ name, link: { url, expiresAt }, onClose }: Props) {
  const { side, path } = useMemo(() => qrDrawing(url), [url]);
  const canShare = Platform.OS !== 'web' || 'share' in navigator;
  // Closing a browser's share sheet rejects.
  const share = () => Share.share({ message: url }).catch(() => undefined);
  return (
    <Sheet
      visible
      title={`Link for ${name}`}
      onClose={onClose}
      actions={
        <>
          {canShare && <Button grow label="Share" icon="share-variant" variant="secondary" onPress={share} />}
          <CopyButton label="Copy link" text={url} />
        </>
      }
    >
      <View accessible role="img" aria-label="QR code of the personal link" style={styles.code}>
        <Svg width={QR_SIZE} height={QR_SIZE} viewBox={`0 0 ${side} ${side}`}>
          <Path d={path} fill={colors.text} />
        </Svg>
      </View>
      <Text selectable center variant="caption" testID="personal-link">
        {url}
      </Text>
      <Text tone="muted" center>
        Works once, until {formatDateTime(expiresAt)}. Whoever opens it is signed in, so give it to nobody
        else.
      </Text>
      {LOOPBACK.test(url) && (
        <Callout
          kind="warning"
          message="This address opens only on the server’s own computer. For phones, set the server’s public URL."
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ code: { alignSelf: 'center', backgroundColor: colors.surface } });
