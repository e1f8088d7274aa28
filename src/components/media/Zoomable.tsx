import { useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type GestureResponderEvent, type ViewStyle } from 'react-native';
import { space } from '../../theme';
import { IconButton } from '../ui';
import { CLOSE_UP, FITTED, follow, type Point, type Size, type Zoom } from './zoom';

interface Props {
  size: Size;
  /** False while its page is out of view, which also undoes the zoom. */
  active: boolean;
  /** While zoomed, a drag moves the picture, so the pager must hold still. */
  onZoomed: (zoomed: boolean) => void;
  children: ReactNode;
}

const fingersOf = ({ nativeEvent }: GestureResponderEvent): Point[] =>
  nativeEvent.touches.slice(0, 2).map(({ pageX, pageY }) => ({ x: pageX, y: pageY }));

/** Leaves a browser only the swipe that turns the page. */
const browserGestures = (zoomed: boolean) =>
  Platform.OS === 'web' && ({ touchAction: zoomed ? 'none' : 'pan-x', userSelect: 'none' } as ViewStyle);

/** Pinch or press the button to zoom; drag to move. */
export function Zoomable({ size, active, onZoomed, children }: Props) {
  const [zoom, setZoom] = useState(FITTED);
  const grip = useRef<{ zoom: Zoom; fingers: Point[] }>(undefined);
  const zoomed = zoom.scale > 1;
  if (zoomed && !active) setZoom(FITTED);

  function show(next: Zoom) {
    setZoom(next);
    onZoomed(next.scale > 1);
  }

  const wants = (event: GestureResponderEvent) => zoomed || fingersOf(event).length > 1;

  function move(event: GestureResponderEvent) {
    const fingers = fingersOf(event);
    if (fingers.length === 0) return;
    if (grip.current?.fingers.length !== fingers.length) grip.current = { zoom, fingers };
    show(follow(grip.current.zoom, grip.current.fingers, fingers, size));
  }

  return (
    <View style={styles.frame}>
      <View
        style={[styles.frame, browserGestures(zoomed)]}
        onStartShouldSetResponder={wants}
        onMoveShouldSetResponder={wants}
        onResponderGrant={(event) => {
          grip.current = { zoom, fingers: fingersOf(event) };
          // Keeps Android's native scroll view from taking the gesture over.
          return true;
        }}
        onResponderMove={move}
        onResponderTerminationRequest={() => false}
      >
        <View
          style={[
            styles.picture,
            { transform: [{ translateX: zoom.x }, { translateY: zoom.y }, { scale: zoom.scale }] },
          ]}
        >
          {children}
        </View>
      </View>
      {active && (
        <IconButton
          variant="floating"
          icon={zoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
          label={zoomed ? 'Zoom out' : 'Zoom in'}
          onPress={() => show(zoomed ? FITTED : CLOSE_UP)}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  picture: { flex: 1 },
  button: { position: 'absolute', right: space.md, bottom: space.md },
});
