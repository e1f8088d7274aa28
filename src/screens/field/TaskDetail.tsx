import { useRef, useState } from 'react';
import { View, type ScrollView } from 'react-native';
import { isActive, missingFields, movesFor, type Task, type TaskStatus } from '../../../domain';
import { MediaSection } from '../../components/media/MediaSection';
import { DispatcherActions } from '../../components/task/DispatcherActions';
import { RejectDialog } from '../../components/task/RejectDialog';
import { TaskField } from '../../components/task/TaskField';
import { TaskHistory } from '../../components/task/TaskHistory';
import { TaskSummary } from '../../components/task/TaskSummary';
import { TaskUnavailable } from '../../components/task/TaskUnavailable';
import { Button, Callout, Page, Section, toast } from '../../components/ui';
import { useFieldDrafts } from '../../hooks/useFieldDrafts';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useEngine, useMe, useRecord } from '../../hooks/workspace';
import { useParams } from '../../navigation/params';
import { messageOf } from '../../services/api';
import { space } from '../../theme';

export function TaskDetail() {
  const task = useRecord('task', useParams<'TaskDetail'>().taskId);
  return task ? <OpenTask key={task.id} task={task} /> : <TaskUnavailable />;
}

function OpenTask({ task }: { task: Task }) {
  const me = useMe();
  const { writes, records } = useEngine();
  const { fields, change, flush, failure } = useFieldDrafts(task);
  useLeaveGuard(failure !== null);
  const [demanded, setDemanded] = useState(false);
  const [rejecting, setRejecting] = useState(false);
  const page = useRef<ScrollView>(null);
  const tops = useRef({ section: 0, fields: new Map<string, number>() });
  const unreadable = useRef(new Set<string>());
  const moves = movesFor(me, task);
  const working = task.assigneeId === me.id && isActive(task);

  function noteProblem(defId: string, problem: string | null) {
    if (!problem) return void unreadable.current.delete(defId);
    unreadable.current.add(defId);
    // Otherwise the "1,2" on the way to "1,2,3" would stay saved as if it were meant.
    change(defId, null);
  }

  async function move(status: TaskStatus) {
    if (!(await flush())) return;
    await writes
      .update('task', task, { status })
      .catch((error: unknown) =>
        toast({ kind: 'error', title: 'Status not changed', detail: messageOf(error) }),
      );
  }

  async function complete() {
    const findDef = (id: string) => records.get('fieldDef', id);
    const missing = missingFields({ fields }, findDef).map(({ id }) => id);
    const blocking = fields.filter(({ defId }) => missing.includes(defId) || unreadable.current.has(defId));
    if (!blocking[0]) return move('done');
    setDemanded(true);
    const { section, fields: within } = tops.current;
    page.current?.scrollTo({ y: section + (within.get(blocking[0].defId) ?? 0) });
    const detail = blocking.map(({ defId }) => findDef(defId)?.label).join(', ');
    toast({ kind: 'warning', title: 'Fill in the marked fields first', detail });
  }

  const office = moves.includes('cancelled') && (
    <DispatcherActions taskId={task.id} onCancel={() => move('cancelled')} />
  );
  const work = working && (
    <>
      {moves.includes('rejected') && (
        <Button grow label="Reject" variant="danger" onPress={() => setRejecting(true)} />
      )}
      {moves.includes('accepted') && (
        <Button grow label="Accept" icon="check" onPress={() => move('accepted')} />
      )}
      {moves.includes('inProgress') && (
        <Button grow label="Start" icon="play" onPress={() => move('inProgress')} />
      )}
      {moves.includes('done') && (
        <Button grow label="Complete" icon="check-circle-outline" onPress={complete} />
      )}
    </>
  );

  return (
    <Page ref={page} actions={work || office}>
      <TaskSummary task={task} />
      {fields.length > 0 && (
        <View onLayout={({ nativeEvent }) => void (tops.current.section = nativeEvent.layout.y)}>
          <Section title="Task fields" gap={space.md}>
            {failure && (
              <Callout kind="error" message={failure} action={{ label: 'Try again', onPress: flush }} />
            )}
            {fields.map((field) => (
              <View
                key={field.defId}
                onLayout={({ nativeEvent }) =>
                  void tops.current.fields.set(field.defId, nativeEvent.layout.y)
                }
              >
                <TaskField
                  field={field}
                  editable={working}
                  demanded={demanded}
                  onChange={(value) => change(field.defId, value)}
                  onProblem={(problem) => noteProblem(field.defId, problem)}
                />
              </View>
            ))}
          </Section>
        </View>
      )}
      <MediaSection task={task} />
      <TaskHistory task={task} />
      {work && office ? <View>{office}</View> : null}
      <RejectDialog
        visible={rejecting}
        onReject={(rejectReason) => writes.update('task', task, { status: 'rejected', rejectReason })}
        onClose={() => setRejecting(false)}
      />
    </Page>
  );
}
