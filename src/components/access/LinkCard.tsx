import qrcode from 'qrcode-generator';
import { useMemo } from 'react';
import { Platform, Share, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { PersonalLink } from '../../../domain';
import { colors, space } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import { Button, Callout, Text } from '../ui';
import { copyWithNotice } from './copy';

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

export function LinkCard({ link: { url, expiresAt } }: { link: PersonalLink }) {
  const { side, path } = useMemo(() => qrDrawing(url), [url]);
  const canShare = Platform.OS !== 'web' || 'share' in navigator;
  // Closing a browser's share sheet rejects.
  const share = () => Share.share({ message: url }).catch(() => undefined);
  return (
    <>
      <View accessible role="img" aria-label="QR code of the personal link" style={styles.code}>
        <Svg width={QR_SIZE} height={QR_SIZE} viewBox={`0 0 ${side} ${side}`}>
          <Path d={path} fill={colors.text} />
        </Svg>
      </View>
      <Text selectable center testID="personal-link">
        {url}
      </Text>
      <Text variant="caption" tone="muted" center>
        Works once, until {formatDateTime(expiresAt)}. It is shown only now.
      </Text>
      {LOOPBACK.test(url) && (
        <Callout
          kind="warning"
          message="This address opens only on the server’s own computer. For phones, start the server with --public-url."
        />
      )}
      <View style={styles.row}>
        <Button grow label="Copy link" icon="content-copy" onPress={() => copyWithNotice(url, 'Link')} />
        {canShare && <Button grow label="Share" icon="share-variant" variant="secondary" onPress={share} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  code: { alignSelf: 'center', backgroundColor: colors.surface },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
