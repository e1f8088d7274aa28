import type { Request } from 'express';
import { Refusal, idSchema } from '../../../domain';

/** The `:id` of a request's path. Anything but a UUID names no record. */
export function idOf(request: Request): string {
  const id = idSchema.safeParse(request.params.id).data;
  if (!id) throw new Refusal('not_found', 'The id in the address is not a UUID.');
  return id;
}
