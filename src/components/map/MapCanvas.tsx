import { Camera, GeoJSONSource, Layer, Map, type CameraRef } from '@maplibre/maplibre-react-native';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useBaseStyle } from '../../hooks/useBaseStyle';
import { FIT_PADDING, WORLD, type Viewpoint } from '../../services/map/scene';
import { bottomLayerId, styleLayersOf, type MapCanvasProps } from './drawing';

const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };
const stopOf = (view: Viewpoint) => ({ ...view, padding: 'bounds' in view ? FIT_PADDING : NO_PADDING });
const placeOf = ([lng, lat]: [number, number]) => ({ lat, lng });

// Given an object, the library would serialize every layer again on each render.
const texts = new WeakMap<object, string>();
function textOf(data: object): string {
  if (!texts.has(data)) texts.set(data, JSON.stringify(data));
  return texts.get(data)!;
}

export function MapCanvas({ sources, view, onPress }: MapCanvasProps) {
  const { style, onLoaded, onFailed } = useBaseStyle();
  const camera = useRef<CameraRef>(null);

  // The camera mounts after the map's first layout; until then `initialViewState` carries the view.
  useEffect(() => {
    if (view) void camera.current?.setStop({ ...stopOf(view), duration: 0 });
  }, [view]);

  // Layers that arrive later must still lie under the pins.
  const firstPins = sources.find(({ kind }) => kind !== 'object');
  const underPins = firstPins && bottomLayerId(firstPins);

  return (
    <Map
      testID="map"
      style={styles.map}
      mapStyle={style}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onDidFinishLoadingStyle={onLoaded}
      onDidFailLoadingMap={onFailed}
      onPress={({ nativeEvent }) => onPress(null, placeOf(nativeEvent.lngLat))}
    >
      <Camera ref={camera} initialViewState={stopOf(view ?? WORLD)} />
      {sources.map((source) => {
        const { id, data, kind } = source;
        return (
          <GeoJSONSource
            key={id}
            id={id}
            data={textOf(data)}
            onPress={
              kind &&
              ((event) => {
                event.stopPropagation();
                const { features, lngLat } = event.nativeEvent;
                onPress({ kind, id: String(features[0]?.properties?.id) }, placeOf(lngLat));
              })
            }
          >
            {styleLayersOf(source).map((layer) => (
              <Layer key={layer.id} {...layer} beforeId={kind === 'object' ? underPins : undefined} />
            ))}
          </GeoJSONSource>
        );
      })}
    </Map>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
