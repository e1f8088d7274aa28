import { sql, type RawBuilder } from 'kysely';
import { KINDS, LANES, type EntityOf, type Kind, type RecordOf, type Task } from '../../../domain';
import { measureBatch } from './batch';
import type { Db, RecordTable } from './schema';

/** A departure is a task as it stood when it left a worker's view. Its id is `departureId`. */
export type StoredOf = Omit<RecordOf, 'user'> & { user: EntityOf['user']; departure: Task };
export type StoredKind = keyof StoredOf;

export const departureId = (taskId: string, userId: string): string => `${taskId}/${userId}`;
export const laneOf = (kind: StoredKind): number => (kind === 'departure' ? LANES.tasks : KINDS[kind].lane);

/** The version and epoch in which a field last changed, and the devices known to agree with its value. */
export interface Stamp {
  version: number;
  epoch: string;
  devices: string[];
}

export interface Meta {
  stamps?: Record<string, Stamp>;
  /** Removed directory items and layer attributes, label by id or key: an offline phone may still send them. */
  retired?: [key: string, label: string][];
  /** A media item's stored file. */
  file?: { name: string; contentType: string; bytes: number };
}

export interface Stored<K extends StoredKind> {
  record: StoredOf[K];
  orgId: string;
  meta: Meta;
}

const BATCH = { rows: 500, bytes: 500_000 };

async function selectWhere<K extends StoredKind>(
  db: Db,
  condition: RawBuilder<unknown>,
): Promise<Stored<K>[]> {
  const { rows } = await sql<Pick<RecordTable, 'org_id' | 'meta' | 'body'>>`
    select org_id, meta, body from records where ${condition}`.execute(db);
  return rows.map((row) => ({
    record: JSON.parse(row.body) as StoredOf[K],
    orgId: row.org_id,
    meta: JSON.parse(row.meta ?? '{}') as Meta,
  }));
}

/** Any organization's record, deleted or not. The caller checks `orgId`. */
export async function findRecord<K extends StoredKind>(
  db: Db,
  kind: K,
  id: string,
): Promise<Stored<K> | undefined> {
  return (await selectWhere<K>(db, sql`kind = ${kind} and id = ${id}`))[0];
}

export async function findRecords<K extends StoredKind>(
  db: Db,
  kind: K,
  ids: string[],
): Promise<Stored<K>[]> {
  if (ids.length === 0) return [];
  return selectWhere<K>(db, sql`kind = ${kind} and id in (${sql.join(ids)})`);
}

export type ScanFilter = ({ orgId: string } | { parentId: string }) & {
  /** Also read deleted records, and done or cancelled tasks. */
  includeEnded?: boolean;
  /** Only records whose JSON holds this UUID. */
  mentioning?: string;
  /** Only records last changed before this change. */
  beforeSeq?: number;
};

/** Reads matching records in batches, oldest change first, so that memory stays flat. */
export async function* scanRecords<K extends Kind>(
  db: Db,
  kind: K,
  filter: ScanFilter,
): AsyncGenerator<Stored<K>[]> {
  const matching = sql`kind = ${kind}
    and ${'orgId' in filter ? sql`org_id = ${filter.orgId} and lane = ${laneOf(kind)}` : sql`parent_id = ${filter.parentId}`}
    ${filter.includeEnded ? sql`` : sql`and ended = 0`}
    ${filter.mentioning ? sql`and body like ${`%${filter.mentioning}%`}` : sql``}`;

  for (let after = 0; ;) {
    const rest = sql`${matching} and seq > ${after}`;
    // SQLite ranges over one upper bound only, so the two reads each get their own.
    const bounded = filter.beforeSeq ? sql`${rest} and seq < ${filter.beforeSeq}` : rest;
    const { lastSeq, drained } = await measureBatch(db, bounded, BATCH);
    if (lastSeq === null) return;
    yield await selectWhere<K>(db, sql`${rest} and seq <= ${lastSeq} order by seq`);
    if (drained) return;
    after = lastSeq;
  }
}

/** Every deleted layer, with the change that deleted it. */
export const deletedLayers = (db: Db): Promise<{ id: string; seq: number }[]> =>
  db.selectFrom('records').select(['id', 'seq']).where('kind', '=', 'layer').where('ended', '=', 1).execute();

export async function listRecords<K extends Kind>(
  db: Db,
  kind: K,
  filter: ScanFilter,
): Promise<StoredOf[K][]> {
  const records: StoredOf[K][] = [];
  for await (const batch of scanRecords(db, kind, filter)) records.push(...batch.map(({ record }) => record));
  return records;
}

export async function firstRecord<K extends Kind>(
  db: Db,
  kind: K,
  filter: ScanFilter,
  matches: (record: StoredOf[K]) => boolean = () => true,
): Promise<StoredOf[K] | undefined> {
  for await (const batch of scanRecords(db, kind, filter)) {
    const found = batch.find(({ record }) => matches(record));
    if (found) return found.record;
  }
  return undefined;
}
