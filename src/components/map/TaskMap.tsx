import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { canDispatch, type LayerObject, type Task } from '../../../domain';
import { useLayerSources, useMapLayers } from '../../hooks/useLayerObjects';
import { useHitShape } from '../../hooks/useHitShape';
import { useMapView } from '../../hooks/useMapView';
import { useOwnPosition } from '../../hooks/useOwnPosition';
import { useWorkPins } from '../../hooks/useWorkPins';
import { useMe, useOrgId } from '../../hooks/workspace';
import type { Hit } from '../../services/map/hits';
import {
  markSource,
  mediaSource,
  pointAt,
  taskSource,
  viewOf,
  viewOfShape,
  viewOfWork,
  workerSource,
} from '../../services/map/scene';
import { colors } from '../../theme';
import { markColors } from '../../theme/mapColors';
import { HitCard, type Picked } from './HitCard';
import { LayerSwitcher } from './LayerSwitcher';
import { MapCanvas } from './MapCanvas';
import { MapTools } from './MapTools';
import { ObjectPicker } from './ObjectPicker';

interface Props {
  tasks: readonly Task[];
  /** What to open on, in place of all the work. */
  focus?: Hit;
}

const NONE: readonly never[] = [];

/** Layers, the given tasks and their media, with search, the layer switcher and a card for what is tapped. */
export function TaskMap(props: Props) {
  // Another organization's work is somewhere else.
  return <OrganizationMap key={useOrgId()} {...props} />;
}

function OrganizationMap({ tasks: given, focus }: Props) {
  const me = useMe();
  const layers = useMapLayers();
  const { tasks, media, positions } = useWorkPins(given);
  const { position, locate } = useOwnPosition();
  const [picked, setPicked] = useState<Picked | null>(focus ? { hits: [focus], at: 0 } : null);
  const [hidden, setHidden] = useState<readonly string[]>(NONE);
  const [sheet, setSheet] = useState<'search' | 'layers' | null>(null);
  const chosen = useHitShape(picked?.hits[picked.at], tasks);
  const wanted = useMemo(() => focus && chosen && viewOfShape(chosen), [focus, chosen]);
  const [view, setView] = useMapView({ tasks, media, position, wanted });
  const work = useMemo(() => viewOfWork(tasks, media), [tasks, media]);

  const shown = <Item,>(id: string, items: readonly Item[]) => (hidden.includes(id) ? NONE : items);
  const [shownTasks, shownMedia] = [shown('tasks', tasks), shown('media', media)];
  const shownPositions = shown('workers', positions);
  const objectSources = useLayerSources(layers, hidden);
  const mark = useMemo(() => markSource('chosen', chosen, markColors.chosen, 16, 'ring'), [chosen]);
  const own = useMemo(
    () => markSource('me', position && pointAt(position), markColors.me, 6, 'halo'),
    [position],
  );
  const workerPins = useMemo(() => workerSource(shownPositions), [shownPositions]);
  const taskPins = useMemo(() => taskSource(shownTasks), [shownTasks]);
  const mediaPins = useMemo(() => mediaSource(shownMedia), [shownMedia]);
  const sources = [...objectSources, own, workerPins, taskPins, mediaPins, mark];

  const show = (id: string, on: boolean) =>
    setHidden((ids) => (on ? ids.filter((each) => each !== id) : [...ids, id]));

  function jumpTo({ id, layerId, geometry }: LayerObject) {
    show(layerId, true);
    setView(viewOfShape(geometry));
    setPicked({ hits: [{ kind: 'object', id }], at: 0 });
  }

  return (
    <View style={styles.fill}>
      <MapCanvas
        sources={sources}
        view={view}
        onPress={(hits) => setPicked(hits.length > 0 ? { hits, at: 0 } : null)}
      />
      <MapTools
        onSearch={() => setSheet('search')}
        onLayers={() => setSheet('layers')}
        onShowWork={work && !focus ? () => setView({ ...work }) : undefined}
        locate={locate}
        onLocated={(place) => setView(viewOf(place))}
      />
      {picked && <HitCard picked={picked} onChange={setPicked} />}
      {sheet === 'search' && (
        <ObjectPicker title="Jump to object" layers={layers} onPick={jumpTo} onClose={() => setSheet(null)} />
      )}
      {sheet === 'layers' && (
        <LayerSwitcher
          layers={layers}
          withWorkers={canDispatch(me)}
          hidden={hidden}
          onChange={show}
          onClose={() => setSheet(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, backgroundColor: colors.mapLand } });
