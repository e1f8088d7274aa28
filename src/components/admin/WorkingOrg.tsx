import { isSysAdmin } from '../../../domain';
import { useList, useMe, useOrgId } from '../../hooks/workspace';
import { colors } from '../../theme';
import { Badge } from '../ui';

/** Tells a System Administrator with several organizations whose data is on the screen. */
export function WorkingOrg() {
  const me = useMe();
  const orgId = useOrgId();
  const organizations = useList('organization');
  const current = organizations.find(({ id }) => id === orgId);
  if (!current || !isSysAdmin(me) || organizations.length < 2) return null;
  return <Badge icon="domain" label={`Working in ${current.name}`} color={colors.primary} />;
}
