import { KINDS, canAdminister, isSysAdmin, type Operation, type Organization } from '../../../../domain';
import { firstRecord } from '../../db/records';
import { allow, asDeleted, demand, findLive, newRecord, nextVersion, type Edit } from './context';

const SYS_ADMINS_ONLY = 'Only a System Administrator can do that.';

async function nextOrganization(edit: Edit, operation: Operation<'organization'>): Promise<Organization> {
  const { user, writer } = edit;
  if (operation.action === 'create') {
    allow(isSysAdmin(user), SYS_ADMINS_ONLY);
    return newRecord(edit, 'organization', operation.payload);
  }
  const { record } = await findLive(edit, 'organization', operation.payload.id);
  if (operation.action === 'update') {
    const { changes } = operation.payload;
    allow(canAdminister(user), 'Only administrators change an organization.');
    allow(isSysAdmin(user) || changes.accessActive === undefined, SYS_ADMINS_ONLY);
    return nextVersion('organization', record, changes);
  }
  allow(isSysAdmin(user), SYS_ADMINS_ONLY);
  for (const kind of ['user', 'layer', 'task'] as const) {
    const held = await firstRecord(writer.db, kind, { orgId: record.id, includeEnded: kind === 'task' });
    demand(!held, `"${record.name}" still has a ${KINDS[kind].noun}. Switch its access off instead.`);
  }
  return asDeleted(record);
}

export async function editOrganization(
  edit: Edit,
  operation: Operation<'organization'>,
): Promise<Organization> {
  const organization = await nextOrganization(edit, operation);
  await edit.writer.put('organization', organization, { orgId: organization.id });
  return organization;
}
