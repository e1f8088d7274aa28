import { createHash, randomBytes } from 'node:crypto';
import { Refusal, type LinkPreview, type PersonalLink, type SignIn } from '../../../domain';
import type { Db } from '../db/schema';
import { write } from '../db/writer';
import type { Backend } from './backend';
import { checkStanding, findAccount, newTokenId, signToken } from './tokens';

const LIFETIME_MS = 7 * 24 * 60 * 60_000;
const REPEAT_WINDOW_MS = 10 * 60_000;

const hashOf = (text: string) => createHash('sha256').update(text).digest('hex');

/** Voids the user's earlier link. */
export async function issueLink(db: Db, userId: string, baseUrl: string): Promise<PersonalLink> {
  const code = randomBytes(16).toString('hex');
  const link = {
    code_hash: hashOf(code),
    expires_at: Date.now() + LIFETIME_MS,
    spent_at: null,
    device_id: null,
    token_id: null,
  };
  await db
    .insertInto('links')
    .values({ user_id: userId, ...link })
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet(link))
    .execute();
  return { code, url: `${baseUrl}/link#${code}`, expiresAt: new Date(link.expires_at).toISOString() };
}

export async function voidLink(db: Db, userId: string): Promise<void> {
  await db.deleteFrom('links').where('user_id', '=', userId).execute();
}

const unusable = () =>
  new Refusal(
    'link_invalid',
    'This link was already used, has expired or is mistyped. Ask your administrator for a new one.',
  );

async function openLink(db: Db, code: string, deviceId?: string) {
  const link = await db
    .selectFrom('links')
    .selectAll()
    .where('code_hash', '=', hashOf(code.trim().toLowerCase()))
    .executeTakeFirst();
  const account = link && (await findAccount(db, link.user_id, link.token_id ?? undefined));
  if (!link || !account) throw unusable();
  checkStanding(account.user, account.organization);
  const usable =
    link.spent_at === null
      ? Date.now() < link.expires_at
      : !!deviceId && link.device_id === hashOf(deviceId) && Date.now() - link.spent_at < REPEAT_WINDOW_MS;
  if (!usable || account.tokenEnded) throw unusable();
  return { link, ...account };
}

export async function previewLink({ db }: Backend, code: string, deviceId?: string): Promise<LinkPreview> {
  const { user, organization } = await openLink(db, code, deviceId);
  return { userId: user.id, name: user.name, organization: organization.name };
}

export async function redeemLink(backend: Backend, code: string, deviceId?: string): Promise<SignIn> {
  // A wrong code is refused before the write lock, so that it holds up nobody's work.
  await openLink(backend.db, code, deviceId);
  return write(backend.db, async ({ db }) => {
    const { link, user, generation } = await openLink(db, code, deviceId);
    const tokenId = link.token_id ?? newTokenId();
    if (link.spent_at === null) {
      await db
        .updateTable('links')
        .set({ spent_at: Date.now(), device_id: deviceId ? hashOf(deviceId) : null, token_id: tokenId })
        .where('code_hash', '=', link.code_hash)
        .execute();
    }
    return { token: signToken(backend, { sub: user.id, jti: tokenId, gen: generation }), user };
  });
}
