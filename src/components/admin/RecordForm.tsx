import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import {
  DRAFT_SCHEMAS,
  KINDS,
  changesBetween,
  type ChangesInput,
  type DraftInput,
  type EntityOf,
  type RecordOf,
} from '../../../domain';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useEngine, useOrgId, useRecord, useRecords } from '../../hooks/workspace';
import { useParams } from '../../navigation/params';
import { messageOf } from '../../services/api';
import { newId } from '../../services/ids';
import { whyNeeded, type Problems } from '../../services/setupChecks';
import type { Records } from '../../services/sync';
import { Button, Callout, Page, confirm, toast } from '../ui';
import { Missing } from './Missing';
import { nameOf, type Managed } from './sections';
import { useRecordDraft } from './useRecordDraft';

export interface Form<E extends Managed, Values> {
  values: Values;
  set: (changes: Partial<Values>) => void;
  problems: Problems;
  /** The stored record; undefined while it is new. */
  record?: EntityOf[E];
}

interface Props<E extends Managed, Values> {
  entity: E;
  /** The values of a new record. Its keys are what the form edits. */
  blank: Values;
  /** Rules beyond the record's schema. */
  check?: (values: Values, id: string, records: Records) => Problems;
  canDelete?: (record: EntityOf[E]) => boolean;
  deleteWarning: string | ((record: EntityOf[E]) => string | Promise<string>);
  /** Shows a new record once it is saved, instead of going back. */
  stayAfterCreate?: boolean;
  children: (form: Form<E, Values>) => ReactNode;
}

/** Creates a record, or edits and deletes the one that the route's `id` names. */
export function RecordForm<E extends Managed, Values extends Partial<EntityOf[E]>>(props: Props<E, Values>) {
  const id = useParams<'UserForm'>()?.id;
  const record = useRecord(props.entity, id);
  if (id && !record) return <Missing entity={props.entity} />;
  return <OpenForm key={id} {...props} record={record as EntityOf[E] | undefined} />;
}

function OpenForm<E extends Managed, Values extends Partial<EntityOf[E]>>(
  props: Props<E, Values> & { record?: EntityOf[E] },
) {
  const { entity, record, deleteWarning } = props;
  const navigation = useNavigation();
  const { writes } = useEngine();
  const records = useRecords((all) => all);
  const orgId = useOrgId();
  const [id] = useState(() => record?.id ?? newId());
  const { values, before, edits, unsaved, set } = useRecordDraft(props.blank, record);
  const [tried, setTried] = useState(false);
  const [failure, setFailure] = useState<string>();
  const page = useRef<ScrollView>(null);
  const leave = useLeaveGuard(unsaved && !record?.deleted);
  const draft = { ...values, id, orgId };

  function findProblems(): Problems {
    const issues = DRAFT_SCHEMAS[entity].safeParse(draft).error?.issues ?? [];
    const found = issues.reverse().map(({ path, message }) => [path.join('.'), `This ${message}.`] as const);
    return { ...Object.fromEntries(found), ...props.check?.(values, id, records) };
  }

  function fail(message: string) {
    setFailure(message);
    page.current?.scrollTo({ y: 0 });
  }

  async function finish(write: Promise<void>, title: string) {
    try {
      await write;
    } catch (error) {
      return fail(messageOf(error));
    }
    toast({ kind: 'success', title });
    if (!record && props.stayAfterCreate) navigation.setParams({ id } as never);
    else leave();
  }

  async function save() {
    setTried(true);
    setFailure(undefined);
    if (Object.values(findProblems()).some(Boolean))
      return toast({ kind: 'error', title: 'Not saved', detail: 'Correct the marked fields.' });
    const write = record
      ? writes.update(entity, record as RecordOf[E], changesBetween<E>(before, edits as Values) as ChangesInput[E])
      : writes.create(entity, draft as DraftInput[E]);
    await finish(write, 'Saved');
  }

  async function remove(stored: EntityOf[E]) {
    const needed = entity !== 'user' && entity !== 'organization' && whyNeeded(records, entity, id);
    if (needed) return fail(needed);
    const sure = await confirm({
      title: `Delete “${nameOf(stored)}”?`,
      message: typeof deleteWarning === 'string' ? deleteWarning : await deleteWarning(stored),
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (sure) await finish(writes.remove(entity, id), 'Deleted');
  }

  if (record?.deleted) return <Missing entity={entity} deleted />;
  return (
    <Page ref={page} actions={<Button grow icon="check" label="Save" onPress={save} />}>
      {failure && <Callout kind="error" message={failure} />}
      {props.children({ values, set, problems: tried ? findProblems() : {}, record })}
      {record && (props.canDelete?.(record) ?? true) && (
        <Button
          variant="danger"
          icon="delete-outline"
          label={`Delete ${KINDS[entity].noun}`}
          onPress={() => remove(record)}
        />
      )}
    </Page>
  );
}
