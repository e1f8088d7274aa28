import { StyleSheet, View } from 'react-native';
import { isFilled } from '../../../domain';
import type { FieldDrafts } from '../../hooks/useFieldDrafts';
import { useRecord, useRecords } from '../../hooks/workspace';
import type { DraftField } from '../../services/typing';
import { valueText } from '../../services/valueText';
import { space } from '../../theme';
import { ValueInput } from '../fields/ValueInput';
import { Callout, InfoRow, Section, Text, type MarkPart } from '../ui';

interface Props {
  drafts: FieldDrafts;
  editable: boolean;
  /** Marks the required fields that are empty. */
  demanded: boolean;
  mark: MarkPart;
}

/** A task's own fields: inputs for its assignee, and values to read for everyone else. */
export function TaskFields({ mark, ...props }: Props) {
  const { drafts, editable } = props;
  if (drafts.fields.length === 0) return null;
  return (
    <Section title="Task fields" gap={editable ? space.md : 0}>
      {drafts.fields.map((field, index) => (
        <View key={field.defId} ref={mark(field.defId)} collapsable={false}>
          <Field {...props} field={field} last={index === drafts.fields.length - 1} />
        </View>
      ))}
      {editable && (
        <Text variant="caption" tone="muted">
          Fields save as you fill them in, with or without a signal.
        </Text>
      )}
    </Section>
  );
}

type FieldProps = Omit<Props, 'mark'> & { field: DraftField; last: boolean };

function Field({ field: { defId, value, unread, failure }, drafts, editable, demanded, last }: FieldProps) {
  const def = useRecord('fieldDef', defId);
  const text = useRecords((records) => (def ? valueText(def, value, records) : ''));
  if (!def || (def.deleted && !text)) return null;

  const open = editable && !def.deleted;
  // Objects stay in their own rows, which open them.
  if (!open && (def.type !== 'dataObjects' || !text))
    return (
      <InfoRow
        label={def.label}
        value={text || 'Not filled in'}
        tone={text ? 'default' : 'muted'}
        last={last}
      />
    );

  const missing = open && demanded && def.required && !isFilled(value);
  return (
    <View style={[styles.field, !editable && styles.amongRows]}>
      <ValueInput
        def={def}
        value={value}
        unread={unread}
        disabled={!open}
        error={missing ? 'Fill this in to complete the task.' : undefined}
        onChange={(next) => drafts.setValue(defId, next)}
        onProblem={(problem, typed) => drafts.setUnread(defId, problem ? typed : undefined)}
        onDone={drafts.commit}
      />
      {failure && (
        <Callout kind="error" message={failure} action={{ label: 'Try again', onPress: drafts.commit }} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  amongRows: { paddingVertical: space.sm },
});
