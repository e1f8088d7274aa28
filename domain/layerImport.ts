import { z } from 'zod';

export const IMPORT_LIMITS = { megabytes: 100, features: 200_000 } as const;
export const IMPORT_BYTES = IMPORT_LIMITS.megabytes * 1024 * 1024;
export const IMPORT_LIMIT_TEXT = `One file can hold at most ${IMPORT_LIMITS.features.toLocaleString('en-US')} features and ${IMPORT_LIMITS.megabytes} MB.`;

export const importReportSchema = z.object({
  loaded: z.int(),
  /** Features that an earlier import brought in, even if since edited or deleted. */
  alreadyLoaded: z.int(),
  /** By cause, with the places of the first few in the file, counted from 1. */
  skipped: z.array(z.object({ reason: z.string(), count: z.int(), features: z.array(z.int()) })),
  addedAttributes: z.array(z.string()),
});
export type ImportReport = z.infer<typeof importReportSchema>;
