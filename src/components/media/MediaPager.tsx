import { useEffect, useRef, useState } from 'react';
import {
  Platform,
  ScrollView,
  StyleSheet,
  View,
  useWindowDimensions,
  type NativeScrollEvent,
} from 'react-native';
import type { Media } from '../../../domain';
import { colors } from '../../theme';
import { MediaStage } from './MediaStage';
import type { Size } from './zoom';

interface Props {
  items: readonly Media[];
  index: number;
  onTurn: (index: number) => void;
}

/** Swipes through photos and video. Only the item in view and the photos beside it are loaded. */
export function MediaPager({ items, index, onTurn }: Props) {
  const window = useWindowDimensions();
  const [measured, setMeasured] = useState<Size>();
  const size = measured ?? { width: window.width, height: 0 };
  const { width } = size;
  const scroller = useRef<ScrollView>(null);
  const scrolledTo = useRef(index);
  const [zoomedAt, setZoomedAt] = useState<number>();
  if (zoomedAt !== undefined && zoomedAt !== index) setZoomedAt(undefined);

  function align() {
    scrolledTo.current = index;
    scroller.current?.scrollTo({ x: index * width, animated: false });
  }

  // A turn made by swiping is already under way, and must not be cut short.
  useEffect(() => {
    if (scrolledTo.current !== index) align();
  });

  function followSwipe({ contentOffset, layoutMeasurement }: NativeScrollEvent) {
    const page = Math.round(contentOffset.x / width);
    const resizing = Math.abs(layoutMeasurement.width - width) > 1;
    if (resizing || page === scrolledTo.current || !items[page]) return;
    scrolledTo.current = page;
    onTurn(page);
  }

  return (
    <ScrollView
      ref={scroller}
      testID="media-pager"
      horizontal
      pagingEnabled
      scrollEnabled={zoomedAt === undefined}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={50}
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      // A screen beneath another one measures zero.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setMeasured({ width: layout.width, height: layout.height })
      }
      onContentSizeChange={align}
      onScroll={({ nativeEvent }) => followSwipe(nativeEvent)}
      style={styles.pager}
    >
      {items.map((media, at) => (
        <View key={media.id} style={size} aria-hidden={at !== index}>
          {Math.abs(at - index) <= (media.type === 'photo' ? 1 : 0) && (
            <MediaStage
              media={media}
              size={size}
              current={at === index}
              onZoomed={(zoomed) => setZoomedAt(zoomed ? at : undefined)}
            />
          )}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1, backgroundColor: colors.text } });
