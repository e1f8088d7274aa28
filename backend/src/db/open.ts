import { Kysely, PostgresDialect, type Dialect } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';
import { migrate } from './migrations';
import type { Db, Tables } from './schema';
import { sqliteDialect } from './sqlite';

/** A SQLite file (or `:memory:`), or a PostgreSQL URL. */
export type DatabaseSetting = { sqlite: string } | { postgres: string };

function postgresDialect(connectionString: string, onError: (error: Error) => void): Dialect {
  const parsers = new TypeOverrides();
  parsers.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({ connectionString, types: parsers, connectionTimeoutMillis: 10_000 });
  // An idle connection that drops would otherwise end the process.
  pool.on('error', onError);
  return new PostgresDialect({ pool });
}

export async function openDatabase(setting: DatabaseSetting, onError: (error: Error) => void): Promise<Db> {
  const dialect =
    'sqlite' in setting ? sqliteDialect(setting.sqlite) : postgresDialect(setting.postgres, onError);
  const db = new Kysely<Tables>({ dialect });
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
