const MB = 1024 * 1024;

export const LIMITS = {
  nameLength: 200,
  textLength: 10_000,
  taskFields: 100,
  taskMedia: 500,
  objectsPerField: 500,
  attributes: 250,
  directoryItems: 5_000,
  /** Keeps every value that a device stores well under Android's 2 MB row limit. */
  recordBytes: 600_000,
  photoEdgePx: 2048,
  photoBytes: 10 * MB,
  videoBytes: 500 * MB,
  videoSeconds: 60,
  fixAgeMs: 60_000,
  offlineBytes: 500 * MB,
  /** Ids in one bookkeeping request: delivery receipts, or the audit after a restore. */
  idsPerRequest: 1_000,
} as const;
