import { Map, type GeoJSONSource, type MapMouseEvent } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { useEffect, useRef, useState } from 'react';
import { useBaseStyle } from '../../hooks/useBaseStyle';
import { FIT_PADDING, WORLD, type MapSource } from '../../services/map/scene';
import { colors } from '../../theme';
import { EmptyState } from '../ui';
import { styleLayersOf, type MapCanvasProps } from './drawing';

const REACH_PX = 14;

/** Brings the map from the sources in `before` to those in `after`, resending only changed data. */
function redraw(map: Map, before: readonly MapSource[], after: readonly MapSource[]) {
  for (const source of before.filter(({ id }) => !after.some((kept) => kept.id === id))) {
    for (const { id } of styleLayersOf(source)) map.removeLayer(id);
    map.removeSource(source.id);
  }
  for (const source of after) {
    const { id, data } = source;
    const old = before.find((each) => each.id === id);
    if (!old) map.addSource(id, { type: 'geojson', data });
    else if (old.data !== data) map.getSource<GeoJSONSource>(id)?.setData(data);
    for (const layer of styleLayersOf(source)) {
      if (old) map.moveLayer(layer.id);
      else map.addLayer(layer);
    }
  }
}

export function MapCanvas({ sources, view, onPress }: MapCanvasProps) {
  const { style, onLoaded, onFailed } = useBaseStyle();
  const container = useRef<HTMLDivElement>(null);
  const mapRef = useRef<Map | null>(null);
  /** What the map holds; null while a style loads. */
  const drawn = useRef<readonly MapSource[] | null>(null);
  const latest = useRef({ sources, onPress });
  const [unsupported, setUnsupported] = useState(false);

  useEffect(() => {
    latest.current = { sources, onPress };
  });

  useEffect(() => {
    const element = container.current!;
    let map: Map;
    try {
      map = new Map({ container: element, ...WORLD, dragRotate: false, touchPitch: false });
    } catch {
      queueMicrotask(() => setUnsupported(true));
      return;
    }
    mapRef.current = map;
    map.touchZoomRotate.disableRotation();
    map.on('style.load', () => {
      redraw(map, [], latest.current.sources);
      drawn.current = latest.current.sources;
      onLoaded();
    });
    map.on('error', onFailed);
    map.on('idle', () => {
      const pins = map
        .queryRenderedFeatures()
        .filter(({ source }) => source === 'tasks' || source === 'media');
      element.dataset.drawn = [...new Set(pins.map(({ properties }) => properties.id))].join(' ');
    });
    map.on('click', ({ point: { x, y }, lngLat }: MapMouseEvent) => {
      const near = map.queryRenderedFeatures([
        [x - REACH_PX, y - REACH_PX],
        [x + REACH_PX, y + REACH_PX],
      ]);
      const hits = near.flatMap(({ source, properties }) => {
        const kind = drawn.current?.find(({ id }) => id === source)?.kind;
        return kind ? { kind, id: String(properties.id) } : [];
      });
      const { lat, lng } = lngLat.wrap();
      latest.current.onPress(hits[0] ?? null, { lat, lng });
    });
    return () => {
      mapRef.current = null;
      map.remove();
    };
  }, [onLoaded, onFailed]);

  useEffect(() => {
    drawn.current = null;
    mapRef.current?.setStyle(style, { diff: false });
  }, [style]);

  useEffect(() => {
    if (!mapRef.current || !drawn.current) return;
    redraw(mapRef.current, drawn.current, sources);
    drawn.current = sources;
  }, [sources]);

  useEffect(() => {
    if (!view) return;
    if ('bounds' in view) mapRef.current?.fitBounds(view.bounds, { padding: FIT_PADDING, animate: false });
    else mapRef.current?.jumpTo(view);
  }, [view]);

  if (unsupported)
    return (
      <EmptyState
        icon="map-outline"
        title="This browser cannot draw the map."
        hint="Turn on WebGL, or use another browser."
      />
    );
  return (
    <div ref={container} data-testid="map" style={{ flex: 1, minHeight: 0, background: colors.mapLand }} />
  );
}
