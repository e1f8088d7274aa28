import { useEffect } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { colors, radius, shadows, sizes, space, tint } from '../../theme';
import { NOTICE_ICONS, type NoticeKind } from './Callout';
import { dismissQuestion } from './confirm';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Notice {
  kind?: NoticeKind;
  title: string;
  detail?: string;
  onPress?: () => void;
  /** For trouble that the screen itself goes on showing. */
  brief?: boolean;
}

const READING_MS = 3_000;
/** Clears the tab bar and a page's buttons. */
const BAR_ROOM = 84;

/** News that leads somewhere, such as a conflict, gets time to be read before the next piece replaces it. */
let reading: { timer: ReturnType<typeof setTimeout>; next?: Notice } | undefined;

function stopReading(): Notice | undefined {
  const next = reading?.next;
  clearTimeout(reading?.timer);
  reading = undefined;
  return next;
}

function showNext(): void {
  const next = stopReading();
  if (next) toast(next);
}

/** Shows a short notice. A tap dismisses it; trouble stays up longer. */
export function toast(notice: Notice): void {
  if (notice.onPress && reading) return void (reading.next = notice);
  if (notice.onPress) reading = { timer: setTimeout(showNext, READING_MS) };
  const calm = notice.brief ?? (notice.kind !== 'error' && notice.kind !== 'warning' && !notice.onPress);
  // At the bottom it hides neither the back button nor the banner, but a keyboard would hide it there.
  const position = Keyboard.isVisible() ? 'top' : 'bottom';
  Toast.show({ type: 'notice', props: notice, position, visibilityTime: calm ? READING_MS : 7_000 });
  AccessibilityInfo.announceForAccessibility([notice.title, notice.detail].filter(Boolean).join('. '));
}

/** Takes away the toast and answers an open question with no, as when a sign-in ends. */
export function dismissNotices(): void {
  stopReading();
  Toast.hide();
  dismissQuestion();
}

function NoticeCard({ props, isVisible, hide }: ToastConfigParams<Notice>) {
  // The library only slides a hidden toast off screen, where the keyboard and screen readers would still find it.
  if (!isVisible) return null;
  const { kind = 'info', title, detail, onPress } = props;
  return (
    <View role="alert" style={styles.frame} testID="toast">
      <Touchable
        style={styles.panel}
        onPress={() => {
          hide();
          showNext();
          onPress?.();
        }}
      >
        <View style={[styles.disc, { backgroundColor: tint(colors[kind]) }]}>
          <Icon name={NOTICE_ICONS[kind]} color={colors[kind]} />
        </View>
        <View style={styles.words}>
          <Text variant="label" tone="inverse" numberOfLines={3}>
            {title}
          </Text>
          {detail ? (
            <Text color={colors.border} numberOfLines={4}>
              {detail}
            </Text>
          ) : null}
        </View>
        {onPress && <Icon name="chevron-right" size={24} color={colors.textInverse} />}
      </Touchable>
    </View>
  );
}

const config = { notice: (params: ToastConfigParams<Notice>) => <NoticeCard {...params} /> };

/** Mount once, last at the root, inside the safe area provider. */
export function ToastHost() {
  const { top, bottom } = useSafeAreaInsets();
  useEffect(() => () => void stopReading(), []);
  return (
    <Toast
      config={config}
      type="notice"
      position="bottom"
      topOffset={top + space.sm}
      bottomOffset={bottom + BAR_ROOM}
    />
  );
}

const styles = StyleSheet.create({
  frame: { width: '92%', maxWidth: sizes.dialog },
  // Dark, since it lies over white cards.
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + space.xs,
    padding: space.sm + space.xs,
    borderRadius: radius.lg,
    backgroundColor: colors.text,
    ...shadows.floating,
  },
  disc: { padding: space.xs + 2, borderRadius: radius.pill },
  words: { flex: 1 },
});
