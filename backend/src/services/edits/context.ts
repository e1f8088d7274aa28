import {
  ENTITY_SCHEMAS,
  KINDS,
  Refusal,
  canSeeOrganization,
  effectiveChanges,
  isDeleted,
  mergeChanges,
  parseOrRefuse,
  recordFromDraft,
  type DraftOf,
  type Entity,
  type EntityOf,
  type User,
} from '../../../../domain';
import { findRecord, type Stored } from '../../db/records';
import type { Writer } from '../../db/writer';

/** One write in progress. */
export interface Edit {
  writer: Writer;
  user: User;
  deviceId: string;
  /** When it was done, by the device's clock. */
  at: string;
  /** When it arrived. */
  now: string;
}

export const notFound = (entity: Entity): Refusal =>
  new Refusal('not_found', `That ${KINDS[entity].noun} does not exist.`);

export function allow(allowed: boolean, message: string): void {
  if (!allowed) throw new Refusal('forbidden', message);
}

export function demand(holds: unknown, message: string): asserts holds {
  if (!holds) throw new Refusal('invalid', message);
}

/** The record that an item is about, deleted or not. Another organization's does not exist. */
export async function findTarget<E extends Entity>(edit: Edit, entity: E, id: string): Promise<Stored<E>> {
  const stored = await findRecord(edit.writer.db, entity, id);
  if (!stored || !canSeeOrganization(edit.user, stored.orgId)) throw notFound(entity);
  return stored;
}

export async function findLive<E extends Entity>(edit: Edit, entity: E, id: string): Promise<Stored<E>> {
  const stored = await findTarget(edit, entity, id);
  if (isDeleted(stored.record)) throw notFound(entity);
  return stored;
}

/** A record that another refers to. Both must be of one organization, even for a System Administrator. */
export async function findReferenced<E extends Entity>(edit: Edit, entity: E, id: string, orgId: string) {
  const stored = await findLive(edit, entity, id);
  if (stored.orgId !== orgId) throw notFound(entity);
  return stored;
}

/** The record that a draft makes, once its id is free and its organization is the caller's to use. */
export async function newRecord<E extends Entity>(
  edit: Edit,
  entity: E,
  draft: DraftOf[E],
): Promise<EntityOf[E]> {
  const record = recordFromDraft(entity, draft, { user: edit.user, at: edit.now });
  if ('orgId' in record) await findLive(edit, 'organization', record.orgId);
  const taken = await findRecord(edit.writer.db, entity, record.id);
  if (taken && !canSeeOrganization(edit.user, taken.orgId)) throw notFound(entity);
  demand(!taken, `id belongs to another ${KINDS[entity].noun} that already exists.`);
  return record;
}

/** The next version of a record, checked whole because list entries arrive as patches. */
export function nextVersion<E extends Entity>(entity: E, record: EntityOf[E], changes: object): EntityOf[E] {
  const merged = mergeChanges(record, effectiveChanges(record, changes));
  return parseOrRefuse(ENTITY_SCHEMAS[entity], { ...merged, version: record.version + 1 }) as EntityOf[E];
}

export const asDeleted = <Value extends { version: number }>(record: Value): Value => ({
  ...record,
  deleted: true,
  version: record.version + 1,
});
