import {
  centreOf,
  isFilled,
  type AttributeValue,
  type Geometry,
  type LatLng,
  type Layer,
  type LayerObject,
} from '../../../domain';

/** What has been entered in the Object editor. */
export interface ObjectEdits {
  attributes: Record<string, AttributeValue>;
  place: LatLng | null;
}

/** Moving a point on a flat map keeps its height. */
function movedTo({ lat, lng }: LatLng, from: Geometry | undefined): Geometry {
  const rest = from?.type === 'Point' ? from.coordinates.slice(2) : [];
  return { type: 'Point', coordinates: [lng, lat, ...rest] };
}

/** The form as it stands, for `seen` (the object when the form opened) or for a new point. */
export function readObjectForm(layer: Layer, seen: LayerObject | undefined, edits: ObjectEdits) {
  const values = { ...seen?.attributes, ...edits.attributes };
  const changed = Object.entries(edits.attributes).filter(
    ([key, value]) => value !== (seen?.attributes[key] ?? null),
  );
  return {
    values,
    place: edits.place ?? (seen ? centreOf(seen.geometry) : null),
    missingKeys: layer.schema.flatMap(({ key, required }) => (required && !isFilled(values[key]) ? key : [])),
    hasChanges: changed.length > 0 || edits.place !== null,
    attributes: Object.fromEntries(changed),
    geometry: edits.place && movedTo(edits.place, seen?.geometry),
  };
}
