import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DirectoryItem } from '../../../domain';
import { newId } from '../../services/ids';
import type { Problems } from '../../services/setupChecks';
import { colors, space } from '../../theme';
import { formatCount } from '../../utils/format';
import { matcherFor, searchKey } from '../../utils/text';
import { Button, IconButton, SearchBox, Section, Text, TextField, type MarkPart } from '../ui';

const SHOWN = 50;

interface Props {
  items: DirectoryItem[];
  problems: Problems;
  mark: MarkPart;
  onChange: (items: DirectoryItem[]) => void;
}

export function DirectoryItems({ items, problems, mark, onChange }: Props) {
  const [query, setQuery] = useState('');
  // Whatever was typed in stays in view, whether or not it still matches the search.
  const [touched, setTouched] = useState<string[]>([]);
  const [limit, setLimit] = useState(SHOWN);

  const matches = matcherFor(query);
  const rows = items.map((item, at) => ({ ...item, number: at + 1, error: problems[`items.${at}.label`] }));
  const found = rows.filter(({ label }) => !query || matches(searchKey(label)));
  const ids = new Set([...found.slice(0, limit).map(({ id }) => id), ...touched]);
  const shown = rows.filter(({ id, error }) => ids.has(id) || error);

  function change(id: string, changes: Partial<DirectoryItem>) {
    if (!touched.includes(id)) setTouched([...touched, id]);
    onChange(items.map((item) => (item.id === id ? { ...item, ...changes } : item)));
  }

  function add() {
    const id = newId();
    setTouched([...touched, id]);
    onChange([...items, { id, label: '', active: true }]);
  }

  return (
    <Section title="Items" gap={space.md}>
      <Text tone="muted">
        A removed item that is in use goes inactive: it stays on old records and is no longer offered.
      </Text>
      {(items.length > SHOWN || query !== '') && (
        <SearchBox label="Search items" value={query} onChangeText={setQuery} />
      )}
      {shown.map(({ id, label, active, number, error }) => (
        <View key={id} ref={mark(`items.${number - 1}`)} collapsable={false} style={styles.item}>
          <View style={styles.label}>
            <TextField
              label={`Item ${number}${active ? '' : ' (inactive)'}`}
              autoFocus={label === ''}
              value={label}
              error={error}
              onChangeText={(text) => change(id, { label: text })}
            />
          </View>
          {active ? (
            <IconButton
              icon="delete-outline"
              label={`Remove item ${number}`}
              color={colors.textMuted}
              style={styles.button}
              onPress={() => onChange(items.filter((item) => item.id !== id))}
            />
          ) : (
            <IconButton
              icon="restore"
              label={`Offer item ${number} again`}
              style={styles.button}
              onPress={() => change(id, { active: true })}
            />
          )}
        </View>
      ))}
      {found.length > limit && (
        <Button
          variant="quiet"
          label={`Show more of ${formatCount(found.length, 'item')}`}
          onPress={() => setLimit(limit + SHOWN)}
        />
      )}
      {problems.items && <Text tone="error">{problems.items}</Text>}
      <Button variant="secondary" icon="plus" label="Add item" onPress={add} />
    </Section>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xs },
  label: { flex: 1 },
  button: { marginTop: space.lg + space.xs },
});
