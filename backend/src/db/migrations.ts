import { randomBytes } from 'node:crypto';
import { Migrator, sql, type ColumnDefinitionBuilder, type Migration } from 'kysely';
import { newEpochId } from './installation';
import type { Db } from './schema';

const required = (column: ColumnDefinitionBuilder) => column.notNull();
const primary = (column: ColumnDefinitionBuilder) => column.notNull().primaryKey();

async function createTables(db: Db): Promise<void> {
  const table = (name: string) => db.schema.createTable(name);
  const index = (name: string, on: string, columns: string[]) =>
    db.schema.createIndex(name).on(on).columns(columns);
  const statements = [
    table('installation')
      .addColumn('secret', 'text', primary)
      .addColumn('epoch', 'text', required)
      .addColumn('seq', 'bigint', required),
    table('epochs').addColumn('id', 'text', primary).addColumn('last_seq', 'bigint', required),
    table('records')
      .addColumn('kind', 'text', required)
      .addColumn('id', 'text', required)
      .addColumn('org_id', 'text', required)
      .addColumn('lane', 'integer', required)
      .addColumn('seq', 'bigint', required)
      .addColumn('parent_id', 'text')
      .addColumn('audience', 'text')
      .addColumn('ended', 'integer', required)
      .addColumn('bytes', 'integer', required)
      .addColumn('meta', 'text')
      .addColumn('body', 'text', required)
      .addPrimaryKeyConstraint('records_key', ['kind', 'id']),
    index('records_by_lane', 'records', ['lane', 'seq']),
    index('records_by_org', 'records', ['org_id', 'lane', 'seq']),
    index('records_by_audience', 'records', ['audience', 'lane', 'seq']).where(
      sql.ref('audience'),
      'is not',
      null,
    ),
    index('records_by_parent', 'records', ['parent_id', 'seq']).where(sql.ref('parent_id'), 'is not', null),
    table('accounts')
      .addColumn('user_id', 'text', primary)
      .addColumn('email_key', 'text', (column) => column.unique())
      .addColumn('password_hash', 'text')
      .addColumn('generation', 'bigint', required)
      .addColumn('last_sync_at', 'text'),
    table('ended_tokens').addColumn('id', 'text', primary),
    table('links')
      .addColumn('user_id', 'text', primary)
      .addColumn('code_hash', 'text', (column) => column.notNull().unique())
      .addColumn('expires_at', 'bigint', required)
      .addColumn('spent_at', 'bigint')
      .addColumn('device_id', 'text')
      .addColumn('token_id', 'text'),
    table('receipts')
      .addColumn('user_id', 'text', required)
      .addColumn('item_id', 'text', required)
      .addColumn('status', 'integer', required)
      .addColumn('body', 'text', required)
      .addPrimaryKeyConstraint('receipts_key', ['user_id', 'item_id']),
    table('pings')
      .addColumn('user_id', 'text', required)
      .addColumn('at', 'bigint', required)
      .addColumn('lat', 'double precision', required)
      .addColumn('lng', 'double precision', required)
      .addPrimaryKeyConstraint('pings_key', ['user_id', 'at']),
    db
      .insertInto('installation')
      .values({ secret: randomBytes(32).toString('hex'), epoch: newEpochId(), seq: 0 }),
  ];
  for (const statement of statements) await statement.execute();
}

const MIGRATIONS: Record<string, Migration> = { '001_tables': { up: createTables } };

export class NewerDataError extends Error {
  constructor() {
    super('This data was written by a newer version of Field Survey. Upgrade before opening it.');
  }
}

export async function migrate(db: Db): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: () => Promise.resolve(MIGRATIONS) } });
  const { error } = await migrator.migrateToLatest();
  if (!error) return;
  const unknownMigration =
    error instanceof Error && /previously executed migration .* is missing/.test(error.message);
  throw unknownMigration ? new NewerDataError() : error;
}
