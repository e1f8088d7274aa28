import {
  canAdminister,
  canSeeOrganization,
  type ImportOptions,
  type Layer,
  type User,
} from '../../../../domain';
import { findRecord, type Stored } from '../../db/records';
import type { Db } from '../../db/schema';
import { allow, notFound } from '../edits/context';

/** The layer that `user` may fill. One that is to be made from the file has version 0. */
export async function findLayerToFill(
  db: Db,
  user: User,
  id: string,
  options: ImportOptions,
): Promise<Stored<'layer'>> {
  const stored = await findRecord(db, 'layer', id);
  if (stored && (stored.record.deleted || !canSeeOrganization(user, stored.orgId))) throw notFound('layer');
  if (!stored && !options.name) throw notFound('layer');
  allow(canAdminister(user), 'Only administrators can import into a layer.');
  if (stored) return stored;

  const { name = '', orgId = user.orgId } = options;
  const organization = await findRecord(db, 'organization', orgId);
  if (!organization || organization.record.deleted || !canSeeOrganization(user, orgId))
    throw notFound('organization');
  const record: Layer = { id, orgId, name, version: 0, geometryType: 'point', schema: [], editableRoles: [] };
  return { record, orgId, meta: {} };
}
