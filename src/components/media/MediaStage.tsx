import { useIsFocused } from '@react-navigation/native';
import { Image } from 'expo-image';
import { VideoView, useVideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Media } from '../../../domain';
import { useMediaSource } from '../../hooks/useMedia';
import { cachePolicyOf } from '../../services/media/source';
import { colors } from '../../theme';
import { EmptyState } from '../ui';
import { Zoomable } from './Zoomable';
import { nounOf, whenOf } from './words';
import type { Size } from './zoom';

function Player({ uri, size, onError }: { uri: string; size: Size; onError: () => void }) {
  const player = useVideoPlayer(uri);
  const focused = useIsFocused();
  useEffect(() => {
    const subscription = player.addListener('statusChange', ({ status }) => status === 'error' && onError());
    return () => subscription.remove();
  }, [player, onError]);
  useEffect(() => {
    if (!focused) player.pause();
  }, [player, focused]);
  return (
    <VideoView
      player={player}
      nativeControls
      playsInline
      contentFit="contain"
      fullscreenOptions={{ enable: true }}
      style={size}
    />
  );
}

interface Props {
  media: Media;
  size: Size;
  /** False for the pages on either side, which only get ready to slide in. */
  current: boolean;
  onZoomed: (zoomed: boolean) => void;
}

/** One photo or video at full size. */
export function MediaStage({ media, size, current, onZoomed }: Props) {
  const { source, failure, fail, retry } = useMediaSource(media);
  const [loaded, setLoaded] = useState(false);

  if (failure) {
    const offline = failure === 'offline' && !media.localUri;
    return (
      current && (
        <View style={styles.notice}>
          <EmptyState
            icon={offline ? 'cloud-off-outline' : 'image-broken-variant'}
            title={offline ? 'Not available offline' : `This ${media.type} could not be shown`}
            hint={
              offline
                ? 'It will load when the connection returns.'
                : 'The connection may be weak, or this device may not know its format.'
            }
            action={{ label: 'Try again', onPress: retry }}
          />
        </View>
      )
    );
  }
  if (source && media.type === 'video') return <Player uri={source.uri} size={size} onError={fail} />;

  const picture = source && (
    <Image
      source={source}
      draggable={false}
      // The web build drops `alt`.
      accessibilityLabel={`${nounOf(media)} taken ${whenOf(media)}`}
      contentFit="contain"
      cachePolicy={cachePolicyOf(source)}
      allowDownscaling={false}
      onLoad={() => setLoaded(true)}
      onError={fail}
      style={styles.fill}
    />
  );
  return (
    <>
      {!loaded && (
        <ActivityIndicator
          size="large"
          color={colors.textInverse}
          aria-label="Loading"
          style={StyleSheet.absoluteFill}
        />
      )}
      {picture && (
        <Zoomable size={size} active={current} onZoomed={onZoomed}>
          {picture}
        </Zoomable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  notice: { flex: 1, backgroundColor: colors.page },
});
