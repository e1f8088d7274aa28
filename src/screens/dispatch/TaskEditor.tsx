import { useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { LIMITS, PRIORITIES, ROLE_LABELS, centreOf, sameValue, type Task } from '../../../domain';
import { LocationField } from '../../components/map/LocationField';
import { ObjectField } from '../../components/map/ObjectField';
import { FieldsEditor } from '../../components/task/FieldsEditor';
import { PRIORITY_LABELS } from '../../components/task/priorityLabels';
import { TaskUnavailable } from '../../components/task/TaskUnavailable';
import {
  Button,
  Callout,
  ChoiceChips,
  DateField,
  Page,
  PickerField,
  Section,
  TextField,
  toast,
} from '../../components/ui';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useEngine, useList, useOrgId, useRecord } from '../../hooks/workspace';
import { useParams } from '../../navigation/params';
import { messageOf } from '../../services/api';
import { newId } from '../../services/ids';
import { changesOf, formOf, formProblems, valuesOf, type TaskForm } from '../../services/taskForm';
import { space } from '../../theme';

const PRIORITY_OPTIONS = PRIORITIES.map((value) => ({ value, label: PRIORITY_LABELS[value] }));

export function TaskEditor() {
  const taskId = useParams<'TaskEditor'>()?.taskId;
  const task = useRecord('task', taskId);
  return taskId && !task ? <TaskUnavailable /> : <Editor key={taskId} task={task} />;
}

function Editor({ task }: { task: Task | undefined }) {
  const { writes } = useEngine();
  const orgId = useOrgId();
  const [{ id, seen, initial }] = useState(() => ({ id: newId(), seen: task, initial: formOf(task) }));
  const [form, setForm] = useState(initial);
  const [tried, setTried] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  const fieldProblems = useRef(new Map<string, string | null>());
  const page = useRef<ScrollView>(null);
  const leave = useLeaveGuard(!sameValue(form, initial));
  const assignee = useRecord('user', form.assigneeId);
  const people = useList('user')
    .filter(({ blocked }) => !blocked)
    .map((user) => ({ value: user.id, label: user.name, detail: user.role && ROLE_LABELS[user.role] }))
    .sort((a, b) => a.label.localeCompare(b.label));

  const set = (changes: Partial<TaskForm>) => setForm((before) => ({ ...before, ...changes }));
  const problems = formProblems(form);
  const errors = tried ? problems : undefined;
  const reassigning = seen && form.assigneeId !== seen.assigneeId;

  async function save() {
    setTried(true);
    setFailure(null);
    const problem = [...Object.values(problems), ...fieldProblems.current.values()].find(Boolean);
    if (problem) {
      if (problems.title || problems.assigneeId) page.current?.scrollTo({ y: 0 });
      else toast({ kind: 'warning', title: 'Check the marked field', detail: problem });
      return;
    }
    try {
      if (seen) await writes.update('task', seen, changesOf(seen, form));
      else await writes.create('task', { ...valuesOf(form), id, orgId });
      leave();
    } catch (error) {
      setFailure(messageOf(error));
      page.current?.scrollTo({ y: 0 });
    }
  }

  return (
    <Page
      ref={page}
      actions={
        <Button grow label={seen ? 'Save' : 'Send task'} icon={seen ? 'check' : 'send'} onPress={save} />
      }
    >
      {failure && <Callout kind="error" message={failure} />}
      <Section title="What and who" gap={space.md}>
        <TextField
          label="Title"
          required
          maxLength={LIMITS.nameLength}
          value={form.title}
          error={errors?.title}
          onChangeText={(title) => set({ title })}
        />
        <TextField
          label="Description"
          multiline
          maxLength={LIMITS.textLength}
          value={form.description}
          onChangeText={(description) => set({ description })}
        />
        <PickerField
          label="Assignee"
          required
          options={people}
          value={form.assigneeId}
          valueLabel={assignee?.name}
          error={errors?.assigneeId}
          hint={reassigning ? 'The task starts again as new for this person.' : undefined}
          emptyHint="An administrator adds people in Settings."
          onChange={(assigneeId) => set({ assigneeId })}
        />
      </Section>
      <Section title="When" gap={space.md}>
        <DateField
          label="Due date"
          required
          clearable={false}
          value={form.dueDay}
          onChange={(dueDay) => dueDay && set({ dueDay })}
        />
        <TextField
          label="Due time"
          placeholder="End of day"
          hint="Optional, such as 14:30."
          keyboardType="numbers-and-punctuation"
          maxLength={5}
          value={form.dueTime}
          error={errors?.dueTime}
          onChangeText={(dueTime) => set({ dueTime })}
        />
        <ChoiceChips
          label="Priority"
          options={PRIORITY_OPTIONS}
          value={form.priority}
          onChange={(priority) => set({ priority })}
        />
      </Section>
      <Section title="Where" gap={space.md}>
        <TextField
          label="Address"
          maxLength={LIMITS.nameLength}
          value={form.address}
          onChangeText={(address) => set({ address })}
        />
        <ObjectField
          label="Service Object"
          objectId={form.serviceObjectId}
          onChange={(object) =>
            set({
              serviceObjectId: object?.id ?? null,
              location: form.location ?? (object && centreOf(object.geometry)),
            })
          }
        />
        <LocationField label="Location" value={form.location} onChange={(location) => set({ location })} />
      </Section>
      <FieldsEditor
        fields={form.fields}
        onChange={(fields) => set({ fields })}
        onProblem={(defId, problem) => fieldProblems.current.set(defId, problem)}
      />
    </Page>
  );
}
