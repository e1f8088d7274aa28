import fs from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { databaseFile, ensureWritable, hasDatabase, mediaFolder, notInitialized } from './dataFolder';
import { Failure } from './failure';
import type { DataOptions } from './options';

function flush(place: string): void {
  const handle = fs.openSync(place, 'r+');
  try {
    fs.fsyncSync(handle);
  } finally {
    fs.closeSync(handle);
  }
}

/** Dotted names hold work in progress, which the database never names. */
function copyMedia(from: string, to: string): void {
  fs.mkdirSync(to, { mode: 0o700 });
  for (const entry of fs.readdirSync(from, { withFileTypes: true })) {
    if (entry.name.startsWith('.') || entry.name === 'lost+found') continue;
    const [source, target] = [path.join(from, entry.name), path.join(to, entry.name)];
    if (entry.isDirectory()) {
      copyMedia(source, target);
    } else {
      fs.copyFileSync(source, target, fs.constants.COPYFILE_FICLONE);
      flush(target);
    }
  }
}

/** The database is copied first, so every file that it names exists, and named last, so `serve` refuses half a backup. */
export function backup({ data, databaseUrl, to }: DataOptions & { to: string }): void {
  if (databaseUrl) {
    throw new Failure(`This command copies SQLite only. Run pg_dump, then copy ${mediaFolder(data)}.`);
  }
  if (!hasDatabase(data)) throw notInitialized(path.resolve(data));
  const target = path.resolve(to);
  if ((target + path.sep).startsWith(path.resolve(data) + path.sep)) {
    throw new Failure('Choose a backup folder outside the data folder.');
  }
  ensureWritable(target);
  if (fs.readdirSync(target).length > 0) throw new Failure(`${target} is not empty. Choose a new folder.`);

  const snapshot = `${databaseFile(target)}.partial`;
  // The folder may be an existing one that others can read, and the database holds the signing key.
  fs.writeFileSync(snapshot, '', { mode: 0o600 });
  const database = new Database(databaseFile(data), { fileMustExist: true });
  try {
    database.prepare('vacuum into ?').run(snapshot);
  } finally {
    database.close();
  }
  copyMedia(mediaFolder(data), mediaFolder(target));
  flush(snapshot);
  fs.renameSync(snapshot, databaseFile(target));
  console.log(`Backed up to ${target}`);
}
