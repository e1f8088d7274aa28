import { useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import type { LatLng, Media } from '../../../domain';
import { sizes, space } from '../../theme';
import { Button } from '../ui';
import { MediaTile } from './MediaTile';

/** Each tile costs a download, so a long series starts with its newest. */
const FIRST_TILES = 12;
/** Three of these fit the narrowest common phones. */
const MIN_TILE = 92;

interface Props {
  media: readonly Media[];
  site: LatLng | null;
}

/** Tiles that fill their rows, and grow with the text size. */
export function MediaGrid({ media, site }: Props) {
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const [limit, setLimit] = useState(FIRST_TILES);
  const span = width + space.sm;
  const columns = Math.max(2, Math.floor(span / (MIN_TILE * fontScale + space.sm)));
  const size = width > 0 ? Math.floor(span / columns - space.sm) : sizes.thumbnail;
  return (
    <>
      {media.length > limit && (
        <Button
          label={`Show earlier (${media.length - limit})`}
          variant="quiet"
          compact
          onPress={() => setLimit(limit * 3)}
        />
      )}
      <View style={styles.grid} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {media.slice(-limit).map((item) => (
          <MediaTile key={item.id} media={item} site={site} size={size} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    rowGap: space.md,
    marginBottom: space.xs,
  },
});
