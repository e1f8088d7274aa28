import { audienceOf } from '../../../domain';
import { findRecords } from '../db/records';
import { write } from '../db/writer';
import type { Backend } from './backend';
import type { Caller } from './tokens';

/** Notes that the assignee's device has stored these tasks. `version` stays, so no edit can conflict with it. */
export function recordDeliveries(
  { db }: Backend,
  { user }: Caller,
  tasks: { id: string; version: number }[],
) {
  const heldVersion = new Map(tasks.map(({ id, version }) => [id, version]));
  const deliveredAt = new Date().toISOString();
  return write(db, async (writer) => {
    const undelivered = (await findRecords(writer.db, 'task', [...heldVersion.keys()])).filter(
      ({ record, meta }) =>
        audienceOf(record) === user.id &&
        record.deliveredAt === null &&
        // A copy from an earlier assignment says nothing about this one.
        heldVersion.get(record.id)! >= (meta.stamps?.assigneeId?.version ?? 0),
    );
    await writer.putAll(
      'task',
      undelivered.map((stored) => ({
        ...stored,
        record: { ...stored.record, deliveredAt },
        audience: user.id,
      })),
    );
  });
}
