import { useMemo } from 'react';
import { isActive, type OfflineArea } from '../../../domain';
import { useLayerSources, useMapLayers } from '../../hooks/useLayerObjects';
import { useList } from '../../hooks/workspace';
import { evenPadding, markSource, taskSource, type Viewpoint } from '../../services/map/scene';
import { outlinesOf } from '../../services/offline/rectangle';
import { colors, space } from '../../theme';
import { MapCanvas } from '../map/MapCanvas';

interface Props {
  area: OfflineArea;
  asked: Viewpoint | undefined;
}

const ignoreTap = () => undefined;

/** Moves to the area when it is another, and each time `asked` is a new object. */
export function AreaMap({ area: { bbox }, asked }: Props) {
  const tasks = useList('task');
  const layerSources = useLayerSources(useMapLayers());
  const view = useMemo(() => ({ bounds: bbox, ...asked, padding: evenPadding(space.md) }), [asked, bbox]);
  const sources = useMemo(
    () => [
      ...layerSources,
      markSource('area', outlinesOf([bbox]), colors.info, 6),
      taskSource(tasks.filter(isActive)),
    ],
    [layerSources, bbox, tasks],
  );
  return <MapCanvas sources={sources} view={view} onPress={ignoreTap} />;
}
