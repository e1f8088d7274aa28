import { Kysely, PostgresDialect, type Dialect } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';
import { migrate } from './migrations';
import type { Db, Tables } from './schema';
import { sqliteDialect } from './sqlite';

/** A SQLite file (or `:memory:`), or a PostgreSQL URL. */
export type DatabaseSetting = { sqlite: string } | { postgres: string };

// A server that vanishes inside a transaction holds the one write lock, and so stops all the others.
const ABANDONED_TRANSACTION_MS = 60_000;

function postgresDialect(connectionString: string, onLost: (reason: string) => void): Dialect {
  const parsers = new TypeOverrides();
  parsers.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({
    connectionString,
    types: parsers,
    application_name: 'field-survey',
    connectionTimeoutMillis: 10_000,
    idle_in_transaction_session_timeout: ABANDONED_TRANSACTION_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  });
  // An error event with no listener ends the process. The pool listens only to idle connections,
  // and only repeats what the connection's own listener reports.
  pool.on('connect', (client) => client.on('error', ({ message }) => onLost(message)));
  pool.on('error', () => undefined);
  return new PostgresDialect({ pool });
}

export async function openDatabase(setting: DatabaseSetting, onLost: (reason: string) => void): Promise<Db> {
  const dialect =
    'sqlite' in setting ? sqliteDialect(setting.sqlite) : postgresDialect(setting.postgres, onLost);
  const db = new Kysely<Tables>({ dialect });
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
