import { z } from 'zod';
import { idSchema, nameSchema } from './primitives';

export const IMPORT_LIMITS = {
  megabytes: 100,
  features: 200_000,
  featureMegabytes: 10,
  nesting: 64,
} as const;
export const IMPORT_BYTES = IMPORT_LIMITS.megabytes * 1024 * 1024;
export const IMPORT_LIMIT_TEXT = `One file can hold at most ${IMPORT_LIMITS.features.toLocaleString('en-US')} features and ${IMPORT_LIMITS.megabytes} MB.`;

/** Ends the refusal that the option `ids` answers. */
export const IMPORT_IDS_UNCLEAR =
  'The ids may be only row numbers. Choose whether to update those objects or to add the features as new.';

export const importOptionsSchema = z.object({
  /** Makes the layer if it does not exist, in `orgId` or the caller's organization. */
  name: nameSchema.optional(),
  orgId: idSchema.optional(),
  /** What to do with a changed feature whose id the layer already has. */
  ids: z.enum(['update', 'add']).optional(),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;
export type ImportIds = ImportOptions['ids'];

export const importReportSchema = z.object({
  loaded: z.int(),
  updated: z.int(),
  /** Features that an earlier import brought in and that change nothing, deleted ones too. */
  alreadyLoaded: z.int(),
  /** Values that differ from the file's and stay, because someone edited them in the app. */
  keptEdits: z.int(),
  /** By cause, with the places of the first few in the file, counted from 1. */
  skipped: z.array(z.object({ reason: z.string(), count: z.int(), features: z.array(z.int()) })),
  addedAttributes: z.array(z.string()),
  /** Properties whose attribute was removed from the layer. */
  ignoredProperties: z.array(z.string()),
});
export type ImportReport = z.infer<typeof importReportSchema>;
