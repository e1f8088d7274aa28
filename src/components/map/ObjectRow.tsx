import { StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '../../theme';
import { Icon, Text, Touchable, type IconName } from '../ui';

interface Props {
  name: string;
  details: readonly string[];
  icon?: IconName;
  onPress: () => void;
}

export function ObjectRow({ name, details, icon = 'chevron-right', onPress }: Props) {
  return (
    <Touchable style={styles.row} onPress={onPress}>
      <View style={styles.words}>
        <Text variant="input" numberOfLines={2}>
          {name}
        </Text>
        {details.length > 0 && (
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {details.join(' · ')}
          </Text>
        )}
      </View>
      <Icon name={icon} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  words: { flex: 1 },
});
