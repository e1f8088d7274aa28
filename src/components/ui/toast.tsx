import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { colors, shadows, sizes, space } from '../../theme';
import { NOTICE_ICONS, type NoticeKind } from './Callout';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

interface Notice {
  kind?: NoticeKind;
  title: string;
  detail?: string;
  onPress?: () => void;
}

/** Shows a short notice at the top. A tap dismisses it; trouble stays up longer. */
export function toast(notice: Notice): void {
  const calm = notice.kind !== 'error' && notice.kind !== 'warning' && !notice.onPress;
  Toast.show({ type: 'notice', props: notice, visibilityTime: calm ? 3000 : 7000 });
  AccessibilityInfo.announceForAccessibility([notice.title, notice.detail].filter(Boolean).join('. '));
}

function NoticeCard({ props, isVisible, hide }: ToastConfigParams<Notice>) {
  // The library only slides a hidden toast off screen, where the keyboard and screen readers would still find it.
  if (!isVisible) return null;
  const { kind = 'info', title, detail, onPress } = props;
  return (
    <View role="alert" style={styles.frame} testID="toast">
      <Card
        stripe={colors[kind]}
        style={shadows.floating}
        contentStyle={styles.row}
        onPress={() => {
          hide();
          onPress?.();
        }}
      >
        <Icon name={NOTICE_ICONS[kind]} size={24} color={colors[kind]} />
        <View style={styles.words}>
          <Text variant="label">{title}</Text>
          {detail ? (
            <Text tone="muted" numberOfLines={4}>
              {detail}
            </Text>
          ) : null}
        </View>
        {onPress && <Icon name="chevron-right" />}
      </Card>
    </View>
  );
}

const config = { notice: (params: ToastConfigParams<Notice>) => <NoticeCard {...params} /> };

/** Mount once, last at the root, inside the safe area provider. */
export function ToastHost() {
  return <Toast config={config} type="notice" topOffset={useSafeAreaInsets().top + space.sm} />;
}

const styles = StyleSheet.create({
  frame: { width: '92%', maxWidth: sizes.dialog },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.sm + space.xs },
  words: { flex: 1 },
});
