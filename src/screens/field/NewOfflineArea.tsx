import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LatLng } from '../../../domain';
import { AreaDrawing } from '../../components/offline/AreaDrawing';
import { MapAndPanel } from '../../components/offline/MapAndPanel';
import { Button, Callout, ChoiceChips, Text } from '../../components/ui';
import { useAreaPlan } from '../../hooks/useAreaPlan';
import { useEngine } from '../../hooks/workspace';
import { messageOf } from '../../services/api';
import { addArea } from '../../services/offline';
import { formatExtent } from '../../services/offline/rectangle';
import { space } from '../../theme';
import { formatBytes } from '../../utils/format';

const STEPS = ['Tap one corner of the area on the map.', 'Now tap the opposite corner.'];
const NO_BASE_MAP = 'This server has no base map, so an area holds only its layers.';

export function NewOfflineArea() {
  const navigation = useNavigation();
  const engine = useEngine();
  const [corners, setCorners] = useState<readonly LatLng[]>([]);
  const [leftOut, setLeftOut] = useState<readonly string[]>([]);
  const [failure, setFailure] = useState<string | null>(null);
  const { allLayers, layerIds, bbox, bytes, room, layersOnly, tooLarge, ready, unreachable, retry } =
    useAreaPlan(corners, leftOut);

  async function start() {
    try {
      await addArea({ bbox: bbox!, layerIds }, engine);
      navigation.goBack();
    } catch (error) {
      setFailure(messageOf(error));
    }
  }

  return (
    <MapAndPanel
      map={<AreaDrawing hiddenLayerIds={leftOut} corners={corners} onChange={setCorners} />}
      mapShare={1.2}
      actions={<Button grow icon="download" label="Download" disabled={!ready} onPress={start} />}
    >
      <View style={styles.summary} aria-live="polite">
        <Text variant="heading">
          {bbox
            ? [bytes !== null && `About ${formatBytes(bytes)}`, formatExtent(bbox)]
                .filter(Boolean)
                .join(' · ')
            : STEPS[corners.length]}
        </Text>
        <Text tone="muted">
          {`${formatBytes(room)} left for offline areas.${bbox ? ' Tap the map to move a corner.' : ''}`}
        </Text>
      </View>
      {failure ? <Callout kind="error" title="The area was not saved" message={failure} /> : null}
      {tooLarge ? <Callout kind="error" message={tooLarge} /> : null}
      {unreachable ? (
        <Callout
          kind="warning"
          title="Downloading needs a connection"
          message={unreachable}
          action={{ label: 'Try again', onPress: retry }}
        />
      ) : null}
      {layersOnly && <Callout message={NO_BASE_MAP} />}
      {allLayers.length > 0 && (
        <ChoiceChips
          multiple
          label="Layers"
          options={allLayers.map(({ id, name }) => ({ value: id, label: name }))}
          value={layerIds}
          onChange={(chosen) => setLeftOut(allLayers.flatMap(({ id }) => (chosen.includes(id) ? [] : id)))}
        />
      )}
    </MapAndPanel>
  );
}

const styles = StyleSheet.create({ summary: { gap: space.xs } });
