import {
  CompiledQuery,
  PostgresDialect,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
} from 'kysely';
import { Pool, TypeOverrides, types, type PoolClient } from 'pg';

// Every transaction takes the one write lock, so one works and the next stands ready. In a shared
// pool, waiting writers would take every connection, and one long import would stop all pulls.
const READERS = { max: 8, connectionTimeoutMillis: 10_000 };
const WRITERS = { max: 2, connectionTimeoutMillis: 30_000 };

// A server that vanishes inside a transaction holds the write lock, and so stops all the others.
const ABANDONED_TRANSACTION_MS = 60_000;

type OnLost = (reason: string) => void;

function openPool(connectionString: string, size: typeof READERS, onLost: OnLost): Pool {
  const parsers = new TypeOverrides();
  parsers.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({
    ...size,
    connectionString,
    types: parsers,
    application_name: 'field-survey',
    idle_in_transaction_session_timeout: ABANDONED_TRANSACTION_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  });
  // An error event with no listener ends the process. The pool listens only to idle connections,
  // and only repeats what the connection's own listener reports.
  pool.on('connect', (client) => client.on('error', ({ message }) => onLost(message)));
  return pool.on('error', () => undefined);
}

/** Takes its connection at first use, when it is known whether that begins a transaction. */
class Session implements DatabaseConnection {
  client?: PoolClient;

  constructor(private readonly readers: Pool) {}

  async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
    this.client ??= await this.readers.connect();
    const { rows, rowCount } = await this.client.query(sql, [...parameters]);
    return { rows: rows as Row[], numAffectedRows: BigInt(rowCount ?? 0) };
  }

  streamQuery(): never {
    throw new Error('Streamed queries are not supported.');
  }
}

export function postgresDialect(connectionString: string, onLost: OnLost): Dialect {
  const readers = openPool(connectionString, READERS, onLost);
  const writers = openPool(connectionString, WRITERS, onLost);
  const driver: Driver = {
    init: async () => undefined,
    acquireConnection: async () => new Session(readers),
    async beginTransaction(session: Session) {
      session.client ??= await writers.connect();
      await session.executeQuery(CompiledQuery.raw('begin'));
    },
    commitTransaction: async ({ client }: Session) => void (await client!.query('commit')),
    rollbackTransaction: async ({ client }: Session) => void (await client?.query('rollback')),
    releaseConnection: async ({ client }: Session) => client?.release(),
    destroy: async () => void (await Promise.all([readers.end(), writers.end()])),
  };
  return Object.assign(new PostgresDialect({ pool: readers }), { createDriver: () => driver });
}
