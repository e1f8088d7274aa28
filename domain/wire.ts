import { z } from 'zod';
import type { AnyRecord, Entity, EntityRecord, KINDS, Kind, RecordOf } from './kinds';
import { LIMITS } from './limits';
import { idSchema } from './primitives';
import { userSchema } from './records';

export interface Removal {
  kind: Entity;
  id: string;
  /** What is left of a deleted record, so that history can still name it. */
  record?: AnyRecord;
}

/** Enough to tell our reply from a portal's. The server checked each record when it was written. */
export const syncEnvelopeSchema = z.looseObject({
  cursor: z.string(),
  more: z.boolean(),
  reset: z.boolean(),
  /** Changes when the server starts, which is when it may have been restored from a backup. */
  epoch: z.string(),
  serverTime: z.string(),
  user: userSchema,
});

export type SyncPage = z.infer<typeof syncEnvelopeSchema> & {
  [K in Kind as (typeof KINDS)[K]['list']]?: RecordOf[K][];
} & { removed?: Removal[] };

export const outboxReplySchema = z.object({
  record: z.custom<EntityRecord>(
    (value) => typeof value === 'object' && value !== null && 'version' in value,
  ),
});

export const signInReplySchema = z.object({ token: z.string().min(1), user: userSchema });
export type SignIn = z.infer<typeof signInReplySchema>;

export const emptyReplySchema = z.object({});

const ids = z.array(idSchema).max(LIMITS.idsPerRequest);

/** `POST /outbox/audit`: which of the items and media that were confirmed does the server lack? */
export const auditRequestSchema = z.object({ ids });
export const auditReplySchema = z.object({ missing: ids });

/** `POST /tasks/delivered`: the tasks that the assignee's device has stored. */
export const deliveryRequestSchema = z.object({
  tasks: z.array(z.object({ id: idSchema, version: z.int() })).max(LIMITS.idsPerRequest),
});
