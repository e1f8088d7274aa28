import { StyleSheet, View } from 'react-native';
import type { Directory, DirectoryItem } from '../../../domain';
import { RecordForm } from '../../components/admin/RecordForm';
import { RecordList } from '../../components/admin/RecordList';
import { Button, IconButton, Section, Text, TextField } from '../../components/ui';
import { newId } from '../../services/ids';
import { space } from '../../theme';
import { formatCount } from '../../utils/format';

const BLANK: Pick<Directory, 'name' | 'items'> = { name: '', items: [] };

export function Directories() {
  return (
    <RecordList
      entity="directory"
      describe={({ items }) => formatCount(items.filter(({ active }) => active).length, 'item')}
    />
  );
}

export function DirectoryForm() {
  return (
    <RecordForm
      entity="directory"
      blank={BLANK}
      deleteWarning="A directory that is still needed stays, and you are told what needs it."
    >
      {({ values: { name, items }, set, problems }) => {
        const change = (id: string, changes: Partial<DirectoryItem>) =>
          set({ items: items.map((item) => (item.id === id ? { ...item, ...changes } : item)) });
        return (
          <>
            <TextField
              label="Name"
              required
              value={name}
              error={problems.name}
              onChangeText={(text) => set({ name: text })}
            />
            <Section title="Items" gap={space.md}>
              <Text tone="muted">
                A removed item that is in use goes inactive: it stays on old records and is no longer offered.
              </Text>
              {items.map(({ id, label, active }, at) => (
                <View key={id} style={styles.item}>
                  <View style={styles.label}>
                    <TextField
                      label={`Item ${at + 1}${active ? '' : ' (inactive)'}`}
                      autoFocus={label === ''}
                      value={label}
                      error={problems[`items.${at}.label`]}
                      onChangeText={(text) => change(id, { label: text })}
                    />
                  </View>
                  {active ? (
                    <IconButton
                      icon="delete-outline"
                      label={`Remove item ${at + 1}`}
                      onPress={() => set({ items: items.filter((item) => item.id !== id) })}
                    />
                  ) : (
                    <IconButton
                      icon="restore"
                      label={`Offer item ${at + 1} again`}
                      onPress={() => change(id, { active: true })}
                    />
                  )}
                </View>
              ))}
              {problems.items && <Text tone="error">{problems.items}</Text>}
              <Button
                variant="secondary"
                icon="plus"
                label="Add item"
                onPress={() => set({ items: [...items, { id: newId(), label: '', active: true }] })}
              />
            </Section>
          </>
        );
      }}
    </RecordForm>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  label: { flex: 1 },
});
