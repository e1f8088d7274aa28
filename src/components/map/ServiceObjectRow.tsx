import { useNavigation } from '@react-navigation/native';
import { useObjectName } from '../../hooks/useObjectName';
import { InfoRow } from '../ui';

export function ServiceObjectRow({ objectId, last }: { objectId: string; last?: boolean }) {
  const navigation = useNavigation();
  const { name, exists } = useObjectName(objectId);
  if (!exists) return <InfoRow label="Service Object" value={name} tone="muted" last={last} />;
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
