import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { Client } from 'pg';

export async function onServer(connectionString, statement) {
  const client = new Client({ connectionString });
  await client.connect();
  try {
    return await client.query(statement);
  } finally {
    await client.end();
  }
}

async function freshPostgres(serverUrl) {
  const name = `field_survey_test_${randomBytes(8).toString('hex')}`;
  await onServer(serverUrl, `create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return {
    setting: { postgres: url.href },
    drop: () => onServer(serverUrl, `drop database ${name} with (force)`),
  };
}

/**
 * A fresh database for one stand-in: a SQLite file where the test touches it, else a database
 * of its own on the PostgreSQL server at TEST_DATABASE_URL, else SQLite in memory.
 */
export async function freshDatabase(dir, { onDisk }) {
  const serverUrl = process.env.TEST_DATABASE_URL;
  if (serverUrl && !onDisk) return freshPostgres(serverUrl);
  return { setting: { sqlite: onDisk ? path.join(dir, 'data.sqlite') : ':memory:' }, drop: async () => {} };
}
