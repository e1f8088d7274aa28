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

/** A label or value longer than this gets the row's whole width. */
const SHORT_TEXT = 32;

export function InfoRow({ label, value, tone, onPress, icon = 'chevron-right', last, testID }: Props) {
  const isText = typeof value === 'string' || typeof value === 'number';
  const stacked =
    !onPress &&
    typeof value === 'string' &&
    (Math.max(label.length, value.length) > SHORT_TEXT || value.includes('\n'));
  const row = [styles.row, stacked && styles.stacked, !last && styles.ruled];
  const content = (
    <>
      <Text tone="muted" style={!stacked && styles.label}>
        {label}
      </Text>
      <View style={!stacked && styles.value}>
        {isText ? (
          <Text
            variant={(stacked && String(value).length > SHORT_TEXT) || tone === 'muted' ? 'body' : 'label'}
            tone={tone ?? (onPress ? 'primary' : 'default')}
            selectable={!onPress}
            style={!stacked && styles.text}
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
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: space.xs / 2 },
  ruled: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colors.border },
  label: { maxWidth: '45%' },
  value: { flex: 1, alignItems: 'flex-end' },
  text: { textAlign: 'right', maxWidth: '100%' },
});
