import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIMITS, canEditObjects, type AttributeDef } from '../../../domain';
import { useObjectName } from '../../hooks/useObjectName';
import { useEngine, useMe, useRecord } from '../../hooks/workspace';
import { objectDetails } from '../../services/map/objectDetails';
import { colors, space } from '../../theme';
import { Button, IconButton, Labeled, Text, type FieldProps } from '../ui';
import { ObjectPicker } from './ObjectPicker';
import { ObjectRow } from './ObjectRow';

interface Props extends FieldProps {
  dataTableId: string;
  value: string[];
  onChange: (ids: string[]) => void;
}

export function DataObjectsField({ dataTableId, value, onChange, ...field }: Props) {
  const [open, setOpen] = useState(false);
  const table = useRecord('dataTable', dataTableId);
  const layer = useRecord('layer', table?.layerId);
  const layers = useMemo(() => (layer && !layer.deleted ? [layer] : []), [layer]);
  return (
    <Labeled {...field}>
      {value.map((id) => (
        <ChosenObject
          key={id}
          objectId={id}
          columns={table?.columns ?? []}
          onRemove={field.disabled ? undefined : () => onChange(value.filter((each) => each !== id))}
        />
      ))}
      {field.disabled ? (
        value.length === 0 && <Text tone="muted">No objects</Text>
      ) : (
        <Button
          compact
          label="Add object"
          aria-label={`Add object to ${field.label}`}
          icon="plus"
          variant="secondary"
          disabled={value.length >= LIMITS.objectsPerField}
          onPress={() => setOpen(true)}
        />
      )}
      {open && (
        <ObjectPicker
          title={field.label}
          layers={layers}
          onPick={({ id }) => value.includes(id) || onChange([...value, id])}
          onClose={() => setOpen(false)}
        />
      )}
    </Labeled>
  );
}

function ChosenObject({
  objectId,
  columns,
  onRemove,
}: {
  objectId: string;
  columns: AttributeDef[];
  onRemove?: () => void;
}) {
  const navigation = useNavigation();
  const { records } = useEngine();
  const object = useRecord('object', objectId);
  const layer = useRecord('layer', object?.layerId);
  const me = useMe();
  const { name, exists } = useObjectName(objectId);
  const details = object ? objectDetails(object, columns, records) : [];
  return (
    <View style={styles.row}>
      <View style={styles.main}>
        {!exists ? (
          <Text tone="muted">{name}</Text>
        ) : (
          <ObjectRow
            name={name}
            details={details}
            icon={layer && canEditObjects(me, layer) ? 'pencil-outline' : undefined}
            onPress={() => navigation.navigate('ObjectEditor', { objectId })}
          />
        )}
      </View>
      {onRemove && (
        <IconButton icon="close" label={`Remove ${name}`} color={colors.textMuted} onPress={onRemove} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginBottom: space.xs },
  main: { flex: 1 },
});
