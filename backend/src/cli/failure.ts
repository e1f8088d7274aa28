import { Refusal } from '../../../domain';
import { NewerDataError } from '../db/migrations';

/** Something that the operator can put right. It is printed without a stack. */
export class Failure extends Error {}

export const codeOf = (error: unknown): string | undefined =>
  (error as NodeJS.ErrnoException | undefined)?.code;

export function explain(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  const expected = [Failure, Refusal, NewerDataError].some((kind) => error instanceof kind);
  return expected || codeOf(error) ? error.message : (error.stack ?? error.message);
}
