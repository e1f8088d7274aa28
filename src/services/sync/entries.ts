import type { Entity, EntityRecord, Operation, OutboxItem } from '../../../domain';
import type { Capture } from './ports';

export const MEDIA_KIND = 'media.upload';

/**
 * - `waiting`: not yet answered.
 * - `sent`: confirmed. It is remembered for a while, in case the server is restored from a backup.
 * - `overridden`: some of its fields lost to another device's edit.
 * - `refused`: the server said no for good, or its file is gone.
 * - `lost`: it was confirmed, but a restored server no longer has it.
 */
export type EntryState = 'waiting' | 'sent' | 'overridden' | 'refused' | 'lost';

/** An outbox item and what has become of it. */
export interface Entry {
  format: number;
  key: string;
  /** A local counter: the clock may jump. */
  order: number;
  item: OutboxItem;
  /** The name of what it is about, kept because that record may leave the device. */
  subject: string;
  state: EntryState;
  attempts: number;
  /** The last failure, in plain words. */
  problem?: string;
  /** The version that a confirmed edit led to. */
  version?: number;
  /** After a conflict, the record as it stood. */
  record?: EntityRecord;
  lostFields?: string[];
  remoteUrl?: string;
}

export const captureOf = ({ item }: Entry): Capture | undefined =>
  item.kind === MEDIA_KIND ? (item.payload as Capture) : undefined;

/** What an entry does, unless it is an upload. Its payload was checked when it was queued. */
export function operationOf({ item }: Entry): Operation | undefined {
  const [entity, action] = item.kind.split('.');
  return item.kind === MEDIA_KIND ? undefined : ({ entity, action, payload: item.payload } as Operation);
}

export function targetOf({ item }: Entry): { kind: Entity | 'media'; id: string } {
  return { kind: item.kind.split('.')[0] as Entity | 'media', id: (item.payload as { id: string }).id };
}

export const isWaiting = (entry: Entry): boolean => entry.state === 'waiting';

/** Queue order. Two browser tabs can pick the same number, so the key breaks a tie. */
export const byOrder = (a: Entry, b: Entry): number => a.order - b.order || (a.key < b.key ? -1 : 1);

/** Work that did not go through as it was made, which stays readable until it is dismissed. */
export const isNotice = (entry: Entry): boolean => entry.state !== 'waiting' && entry.state !== 'sent';

/**
 * Whether `known` must stand against another tab's word on the same item. An answer beats none, and
 * a notice beats a confirmation: two tabs hear different answers only when a restore undid the first.
 */
export function outranks(known: Entry, other: Entry): boolean {
  if (known.order !== other.order || isWaiting(known)) return false;
  return isWaiting(other) || (isNotice(known) && other.state === 'sent' && !other.lostFields);
}

/** Work that exists on this device alone. */
export const isOnlyHere = (entry: Entry): boolean => entry.state !== 'sent' && entry.state !== 'overridden';

/** Media files plus records, however many changes each record has. */
export const countUploads = (entries: readonly Entry[]): number =>
  new Set(entries.map((entry) => targetOf(entry).id)).size;
