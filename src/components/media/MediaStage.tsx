import { Image } from 'expo-image';
import { VideoView, useVideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Media } from '../../../domain';
import { useMediaSource } from '../../hooks/useMedia';
import { colors } from '../../theme';
import { EmptyState, Loading } from '../ui';

function Player({ uri, onError }: { uri: string; onError: () => void }) {
  const player = useVideoPlayer(uri);
  useEffect(() => {
    const subscription = player.addListener('statusChange', ({ status }) => status === 'error' && onError());
    return () => subscription.remove();
  }, [player, onError]);
  return <VideoView player={player} nativeControls contentFit="contain" style={styles.stage} />;
}

/** One photo or video at full size. Give it a new `key` to load again. */
export function MediaStage({ media, onRetry }: { media: Media; onRetry: () => void }) {
  const source = useMediaSource(media);
  const [broken, setBroken] = useState(false);
  const onError = () => setBroken(true);
  if (source === undefined) return <Loading label="Loading" />;
  if (source === null || broken) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={`This ${media.type} could not be loaded`}
        hint="Check your connection and try again."
        action={{ label: 'Try again', onPress: onRetry }}
      />
    );
  }
  if (media.type === 'video') return <Player uri={source.uri} onError={onError} />;
  return (
    <Image
      source={source}
      alt="Task photo"
      contentFit="contain"
      cachePolicy="memory"
      onError={onError}
      style={styles.stage}
    />
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, width: '100%', minHeight: 0, backgroundColor: colors.text },
});
