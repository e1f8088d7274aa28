import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Layer } from '../../domain';
import { layerSource } from '../services/map/scene';
import { useRecords } from './workspace';

/** The objects of each layer, in the layers' order. Deleted ones are among them. */
export const useLayerObjects = (layers: readonly Layer[]) =>
  useRecords(useShallow((records) => layers.map(({ id }) => records.childrenOf('object', id))));

export function useLayerSources(layers: readonly Layer[]) {
  const lists = useLayerObjects(layers);
  return useMemo(() => layers.map(({ id }, at) => layerSource(id, lists[at]!, at)), [layers, lists]);
}
