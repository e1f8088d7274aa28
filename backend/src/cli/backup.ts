import fs from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { databaseFile, ensureWritable, hasDatabase, mediaFolder, notInitialized } from './dataFolder';
import { Failure, codeOf } from './failure';
import type { DataOptions } from './options';

function copyFolder(from: string, to: string): void {
  fs.mkdirSync(to, { recursive: true });
  for (const entry of fs.readdirSync(from, { withFileTypes: true })) {
    const copy = entry.isDirectory() ? copyFolder : fs.copyFileSync;
    const source = path.join(from, entry.name);
    try {
      copy(source, path.join(to, entry.name));
    } catch (error) {
      // An upload in progress moves its temporary file; the snapshot names no such file.
      if (codeOf(error) !== 'ENOENT' || fs.existsSync(source)) throw error;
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
  const database = new Database(databaseFile(data), { fileMustExist: true });
  try {
    database.prepare('vacuum into ?').run(snapshot);
  } finally {
    database.close();
  }
  copyFolder(mediaFolder(data), mediaFolder(target));
  fs.renameSync(snapshot, databaseFile(target));
  console.log(`Backed up to ${target}`);
}
