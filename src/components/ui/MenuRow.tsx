import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tint } from '../../theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  subtitle?: string;
  color?: string;
  /** A badge or count before the chevron; never a control. */
  trailing?: ReactNode;
  onPress: () => void;
  testID?: string;
}

export function MenuRow({ icon, title, subtitle, color = colors.primary, trailing, onPress, testID }: Props) {
  return (
    <Card stripe={color} onPress={onPress} contentStyle={styles.row} testID={testID}>
      <View style={[styles.icon, { backgroundColor: tint(color) }]}>
        <Icon name={icon} size={22} color={color} />
      </View>
      <View style={styles.words}>
        <Text variant="heading">{title}</Text>
        {subtitle ? (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
      <Icon name="chevron-right" size={22} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + space.xs,
    paddingVertical: space.sm + space.xs,
  },
  icon: { padding: space.sm, borderRadius: radius.md },
  words: { flex: 1 },
});
