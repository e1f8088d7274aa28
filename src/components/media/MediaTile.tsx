import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import type { LatLng, Media } from '../../../domain';
import { useMediaSource } from '../../hooks/useMedia';
import { useSyncStatus } from '../../hooks/workspace';
import { describePlace } from '../../services/media/geotag';
import { colors, radius, sizes, space } from '../../theme';
import { formatTime } from '../../utils/dates';
import { Icon, ProgressBar, Text, Touchable } from '../ui';

const STATES = {
  pending: { label: 'Waiting to send', color: colors.warning },
  uploading: { label: 'Sending', color: colors.info },
  done: { label: 'Sent', color: colors.success },
  failed: { label: 'Not sent', color: colors.error },
};

export const nounOf = ({ type }: Media): string => (type === 'photo' ? 'Photo' : 'Video');

function Thumbnail({ media }: { media: Media }) {
  const source = useMediaSource(media, true);
  return (
    <Image source={source} contentFit="cover" cachePolicy="memory" alt="" style={StyleSheet.absoluteFill} />
  );
}

interface Props {
  media: Media;
  site: LatLng | null;
  showDoubt: boolean;
}

export function MediaTile({ media, site, showDoubt }: Props) {
  const navigation = useNavigation();
  const progress = useSyncStatus(({ sending }) => (sending?.key === media.id ? sending.progress : null));
  const { accuracy, distance, doubt } = describePlace(media, site);
  const state = STATES[media.uploadState];
  const time = formatTime(media.takenAt);
  const warning = showDoubt ? doubt : undefined;
  return (
    <Touchable
      aria-label={[nounOf(media), time, accuracy, distance, warning, state.label].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('MediaViewer', { taskId: media.taskId, mediaId: media.id })}
      style={styles.tile}
    >
      <View style={styles.picture}>
        <Icon
          name={media.type === 'photo' ? 'image-outline' : 'play-circle'}
          size={40}
          color={colors.primaryLight}
        />
        {media.type === 'photo' && <Thumbnail media={media} />}
      </View>
      {progress !== null && <ProgressBar value={progress} label="Upload progress" />}
      <Text variant="captionStrong">{time}</Text>
      <Text variant="caption" color={media.lat === null ? colors.warning : colors.textMuted}>
        {accuracy}
      </Text>
      {distance && (
        <Text variant="caption" tone="muted">
          {distance}
        </Text>
      )}
      {warning && (
        <Text variant="captionStrong" color={colors.error}>
          {warning}
        </Text>
      )}
      <Text variant="captionStrong" color={state.color}>
        {state.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { width: sizes.thumbnail },
  picture: {
    height: sizes.thumbnail,
    marginBottom: space.xs,
    borderRadius: radius.md,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryPale,
  },
});
