import { randomBytes } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { z } from 'zod';
import { MESSAGES, Refusal, idSchema, isSysAdmin, type Organization, type User } from '../../../domain';
import type { Db } from '../db/schema';
import type { Backend } from './backend';

/** Who is asking. A device is one token. */
export interface Caller {
  user: User;
  deviceId: string;
  generation: number;
  lastSyncAt: string | null;
}

const claimsSchema = z.object({ sub: idSchema, jti: z.base64url(), gen: z.int() });
export type Claims = z.infer<typeof claimsSchema>;

export const newTokenId = (): string => randomBytes(9).toString('base64url');

/** Tokens never expire: a 401 wipes unsent work, so it must only ever mean that someone ended the sign-in. */
export const signToken = (backend: Backend, claims: Claims): string =>
  jwt.sign(claims, backend.signingKey, { algorithm: 'HS256', noTimestamp: true });

/** Refuses a blocked user, then one whose organization has no access. */
export function checkStanding(user: User, organization: Organization): void {
  if (user.blocked) throw new Refusal('blocked', MESSAGES.blocked);
  if (!organization.accessActive && !isSysAdmin(user)) throw new Refusal('no_access', MESSAGES.noAccess);
}

/** A user with their account and organization, deleted or not. */
export async function findAccount(db: Db, userId: string, tokenId = '') {
  const row = await db
    .selectFrom('accounts')
    .innerJoin('records as person', (join) =>
      join.on('person.kind', '=', 'user').onRef('person.id', '=', 'user_id'),
    )
    .innerJoin('records as org', (join) =>
      join.on('org.kind', '=', 'organization').onRef('org.id', '=', 'person.org_id'),
    )
    .leftJoin('ended_tokens', (join) => join.on('ended_tokens.id', '=', tokenId))
    .select([
      'person.body as user',
      'org.body as org',
      'generation',
      'last_sync_at',
      'ended_tokens.id as ended',
    ])
    .where('user_id', '=', userId)
    .executeTakeFirst();
  return (
    row && {
      user: JSON.parse(row.user) as User,
      organization: JSON.parse(row.org) as Organization,
      generation: row.generation,
      lastSyncAt: row.last_sync_at,
      tokenEnded: row.ended !== null,
    }
  );
}

const signedOut = () => new Refusal('unauthorized', 'You were signed out. Sign in again.');
const unplaced = () =>
  new Refusal(
    'unavailable',
    'The server does not recognise this sign-in. Your work is kept. Contact your administrator.',
  );

/** The caller that verified claims stand for, as things are now. */
export async function callerFor(db: Db, { sub, jti, gen }: Claims): Promise<Caller> {
  const account = await findAccount(db, sub, jti);
  if (!account) throw unplaced();
  const { user, organization, generation, lastSyncAt, tokenEnded } = account;
  // Blocking ends tokens too, but its own message comes first.
  if (user.deleted || (!user.blocked && (tokenEnded || gen < generation))) throw signedOut();
  checkStanding(user, organization);
  return { user, deviceId: jti, generation: gen, lastSyncAt };
}

function readClaims(token: string, key?: Backend['signingKey']): Claims | undefined {
  try {
    return claimsSchema.parse(key ? jwt.verify(token, key, { algorithms: ['HS256'] }) : jwt.decode(token));
  } catch {
    return undefined;
  }
}

export async function authenticate(backend: Backend, token: string): Promise<Caller> {
  const claims = readClaims(token, backend.signingKey);
  if (claims) return callerFor(backend.db, claims);
  // Another installation's token means a server on the wrong data folder, which must not wipe phones.
  throw readClaims(token) ? unplaced() : signedOut();
}

export async function endToken(db: Db, id: string): Promise<void> {
  await db
    .insertInto('ended_tokens')
    .values({ id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Call inside `write`. Generations follow the clock, so that they also rise past those lost in a restore. */
export async function endAllTokens(db: Db, userId: string): Promise<void> {
  const account = await db
    .selectFrom('accounts')
    .select('generation')
    .where('user_id', '=', userId)
    .executeTakeFirstOrThrow();
  const generation = Math.max(Date.now(), account.generation + 1);
  await db.updateTable('accounts').set({ generation }).where('user_id', '=', userId).execute();
}
