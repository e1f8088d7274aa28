import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { KINDS, type RecordOf } from '../../../domain';
import { useList } from '../../hooks/workspace';
import { space } from '../../theme';
import { compareNames, matcherFor, searchKey } from '../../utils/text';
import { Button, EmptyState, MenuRow, Page, SearchBox } from '../ui';
import { SECTIONS, type Managed } from './sections';

interface Props<E extends Managed> {
  entity: E;
  /** A row's second line, which is searched too. */
  describe: (record: RecordOf[E]) => string;
  header?: ReactElement;
}

export const nameOf = (record: RecordOf[Managed]): string => ('label' in record ? record.label : record.name);

export function RecordList<E extends Managed>({ entity, describe, header }: Props<E>) {
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const { form, icon, title, purpose } = SECTIONS[entity as Managed];
  const matches = matcherFor(query);
  const rows = useList(entity)
    .map((record) => ({ id: record.id, name: nameOf(record), detail: describe(record) }))
    .filter(({ name, detail }) => matches(searchKey(`${name} ${detail}`)))
    .sort((a, b) => compareNames(a.name, b.name));
  const open = (id?: string) => navigation.navigate(form, id ? { id } : undefined);
  const plural = title.toLowerCase();

  return (
    <Page
      scroll={false}
      actions={<Button grow icon="plus" label={`Add ${KINDS[entity].noun}`} onPress={() => open()} />}
    >
      <SearchBox label={`Search ${plural}`} value={query} onChangeText={setQuery} style={styles.search} />
      <FlatList
        data={rows}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={header}
        renderItem={({ item }) => (
          <MenuRow icon={icon} title={item.name} subtitle={item.detail} onPress={() => open(item.id)} />
        )}
        ListEmptyComponent={
          query ? (
            <EmptyState icon="magnify" title="Nothing matches" hint="Try fewer or other words." />
          ) : (
            <EmptyState
              icon={icon}
              title={`No ${plural} yet`}
              hint={`${purpose}. Add the first one below.`}
            />
          )
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.md, marginTop: space.md },
  list: { padding: space.md, gap: space.sm },
});
