import { useMemo } from 'react';
import type { LatLng } from '../../domain';
import { bboxOf } from '../services/offline/rectangle';
import { estimateTileBytes, objectBytes, roomLeft, whyTooLarge } from '../services/offline/size';
import { useLayerObjects, useMapLayers } from './useLayerObjects';
import { useBaseMap, useOfflineAreas } from './useOfflineAreas';

/** What downloading a rectangle would take, and whether it can start. */
export function useAreaPlan(corners: readonly LatLng[], leftOut: readonly string[]) {
  const { areas } = useOfflineAreas();
  const { value: baseMap, failure: unreachable, retry } = useBaseMap();
  const allLayers = useMapLayers();
  const layers = useMemo(() => allLayers.filter(({ id }) => !leftOut.includes(id)), [allLayers, leftOut]);
  const objects = useLayerObjects(layers);
  const bbox = useMemo(() => bboxOf(corners), [corners]);
  const bytes = useMemo(
    () =>
      bbox && baseMap
        ? objects.reduce((sum, list) => sum + objectBytes(list, bbox), estimateTileBytes(baseMap, bbox))
        : null,
    [bbox, baseMap, objects],
  );
  const layersOnly = baseMap?.sources.length === 0;
  const tooLarge = bytes !== null && areas ? whyTooLarge(bytes, areas) : null;
  const ready = bytes !== null && areas !== null && !tooLarge && !(layersOnly && layers.length === 0);
  const layerIds = layers.map(({ id }) => id);
  const room = roomLeft(areas ?? []);
  return { allLayers, layerIds, bbox, bytes, room, layersOnly, tooLarge, ready, unreachable, retry };
}
