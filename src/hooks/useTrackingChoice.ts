import { useEffect, useState } from 'react';
import { confirm, type Action } from '../components/ui';
import { messageOf } from '../services/api';
import { isPermitted, type Access } from '../services/tracking/access';
import {
  ADVICE,
  PERMISSION_NOTE,
  askForAccess,
  openSettings,
  readAccess,
} from '../services/tracking/updates';
import { recheckTracking, useTrackingState } from './useBackgroundTracking';
import { useEngine, useMe } from './workspace';

export const TRACKING_HINT =
  'Your dispatcher sees where you are while a task is in progress. GPS drains the battery faster.';

/** The user's choice to be tracked, and what stands in its way. */
export function useTrackingChoice() {
  const me = useMe();
  const engine = useEngine();
  const { access: granted, problem, checks } = useTrackingState();
  /** The answer that kept the switch off. */
  const [refused, setRefused] = useState<Access | null>(null);
  const [failure, setFailure] = useState<string | null>(null);

  // Back from the phone's settings, that answer may be out of date.
  useEffect(() => {
    if (refused)
      void readAccess().then(
        (now) => setRefused(isPermitted(now) ? null : now),
        () => undefined,
      );
  }, [checks, refused]);

  const report = (error: unknown) => setFailure(messageOf(error));
  const save = (trackingEnabled: boolean) => engine.writes.update('user', me, { trackingEnabled });

  async function turnOn() {
    await askForAccess();
    const access = await readAccess();
    setRefused(isPermitted(access) ? null : access);
    if (isPermitted(access) && !me.trackingEnabled) await save(true);
    recheckTracking();
  }

  async function change(on: boolean) {
    setFailure(null);
    setRefused(null);
    const question = {
      title: 'Turn on tracking?',
      message: `${TRACKING_HINT}\n\n${PERMISSION_NOTE}`,
      confirmLabel: 'Turn on',
    };
    if (!on) await save(false);
    else if (await confirm(question)) await turnOn();
  }

  const access = me.trackingEnabled ? granted : refused;
  const advice = (access && ADVICE[access]) ?? problem;
  let action: Action | undefined;
  if (access === 'unasked') action = { label: 'Allow location', onPress: () => turnOn().catch(report) };
  // The app's own page in the settings has no switch for the whole phone's location.
  else if (access !== 'switchedOff' && openSettings)
    action = { label: 'Open settings', onPress: openSettings };

  return {
    enabled: me.trackingEnabled,
    change: (on: boolean) => void change(on).catch(report),
    failure,
    advice,
    action,
  };
}
