import { StyleSheet, View } from 'react-native';
import { STATUS_LABELS, TASK_STATUSES, type GeometryType, type Layer } from '../../../domain';
import { layerColor } from '../../services/map/layerSources';
import { colors, radius, space, statusColors, tint } from '../../theme';
import { markColors } from '../../theme/mapColors';
import { Sheet, SwitchRow, Text } from '../ui';

interface Props {
  layers: readonly Layer[];
  withWorkers: boolean;
  /** Ids of the layers and kinds of pin that are switched off. */
  hidden: readonly string[];
  onChange: (id: string, shown: boolean) => void;
  onClose: () => void;
}

function Swatch({ color, shape = 'point' }: { color: string; shape?: GeometryType }) {
  const backgroundColor = shape === 'polygon' ? tint(color) : color;
  return <View style={[styles[shape], { backgroundColor, borderColor: color }]} />;
}

/** Switches layers and pins, and is the map's legend. */
export function LayerSwitcher({ layers, withWorkers, hidden, onChange, onClose }: Props) {
  const row = (id: string, name: string, color: string, shape?: GeometryType) => (
    <View key={id} style={styles.row}>
      <Swatch color={color} shape={shape} />
      <View style={styles.fill}>
        <SwitchRow label={name} value={!hidden.includes(id)} onChange={(shown) => onChange(id, shown)} />
      </View>
    </View>
  );
  return (
    <Sheet visible title="Layers" onClose={onClose}>
      <View>
        {layers.map((layer) => row(layer.id, layer.name, layerColor(layer, layers), layer.geometryType))}
        {layers.length === 0 && (
          <Text tone="muted">No layers yet. An administrator adds them in Settings.</Text>
        )}
      </View>
      <View style={styles.pins}>
        {withWorkers && row('workers', 'Workers', markColors.worker)}
        {row('media', 'Photos and videos', markColors.media)}
        {row('tasks', 'Task pins', statusColors.new)}
        <View style={styles.legend}>
          {TASK_STATUSES.map((status) => (
            <View key={status} style={styles.entry}>
              <Swatch color={statusColors[status]} />
              <Text variant="caption">{STATUS_LABELS[status]}</Text>
            </View>
          ))}
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  pins: { paddingTop: space.sm, borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.border },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.md,
    rowGap: space.sm,
    paddingLeft: space.xl,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  point: { width: space.md, height: space.md, borderRadius: radius.pill },
  line: { width: space.md, height: space.xs, borderRadius: radius.pill },
  polygon: { width: space.md, height: space.md, borderWidth: 2 },
});
