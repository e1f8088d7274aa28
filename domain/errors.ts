import type { z } from 'zod';
import type { EntityRecord } from './kinds';

export const ERROR_STATUS = {
  invalid: 400,
  link_invalid: 400,
  bad_credentials: 401,
  unauthorized: 401,
  blocked: 403,
  no_access: 403,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  too_large: 413,
  unsupported_media: 415,
  rate_limited: 429,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

/** Wording that the product fixes. */
export const MESSAGES = {
  blocked: 'Your account is blocked. Contact your administrator.',
  noAccess: 'No access to the system.',
  taskChanged: 'Task changed by dispatcher',
  noTasks: 'No tasks assigned.',
  objectDeleted: 'Object deleted',
  noLocation: 'no location',
} as const;

export interface ErrorBody {
  error: ErrorCode;
  message: string;
  /** With `conflict`: the record as it stands, and the paths of the fields that lost. */
  record?: EntityRecord;
  fields?: string[];
}

/** A "no" with its reason, from the API or from a rule that the API shares. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly conflict?: Pick<ErrorBody, 'record' | 'fields'>,
  ) {
    super(message);
  }

  get body(): ErrorBody {
    return { error: this.code, message: this.message, ...this.conflict };
  }

  static from({ error, message, record, fields }: ErrorBody): Refusal {
    return new Refusal(error, message, error === 'conflict' ? { record, fields } : undefined);
  }
}

const FINAL: readonly ErrorCode[] = [
  'invalid',
  'forbidden',
  'not_found',
  'conflict',
  'too_large',
  'unsupported_media',
];

/** Whether this settles an outbox item. After any other failure the item is sent again. */
export const isFinalAnswer = (error: unknown): error is Refusal =>
  error instanceof Refusal && FINAL.includes(error.code);

/** Parses `input`, or refuses it with a message that names the first bad field. */
export function parseOrRefuse<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const { path, message } = result.error.issues[0]!;
  const field = path.join('.').slice(0, 200);
  // Our own messages continue the field's name; the library's are sentences.
  const joint = /^[a-z]/.test(message) ? ' ' : ': ';
  throw new Refusal('invalid', `${field || 'The request'}${joint}${message.slice(0, 300)}.`);
}
