import fs from 'node:fs';
import path from 'node:path';
import pino from 'pino';
import { NewerDataError } from '../db/migrations';
import { openBackend, type Backend } from '../services/backend';
import { isInitialized } from '../services/bootstrap';
import { Failure, codeOf } from './failure';
import type { DataOptions, PlainSettings } from './options';

export const databaseFile = (dir: string): string => path.resolve(dir, 'field-survey.sqlite');
export const mediaFolder = (dir: string): string => path.resolve(dir, 'media');

export const notInitialized = (place: string): Failure =>
  new Failure(
    `There is no organization in ${place}. Check that this is the right place, or create one with "field-survey init".`,
  );

export function hasDatabase(dir: string): boolean {
  try {
    return fs.statSync(databaseFile(dir), { throwIfNoEntry: false }) !== undefined;
  } catch (error) {
    throw new Failure(
      `Cannot read the folder ${path.resolve(dir)} (${codeOf(error)}). Check its path and permissions.`,
    );
  }
}

/** A new folder is private, because the database holds the key that signs tokens. */
export function ensureWritable(dir: string): void {
  try {
    fs.mkdirSync(dir, { recursive: true, mode: 0o700 });
    fs.accessSync(dir, fs.constants.W_OK);
  } catch (error) {
    throw new Failure(
      `Cannot write to the folder ${path.resolve(dir)} (${codeOf(error)}). Check its permissions or choose another.`,
    );
  }
}

type Options = DataOptions & PlainSettings;

/** Runs `work` on the installation, creating an empty one if there is none, and closes it. */
export async function withData(
  { data, databaseUrl, logLevel = 'warn', ...settings }: Options,
  work: (backend: Backend) => Promise<void>,
): Promise<void> {
  // Checked here, because a refused option is printed, and this one may hold a password.
  if (databaseUrl && !/^postgres(ql)?:\/\//.test(databaseUrl)) {
    throw new Failure('DATABASE_URL must look like postgres://user:password@host/database.');
  }
  const mediaDir = mediaFolder(data);
  ensureWritable(data);
  ensureWritable(mediaDir);
  const database = databaseUrl ? { postgres: databaseUrl } : { sqlite: databaseFile(data) };
  // SQLite would make the file, and its log, readable by everyone who can enter the folder.
  if (database.sqlite && !hasDatabase(data))
    fs.writeFileSync(database.sqlite, '', { mode: 0o600, flag: 'a' });
  // Standard output is kept for what a script would read.
  const log = pino(
    {
      level: logLevel,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (level) => ({ level }) },
    },
    pino.destination(2),
  );
  const backend = await openBackend({ ...settings, database, mediaDir }, log).catch((error: Error) => {
    if (error instanceof NewerDataError) throw error;
    throw new Failure(
      `Cannot open ${database.sqlite ?? 'the PostgreSQL database'}: ${error.message || codeOf(error)}`,
    );
  });
  try {
    await work(backend);
  } finally {
    await backend.db.destroy();
  }
}

/** Like `withData`, but a mistyped folder is refused and never becomes a new, empty installation. */
export async function withInstallation(
  options: Options,
  work: (backend: Backend) => Promise<void>,
): Promise<void> {
  const place = options.databaseUrl ? 'the PostgreSQL database' : path.resolve(options.data);
  if (!options.databaseUrl && !hasDatabase(options.data)) throw notInitialized(place);
  await withData(options, async (backend) => {
    if (!(await isInitialized(backend.db))) throw notInitialized(place);
    await work(backend);
  });
}
