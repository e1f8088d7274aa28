import { memo, useEffect, useState } from 'react';
import { View } from 'react-native';
import { isActive, movesFor, type Task } from '../../../domain';
import { MediaSection } from '../../components/media/MediaSection';
import { DispatcherActions } from '../../components/task/DispatcherActions';
import { RejectDialog } from '../../components/task/RejectDialog';
import { TaskFields } from '../../components/task/TaskFields';
import { TaskHistory } from '../../components/task/TaskHistory';
import { TaskSummary } from '../../components/task/TaskSummary';
import { TaskUnavailable } from '../../components/task/TaskUnavailable';
import { WorkActions } from '../../components/task/WorkActions';
import { Button, Columns, Page, useReveal } from '../../components/ui';
import { useFieldDrafts } from '../../hooks/useFieldDrafts';
import { useShowTasks } from '../../hooks/useShowTasks';
import { useTaskMoves } from '../../hooks/useTaskMoves';
import { useMe, useRecord } from '../../hooks/workspace';
import { useParams } from '../../navigation/params';
import { sizes } from '../../theme';

// A keystroke redraws the fields, and not the thumbnails.
const Media = memo(MediaSection);

export function TaskDetail() {
  const task = useRecord('task', useParams<'TaskDetail'>().taskId);
  return task ? <OpenTask key={task.id} task={task} /> : <TaskUnavailable />;
}

function OpenTask({ task }: { task: Task }) {
  const me = useMe();
  const showTasks = useShowTasks();
  const drafts = useFieldDrafts(task);
  const { page, content, mark, reveal } = useReveal();
  const { move, reject, demanded, finished } = useTaskMoves(task, drafts, reveal);
  const [rejecting, setRejecting] = useState(false);
  const working = task.assigneeId === me.id && isActive(task);
  const dispatching = movesFor(me, task).includes('cancelled');

  // The new status is at the top, and the last field or photo far below it.
  useEffect(() => void (finished && page.current?.scrollTo({ y: 0 })), [finished, page]);

  const office = dispatching && <DispatcherActions taskId={task.id} onCancel={() => move('cancelled')} />;
  const work = working && (
    <WorkActions status={task.status} onMove={move} onReject={() => setRejecting(true)} />
  );

  const back = finished && <Button grow label="Back to tasks" variant="secondary" onPress={showTasks} />;

  return (
    <Page ref={page} maxWidth={sizes.spread} actions={work || office || back}>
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
