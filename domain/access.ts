import { z } from 'zod';
import type { Refusal } from './errors';

export const MIN_PASSWORD_LENGTH = 8;
/** bcrypt ignores whatever follows. */
const MAX_PASSWORD_BYTES = 72;

export const passwordSchema = z
  .string('is required')
  // Keyboards differ in how they spell an accented letter.
  .normalize()
  .min(MIN_PASSWORD_LENGTH, `must be at least ${MIN_PASSWORD_LENGTH} characters`)
  .refine(
    (text) => new TextEncoder().encode(text).length <= MAX_PASSWORD_BYTES,
    `must be at most ${MAX_PASSWORD_BYTES} characters, or fewer with accents or other alphabets`,
  );

export const WRONG_CURRENT_PASSWORD = 'That is not your current password.';

export const personalLinkSchema = z.object({ code: z.string(), url: z.string(), expiresAt: z.string() });
export type PersonalLink = z.infer<typeof personalLinkSchema>;

export const linkPreviewSchema = z.object({ userId: z.string(), name: z.string(), organization: z.string() });
export type LinkPreview = z.infer<typeof linkPreviewSchema>;

export const lastSyncSchema = z.object({ lastSyncAt: z.string().nullable() });

/** What a request with no token is told. A proxy or a redirect can drop the header, so it ends no sign-in. */
export const NO_TOKEN_MESSAGE =
  'The request reached the server without a sign-in. If you are signed in, tell your administrator.';

/** Whether the server says that the token is finished, which wipes the device. */
export const endsSignIn = ({ code, message }: Refusal): boolean =>
  code === 'blocked' || (code === 'unauthorized' && message !== NO_TOKEN_MESSAGE);

/** Some mail programs escape the `#`. */
export const isPersonalLink = (url: string): boolean => /^[^?#]*\/link\/?([?#]|%23|$)/.test(url);

/** The code in a personal link, or in a pasted message that holds a link or a bare code. */
export function linkCodeIn(text: string): string | undefined {
  // Messages wrap long lines and add invisible marks.
  const joined = text.replace(/[\s\u00ad\u200b-\u200f\u202a-\u202e]/g, '');
  const match = /(?:^|#|%23|code=)([0-9a-f]{32})/i.exec(joined) ?? /\b([0-9a-f]{32})\b/i.exec(text);
  return match?.[1]?.toLowerCase();
}
