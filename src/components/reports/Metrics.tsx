import { StyleSheet, View } from 'react-native';
import type { Totals } from '../../../domain/reports';
import { colors, space, statusColors } from '../../theme';
import { formatAmount } from '../../utils/format';
import { Card, Text } from '../ui';
import { averageText } from './WorkerTotals';

export function Metrics({ tasks, byStatus, averageMs }: Totals) {
  const tiles = [
    ['Done or due', formatAmount(tasks), colors.info],
    ['Done', formatAmount(byStatus.done), statusColors.done],
    ['Still to do', formatAmount(byStatus.new + byStatus.accepted + byStatus.inProgress), colors.warning],
    ['Average time', averageText(averageMs), colors.purple],
  ];
  return (
    <View style={styles.tiles}>
      {tiles.map(([label, figure, color]) => (
        <Card key={label} stripe={color} style={styles.tile}>
          <View accessible role="group" aria-label={`${label}: ${figure}`}>
            <Text variant="title" color={color}>
              {figure}
            </Text>
            <Text tone="muted">{label}</Text>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: { flexGrow: 1, flexBasis: 140 },
});
