import { z } from 'zod';
import { LIMITS } from './limits';

/** Some platforms write UUIDs in capitals. They are the same ids. */
export const idSchema = z.guid('must be a UUID').toLowerCase();

const timeFormat = { offset: true, error: 'must be an ISO 8601 time, such as 2027-03-10T17:30:00Z' };

/** Java leaves out the seconds when they are zero. */
export const instantSchema = z
  .union([z.iso.datetime(timeFormat), z.iso.datetime({ ...timeFormat, precision: -1 })], timeFormat.error)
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
