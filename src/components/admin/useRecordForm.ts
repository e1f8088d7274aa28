import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  DRAFT_SCHEMAS,
  changesBetween,
  type ChangesInput,
  type DraftInput,
  type EntityOf,
  type RecordOf,
} from '../../../domain';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useEngine, useList, useOrgId, useRecords } from '../../hooks/workspace';
import { messageOf } from '../../services/api';
import { newId } from '../../services/ids';
import { nameProblems, whyNeeded, type Problems } from '../../services/setupChecks';
import { targetOf, type Entry, type Records } from '../../services/sync';
import { confirm, toast } from '../ui';
import { nameOf, type Managed } from './sections';
import { useRecordDraft } from './useRecordDraft';

export interface FormRules<E extends Managed, Values> {
  entity: E;
  /** The values of a new record. Its keys are what the form edits. */
  blank: Values;
  /** Rules beyond the record's schema. */
  check?: (values: Values, id: string, records: Records) => Problems;
  deleteWarning: string | ((record: EntityOf[E]) => string | Promise<string>);
  /** Shows a new record once it is saved, instead of going back. */
  stayAfterCreate?: boolean;
}

export interface FormSubject<E extends Managed> {
  /** Undefined while it is new. */
  record?: EntityOf[E];
  /** The server's refusal to create it. The form then starts from what was sent. */
  refused?: Entry;
}

/** `reveal` gets the path of what stopped a save or delete, or nothing for a failure of the whole. */
export function useRecordForm<E extends Managed, Values extends Partial<EntityOf[E]>>(
  { entity, record, refused, deleteWarning, ...rules }: FormRules<E, Values> & FormSubject<E>,
  reveal: (path?: string) => void,
) {
  const navigation = useNavigation();
  const engine = useEngine();
  const records = useRecords((all) => all);
  const siblings = useList(entity);
  const orgId = useOrgId();
  const [id] = useState(() => record?.id ?? (refused ? targetOf(refused).id : newId()));
  const start = record ?? (refused?.item.payload as object | undefined);
  const { values, before, edits, unsaved, set } = useRecordDraft(rules.blank, start);
  const [tried, setTried] = useState(false);
  const [failure, setFailure] = useState(refused?.problem);
  const leave = useLeaveGuard(unsaved && !record?.deleted);
  const draft = { ...values, id, orgId };

  function findProblems(): Problems {
    const problems = nameProblems(entity, draft, siblings);
    for (const { path, message } of DRAFT_SCHEMAS[entity].safeParse(draft).error?.issues ?? [])
      problems[path.join('.')] ??= `This ${message}.`;
    return { ...problems, ...rules.check?.(values, id, records) };
  }

  function fail(message: string) {
    setFailure(message);
    reveal();
  }

  async function finish(write: Promise<void>, title: string) {
    try {
      await write;
    } catch (error) {
      return fail(messageOf(error));
    }
    toast({ kind: 'success', title });
    if (!record && rules.stayAfterCreate) navigation.setParams({ id } as never);
    else leave();
  }

  async function create() {
    await engine.writes.create(entity, draft as DraftInput[E]);
    // If this fails, the old refusal only stays listed under Uploads.
    if (refused) void engine.dismiss(refused.key).catch(() => undefined);
  }

  async function save() {
    setTried(true);
    setFailure(undefined);
    const [wrong] = Object.entries(findProblems()).filter(([, problem]) => problem);
    if (wrong) {
      reveal(wrong[0]);
      return toast({ kind: 'error', title: 'Not saved', detail: 'Correct the marked fields.' });
    }
    const changes = changesBetween<E>(before, edits as Values) as ChangesInput[E];
    await finish(record ? engine.writes.update(entity, record as RecordOf[E], changes) : create(), 'Saved');
  }

  async function remove(stored: EntityOf[E]) {
    const needed = whyNeeded(records, entity, id);
    if (needed) return fail(needed);
    const sure = await confirm({
      title: `Delete “${nameOf(stored)}”?`,
      message: typeof deleteWarning === 'string' ? deleteWarning : await deleteWarning(stored),
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (sure) await finish(engine.writes.remove(entity, id), 'Deleted');
  }

  return { values, set, problems: tried ? findProblems() : {}, failure, save, remove };
}
