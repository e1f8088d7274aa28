import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CustomFieldValue } from '../../../domain';
import { useList } from '../../hooks/workspace';
import { colors, space } from '../../theme';
import { compareNames } from '../../utils/text';
import { ValueInput } from '../fields/ValueInput';
import { IconButton, PickerSheet, Section, Text, type MarkPart } from '../ui';

interface Props {
  fields: CustomFieldValue[];
  mark: MarkPart;
  onChange: (fields: CustomFieldValue[]) => void;
  onProblem: (defId: string, problem: string | null) => void;
}

/** Chooses the fields that the worker is to fill in, and may fill some in for them. */
export function FieldsEditor({ fields, mark, onChange, onProblem }: Props) {
  const defs = useList('fieldDef');
  const [picking, setPicking] = useState(false);
  const options = defs
    .filter(({ id }) => !fields.some(({ defId }) => defId === id))
    .map(({ id, label, required }) => ({ value: id, label, detail: required ? 'Required' : undefined }))
    .sort((a, b) => compareNames(a.label, b.label));

  return (
    <Section
      title="Task fields"
      gap={space.md}
      action={{ label: 'Add field', icon: 'plus', onPress: () => setPicking(true) }}
    >
      <Text tone="muted">What the worker fills in on site. You can leave the values empty.</Text>
      {fields.map(({ defId, value }) => {
        const def = defs.find(({ id }) => id === defId);
        if (!def) return null;
        return (
          <View key={defId} ref={mark(defId)} collapsable={false} style={styles.row}>
            <View style={styles.input}>
              <ValueInput
                def={{ ...def, required: false }}
                hint={def.required ? 'The worker cannot complete the task while this is empty.' : undefined}
                value={value}
                onChange={(next) =>
                  onChange(fields.map((each) => (each.defId === defId ? { defId, value: next } : each)))
                }
                onProblem={(problem) => onProblem(defId, problem)}
              />
            </View>
            <IconButton
              icon="trash-can-outline"
              label={`Remove ${def.label}`}
              color={colors.textMuted}
              style={styles.remove}
              onPress={() => {
                onProblem(defId, null);
                onChange(fields.filter((each) => each.defId !== defId));
              }}
            />
          </View>
        );
      })}
      <PickerSheet
        visible={picking}
        title="Add field"
        options={options}
        emptyHint="No more fields to add. An administrator creates them in Settings."
        onChange={(defId) => onChange([...fields, { defId, value: null }])}
        onClose={() => setPicking(false)}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xs },
  input: { flex: 1 },
  remove: { marginTop: space.lg },
});
