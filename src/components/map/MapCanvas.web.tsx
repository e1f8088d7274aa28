import { AttributionControl, Map, type LngLat } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Bbox } from '../../../domain';
import { useBaseStyle } from '../../hooks/useBaseStyle';
import { hitsAt, placeOfTap } from '../../services/map/hits';
import { WORLD, paddingOf, type MapSource } from '../../services/map/scene';
import { throughStoredTiles } from '../../services/offline/tileProtocol';
import { colors } from '../../theme';
import { EmptyState } from '../ui';
import { BaseMapNotes } from './BaseMapNotes';
import { CEILING, tappableLayerIds, type MapCanvasProps } from './drawing';
import { redraw } from './redraw';

function createMap(container: HTMLElement): Map | null {
  try {
    const map = new Map({
      container,
      ...WORLD,
      attributionControl: false,
      transformRequest: throughStoredTiles,
      dragRotate: false,
      touchPitch: false,
    });
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    return map;
  } catch {
    return null;
  }
}

export function MapCanvas(props: MapCanvasProps) {
  const { sources, view } = props;
  const base = useBaseStyle();
  const { style, fromMapbox, onLoaded, onFailed } = base;
  const container = useRef<HTMLDivElement>(null);
  const mapRef = useRef<Map | null>(null);
  /** What the map holds; null while a style loads. */
  const drawn = useRef<readonly MapSource[] | null>(null);
  const latest = useRef(props);
  const [unsupported, setUnsupported] = useState(false);

  useEffect(() => {
    latest.current = props;
  });

  useEffect(() => {
    const element = container.current!;
    const map = createMap(element);
    if (!map) return queueMicrotask(() => setUnsupported(true));
    mapRef.current = map;
    // Browser tests ask the map itself what it drew.
    Object.assign(element, { map });

    const reportBounds = () => latest.current.onBounds?.(map.getBounds().toArray().flat() as Bbox);
    const press = async (place: LngLat) => {
      const { x, y } = map.project(place);
      const layers = tappableLayerIds(drawn.current ?? []);
      const hits = await hitsAt([x, y], (box) => map.queryRenderedFeatures(box, { layers }));
      latest.current.onPress(hits, placeOfTap(place.toArray()));
    };

    map.on('style.load', () => {
      redraw(map, [], [CEILING, ...latest.current.sources]);
      drawn.current = latest.current.sources;
      onLoaded();
      reportBounds();
    });
    // After the style has loaded an error is a missing tile, which hides nothing of ours.
    map.on('error', () => drawn.current || onFailed());
    map.on('moveend', reportBounds);
    map.on('click', ({ lngLat }) => press(lngLat));
    // The arrow keys move the map, and Enter taps its middle.
    map.getCanvas().addEventListener('keydown', ({ key }) => key === 'Enter' && press(map.getCenter()));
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
    if ('bounds' in view)
      mapRef.current?.fitBounds(view.bounds, { padding: paddingOf(view), animate: false });
    else mapRef.current?.jumpTo(view);
  }, [view]);

  useEffect(() => {
    if (fromMapbox) return;
    const credits = new AttributionControl({ compact: false });
    mapRef.current?.addControl(credits);
    return () => void mapRef.current?.removeControl(credits);
  }, [fromMapbox]);

  if (unsupported)
    return (
      <EmptyState
        icon="map-outline"
        title="This browser cannot draw the map."
        hint="Turn on WebGL, or use another browser."
      />
    );
  return (
    <View style={styles.fill}>
      <div ref={container} data-testid="map" style={{ flex: 1, minHeight: 0 }} />
      <BaseMapNotes {...base} />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, backgroundColor: colors.mapLand } });
