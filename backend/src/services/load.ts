import { Refusal } from '../../../domain';

export const LOAD_LIMITS = {
  requestsPerDevice: 30_000,
  windowSeconds: 10,
  imports: 8,
  /** An import's memory grows with its file, so only one at a time may pass this. */
  smallImportBytes: 2 * 1024 * 1024,
} as const;

const IMPORT_RETRY_SECONDS = 60;

export class TooBusy extends Refusal {
  constructor(
    message: string,
    readonly retryAfterSeconds: number,
  ) {
    super('rate_limited', message);
  }
}

const importsBusy = () =>
  new TooBusy('The server is loading another file. Try again in a minute.', IMPORT_RETRY_SECONDS);

type File = AsyncIterable<Uint8Array>;

/** What is being asked of this process. */
export class Load {
  private readonly requests = new Map<string, number>();
  private windowEnd = 0;
  private imports = 0;
  private largeImport?: File;

  /** Counts a device's request, and refuses it past the limit. */
  countRequest(deviceId: string, now = performance.now()): void {
    if (now >= this.windowEnd) {
      this.requests.clear();
      this.windowEnd = now + LOAD_LIMITS.windowSeconds * 1000;
    }
    const count = (this.requests.get(deviceId) ?? 0) + 1;
    this.requests.set(deviceId, count);
    if (count > LOAD_LIMITS.requestsPerDevice) {
      const seconds = Math.ceil((this.windowEnd - now) / 1000);
      throw new TooBusy('This device sent too many requests. Try again shortly.', seconds);
    }
  }

  /** Runs an import if there is room. A file is judged as it arrives, since it need not state its size. */
  async asImport<Result>(file: File, run: (file: File) => Promise<Result>): Promise<Result> {
    if (this.imports >= LOAD_LIMITS.imports) throw importsBusy();
    this.imports += 1;
    try {
      return await run(this.metered(file));
    } finally {
      this.imports -= 1;
      if (this.largeImport === file) this.largeImport = undefined;
    }
  }

  private async *metered(file: File): File {
    let bytes = 0;
    for await (const chunk of file) {
      bytes += chunk.length;
      if (bytes > LOAD_LIMITS.smallImportBytes && (this.largeImport ??= file) !== file) throw importsBusy();
      yield chunk;
    }
  }
}
