import { KINDS, LANES, type EntityOf, type Kind, type RecordOf, type Task } from '../../../domain';
import { fitting } from './batch';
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

const selectKind = (db: Db, kind: StoredKind) =>
  db.selectFrom('records').select(['org_id', 'meta', 'body']).where('kind', '=', kind);

function revive<K extends StoredKind>(row: Pick<RecordTable, 'org_id' | 'meta' | 'body'>): Stored<K> {
  return {
    record: JSON.parse(row.body) as StoredOf[K],
    orgId: row.org_id,
    meta: JSON.parse(row.meta ?? '{}') as Meta,
  };
}

/** Any organization's record, deleted or not. The caller checks `orgId`. */
export async function findRecord<K extends StoredKind>(
  db: Db,
  kind: K,
  id: string,
): Promise<Stored<K> | undefined> {
  const row = await selectKind(db, kind).where('id', '=', id).executeTakeFirst();
  return row && revive<K>(row);
}

export async function findRecords<K extends StoredKind>(
  db: Db,
  kind: K,
  ids: string[],
): Promise<Stored<K>[]> {
  if (ids.length === 0) return [];
  return (await selectKind(db, kind).where('id', 'in', ids).execute()).map(revive<K>);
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
  let query = selectKind(db, kind).orderBy('seq');
  query =
    'orgId' in filter
      ? query.where('org_id', '=', filter.orgId).where('lane', '=', laneOf(kind))
      : query.where('parent_id', '=', filter.parentId);
  if (!filter.includeEnded) query = query.where('ended', '=', 0);
  if (filter.mentioning) query = query.where('body', 'like', `%${filter.mentioning}%`);

  for (let after = 0; ;) {
    const rest = query.where('seq', '>', after);
    // SQLite ranges over one upper bound only, so the two reads each get their own.
    const bounded = filter.beforeSeq ? rest.where('seq', '<', filter.beforeSeq) : rest;
    const sizes = await bounded.clearSelect().select(['seq', 'bytes']).limit(BATCH.rows).execute();
    const { lastSeq, drained } = fitting(sizes, BATCH);
    if (lastSeq === undefined) return;
    yield (await rest.where('seq', '<=', lastSeq).execute()).map(revive<K>);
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
