import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import type { Feature } from './geojson';

/** A batch is one transaction, so its size is how long others wait to write. */
const BATCH = { features: 500, characters: 500_000 };

/** Keeps checked features on disk, in batches, until the whole file is known to be good. */
export class Spool {
  private readonly lengths: number[] = [];
  private waiting: string[] = [];
  private characters = 0;

  private constructor(private readonly file: fs.FileHandle) {}

  static async open(): Promise<Spool> {
    const name = path.join(os.tmpdir(), `field-survey-import-${randomUUID()}`);
    const file = await fs.open(name, 'wx+', 0o600);
    // It lives on through its handle, so a killed server leaves nothing behind.
    await fs.unlink(name);
    return new Spool(file);
  }

  async add(features: Feature[]): Promise<void> {
    for (const feature of features) {
      const json = JSON.stringify(feature);
      this.waiting.push(json);
      this.characters += json.length;
      if (this.waiting.length >= BATCH.features || this.characters >= BATCH.characters) await this.flush();
    }
  }

  async *batches(): AsyncGenerator<Feature[]> {
    await this.flush();
    let position = 0;
    for (const length of this.lengths) {
      const { buffer } = await this.file.read(Buffer.allocUnsafe(length), 0, length, position);
      position += length;
      yield JSON.parse(buffer.toString()) as Feature[];
    }
  }

  close(): Promise<void> {
    return this.file.close();
  }

  private async flush(): Promise<void> {
    if (this.waiting.length === 0) return;
    const bytes = Buffer.from(`[${this.waiting.join(',')}]`);
    [this.waiting, this.characters] = [[], 0];
    await this.file.appendFile(bytes);
    this.lengths.push(bytes.length);
  }
}
