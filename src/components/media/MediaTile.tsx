import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { canDispatch, type LatLng, type Media } from '../../../domain';
import { useMe, useSyncStatus } from '../../hooks/workspace';
import { describePlace } from '../../services/media/geotag';
import { colors, radius, space } from '../../theme';
import { Icon, ProgressBar, Text, Touchable } from '../ui';
import { Thumbnail } from './Thumbnail';
import { UPLOAD_STATES, nounOf, whenOf } from './words';

interface Props {
  media: Media;
  site: LatLng | null;
  size: number;
}

export function MediaTile({ media, site, size }: Props) {
  const navigation = useNavigation();
  const me = useMe();
  const progress = useSyncStatus(({ sending }) => (sending?.key === media.id ? sending.progress : null));
  const place = describePlace(media, site);
  const doubt = canDispatch(me) ? place.doubt : undefined;
  // Other people's items are on this device only because they were sent.
  const state = media.userId === me.id ? UPLOAD_STATES[media.uploadState] : undefined;
  const mark = doubt ? ({ icon: 'flag', color: colors.error } as const) : state;
  const when = whenOf(media);
  return (
    <Touchable
      aria-label={[nounOf(media), when, place.accuracy, place.distance, doubt, state?.label]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('MediaViewer', { taskId: media.taskId, mediaId: media.id })}
      style={{ width: size }}
    >
      <View style={styles.picture}>
        <Thumbnail media={media} size={size} />
        {mark && (
          <View style={[styles.mark, { backgroundColor: mark.color }]}>
            <Icon name={mark.icon} size={14} color={colors.textInverse} />
          </View>
        )}
        {progress !== null && (
          <View style={styles.progress}>
            <ProgressBar value={progress} label="Upload progress" />
          </View>
        )}
      </View>
      <Text variant="captionStrong">{when}</Text>
      <Text variant="caption" tone={media.lat === null ? 'warning' : 'muted'}>
        {place.accuracy}
      </Text>
      {place.distance && (
        <Text variant="caption" tone="muted">
          {place.distance}
        </Text>
      )}
      {doubt && (
        <Text variant="captionStrong" tone="error">
          {doubt}
        </Text>
      )}
      {state && (
        <Text variant="captionStrong" color={state.color}>
          {progress ? `${state.label} ${Math.floor(progress * 100)}%` : state.label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  picture: { marginBottom: space.xs },
  mark: {
    position: 'absolute',
    top: space.xs,
    right: space.xs,
    padding: 2,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  progress: { position: 'absolute', left: space.sm, right: space.sm, bottom: space.sm },
});
