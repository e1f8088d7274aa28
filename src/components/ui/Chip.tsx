import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, sizes, space } from '../../theme';
import { formatAmount } from '../../utils/format';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  /** A checkbox when `selected` is given, else a button. A chip that opens a picker is a button either way. */
  role?: 'button' | 'checkbox' | 'radio';
  icon?: IconName;
  count?: number;
  invalid?: boolean;
  disabled?: boolean;
  testID?: string;
}

export function Chip({
  label,
  onPress,
  selected,
  icon,
  count,
  invalid,
  disabled,
  testID,
  ...rest
}: ChipProps) {
  const role = rest.role ?? (selected === undefined ? 'button' : 'checkbox');
  const ink = selected ? colors.textInverse : colors.text;
  return (
    <Touchable
      role={role}
      aria-label={count === undefined ? label : `${label} ${count}`}
      aria-checked={role === 'button' ? undefined : Boolean(selected)}
      disabled={disabled}
      onPress={onPress}
      testID={testID}
      style={[styles.target, disabled && styles.disabled]}
    >
      <View style={[styles.chip, selected && styles.selected, invalid && styles.invalid]}>
        {icon && <Icon name={icon} size={18} color={ink} />}
        <Text variant="label" color={ink} style={styles.label}>
          {label}
        </Text>
        {count !== undefined && <Text color={selected ? ink : colors.textMuted}>{formatAmount(count)}</Text>}
      </View>
    </Touchable>
  );
}

interface RowProps {
  children: ReactNode;
  /** Wraps onto more lines in place of scrolling sideways. */
  wrap?: boolean;
  /** Side padding inside the scrolling area, for a row that runs to the screen's edges. */
  inset?: number;
  label?: string;
  role?: 'group' | 'radiogroup';
  style?: StyleProp<ViewStyle>;
}

export function ChipRow({ children, wrap, inset = 0, label, role = 'group', style }: RowProps) {
  const row = (
    <View
      role={role}
      aria-label={label}
      style={[styles.row, { paddingHorizontal: inset }, wrap && [styles.wrap, style]]}
    >
      {children}
    </View>
  );
  if (wrap) return row;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroll, style]}
    >
      {row}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The pill is drawn a little smaller than what a thumb can hit.
  target: { minWidth: sizes.touch, maxWidth: '100%', paddingVertical: space.xs / 2 + 1 },
  chip: {
    minHeight: sizes.touch - 6,
    justifyContent: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs + 2,
    paddingHorizontal: space.md - 2,
    paddingVertical: space.xs,
    borderRadius: sizes.touch / 2,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  disabled: { opacity: 0.6 },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', columnGap: space.sm },
  wrap: { flexWrap: 'wrap', maxWidth: '100%' },
  scroll: { flexGrow: 0, flexShrink: 0 },
});
