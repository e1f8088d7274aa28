import { useState } from 'react';
import { useTrackingProblem } from '../hooks/useBackgroundTracking';
import { useEngine, useMe } from '../hooks/workspace';
import { messageOf } from '../services/api';
import { PERMISSION_HELP, askPermission } from '../services/tracking';
import { Callout, Card, SwitchRow, confirm } from './ui';

const HINT = 'Your dispatcher sees where you are while a task is in progress. This uses more battery.';

export function TrackingSwitch() {
  const me = useMe();
  const engine = useEngine();
  const problem = useTrackingProblem((state) => state.problem);
  const [failure, setFailure] = useState<string | null>(null);

  async function change(trackingEnabled: boolean) {
    setFailure(null);
    if (trackingEnabled) {
      const message = `${HINT} ${PERMISSION_HELP}`;
      if (!(await confirm({ title: 'Turn on tracking?', message, confirmLabel: 'Turn on' }))) return;
      if (!(await askPermission())) return setFailure(PERMISSION_HELP);
    }
    await engine.writes.update('user', me, { trackingEnabled });
  }

  const warning = failure ?? problem;
  return (
    <Card>
      <SwitchRow
        label="Background tracking"
        hint={HINT}
        value={me.trackingEnabled}
        onChange={(value) => void change(value).catch((error: unknown) => setFailure(messageOf(error)))}
      />
      {warning ? <Callout kind="warning" message={warning} /> : null}
    </Card>
  );
}
