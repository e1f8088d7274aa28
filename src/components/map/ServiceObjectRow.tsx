import { useNavigation } from '@react-navigation/native';
import { MESSAGES } from '../../../domain';
import { useObjectName } from '../../hooks/useObjectName';
import { InfoRow } from '../ui';

export function ServiceObjectRow({ objectId, last }: { objectId: string; last?: boolean }) {
  const navigation = useNavigation();
  const name = useObjectName(objectId);
  if (name === null)
    return <InfoRow label="Service Object" value={MESSAGES.objectDeleted} tone="muted" last={last} />;
  return (
    <InfoRow
      label="Service Object"
      value={name}
      icon="map-marker-outline"
      last={last}
      onPress={() => navigation.navigate('MapFocus', { objectId })}
    />
  );
}
