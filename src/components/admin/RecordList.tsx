import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { KINDS, type RecordOf } from '../../../domain';
import { useArriving, useList } from '../../hooks/workspace';
import { colors, space } from '../../theme';
import { compareNames, matcherFor, searchKey } from '../../utils/text';
import { EmptyState, Icon, Loading, Page } from '../ui';
import { RecordRow } from './RecordRow';
import { SearchAndAdd } from './SearchAndAdd';
import { SECTIONS, nameOf, type Managed } from './sections';
import { WorkingOrg } from './WorkingOrg';

interface Props<E extends Managed> {
  entity: E;
  /** A row's second line, which is searched too. */
  describe: (record: RecordOf[E]) => string;
  /** In place of the section's icon. */
  leading?: (record: RecordOf[E]) => ReactNode;
  badge?: (record: RecordOf[E]) => ReactNode;
  /** Where a row leads, if not to its form. */
  onOpen?: (id: string) => void;
  header?: ReactElement;
}

export function RecordList<E extends Managed>(props: Props<E>) {
  const { entity, describe, leading, badge } = props;
  const navigation = useNavigation();
  const loading = useArriving();
  const [query, setQuery] = useState('');
  const { form, icon, title, purpose } = SECTIONS[entity as Managed];
  const matches = matcherFor(query);
  const rows = useList(entity)
    .map((record) => ({ id: record.id, record, name: nameOf(record), detail: describe(record) }))
    .filter(({ name, detail }) => matches(searchKey(`${name} ${detail}`)))
    .sort((a, b) => compareNames(a.name, b.name));
  const open = props.onOpen ?? ((id: string) => navigation.navigate(form, { id }));
  const plural = title.toLowerCase();
  const empty = query ? (
    <EmptyState icon="magnify" title="Nothing matches." hint="Try fewer or other words." />
  ) : (
    <EmptyState icon={icon} title={`No ${plural} yet.`} hint={`${purpose}. Press + to add one.`} />
  );

  return (
    <Page scroll={false}>
      <SearchAndAdd
        label={`Search ${plural}`}
        query={query}
        onSearch={setQuery}
        add={{ label: `Add ${KINDS[entity].noun}`, onPress: () => navigation.navigate(form) }}
      />
      <FlatList
        data={rows}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.header}>
            {entity !== 'organization' && <WorkingOrg />}
            {props.header}
          </View>
        }
        ListEmptyComponent={loading ? <Loading /> : empty}
        renderItem={({ item: { record, ...row } }) => (
          <RecordRow
            {...row}
            leading={leading?.(record) ?? <Icon name={icon} size={24} color={colors.primary} />}
            badge={badge?.(record)}
            onPress={() => open(row.id)}
          />
        )}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, padding: space.md, paddingTop: 0, gap: space.sm },
  header: { gap: space.sm },
});
