import { randomBytes } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { sql } from 'kysely';
import { z } from 'zod';
import {
  MESSAGES,
  NO_TOKEN_MESSAGE,
  Refusal,
  idSchema,
  isSysAdmin,
  type Organization,
  type User,
} from '../../../domain';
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

const blocked = () => new Refusal('blocked', MESSAGES.blocked);

/** Refuses a blocked user, then one whose organization has no access. */
export function checkStanding(user: User, organization: Organization): void {
  if (user.blocked) throw blocked();
  if (!organization.accessActive && !isSysAdmin(user)) throw new Refusal('no_access', MESSAGES.noAccess);
}

interface AccountRow {
  person: string;
  org: string;
  generation: number;
  last_sync_at: string | null;
  ended: string | null;
}

/** A user with their account and organization, deleted or not. */
export async function findAccount(db: Db, userId: string, tokenId = '') {
  // Plain SQL, because every request runs this and the query builder costs more than the query.
  const { rows } = await sql<AccountRow>`
    select person.body as person, org.body as org, generation, last_sync_at, ended_tokens.id as ended
    from accounts
    join records as person on person.kind = 'user' and person.id = user_id
    join records as org on org.kind = 'organization' and org.id = person.org_id
    left join ended_tokens on ended_tokens.id = ${tokenId}
    where user_id = ${userId}`.execute(db);
  const [row] = rows;
  return (
    row && {
      user: JSON.parse(row.person) as User,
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

async function accountOf(db: Db, { sub, jti, gen }: Claims) {
  const account = await findAccount(db, sub, jti);
  if (!account) throw unplaced();
  const { user, generation, tokenEnded } = account;
  // Blocking ends tokens too, but its own message comes first.
  if (user.deleted || (!user.blocked && (tokenEnded || gen < generation))) throw signedOut();
  // A restored backup still holds a block that was lifted before this token was made.
  if (user.blocked && gen > generation) throw unplaced();
  return account;
}

/** The caller that verified claims stand for, as things are now. */
export async function callerFor({ db, load }: Backend, claims: Claims): Promise<Caller> {
  load.countRequest(claims.jti);
  const { user, organization, lastSyncAt } = await accountOf(db, claims);
  checkStanding(user, organization);
  return { user, deviceId: claims.jti, generation: claims.gen, lastSyncAt };
}

function claimsFrom(read: () => unknown): Claims | undefined {
  try {
    return claimsSchema.parse(read());
  } catch {
    return undefined;
  }
}

const MOST_REMEMBERED = 10_000;
/** Tokens whose signature was checked. Whether one still counts is read from the database every time. */
const verified = new Map<string, { key: Backend['signingKey']; claims: Claims }>();

function verify({ signingKey }: Backend, token: string): Claims {
  if (!token) throw new Refusal('unauthorized', NO_TOKEN_MESSAGE);
  const known = verified.get(token);
  if (known?.key === signingKey) return known.claims;
  const claims = claimsFrom(() => jwt.verify(token, signingKey, { algorithms: ['HS256'] }));
  // Another installation's token means a server on the wrong data folder, which must not wipe phones.
  if (!claims) throw claimsFrom(() => jwt.decode(token)) ? unplaced() : signedOut();
  if (verified.size >= MOST_REMEMBERED) verified.clear();
  verified.set(token, { key: signingKey, claims });
  return claims;
}

export const authenticate = async (backend: Backend, token: string): Promise<Caller> =>
  callerFor(backend, verify(backend, token));

/** Ends one token. It works while the organization has no access, so that the token does not return with it. */
export async function signOut(backend: Backend, token: string): Promise<void> {
  const claims = verify(backend, token);
  const { user } = await accountOf(backend.db, claims);
  if (user.blocked) throw blocked();
  await backend.db
    .insertInto('ended_tokens')
    .values({ id: claims.jti })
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
  // Repeating a spent link would otherwise give its device a fresh token.
  await db.updateTable('links').set({ device_id: null }).where('user_id', '=', userId).execute();
}

/** Sets later tokens apart from those that the block ended, should a backup from during the block be restored. */
export async function markUnblocked(db: Db, userId: string): Promise<void> {
  await db
    .updateTable('accounts')
    .set((row) => ({ generation: row('generation', '+', 1) }))
    .where('user_id', '=', userId)
    .execute();
}
