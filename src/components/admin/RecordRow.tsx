import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUnsent } from '../../hooks/useUnsent';
import { colors, space } from '../../theme';
import { UNSENT } from '../task/marks';
import { Badge, Card, Icon, Text } from '../ui';

interface Props {
  id: string;
  name: string;
  detail: string;
  leading: ReactNode;
  badge?: ReactNode;
  onPress: () => void;
}

export function RecordRow({ id, name, detail, leading, badge, onPress }: Props) {
  const unsent = useUnsent(id);
  return (
    <Card stripe={colors.primary} contentStyle={styles.row} onPress={onPress}>
      {leading}
      <View style={styles.words}>
        <Text variant="heading" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={2}>
          {detail}
        </Text>
        {badge || unsent ? (
          <View style={styles.badges}>
            {badge}
            {unsent && <Badge {...UNSENT} />}
          </View>
        ) : null}
      </View>
      <Icon name="chevron-right" size={22} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm + space.xs },
  words: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginTop: space.xs },
});
