import type { User } from '../../../domain';
import { findAccountByEmail } from '../services/accounts';
import type { Backend } from '../services/backend';
import { initialize } from '../services/bootstrap';
import { issueLink } from '../services/links';
import { checkStanding } from '../services/tokens';
import { withData, withInstallation } from './dataFolder';
import { Failure } from './failure';
import type { AddressOptions, DataOptions } from './options';

type LinkOptions = DataOptions & AddressOptions & { email: string };

async function printLink({ db }: Backend, user: User, { publicUrl, port }: AddressOptions): Promise<void> {
  const { url, expiresAt } = await issueLink(db, user.id, publicUrl ?? `http://127.0.0.1:${port}`);
  console.log(
    `This link signs in ${user.name} once, until ${expiresAt.slice(0, 10)}. Open it while the server runs:`,
  );
  console.log(url);
}

export function init(options: LinkOptions & { org: string; name: string }): Promise<void> {
  return withData(options, async (backend) => {
    const user = await initialize(backend, options);
    console.log(`Created ${options.org}. Start the server with "field-survey serve".`);
    await printLink(backend, user, options);
  });
}

export function link(options: LinkOptions): Promise<void> {
  return withInstallation(options, async (backend) => {
    const account = await findAccountByEmail(backend.db, options.email);
    if (!account) throw new Failure(`No user has the email ${options.email}.`);
    checkStanding(account.user, account.organization);
    await printLink(backend, account.user, options);
  });
}
