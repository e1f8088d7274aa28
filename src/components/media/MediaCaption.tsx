import { StyleSheet, View } from 'react-native';
import { canDispatch, type LatLng, type Media } from '../../../domain';
import { useMe, useRecord } from '../../hooks/workspace';
import { describePlace } from '../../services/media/geotag';
import { colors, space } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import { Badge, Text } from '../ui';
import { UPLOAD_STATES } from './words';

interface Props {
  title: string;
  media: Media;
  site: LatLng | null;
}

/** Who took an item, when and where. */
export function MediaCaption({ title, media, site }: Props) {
  const me = useMe();
  const author = useRecord('user', media.userId === me.id ? null : media.userId);
  const { accuracy, distance, doubt } = describePlace(media, site);
  return (
    <View style={styles.caption} aria-live="polite">
      <View style={styles.head}>
        <Text variant="heading">{title}</Text>
        {media.uploadState !== 'done' && <Badge {...UPLOAD_STATES[media.uploadState]} />}
        {doubt && canDispatch(me) && <Badge label={doubt} icon="flag" color={colors.error} />}
      </View>
      <Text variant="caption" tone="muted" center numberOfLines={2}>
        {[formatDateTime(media.takenAt), author?.name].filter(Boolean).join(' · ')}
      </Text>
      <Text variant="caption" tone={media.lat === null ? 'warning' : 'muted'} center>
        {[accuracy, distance].filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flex: 1 },
  head: {
    minHeight: space.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.sm,
  },
});
