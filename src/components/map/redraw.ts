import type { AddLayerObject, GeoJSONSource, Map } from 'maplibre-gl';
import type { MapSource } from '../../services/map/scene';
import { ceilingOf, styleLayersOf } from './drawing';

const sameLook = (a: MapSource, b: MapSource) => a.id === b.id && a.color === b.color;

/** Brings the browser's map from the sources in `before` to those in `after`, resending only changed data. */
export function redraw(map: Map, before: readonly MapSource[], after: readonly MapSource[]): void {
  for (const old of before) {
    if (after.some((source) => sameLook(source, old))) continue;
    for (const { id } of styleLayersOf(old)) map.removeLayer(id);
    map.removeSource(old.id);
  }
  for (const source of after) {
    const { id, data } = source;
    const old = before.find((each) => sameLook(each, source));
    if (old && old.data !== data) map.getSource<GeoJSONSource>(id)?.setData(data);
    if (old) continue;
    map.addSource(id, { type: 'geojson', data });
    for (const layer of styleLayersOf(source))
      map.addLayer(layer as AddLayerObject, ceilingOf(source, layer));
  }
}
