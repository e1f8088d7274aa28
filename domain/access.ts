import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
/** bcrypt ignores whatever follows. */
const MAX_PASSWORD_BYTES = 72;

export const passwordSchema = z
  .string('is required')
  .min(MIN_PASSWORD_LENGTH, `must be at least ${MIN_PASSWORD_LENGTH} characters`)
  .refine(
    (text) => new TextEncoder().encode(text).length <= MAX_PASSWORD_BYTES,
    `must be at most ${MAX_PASSWORD_BYTES} plain letters long`,
  );

export const personalLinkSchema = z.object({ code: z.string(), url: z.string(), expiresAt: z.string() });
export type PersonalLink = z.infer<typeof personalLinkSchema>;

export const linkPreviewSchema = z.object({ userId: z.string(), name: z.string(), organization: z.string() });
export type LinkPreview = z.infer<typeof linkPreviewSchema>;

export const lastSyncSchema = z.object({ lastSyncAt: z.string().nullable() });

/** The code in a personal link, or in a pasted message that holds a link or a bare code. */
export function linkCodeIn(text: string): string | undefined {
  const code = /(?:^|#|%23|code=)([0-9a-f]{32})/i.exec(text.replace(/\s/g, ''))?.[1];
  return code?.toLowerCase();
}
