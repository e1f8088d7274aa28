import { StyleSheet, View } from 'react-native';
import { LIMITS, PRIORITIES, centreOf, sameValue } from '../../../domain';
import { useNow } from '../../hooks/useNow';
import { useEngine } from '../../hooks/workspace';
import { dueAtOf, formProblems, type TaskForm } from '../../services/taskForm';
import { dueText } from '../../services/taskText';
import { space } from '../../theme';
import { LocationField } from '../map/LocationField';
import { ObjectField } from '../map/ObjectField';
import { ChoiceChips, DateField, Section, TextField, type MarkPart } from '../ui';
import { AssigneeField } from './AssigneeField';
import { PRIORITY_LABELS } from './priorityLabels';

const PRIORITY_OPTIONS = PRIORITIES.map((value) => ({ value, label: PRIORITY_LABELS[value] }));

interface Props {
  form: TaskForm;
  set: (changes: Partial<TaskForm>) => void;
  errors: ReturnType<typeof formProblems> | undefined;
  mark: MarkPart;
}

export function WhatAndWho({ form, set, errors, mark, assigneeHint }: Props & { assigneeHint?: string }) {
  return (
    <Section title="What and who" gap={space.md}>
      <View ref={mark('title')} collapsable={false}>
        <TextField
          label="Title"
          required
          maxLength={LIMITS.nameLength}
          value={form.title}
          error={errors?.title}
          onChangeText={(title) => set({ title })}
        />
      </View>
      <TextField
        label="Description"
        multiline
        maxLength={LIMITS.textLength}
        value={form.description}
        onChangeText={(description) => set({ description })}
      />
      <View ref={mark('assigneeId')} collapsable={false}>
        <AssigneeField
          value={form.assigneeId}
          error={errors?.assigneeId}
          hint={assigneeHint}
          onChange={(assigneeId) => set({ assigneeId })}
        />
      </View>
    </Section>
  );
}

export function When({ form, set, errors, mark }: Props) {
  const dueAt = dueAtOf(form);
  const past = Date.parse(dueAt) < useNow();
  const understood = form.dueTime.trim() !== '' && !formProblems(form).dueTime;
  let hint = 'Optional, such as 14:30 or 2:30 pm.';
  if (understood || past) hint = `Due ${dueText(dueAt)}${past ? ', which has already passed' : ''}.`;
  return (
    <Section title="When" gap={space.md}>
      <View style={styles.pair}>
        <View style={styles.half}>
          <DateField
            label="Due date"
            required
            clearable={false}
            value={form.dueDay}
            onChange={(dueDay) => dueDay && set({ dueDay })}
          />
        </View>
        <View ref={mark('dueTime')} collapsable={false} style={styles.half}>
          <TextField
            label="Due time"
            placeholder="End of day"
            hint={hint}
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
            maxLength={12}
            value={form.dueTime}
            error={errors?.dueTime}
            onChangeText={(dueTime) => set({ dueTime })}
          />
        </View>
      </View>
      <ChoiceChips
        label="Priority"
        options={PRIORITY_OPTIONS}
        value={form.priority}
        onChange={(priority) => set({ priority })}
      />
    </Section>
  );
}

export function Where({ form, set }: Props) {
  const { records } = useEngine();
  const previous = records.get('object', form.serviceObjectId);
  // A location that came with one object moves on with the next; one picked by hand stays.
  const follows = !form.location || (previous && sameValue(form.location, centreOf(previous.geometry)));
  return (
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
            location: object && follows ? centreOf(object.geometry) : form.location,
          })
        }
      />
      <LocationField label="Location" value={form.location} onChange={(location) => set({ location })} />
    </Section>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  half: { flexGrow: 1, flexBasis: 200 },
});
