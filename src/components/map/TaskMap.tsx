import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { centreOf, isActive, type LatLng, type LayerObject, type Task } from '../../../domain';
import { useLayerSources } from '../../hooks/useLayerObjects';
import { useOwnPosition } from '../../hooks/useOwnPosition';
import { useList, useRecord, useRecords } from '../../hooks/workspace';
import {
  markSource,
  mediaSource,
  pointAt,
  taskSource,
  viewOf,
  viewOfObjects,
  viewOfWork,
  workerSource,
  type Hit,
  type Viewpoint,
} from '../../services/map/scene';
import { colors, shadows, sizes, space } from '../../theme';
import { Button, IconButton } from '../ui';
import { HitCard } from './HitCard';
import { LayerSwitcher } from './LayerSwitcher';
import { LocateButton } from './LocateButton';
import { MapCanvas } from './MapCanvas';
import { ObjectPicker } from './ObjectPicker';

interface Props {
  tasks: readonly Task[];
  /** What to open on, in place of all the work. */
  focus?: { hit: Hit; place: LatLng };
}

/** Layers, the given tasks and their media, with search, the layer switcher and a card for what is tapped. */
export function TaskMap({ tasks, focus }: Props) {
  const layers = useList('layer');
  const allMedia = useRecords((records) => records.all('media'));
  const objects = useRecords((records) => records.all('object'));
  const { position, locate } = useOwnPosition();
  const [hit, setHit] = useState(focus?.hit ?? null);
  const [view, setView] = useState<Viewpoint | null>(focus ? viewOf(focus.place) : null);
  const [hidden, setHidden] = useState<readonly string[]>([]);
  const [sheet, setSheet] = useState<'search' | 'layers' | null>(null);

  const media = useMemo(() => {
    const taskIds = new Set(tasks.map(({ id }) => id));
    return allMedia.filter(({ taskId }) => taskIds.has(taskId));
  }, [allMedia, tasks]);

  // The map opens on the work as soon as there is some, and then stays where the user puts it.
  if (!view) {
    const opening =
      viewOfWork(tasks.filter(isActive), media) ??
      viewOfWork(tasks, media) ??
      viewOfObjects(objects, layers) ??
      (position && viewOf(position));
    if (opening) setView(opening);
  }

  const layerSources = useLayerSources(layers);
  const chosen = useRecord('object', hit?.id);
  const outline = chosen && !chosen.deleted ? chosen.geometry : null;
  const taskPins = useMemo(() => taskSource(tasks), [tasks]);
  const mediaPins = useMemo(() => mediaSource(media), [media]);
  const people = useList('user');
  const positions = useRecords((records) => records.all('position'));
  const workerPins = useMemo(() => {
    const ids = new Set(people.map(({ id }) => id));
    return workerSource(positions.filter(({ userId }) => ids.has(userId)));
  }, [people, positions]);
  const sources = useMemo(
    () =>
      [
        ...layerSources,
        markSource('chosen', outline, colors.primaryDark, 10),
        markSource('me', position && pointAt(position), colors.text, 7),
        taskPins,
        mediaPins,
        workerPins,
      ].filter(({ id }) => !hidden.includes(id)),
    [layerSources, outline, position, taskPins, mediaPins, workerPins, hidden],
  );

  const show = (id: string, shown: boolean) =>
    setHidden((ids) => (shown ? ids.filter((each) => each !== id) : [...ids, id]));

  function jumpTo(object: LayerObject) {
    show(object.layerId, true);
    setView(viewOf(centreOf(object.geometry)));
    setHit({ kind: 'object', id: object.id });
  }

  return (
    <View style={styles.fill}>
      <MapCanvas sources={sources} view={view} onPress={setHit} />
      <View style={styles.tools}>
        <Button
          label="Jump to object"
          icon="magnify"
          variant="secondary"
          grow
          style={styles.search}
          onPress={() => setSheet('search')}
        />
        <IconButton
          variant="floating"
          icon="layers-outline"
          label="Layers"
          onPress={() => setSheet('layers')}
        />
        <LocateButton locate={locate} onFound={(place) => setView(viewOf(place))} />
      </View>
      {hit && <HitCard hit={hit} onClose={() => setHit(null)} />}
      {sheet === 'search' && (
        <ObjectPicker title="Jump to object" layers={layers} onPick={jumpTo} onClose={() => setSheet(null)} />
      )}
      <LayerSwitcher
        visible={sheet === 'layers'}
        layers={layers}
        hidden={hidden}
        onChange={show}
        onClose={() => setSheet(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: colors.mapLand },
  tools: {
    position: 'absolute',
    top: space.md,
    left: space.md,
    right: space.md,
    maxWidth: sizes.dialog,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  search: shadows.floating,
});
