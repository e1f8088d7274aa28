import { useState } from 'react';
import type { TaskStatus } from '../../../domain';
import { Button, type IconName } from '../ui';

const NEXT_STEPS: Partial<Record<TaskStatus, { to: TaskStatus; label: string; icon: IconName }>> = {
  new: { to: 'accepted', label: 'Accept', icon: 'check' },
  accepted: { to: 'inProgress', label: 'Start', icon: 'play' },
  inProgress: { to: 'done', label: 'Complete', icon: 'check-circle-outline' },
};

const DOUBLE_TAP_MS = 500;

interface Props {
  status: TaskStatus;
  onMove: (to: TaskStatus) => Promise<unknown>;
  onReject: () => void;
}

/** The assignee's next step. */
export function WorkActions({ status, onMove, onReject }: Props) {
  const [leaving, setLeaving] = useState<TaskStatus | null>(null);
  const shown = leaving ?? status;
  const step = NEXT_STEPS[shown];
  if (!step) return null;

  // The next step takes this button's place, so a double tap on Start would complete the task.
  async function advance(to: TaskStatus) {
    setLeaving(status);
    await onMove(to);
    if (to !== 'done') await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
    setLeaving(null);
  }

  return (
    <>
      {shown === 'new' && (
        <Button grow label="Reject" variant="danger" disabled={leaving !== null} onPress={onReject} />
      )}
      <Button key={shown} grow label={step.label} icon={step.icon} onPress={() => advance(step.to)} />
    </>
  );
}
