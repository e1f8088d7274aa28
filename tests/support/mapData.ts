import { SITE } from './crew';

/** A place about `east` and `north` metres from the site. */
export const near = (east, north = 0) => ({
  lat: Number((SITE.lat + north / 111_000).toFixed(7)),
  lng: Number((SITE.lng + east / 75_000).toFixed(7)),
});

export const positionOf = ({ lat, lng }) => [lng, lat];
export const pointAt = (place) => ({ type: 'Point', coordinates: positionOf(place) });

/** A point layer that workers may edit, and a function that adds an object to it. */
export async function addValves(admin, overrides = {}) {
  const layer = await admin.create('layer', {
    name: 'Valves',
    geometryType: 'point',
    editableRoles: ['worker'],
    schema: [
      { key: 'name', label: 'Name', type: 'text', required: true },
      { key: 'bore', label: 'Bore', type: 'number' },
    ],
    ...overrides,
  });
  const add = (name, geometry = pointAt(SITE), more = {}) =>
    admin.create('object', { layerId: layer.id, geometry, attributes: { name, ...more } });
  return { layer, add };
}

/** A Data Objects field over the whole of `layer`. */
export async function addObjectsField(admin, layer) {
  const table = await admin.create('dataTable', {
    name: 'Valve table',
    layerId: layer.id,
    columns: layer.schema,
  });
  return admin.create('fieldDef', { label: 'Serviced valves', type: 'dataObjects', dataTableId: table.id });
}

/** Where "Valve <n>" of `importValves` stands: on a grid, 20 m apart. */
export const gridPlace = (n) => near((n % 300) * 20, Math.floor(n / 300) * 20);

export async function importValves(admin, layer, count) {
  const features = Array.from({ length: count }, (_, n) => ({
    type: 'Feature',
    geometry: pointAt(gridPlace(n)),
    properties: { name: `Valve ${n}`, bore: 100 },
  }));
  const { status, data } = await admin.http.post(
    `/layers/${layer.id}/import`,
    { type: 'FeatureCollection', features },
    { maxBodyLength: Infinity },
  );
  if (status !== 200) throw new Error(`The import got ${status}: ${data.message}`);
}
