import Database from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
  type SqliteDatabase,
} from 'kysely';

const CACHED_STATEMENTS = 200;

class ImmediateDriver extends SqliteDriver {
  // A deferred transaction that reads first fails at once, without waiting, when another process writes.
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }

  // SQLite rolls back by itself on a full disk; a second rollback would throw and hide that cause.
  override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
    if (this.inTransaction()) await super.rollbackTransaction(connection);
  }

  constructor(
    database: SqliteDatabase,
    private readonly inTransaction: () => boolean,
  ) {
    super({ database });
  }
}

/** SQLite's schema changes are transactional, so a start that is killed leaves no half-made tables. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

function withStatementCache(file: Database.Database): SqliteDatabase {
  const statements = new Map<string, Database.Statement>();
  return {
    close: () => file.close(),
    prepare(text) {
      let statement = statements.get(text);
      if (!statement) {
        if (statements.size >= CACHED_STATEMENTS) statements.clear();
        statements.set(text, (statement = file.prepare(text)));
      }
      return statement;
    },
  };
}

export function sqliteDialect(path: string): Dialect {
  const file = new Database(path);
  file.pragma('journal_mode = WAL');
  file.pragma('synchronous = FULL');
  const database = withStatementCache(file);
  return Object.assign(new SqliteDialect({ database }), {
    createDriver: () => new ImmediateDriver(database, () => file.inTransaction),
    createAdapter: () => new TransactionalAdapter(),
  });
}
