import {
  Camera,
  GeoJSONSource,
  Layer,
  Map,
  type CameraRef,
  type MapRef,
  type PressEvent,
} from '@maplibre/maplibre-react-native';
import { memo, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBaseStyle } from '../../hooks/useBaseStyle';
import { hitsAt, placeOfTap } from '../../services/map/hits';
import { WORLD, paddingOf, type MapSource, type Viewpoint } from '../../services/map/scene';
import { BaseMapNotes } from './BaseMapNotes';
import { CEILING, ceilingOf, styleLayersOf, tappableLayerIds, type MapCanvasProps } from './drawing';

const stopOf = (view: Viewpoint) => ({ ...view, padding: paddingOf(view) });

/** Drawn again only when one of the source's own values changes: the library serializes `data` each time. */
const Source = memo(function Source(source: MapSource) {
  return (
    <GeoJSONSource id={source.id} data={source.data}>
      {styleLayersOf(source).map((layer) => (
        <Layer key={layer.id} {...layer} beforeId={ceilingOf(source, layer)} />
      ))}
    </GeoJSONSource>
  );
});

export function MapCanvas({ sources, view, onPress, onBounds }: MapCanvasProps) {
  const base = useBaseStyle();
  const map = useRef<MapRef>(null);
  const camera = useRef<CameraRef>(null);
  /** Where the user has taken the map since `view` was set. */
  const [panned, setPanned] = useState<{ from: Viewpoint | null; to: Viewpoint } | null>(null);
  const latestView = panned && panned.from === view ? panned.to : (view ?? WORLD);

  // Until the native camera exists there is nothing to move, and `initialViewState` carries the view.
  useEffect(() => {
    if (view) camera.current?.setStop({ ...stopOf(view), duration: 0 }).catch(() => {});
  }, [view]);

  async function press({ point, lngLat }: PressEvent) {
    const layers = tappableLayerIds(sources);
    // Given no layers, the library would search them all.
    const hits = await hitsAt(point, (box) =>
      layers.length > 0 && map.current ? map.current.queryRenderedFeatures(box, { layers }) : [],
    );
    onPress(hits, placeOfTap(lngLat));
  }

  return (
    <View style={styles.fill}>
      <Map
        // Given another style, Android puts the sources back in no set order. A new map keeps it.
        key={String(base.failed)}
        ref={map}
        testID="map"
        mapStyle={base.style}
        logo={false}
        attribution={!base.fromMapbox && !base.failed}
        compass={false}
        touchRotate={false}
        touchPitch={false}
        onDidFinishLoadingStyle={() => {
          base.onLoaded();
          if (onBounds) map.current?.getBounds().then(onBounds, () => {});
        }}
        onDidFailLoadingMap={base.onFailed}
        onRegionDidChange={({ nativeEvent: { center, zoom, bounds, userInteraction } }) => {
          if (userInteraction) setPanned({ from: view, to: { center, zoom } });
          onBounds?.(bounds);
        }}
        onPress={({ nativeEvent }) => press(nativeEvent)}
      >
        <Camera ref={camera} initialViewState={stopOf(latestView)} />
        {[CEILING, ...sources].map((source) => (
          <Source key={source.id} {...source} />
        ))}
      </Map>
      <BaseMapNotes {...base} />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
