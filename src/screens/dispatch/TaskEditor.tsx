import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { View } from 'react-native';
import { STATUS_LABELS, editsOf, isClosed, sameValue, type Task } from '../../../domain';
import { WorkingOrg } from '../../components/admin/WorkingOrg';
import { FieldsEditor } from '../../components/task/FieldsEditor';
import { WhatAndWho, When, Where } from '../../components/task/FormSections';
import { TaskUnavailable } from '../../components/task/TaskUnavailable';
import { Button, Callout, Columns, Page, toast, useReveal } from '../../components/ui';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useEngine, useOrgId, useRecord } from '../../hooks/workspace';
import { useParams } from '../../navigation/params';
import { messageOf } from '../../services/api';
import { newId } from '../../services/ids';
import {
  assigneeHint,
  changesOf,
  formOf,
  formProblems,
  valuesOf,
  type TaskForm,
} from '../../services/taskForm';
import { savedHint } from '../../services/taskText';
import { sizes } from '../../theme';

export function TaskEditor() {
  const navigation = useNavigation();
  const taskId = useParams<'TaskEditor'>()?.taskId;
  const task = useRecord('task', taskId);
  useLayoutEffect(
    () => navigation.setOptions({ title: taskId ? 'Edit task' : 'New task' }),
    [navigation, taskId],
  );
  return taskId && !task ? <TaskUnavailable /> : <Editor key={taskId} task={task} />;
}

function Editor({ task }: { task: Task | undefined }) {
  const engine = useEngine();
  const orgId = useOrgId();
  const [{ id, seen, initial }] = useState(() => ({ id: newId(), seen: task, initial: formOf(task) }));
  const [form, setForm] = useState(initial);
  const [fieldProblems, setFieldProblems] = useState<Record<string, string | null>>({});
  const [tried, setTried] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  const { page, content, mark, reveal } = useReveal();
  const leave = useLeaveGuard(!sameValue(form, initial) || Object.values(fieldProblems).some(Boolean));

  const problems = formProblems(form);
  const closed = task && isClosed(task) && STATUS_LABELS[task.status].toLowerCase();
  const set = (changes: Partial<TaskForm>) => setForm((before) => ({ ...before, ...changes }));
  const section = { form, set, mark, errors: tried ? problems : undefined };

  async function save() {
    setTried(true);
    setFailure(null);
    const wrong = Object.entries({ ...problems, ...fieldProblems }).find(([, problem]) => problem);
    if (wrong) return reveal(wrong[0]);
    const changes = seen && changesOf(seen, form);
    try {
      if (changes) await engine.writes.update('task', seen, changes);
      else await engine.writes.create('task', { ...valuesOf(form), id, orgId });
    } catch (error) {
      setFailure(messageOf(error));
      return reveal('failure');
    }
    if (!changes || editsOf(changes).length > 0)
      toast({
        kind: 'success',
        title: seen ? 'Task saved' : 'Task created',
        detail: savedHint(engine.status),
      });
    leave();
  }

  return (
    <Page
      ref={page}
      maxWidth={sizes.spread}
      actions={
        <Button
          grow
          label={seen ? 'Save' : 'Save and send'}
          icon={seen ? 'check' : 'send'}
          disabled={!!closed}
          onPress={save}
        />
      }
    >
      <Columns
        ref={content}
        first={
          <>
            {!seen && <WorkingOrg />}
            {closed && (
              <Callout kind="warning" message={`This task is ${closed}, so it cannot be changed.`} />
            )}
            {failure && (
              <View ref={mark('failure')} collapsable={false}>
                <Callout kind="error" message={failure} />
              </View>
            )}
            <WhatAndWho {...section} assigneeHint={seen && assigneeHint(seen, form)} />
            <When {...section} />
          </>
        }
        second={
          <>
            <Where {...section} />
            <FieldsEditor
              fields={form.fields}
              mark={mark}
              onChange={(fields) => set({ fields })}
              onProblem={(defId, problem) => setFieldProblems((before) => ({ ...before, [defId]: problem }))}
            />
          </>
        }
      />
    </Page>
  );
}
