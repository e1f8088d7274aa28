import { createHash } from 'node:crypto';
import { existsSync, readlinkSync } from 'node:fs';
import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { v4 as uuid } from 'uuid';

export const INCOMING_FOLDER = '.incoming';

/** Far longer than the silence after which the server closes a connection. */
const ABANDONED_MS = 60 * 60_000;
const PID_NAMESPACE = '/proc/self/ns/pid';

/** Equal for processes that can see each other's ids. Containers may share a host name and not those. */
const MACHINE = createHash('sha256')
  .update(os.hostname() + (existsSync(PID_NAMESPACE) ? readlinkSync(PID_NAMESPACE) : ''))
  .digest('hex')
  .slice(0, 12);

function hasEnded(pid: number): boolean {
  try {
    // Signal 0 only asks whether the process exists.
    process.kill(pid, 0);
    return false;
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'ESRCH';
  }
}

async function isAbandoned(file: string): Promise<boolean> {
  const [machine, pid] = path.basename(file).split('.');
  if (machine === MACHINE && hasEnded(Number(pid))) return true;
  return Date.now() - (await stat(file)).mtimeMs > ABANDONED_MS;
}

/** Removes what a killed server left half received. Uploads in flight in other processes stay. */
export async function clearAbandoned(mediaDir: string): Promise<void> {
  const folder = path.join(mediaDir, INCOMING_FOLDER);
  const files = (await readdir(folder).catch(() => [])).map((name) => path.join(folder, name));
  // A file may finish and move meanwhile.
  await Promise.allSettled(files.map(async (file) => (await isAbandoned(file)) && rm(file)));
}

/** A path for an upload in progress, named after this process. */
export async function newIncomingPath(mediaDir: string): Promise<string> {
  await clearAbandoned(mediaDir);
  const folder = path.join(mediaDir, INCOMING_FOLDER);
  await mkdir(folder, { recursive: true });
  return path.join(folder, `${MACHINE}.${process.pid}.${uuid()}`);
}
