import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LatLng } from '../../../domain';
import { useLayerSources, useMapLayers } from '../../hooks/useLayerObjects';
import { useEngine, useList } from '../../hooks/workspace';
import { findPosition } from '../../services/map/ownPosition';
import { markSource, pointAt, viewOf, viewOfObjects, viewOfWork } from '../../services/map/scene';
import { space } from '../../theme';
import { markColors } from '../../theme/mapColors';
import { formatCoordinates } from '../../utils/format';
import { Button, IconButton, Sheet, Text } from '../ui';
import { NO_POSITION } from './LocateButton';
import { MapCanvas } from './MapCanvas';

interface Props {
  title: string;
  start: LatLng | null;
  onPick: (place: LatLng) => void;
  onClose: () => void;
}

/** A map on which a tap places one pin. Mount it only while it is open. */
export function PlacePicker({ title, start, onPick, onClose }: Props) {
  const { records } = useEngine();
  const layers = useMapLayers();
  const tasks = useList('task');
  const [place, setPlace] = useState(start);
  const [lost, setLost] = useState(false);
  const [view, setView] = useState(() =>
    start ? viewOf(start) : (viewOfObjects(records.all('object'), layers) ?? viewOfWork(tasks, [])),
  );
  const objectSources = useLayerSources(layers);
  const pin = useMemo(
    () => markSource('place', place && pointAt(place), markColors.place, 12, 'pin'),
    [place],
  );

  async function pinOwnPosition() {
    const found = await findPosition();
    setLost(!found);
    if (!found) return;
    setPlace(found);
    setView(viewOf(found));
  }

  function tap(tapped: LatLng) {
    setLost(false);
    setPlace(tapped);
  }

  function finish() {
    if (place && place !== start) onPick(place);
    onClose();
  }

  return (
    <Sheet wide visible title={title} scroll={false} onClose={onClose}>
      <View style={styles.map}>
        <MapCanvas sources={[...objectSources, pin]} view={view} onPress={(_hits, tapped) => tap(tapped)} />
        <IconButton
          variant="floating"
          icon="crosshairs-gps"
          label="Place the pin at my position"
          style={styles.locate}
          onPress={pinOwnPosition}
        />
      </View>
      <View style={styles.foot}>
        {/* Said here, because a toast would lie beneath the sheet. */}
        <Text tone={lost ? 'warning' : 'muted'} aria-live="polite" center>
          {lost
            ? `${NO_POSITION.title}. ${NO_POSITION.detail}`
            : place
              ? `${formatCoordinates(place)} · Tap the map to move the pin.`
              : 'Tap the map to place the pin.'}
        </Text>
        <Button label="Use this location" disabled={!place} onPress={finish} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  locate: { position: 'absolute', top: space.md, right: space.md },
  foot: { gap: space.sm, padding: space.md },
});
