import { memo, useState } from 'react';
import { View } from 'react-native';
import { isActive, missingFields, movesFor, type Task, type TaskStatus } from '../../../domain';
import { MediaSection } from '../../components/media/MediaSection';
import { DispatcherActions } from '../../components/task/DispatcherActions';
import { RejectDialog } from '../../components/task/RejectDialog';
import { TaskFields } from '../../components/task/TaskFields';
import { TaskHistory } from '../../components/task/TaskHistory';
import { TaskSummary } from '../../components/task/TaskSummary';
import { TaskUnavailable } from '../../components/task/TaskUnavailable';
import { WorkActions } from '../../components/task/WorkActions';
import { Columns, Page, toast, useReveal } from '../../components/ui';
import { useFieldDrafts } from '../../hooks/useFieldDrafts';
import { useEngine, useMe, useRecord } from '../../hooks/workspace';
import { useParams } from '../../navigation/params';
import { messageOf } from '../../services/api';
import { savedHint } from '../../services/taskText';
import { sizes } from '../../theme';

// A keystroke redraws the fields, and not the thumbnails.
const Media = memo(MediaSection);

export function TaskDetail() {
  const task = useRecord('task', useParams<'TaskDetail'>().taskId);
  return task ? <OpenTask key={task.id} task={task} /> : <TaskUnavailable />;
}

function OpenTask({ task }: { task: Task }) {
  const me = useMe();
  const engine = useEngine();
  const drafts = useFieldDrafts(task);
  const { page, content, mark, reveal } = useReveal();
  const [demanded, setDemanded] = useState(false);
  const [rejecting, setRejecting] = useState(false);
  const working = task.assigneeId === me.id && isActive(task);
  const dispatching = movesFor(me, task).includes('cancelled');

  /** Marks and shows the fields that stand in the way of Complete. Returns whether there are any. */
  function showBlockers(): boolean {
    const findDef = (id: string) => engine.records.get('fieldDef', id);
    const missing = missingFields(drafts, findDef);
    const blockers = drafts.fields.flatMap(({ defId, unread }) => {
      const def = findDef(defId);
      const unreadable = unread !== undefined && def?.type === 'number' && !def.deleted;
      return def && (unreadable || missing.includes(def)) ? def : [];
    });
    if (!blockers[0]) return false;
    setDemanded(true);
    reveal(blockers[0].id);
    const detail = blockers.map(({ label }) => label).join(', ');
    toast({ kind: 'warning', title: 'Fill in the marked fields first', detail });
    return true;
  }

  async function move(status: TaskStatus) {
    if (status === 'done' && showBlockers()) return;
    const title = status === 'done' ? 'Task not completed' : 'Status not changed';
    if (!(await drafts.commit()))
      return toast({ kind: 'error', title, detail: 'A field could not be saved. Try it again first.' });
    try {
      await engine.writes.update('task', task, { status });
      if (status === 'done')
        toast({ kind: 'success', title: 'Task completed', detail: savedHint(engine.status) });
    } catch (error) {
      const media = engine.records.childrenOf('media', task.id);
      if (status === 'done' && media.some(({ uploadState }) => uploadState === 'failed')) reveal('media');
      toast({ kind: 'error', title, detail: messageOf(error) });
    }
  }

  async function reject(rejectReason: string) {
    await drafts.commit();
    await engine.writes.update('task', task, { status: 'rejected', rejectReason });
  }

  const office = dispatching && <DispatcherActions taskId={task.id} onCancel={() => move('cancelled')} />;
  const work = working && (
    <WorkActions status={task.status} onMove={move} onReject={() => setRejecting(true)} />
  );

  return (
    <Page ref={page} maxWidth={sizes.spread} actions={work || office}>
      <Columns
        ref={content}
        first={
          <>
            <TaskSummary task={task} />
            <TaskFields drafts={drafts} editable={working} demanded={demanded} mark={mark} />
          </>
        }
        second={
          <>
            <View ref={mark('media')} collapsable={false}>
              <Media task={task} />
            </View>
            <TaskHistory task={task} />
            {work && office && <View>{office}</View>}
          </>
        }
      />
      <RejectDialog visible={rejecting} onReject={reject} onClose={() => setRejecting(false)} />
    </Page>
  );
}
