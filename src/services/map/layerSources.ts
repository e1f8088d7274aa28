import type { FeatureCollection } from 'geojson';
import { sameValue, type Layer, type LayerObject } from '../../../domain';
import { layerColors } from '../../theme/mapColors';
import { collection, feature, type MapSource } from './scene';

/** The map reads a source whole when it changes, so a layer is drawn in parts of this many objects. */
export const PART_SIZE = 5000;

interface Part {
  objects: readonly LayerObject[];
  data: FeatureCollection;
}

const built = new WeakMap<Layer, Part[]>();

const drawnAlike = (a: LayerObject, b: LayerObject) =>
  a === b || (a.id === b.id && a.deleted === b.deleted && sameValue(a.geometry, b.geometry));

function partOf(objects: readonly LayerObject[], before: Part | undefined): Part {
  const unchanged =
    before?.objects.length === objects.length &&
    objects.every((object, at) => drawnAlike(object, before.objects[at]!));
  if (unchanged) return { objects, data: before.data };
  const live = objects.filter(({ deleted }) => !deleted);
  return {
    objects,
    data: collection(live.map(({ id, geometry }) => feature(geometry, { kind: 'object', id }))),
  };
}

/** Layers of one shape take that shape's colours in their order. */
export function layerColor(layer: Layer, layers: readonly Layer[]): string {
  const choices = layerColors[layer.geometryType];
  const alike = layers.filter(({ geometryType }) => geometryType === layer.geometryType);
  return choices[alike.indexOf(layer) % choices.length]!;
}

/** Deleted objects keep their place in `objects` and new ones join its end, so a change touches one part. */
export function layerSources(layer: Layer, objects: readonly LayerObject[], color: string): MapSource[] {
  const parts = Array.from({ length: Math.ceil(objects.length / PART_SIZE) }, (_, at) =>
    partOf(objects.slice(at * PART_SIZE, (at + 1) * PART_SIZE), built.get(layer)?.[at]),
  );
  built.set(layer, parts);
  return parts.map(({ data }, at) => ({
    id: `${layer.id}-${layer.geometryType}-${at}`,
    kind: 'object',
    shape: layer.geometryType,
    data,
    color,
    radius: 6,
  }));
}
