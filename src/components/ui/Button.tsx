import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, sizes, space } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useSinglePress } from './useSinglePress';

const LOOKS = {
  primary: { fill: colors.primary, edge: colors.primary, ink: colors.textInverse },
  secondary: { fill: colors.surface, edge: colors.primary, ink: colors.primary },
  danger: { fill: colors.surface, edge: colors.error, ink: colors.error },
  quiet: { fill: 'transparent', edge: 'transparent', ink: colors.primary },
};

export interface ButtonProps {
  label: string;
  /** If it returns a promise, the button is busy until that settles. */
  onPress: () => unknown;
  variant?: keyof typeof LOOKS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  compact?: boolean;
  /** Shares the width of a row with its neighbours. */
  grow?: boolean;
  /** The spoken name, where the label alone is ambiguous. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button(props: ButtonProps) {
  const { label, variant = 'primary', icon, disabled, compact, grow } = props;
  const { press, running } = useSinglePress(props.onPress);
  const busy = props.busy || running;
  const { fill, edge, ink } = LOOKS[variant];
  return (
    <Touchable
      aria-label={props['aria-label'] ?? label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => !props.busy && press()}
      testID={props.testID}
      style={[
        styles.button,
        { backgroundColor: fill, borderColor: edge },
        compact && styles.compact,
        grow && styles.grow,
        disabled && styles.disabled,
        props.style,
      ]}
    >
      {busy ? <ActivityIndicator color={ink} aria-hidden /> : icon && <Icon name={icon} color={ink} />}
      <Text variant={compact ? 'label' : 'heading'} color={ink} center style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** The small button that a section, callout or empty state offers. */
export type Action = Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'aria-label'>;

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1.5,
  },
  compact: { minHeight: sizes.touch, minWidth: sizes.touch, paddingHorizontal: space.sm + space.xs },
  grow: { flexGrow: 1, flexShrink: 1 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
