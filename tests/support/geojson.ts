export const pointAt = (lng, lat) => ({ type: 'Point', coordinates: [lng, lat] });

export const feature = (properties, geometry = pointAt(8, 47), id = undefined) => ({
  type: 'Feature',
  id,
  properties,
  geometry,
});

export const fileOf = (features, extra = {}) =>
  JSON.stringify({ type: 'FeatureCollection', features, ...extra });

export const crs = (name) => ({ crs: { type: 'name', properties: { name } } });

export const sendFile = (person, layer, file, params = {}) =>
  person.http.post(`/layers/${layer.id}/import`, Buffer.from(file), { params });
