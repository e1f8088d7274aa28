import { createSecretKey, type KeyObject } from 'node:crypto';
import type { Logger } from 'pino';
import { readHead, readSecret } from '../db/installation';
import { openDatabase, type DatabaseSetting } from '../db/open';
import type { Db } from '../db/schema';
import { Load } from './load';

export interface Settings {
  database: DatabaseSetting;
  mediaDir: string;
  /** The exported web build, if it is to be served. */
  webRoot?: string;
  /** The address that people use, with no trailing slash. Personal links start with it. */
  publicUrl?: string;
  /** Express's `trust proxy` value: a hop count, or a comma-separated list of addresses. */
  trustProxy?: number | string;
  corsOrigins?: string[];
  /** For verified HTTPS app links: `<team id>.<bundle id>`, and the Android package with its certificates. */
  iosAppId?: string;
  androidAppId?: string;
  androidCertFingerprints?: string[];
  mapboxToken?: string;
  mapStyleUrl?: string;
}

/** What every service works with. */
export interface Backend {
  db: Db;
  settings: Settings;
  signingKey: KeyObject;
  log: Logger;
  load: Load;
}

export async function openBackend(settings: Settings, log: Logger): Promise<Backend> {
  const db = await openDatabase(settings.database, (reason) =>
    log.error({ reason }, 'database connection lost'),
  );
  return { db, settings, signingKey: createSecretKey(await readSecret(db)), log, load: new Load() };
}

/** Rejects when the database does not answer. */
export async function checkDatabase({ db }: Backend): Promise<void> {
  await readHead(db);
}
