import {
  ERROR_STATUS,
  Refusal,
  isFinalAnswer,
  parseOperation,
  type EntityRecord,
  type Operation,
  type OutboxItem,
} from '../../../domain';
import { findRecords } from '../db/records';
import { write, type Writer } from '../db/writer';
import type { Backend } from './backend';
import { emptyDeletedLayers } from './deletedLayers';
import type { Edit } from './edits/context';
import { editObject } from './edits/objects';
import { editOrganization } from './edits/organizations';
import { editSetup } from './edits/setup';
import { createTask, updateTask } from './edits/tasks';
import { editUser } from './edits/users';
import type { Caller } from './tokens';

export interface Answer {
  status: number;
  /** JSON. */
  body: string;
}

/** A conflict is returned, not thrown, because the rest of its edit is kept. */
export function perform(edit: Edit, operation: Operation): Promise<EntityRecord | Refusal> {
  switch (operation.entity) {
    case 'task':
      if (operation.action === 'delete') throw new Refusal('invalid', 'A task is cancelled, not deleted.');
      return operation.action === 'create'
        ? createTask(edit, operation.payload)
        : updateTask(edit, operation.payload);
    case 'object':
      return editObject(edit, operation);
    case 'user':
      return editUser(edit, operation);
    case 'organization':
      return editOrganization(edit, operation);
    default:
      return editSetup(edit, operation);
  }
}

function answerFor(outcome: EntityRecord | Refusal, minimal: boolean): Answer {
  if (outcome instanceof Refusal) {
    return { status: ERROR_STATUS[outcome.code], body: JSON.stringify(outcome.body) };
  }
  const record = minimal ? { id: outcome.id, version: outcome.version } : outcome;
  return { status: 200, body: JSON.stringify({ record }) };
}

/**
 * Applies an item at most once: its answer is committed with its write, and replayed on a resend.
 * With `minimal`, a success names only the new version, for a device that will pull the record anyway.
 */
export async function receiveItem(
  { db }: Backend,
  { user, deviceId }: Caller,
  item: OutboxItem,
  { minimal = false } = {},
): Promise<Answer> {
  const once = (decide: (writer: Writer) => Promise<EntityRecord | Refusal> | Refusal) =>
    write(db, async (writer) => {
      const receipt = await writer.db
        .selectFrom('receipts')
        .select(['status', 'body'])
        .where('user_id', '=', user.id)
        .where('item_id', '=', item.id)
        .executeTakeFirst();
      if (receipt) return receipt;
      const answer = answerFor(await decide(writer), minimal);
      await writer.db
        .insertInto('receipts')
        .values({ user_id: user.id, item_id: item.id, ...answer })
        .execute();
      return answer;
    });

  try {
    const now = new Date().toISOString();
    const answer = await once((writer) =>
      perform({ writer, user, deviceId, at: item.createdAt, now }, parseOperation(item)),
    );
    if (item.kind === 'layer.delete' && answer.status === 200) await emptyDeletedLayers(db);
    return answer;
  } catch (error) {
    if (!isFinalAnswer(error)) throw error;
    // The write was rolled back. The refusal is stored too, so that a delayed copy cannot succeed later.
    return once(() => error);
  }
}

/** Those of the caller's confirmed items and media that this database does not hold, as after a restore. */
export async function findMissing({ db }: Backend, { user }: Caller, ids: string[]): Promise<string[]> {
  if (ids.length === 0) return [];
  const receipts = await db
    .selectFrom('receipts')
    .select('item_id')
    .where('user_id', '=', user.id)
    .where('item_id', 'in', ids)
    .execute();
  const media = (await findRecords(db, 'media', ids)).filter(({ record }) => record.userId === user.id);
  const held = new Set([...receipts.map((row) => row.item_id), ...media.map(({ record }) => record.id)]);
  return ids.filter((id) => !held.has(id));
}
