import { randomUUID } from 'node:crypto';
import { readSync } from 'node:fs';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';
import type { Keyed } from './identity';

/** A batch is one transaction, so its size is how long others wait to write. */
const BATCH = { features: 500, bytes: 500_000 };

interface Slot {
  /** The start of the object's id. */
  rank: number;
  position: number;
  length: number;
}

/** Keeps checked features on disk until the whole file is known to be good. */
export class Spool {
  private readonly slots: Slot[] = [];
  private size = 0;

  private constructor(private readonly file: fs.FileHandle) {}

  static async open(): Promise<Spool> {
    const name = path.join(os.tmpdir(), `field-survey-import-${randomUUID()}`);
    const file = await fs.open(name, 'wx+', 0o600);
    // It lives on through its handle, so a killed server leaves nothing behind.
    await fs.unlink(name);
    return new Spool(file);
  }

  async add(features: Keyed[]): Promise<void> {
    const texts = features.map((feature) => {
      const json = JSON.stringify(feature);
      const length = Buffer.byteLength(json);
      this.slots.push({ rank: parseInt(feature.objectId.slice(0, 7), 16), position: this.size, length });
      this.size += length;
      return json;
    });
    await this.file.appendFile(texts.join(''));
  }

  /** A batch holds neighbouring ids, so that its commit rewrites a few pages of the database's index and not hundreds. */
  async *batches(): AsyncGenerator<Keyed[]> {
    this.slots.sort((a, b) => a.rank - b.rank);
    for (let next = 0; next < this.slots.length;) {
      // SQLite's queries never yield, so this is when other requests get their turn.
      await setImmediate();
      const batch: Keyed[] = [];
      for (let bytes = 0; next < this.slots.length && batch.length < BATCH.features && bytes < BATCH.bytes;) {
        const slot = this.slots[next++]!;
        batch.push(this.read(slot));
        bytes += slot.length;
      }
      yield batch.sort((a, b) => a.place - b.place);
    }
  }

  close(): Promise<void> {
    return this.file.close();
  }

  private read({ position, length }: Slot): Keyed {
    const bytes = Buffer.allocUnsafe(length);
    readSync(this.file.fd, bytes, 0, length, position);
    return JSON.parse(bytes.toString()) as Keyed;
  }
}
