import type { FeatureCollection } from 'geojson';
import type { Layer, LayerObject } from '../../../domain';
import { layerColors } from '../../theme/mapColors';
import { collection, feature, type MapSource } from './scene';

/** The map reads a source whole when it changes, so a layer is drawn in parts of this many objects. */
export const PART_SIZE = 5000;

/** Each part as last built, found by its first object. */
const built = new WeakMap<LayerObject, { objects: readonly LayerObject[]; data: FeatureCollection }>();

const drawnAlike = (a: LayerObject, b: LayerObject | undefined) =>
  a === b || (a.id === b?.id && a.deleted === b.deleted && a.geometry === b.geometry);

function dataOf(objects: readonly LayerObject[]): FeatureCollection {
  const before = built.get(objects[0]!);
  if (before?.objects.length === objects.length)
    if (objects.every((object, at) => drawnAlike(object, before.objects[at]))) return before.data;
  const live = objects.filter(({ deleted }) => !deleted);
  const data = collection(live.map(({ id, geometry }) => feature(geometry, { kind: 'object', id })));
  built.set(objects[0]!, { objects, data });
  return data;
}

export const layerColor = (index: number): string => layerColors[index % layerColors.length]!;

/** Deleted objects keep their place in `objects` and new ones join its end, so a change touches one part. */
export function layerSources(layer: Layer, objects: readonly LayerObject[], color: string): MapSource[] {
  return Array.from({ length: Math.ceil(objects.length / PART_SIZE) }, (_, part) => ({
    id: `${layer.id}-${layer.geometryType}-${part}`,
    kind: 'object',
    shape: layer.geometryType,
    data: dataOf(objects.slice(part * PART_SIZE, (part + 1) * PART_SIZE)),
    color,
    radius: 6,
  }));
}
