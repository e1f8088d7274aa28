import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Layer } from '../../domain';
import { layerColor, layerSources } from '../services/map/layerSources';
import { compareNames } from '../utils/text';
import { useList, useRecords } from './workspace';

const NONE: readonly string[] = [];

/** By name, so that a layer has the same colour on every device. */
export function useMapLayers(): readonly Layer[] {
  const layers = useList('layer');
  return useMemo(() => [...layers].sort((a, b) => compareNames(a.name, b.name)), [layers]);
}

/** The objects of each layer, in the layers' order. Deleted ones are among them. */
export const useLayerObjects = (layers: readonly Layer[]) =>
  useRecords(useShallow((records) => layers.map(({ id }) => records.childrenOf('object', id))));

export function useLayerSources(layers: readonly Layer[], hiddenIds = NONE) {
  const lists = useLayerObjects(layers);
  return useMemo(
    () =>
      layers.flatMap((layer, at) =>
        hiddenIds.includes(layer.id) ? [] : layerSources(layer, lists[at]!, layerColor(layer, layers)),
      ),
    [layers, lists, hiddenIds],
  );
}
