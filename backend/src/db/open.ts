import { Kysely } from 'kysely';
import { migrate } from './migrations';
import { postgresDialect } from './postgres';
import type { Db, Tables } from './schema';
import { sqliteDialect } from './sqlite';

/** A SQLite file (or `:memory:`), or a PostgreSQL URL. */
export type DatabaseSetting = { sqlite: string } | { postgres: string };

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
