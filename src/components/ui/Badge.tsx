import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tint } from '../../theme';
import { formatAmount } from '../../utils/format';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  color?: string;
  icon?: IconName;
  testID?: string;
}

export function Badge({ label, color = colors.textMuted, icon, testID }: Props) {
  return (
    // The outer row keeps the pill from stretching in a column, and leaves a row free to centre it.
    <View style={styles.holder} testID={testID}>
      <View style={[styles.pill, { backgroundColor: tint(color) }]}>
        {icon && <Icon name={icon} size={14} color={color} />}
        <Text variant="captionStrong" color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

export function CountPill({ count }: { count: number }) {
  return <Badge label={formatAmount(count)} color={colors.primary} />;
}

const styles = StyleSheet.create({
  holder: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm + 2,
    paddingVertical: space.xs,
    borderRadius: radius.lg,
  },
  label: { flexShrink: 1 },
});
