import { z } from 'zod';
import { LIMITS } from './limits';

export const idSchema = z.guid('must be a UUID');

export const instantSchema = z.iso
  .datetime({ offset: true, error: 'must be an ISO 8601 time, such as 2027-03-10T17:30:00Z' })
  .transform((text) => new Date(text).toISOString());

export const daySchema = z.iso.date('must be a date written YYYY-MM-DD');

const textUpTo = (length: number) =>
  z
    .string({ error: ({ input }) => (input == null ? 'is required' : 'must be text') })
    .max(length, `must be at most ${length} characters`);

export const textSchema = textUpTo(LIMITS.textLength);
export const lineSchema = textUpTo(LIMITS.nameLength).trim();
export const nameSchema = lineSchema.min(1, 'is required');

export const emailSchema = lineSchema.regex(/^[^\s@\0]+@[^\s@\0]+\.[^\s@\0]+$/, 'must be an email address');

/** The form in which two spellings of one address compare equal. */
export const emailKey = (email: string): string => email.trim().toLowerCase();

/** Keys index plain objects, so a name that every object already has cannot be one. */
export const attributeKeySchema = textUpTo(LIMITS.nameLength)
  .min(1, 'is required')
  .refine((key) => !(key in Object.prototype), 'is a reserved name');
