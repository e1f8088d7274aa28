import { CommonActions, useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MediaCaption } from '../../components/media/MediaCaption';
import { MediaPager } from '../../components/media/MediaPager';
import { nounOf } from '../../components/media/words';
import { Unavailable } from '../../components/sync/Unavailable';
import { Button, IconButton } from '../../components/ui';
import { useArrowKeys } from '../../hooks/useArrowKeys';
import { useSite, useTaskMedia } from '../../hooks/useMedia';
import { useRecord } from '../../hooks/workspace';
import { useParams } from '../../navigation/params';
import { colors, sizes, space } from '../../theme';

export function MediaViewer() {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { taskId, mediaId } = useParams<'MediaViewer'>();
  const site = useSite(useRecord('task', taskId));
  const items = useTaskMedia(taskId);
  const index = items.findIndex(({ id }) => id === mediaId);
  const media = items[index];

  function turnTo(page: number) {
    const next = items[page];
    if (next) navigation.dispatch(CommonActions.setParams({ mediaId: next.id }));
  }
  useArrowKeys((step) => turnTo(index + step));
  if (!media)
    return (
      <Unavailable
        icon="image-off-outline"
        title="This photo or video is not here"
        hint="Go back to the task to see what it has."
      />
    );

  return (
    <View style={styles.screen}>
      <MediaPager items={items} index={index} onTurn={turnTo} />
      <View style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}>
        <View style={styles.panel}>
          <View style={styles.row}>
            <IconButton
              icon="chevron-left"
              label="Previous"
              disabled={index === 0}
              onPress={() => turnTo(index - 1)}
            />
            <MediaCaption
              title={`${nounOf(media)} ${index + 1} of ${items.length}`}
              media={media}
              site={site}
            />
            <IconButton
              icon="chevron-right"
              label="Next"
              disabled={index === items.length - 1}
              onPress={() => turnTo(index + 1)}
            />
          </View>
          <Button
            label="Show on map"
            icon="map-marker"
            variant="secondary"
            compact
            disabled={media.lat === null}
            onPress={() => navigation.navigate('MapFocus', { mediaId }, { pop: true })}
            style={styles.map}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  panel: { width: '100%', maxWidth: sizes.dialog, alignSelf: 'center', padding: space.sm, gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  map: { marginHorizontal: space.sm },
});
