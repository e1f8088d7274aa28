import { useState, type ReactNode } from 'react';
import {
  DRAFT_SCHEMAS,
  KINDS,
  changesBetween,
  sameValue,
  type ChangesInput,
  type DraftInput,
  type EntityOf,
  type RecordOf,
} from '../../../domain';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useEngine, useOrgId, useRecord, useSyncStatus } from '../../hooks/workspace';
import { useParams } from '../../navigation/params';
import { messageOf } from '../../services/api';
import { newId } from '../../services/ids';
import { Button, EmptyState, Loading, Page, confirm, toast } from '../ui';
import { nameOf } from './RecordList';
import type { Managed } from './sections';

/** Problems by path, such as `name` or `items.2.label`. */
export type Problems = Partial<Record<string, string>>;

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
  check?: (values: Values, id: string) => Problems;
  canDelete?: (record: EntityOf[E]) => boolean;
  deleteWarning: string;
  children: (form: Form<E, Values>) => ReactNode;
}

/** Creates a record, or edits and deletes the one that the route's `id` names. */
export function RecordForm<E extends Managed, Values extends Partial<EntityOf[E]>>(props: Props<E, Values>) {
  const id = useParams<'UserForm'>()?.id;
  const record = useRecord(props.entity, id);
  const loading = useSyncStatus((status) => status.loaded === 'nothing');
  if (!id || record) return <OpenForm key={id} {...props} record={record as EntityOf[E] | undefined} />;
  if (loading) return <Loading />;
  return <EmptyState icon="help-circle-outline" title="Not found" hint="Go back and choose from the list." />;
}

function OpenForm<E extends Managed, Values extends Partial<EntityOf[E]>>({
  entity,
  blank,
  check,
  canDelete,
  deleteWarning,
  children,
  record,
}: Props<E, Values> & { record?: EntityOf[E] }) {
  const { writes } = useEngine();
  const orgId = useOrgId();
  const [id] = useState(() => record?.id ?? newId());
  const [initial] = useState(() =>
    record ? (Object.fromEntries(Object.entries(record).filter(([key]) => key in blank)) as Values) : blank,
  );
  const [values, setValues] = useState(initial);
  const [tried, setTried] = useState(false);
  const leave = useLeaveGuard(!sameValue(initial, values));
  const draft = { ...values, id, orgId };

  function findProblems(): Problems {
    const issues = DRAFT_SCHEMAS[entity].safeParse(draft).error?.issues ?? [];
    const found = issues.reverse().map(({ path, message }) => [path.join('.'), `This ${message}.`] as const);
    return { ...Object.fromEntries(found), ...check?.(values, id) };
  }

  async function finish(write: Promise<void>, title: string) {
    try {
      await write;
      toast({ kind: 'success', title });
      leave();
    } catch (error) {
      toast({ kind: 'error', title: 'Nothing was changed', detail: messageOf(error) });
    }
  }

  async function save() {
    setTried(true);
    if (Object.keys(findProblems()).length > 0)
      return toast({ kind: 'error', title: 'Not saved', detail: 'Correct the marked fields.' });
    const write = record
      ? writes.update(entity, record as RecordOf[E], changesBetween<E>(initial, values) as ChangesInput[E])
      : writes.create(entity, draft as DraftInput[E]);
    await finish(write, 'Saved');
  }

  async function remove(name: string) {
    const question = {
      title: `Delete “${name}”?`,
      message: deleteWarning,
      confirmLabel: 'Delete',
      destructive: true,
    };
    if (await confirm(question)) await finish(writes.remove(entity, id), 'Deleted');
  }

  if (record?.deleted)
    return (
      <EmptyState
        icon="delete-outline"
        title={`This ${KINDS[entity].noun} was deleted`}
        hint="Go back to the list."
      />
    );

  return (
    <Page actions={<Button grow label="Save" onPress={save} />}>
      {children({
        values,
        set: (changes) => setValues((current) => ({ ...current, ...changes })),
        problems: tried ? findProblems() : {},
        record,
      })}
      {record && (canDelete?.(record) ?? true) && (
        <Button
          variant="danger"
          icon="delete-outline"
          label={`Delete ${KINDS[entity].noun}`}
          onPress={() => remove(nameOf(record))}
        />
      )}
    </Page>
  );
}
