import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import type { Media } from '../../../domain';
import { useMediaSource } from '../../hooks/useMedia';
import { cachePolicyOf } from '../../services/media/source';
import { colors, radius, sizes, space } from '../../theme';
import { Icon, Text } from '../ui';

/** A smaller thumbnail has room only for an icon. */
const LABELLED_FROM = 80;

interface Props {
  media: Media;
  size?: number;
}

export function Thumbnail({ media, size = sizes.thumbnail }: Props) {
  const { source, failure, fail } = useMediaSource(media, true);
  const offline = failure === 'offline' && !media.localUri;
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      {offline ? (
        <>
          <Icon name="cloud-off-outline" size={24} />
          {size >= LABELLED_FROM && (
            <Text variant="caption" tone="muted" center maxFontSizeMultiplier={1.3}>
              Not available offline
            </Text>
          )}
        </>
      ) : (
        media.type === 'photo' && (
          <Icon
            name={failure ? 'image-broken-variant' : 'image-outline'}
            size={32}
            color={colors.primaryLight}
          />
        )
      )}
      {source && (
        <Image
          source={source}
          accessibilityLabel=""
          contentFit="cover"
          cachePolicy={cachePolicyOf(source)}
          onError={fail}
          style={StyleSheet.absoluteFill}
        />
      )}
      {media.type === 'video' && !offline && (
        <View style={styles.play}>
          <Icon name="play" size={24} color={colors.textInverse} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    padding: space.xs,
    borderRadius: radius.md,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryPale,
  },
  play: { padding: space.sm, borderRadius: radius.pill, backgroundColor: colors.scrim },
});
