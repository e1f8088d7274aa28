import { useState } from 'react';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import type { Media } from '../../../domain';
import { useEngine } from '../../hooks/workspace';
import { messageOf } from '../../services/api';
import { NotQueued, captureMedia, type PlaceGap } from '../../services/media/capture';
import { CameraDenied } from '../../services/media/types';
import { space } from '../../theme';
import { Button, Callout } from '../ui';

const inBrowser = Platform.OS === 'web';
const OPEN_SETTINGS = inBrowser
  ? undefined
  : { label: 'Open settings', onPress: () => Linking.openSettings() };

const GAPS: Record<PlaceGap, string> = {
  denied: `Saved without a position. Allow Location for this ${inBrowser ? 'site' : 'app'} to mark the next one.`,
  off: inBrowser
    ? 'Saved without a position. Browsers give one only to HTTPS sites.'
    : 'Saved without a position. Switch Location on to mark the next one.',
  approximate: 'Saved, but this app is given only a rough position. Allow Precise Location for the next one.',
  noFix: 'Saved without a position: there was no GPS signal. Open sky helps.',
  earlier: 'Saved without a position, because the file was made earlier.',
};

const KINDS = [
  { type: 'photo', icon: 'camera' },
  { type: 'video', icon: 'video' },
] as const;

export function CaptureButtons({ taskId }: { taskId: string }) {
  const engine = useEngine();
  const [taking, setTaking] = useState<Media['type']>();
  const [{ gap, problem }, setOutcome] = useState<{ gap?: PlaceGap | void; problem?: unknown }>({});

  const follow = (work: Promise<PlaceGap | void>) =>
    work.then(
      (found) => setOutcome({ gap: found }),
      (error: unknown) => setOutcome({ problem: error }),
    );

  async function add(type: Media['type']) {
    setOutcome({});
    setTaking(type);
    await follow(captureMedia(engine, taskId, type));
    setTaking(undefined);
  }

  return (
    <>
      {problem instanceof CameraDenied ? (
        <Callout
          kind="warning"
          title="Camera access is off"
          message={problem.message}
          action={OPEN_SETTINGS}
        />
      ) : problem instanceof NotQueued ? (
        <Callout
          kind="error"
          message={problem.message}
          action={{ label: 'Try again', onPress: () => follow(problem.retry()) }}
        />
      ) : (
        problem !== undefined && <Callout kind="error" title="Not saved" message={messageOf(problem)} />
      )}
      {gap && (
        <Callout
          icon="map-marker-off-outline"
          message={GAPS[gap]}
          action={gap === 'denied' || gap === 'approximate' ? OPEN_SETTINGS : undefined}
        />
      )}
      <View style={styles.row}>
        {KINDS.map(({ type, icon }) => (
          <Button
            key={type}
            label={`Add ${type}`}
            icon={icon}
            variant="secondary"
            grow
            disabled={taking !== undefined && taking !== type}
            onPress={() => add(type)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm } });
