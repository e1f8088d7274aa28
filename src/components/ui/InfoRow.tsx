import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text, type TextProps } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  /** Text, or an element such as a Badge. */
  value: ReactNode;
  tone?: TextProps['tone'];
  onPress?: () => void;
  /** Shown after the value of a pressable row, in place of the chevron. */
  icon?: IconName;
  /** Leaves out the hairline beneath. */
  last?: boolean;
  testID?: string;
}

export function InfoRow({ label, value, tone, onPress, icon = 'chevron-right', last, testID }: Props) {
  const isText = typeof value === 'string' || typeof value === 'number';
  const row = [styles.row, !last && styles.ruled];
  const content = (
    <>
      <Text tone="muted" style={styles.label}>
        {label}
      </Text>
      <View style={styles.value}>
        {isText ? (
          <Text
            variant="label"
            tone={tone ?? (onPress ? 'primary' : 'default')}
            selectable={!onPress}
            style={styles.text}
          >
            {value}
          </Text>
        ) : (
          <View>{value}</View>
        )}
      </View>
      {onPress && <Icon name={icon} color={colors.primary} />}
    </>
  );
  return onPress ? (
    <Touchable
      aria-label={isText ? `${label}: ${value}` : label}
      onPress={onPress}
      style={row}
      testID={testID}
    >
      {content}
    </Touchable>
  ) : (
    <View style={row} testID={testID}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
  },
  ruled: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colors.border },
  label: { maxWidth: '45%' },
  value: { flex: 1, alignItems: 'flex-end' },
  text: { textAlign: 'right', maxWidth: '100%' },
});
