import { useNavigation } from '@react-navigation/native';
import { KINDS } from '../../../domain';
import { useSyncStatus } from '../../hooks/workspace';
import { EmptyState, Loading } from '../ui';
import { SECTIONS, type Managed } from './sections';

/** In place of a screen whose record is gone, or has not arrived. */
export function Missing({ entity, deleted }: { entity: Managed; deleted?: boolean }) {
  const navigation = useNavigation();
  const loading = useSyncStatus((status) => status.loaded === 'nothing');
  if (loading) return <Loading />;
  return (
    <EmptyState
      icon={SECTIONS[entity].icon}
      title={`This ${KINDS[entity].noun} ${deleted ? 'was deleted' : 'is not on this device'}.`}
      action={{ label: 'Go back', onPress: () => navigation.goBack() }}
    />
  );
}
