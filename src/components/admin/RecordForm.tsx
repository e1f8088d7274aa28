import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KINDS, type EntityOf } from '../../../domain';
import { useRecord, useSyncStatus } from '../../hooks/workspace';
import { useParams } from '../../navigation/params';
import type { Problems } from '../../services/setupChecks';
import { targetOf } from '../../services/sync';
import { space } from '../../theme';
import { Button, Callout, Page, useReveal, type MarkPart } from '../ui';
import { Missing } from './Missing';
import type { Managed } from './sections';
import { useRecordForm, type FormRules, type FormSubject } from './useRecordForm';
import { WorkingOrg } from './WorkingOrg';

export interface Form<E extends Managed, Values> {
  values: Values;
  set: (changes: Partial<Values>) => void;
  problems: Problems;
  /** Marks an entry of a list, such as `items.2`, so that the form can scroll to its problem. */
  mark: MarkPart;
  /** The stored record; undefined while it is new. */
  record?: EntityOf[E];
}

interface Props<E extends Managed, Values> extends FormRules<E, Values> {
  canDelete?: (record: EntityOf[E]) => boolean;
  children: (form: Form<E, Values>) => ReactNode;
}

const TOP = 'top';
const partOf = (path = '') => /^\w+\.\d+/.exec(path)?.[0] ?? TOP;

/** Creates a record, or edits and deletes the one that the route's `id` names. */
export function RecordForm<E extends Managed, Values extends Partial<EntityOf[E]>>(props: Props<E, Values>) {
  const { entity } = props;
  const navigation = useNavigation();
  const id = useParams<'UserForm'>()?.id;
  const record = useRecord(entity, id) as EntityOf[E] | undefined;
  const refused = useSyncStatus(({ entries }) =>
    id && !record
      ? entries.findLast(
          (entry) =>
            entry.state === 'refused' && entry.item.kind === `${entity}.create` && targetOf(entry).id === id,
        )
      : undefined,
  );
  const title = `${id && !refused ? 'Edit' : 'New'} ${KINDS[entity].noun}`;
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  if (id && !record && !refused) return <Missing entity={entity} />;
  return <OpenForm key={refused?.key ?? id} {...props} record={record} refused={refused} />;
}

function OpenForm<E extends Managed, Values extends Partial<EntityOf[E]>>(
  props: Props<E, Values> & FormSubject<E>,
) {
  const { entity, record } = props;
  const { page, content, mark, reveal } = useReveal();
  const { failure, save, remove, ...form } = useRecordForm(props, (path) => reveal(partOf(path)));

  if (record?.deleted) return <Missing entity={entity} deleted />;
  return (
    <Page ref={page} actions={<Button grow icon="check" label="Save" onPress={save} />}>
      <View ref={content} collapsable={false}>
        <View ref={mark(TOP)} collapsable={false} style={styles.fields}>
          {failure ? <Callout kind="error" message={failure} /> : null}
          {!record && entity !== 'organization' && <WorkingOrg />}
          {props.children({ ...form, mark, record })}
          {record && (props.canDelete?.(record) ?? true) && (
            <Button
              variant="danger"
              icon="delete-outline"
              label={`Delete ${KINDS[entity].noun}`}
              onPress={() => remove(record)}
            />
          )}
        </View>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({ fields: { gap: space.md } });
