import type { RecordTable } from './schema';

export type RowSize = Pick<RecordTable, 'seq' | 'bytes'>;

export interface Budget {
  rows: number;
  bytes: number;
}

/**
 * How far to read, given the sizes of the next `budget.rows` rows; the last may overshoot the bytes.
 * Sizes are read first so that large polygons are not loaded only to be cut.
 */
export function fitting(sizes: RowSize[], budget: Budget) {
  let [taken, bytes] = [0, 0];
  while (taken < sizes.length && bytes < budget.bytes) bytes += sizes[taken++]!.bytes;
  return { lastSeq: sizes[taken - 1]?.seq, bytes, drained: taken === sizes.length && taken < budget.rows };
}
