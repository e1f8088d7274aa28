import type { Media } from '../../../domain';

/** Each `set` is atomic by itself; nothing more is assumed. */
export interface KeyValueStore {
  keys(): Promise<readonly string[]>;
  getMany(keys: readonly string[]): Promise<(string | null)[]>;
  set(key: string, value: string): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
}

export interface Clock {
  /** Wall time, for labels only: it may jump. */
  now(): number;
  /** Runs `work` after a real delay. Returns the way to cancel it. */
  after(ms: number, work: () => void): () => void;
  /** Gives the screen a turn during long work. */
  breathe(): Promise<void>;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(ms, work) {
    const timer = setTimeout(work, ms);
    return () => clearTimeout(timer);
  },
  breathe: () => new Promise((resolve) => setTimeout(resolve, 0)),
};

/** A photo or video whose file is already in durable storage. */
export type Capture = Omit<Media, 'userId' | 'localUri' | 'remoteUrl' | 'uploadState'> & {
  localUri: string;
  contentType: string;
  bytes: number;
};

export interface MediaPort {
  /** Rejects with a final `Refusal` when the file is gone. `progress` runs from 0 to 1. */
  upload(capture: Capture, onProgress: (progress: number) => void): Promise<{ remoteUrl: string }>;
  release(localUri: string): Promise<void>;
}

/** Other browser tabs that share this storage. */
export interface Peers {
  announce(key: string): void;
  onAnnounce(listener: (key: string) => void): void;
  /** Runs `work` while no other tab is sending. */
  whileSending(work: () => Promise<void>): Promise<void>;
  /** Whether the person is working in this tab. */
  inUse(): boolean;
  /** The shared storage, where a write does nothing unless `key` holds `value` at that very moment. */
  fenced(key: string, value: string): KeyValueStore;
  close(): void;
}

/** Raised when what a device stores changes shape, with a migration for the outbox. */
export const STORAGE_FORMAT = 1;
