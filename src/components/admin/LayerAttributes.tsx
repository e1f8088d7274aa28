import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ATTRIBUTE_TYPES, type AttributeDef, type AttributeType } from '../../../domain';
import { newId } from '../../services/ids';
import type { Problems } from '../../services/setupChecks';
import { colors, sizes, space } from '../../theme';
import {
  Button,
  ChoiceChips,
  Icon,
  Section,
  SwitchRow,
  Text,
  TextField,
  Touchable,
  confirm,
  type MarkPart,
} from '../ui';
import { TYPE_LABELS, describeField, optionsOf } from './fieldTypes';
import { RecordPicker } from './RecordPicker';

const TYPES = optionsOf<AttributeType>(ATTRIBUTE_TYPES, TYPE_LABELS);

interface EditorProps {
  def: AttributeDef;
  problems: Problems;
  onChange: (changes: Partial<AttributeDef>) => void;
  onRemove: () => unknown;
}

function AttributeEditor({ def, problems, onChange, onRemove }: EditorProps) {
  return (
    <View style={styles.editor}>
      <TextField
        label="Label"
        required
        autoFocus={def.label === ''}
        value={def.label}
        error={problems.label}
        onChangeText={(label) => onChange({ label })}
      />
      <ChoiceChips
        label="Type"
        options={TYPES}
        value={def.type}
        error={problems.type}
        onChange={(type: AttributeType) => onChange({ type, directoryId: null })}
      />
      {def.type === 'choice' && (
        <RecordPicker
          entity="directory"
          label="Directory"
          value={def.directoryId}
          error={problems.directoryId}
          onChange={(directoryId) => onChange({ directoryId })}
        />
      )}
      <SwitchRow label="Required" value={def.required} onChange={(required) => onChange({ required })} />
      <Button variant="danger" compact label="Remove attribute" style={styles.remove} onPress={onRemove} />
    </View>
  );
}

interface Props {
  schema: AttributeDef[];
  /** The attributes that objects may hold values for. */
  saved: readonly AttributeDef[];
  problems: Problems;
  mark: MarkPart;
  onChange: (schema: AttributeDef[]) => void;
}

/** One line an attribute, since a file can bring hundreds. One is open at a time. */
export function LayerAttributes({ schema, saved, problems, mark, onChange }: Props) {
  const [openKey, setOpenKey] = useState<string | null>(null);

  function add() {
    const key = newId();
    setOpenKey(key);
    onChange([...schema, { key, label: '', type: 'text', required: false, directoryId: null }]);
  }

  async function remove({ key, label }: AttributeDef) {
    const question = {
      title: `Remove “${label}”?`,
      message: 'Once you save, its values no longer show on the map, in tables or in forms.',
      confirmLabel: 'Remove',
      destructive: true,
    };
    if (!saved.some((def) => def.key === key) || (await confirm(question)))
      onChange(schema.filter((def) => def.key !== key));
  }

  return (
    <Section title="Attributes" gap={0}>
      {schema.length === 0 && <Text tone="muted">What is recorded about each object, such as its name.</Text>}
      {schema.map((def, at) => {
        const own = Object.fromEntries(
          ['label', 'type', 'directoryId'].map((name) => [name, problems[`schema.${at}.${name}`]]),
        );
        const problem = Object.values(own).find(Boolean);
        const open = def.key === openKey;
        return (
          <View key={def.key} ref={mark(`schema.${at}`)} collapsable={false} style={styles.attribute}>
            <Touchable
              aria-expanded={open}
              style={styles.line}
              onPress={() => setOpenKey(open ? null : def.key)}
            >
              <View style={styles.words}>
                <Text variant="label">{def.label || 'New attribute'}</Text>
                <Text variant="caption" tone={problem && !open ? 'error' : 'muted'}>
                  {(!open && problem) || describeField(def)}
                </Text>
              </View>
              <Icon name={open ? 'chevron-up' : 'chevron-down'} size={22} />
            </Touchable>
            {open && (
              <AttributeEditor
                def={def}
                problems={own}
                onChange={(changes) =>
                  onChange(schema.map((each) => (each === def ? { ...def, ...changes } : each)))
                }
                onRemove={() => remove(def)}
              />
            )}
          </View>
        );
      })}
      {problems.schema && <Text tone="error">{problems.schema}</Text>}
      <Button variant="secondary" icon="plus" label="Add attribute" style={styles.add} onPress={add} />
    </Section>
  );
}

const styles = StyleSheet.create({
  attribute: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colors.border },
  line: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', paddingVertical: space.sm },
  words: { flex: 1 },
  editor: { gap: space.md, paddingTop: space.sm, paddingBottom: space.md },
  remove: { alignSelf: 'flex-start' },
  add: { marginTop: space.md },
});
