import { useState } from 'react';
import type { Task, TaskStatus } from '../../domain';
import { toast } from '../components/ui';
import { messageOf } from '../services/api';
import { savedHint } from '../services/taskText';
import { blockingFields } from '../services/typing';
import type { FieldDrafts } from './useFieldDrafts';
import { useEngine } from './workspace';

/** Changes a task's status after what was typed. `reveal` scrolls to a field by its id, or to 'media'. */
export function useTaskMoves(task: Task, drafts: FieldDrafts, reveal: (part: string) => void) {
  const engine = useEngine();
  /** Complete was tried with fields missing. */
  const [demanded, setDemanded] = useState(false);
  /** The user completed, rejected or cancelled the task on this visit. */
  const [finished, setFinished] = useState(false);

  function finish(title: string) {
    setFinished(true);
    toast({ kind: 'success', title, detail: savedHint(engine.status) });
  }

  async function move(status: TaskStatus) {
    const completing = status === 'done';
    const blockers = completing ? blockingFields(drafts.fields, engine.records) : [];
    if (blockers[0]) {
      setDemanded(true);
      reveal(blockers[0].id);
      const detail = blockers.map(({ label }) => label).join(', ');
      return toast({ kind: 'warning', title: 'Fill in the marked fields first', detail, brief: true });
    }
    const title = completing ? 'Task not completed' : 'Status not changed';
    if (!(await drafts.commit()))
      return toast({ kind: 'error', title, detail: 'A field could not be saved. Try it again first.' });
    try {
      await engine.writes.update('task', task, { status });
      if (completing) finish('Task completed');
      if (status === 'cancelled') finish('Task cancelled');
    } catch (error) {
      const media = engine.records.childrenOf('media', task.id);
      if (completing && media.some(({ uploadState }) => uploadState === 'failed')) reveal('media');
      toast({ kind: 'error', title, detail: messageOf(error) });
    }
  }

  async function reject(rejectReason: string) {
    await drafts.commit();
    await engine.writes.update('task', task, { status: 'rejected', rejectReason });
    finish('Task rejected');
  }

  return { move, reject, demanded, finished };
}
