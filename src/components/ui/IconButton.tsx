import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, shadows, sizes } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { useSinglePress } from './useSinglePress';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  /** `filled` is the round green button; `floating` is white, for use over a map. */
  variant?: 'plain' | 'filled' | 'floating';
  color?: string;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  busy,
  disabled,
  style,
  testID,
}: Props) {
  const { press, running } = useSinglePress(onPress);
  const ink = color ?? (variant === 'filled' ? colors.textInverse : colors.primary);
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy || running}
      disabled={disabled}
      onPress={() => !busy && press()}
      testID={testID}
      style={[styles.round, styles[variant], disabled && styles.disabled, style]}
    >
      {busy || running ? (
        <ActivityIndicator color={ink} aria-hidden />
      ) : (
        <Icon name={icon} size={24} color={ink} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  round: {
    width: sizes.control,
    height: sizes.control,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: { width: sizes.touch, height: sizes.touch },
  filled: { backgroundColor: colors.primary },
  floating: { backgroundColor: colors.surface, ...shadows.floating },
  disabled: { opacity: 0.35 },
});
