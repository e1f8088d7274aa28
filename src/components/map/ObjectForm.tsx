import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  MESSAGES,
  canAdminister,
  canEditObjects,
  objectName,
  type AttributeValue,
  type Layer,
  type LayerObject,
} from '../../../domain';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useEngine, useMe } from '../../hooks/workspace';
import { messageOf } from '../../services/api';
import { newId } from '../../services/ids';
import { readObjectForm, type ObjectEdits } from '../../services/map/objectForm';
import { savedHint } from '../../services/taskText';
import { ValueInput } from '../fields/ValueInput';
import { Button, Callout, Page, Text, confirm, toast } from '../ui';
import { LocationField } from './LocationField';

interface Props {
  layer: Layer;
  /** Without it, the form adds a point to the layer. */
  object?: LayerObject;
}

export function ObjectForm({ layer, object }: Props) {
  const engine = useEngine();
  const { writes } = engine;
  const me = useMe();
  const editable = canEditObjects(me, layer);
  // The object as it was when the form opened: what others change meanwhile can conflict.
  const [seen] = useState(object);
  const [draftId] = useState(newId);
  const [edits, setEdits] = useState<ObjectEdits>({ attributes: {}, place: null });
  const [problems, setProblems] = useState<Record<string, string | null>>({});
  const [tried, setTried] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);

  const { values, place, missingKeys, hasChanges, attributes, geometry } = readObjectForm(layer, seen, edits);
  const unreadable = layer.schema.some(({ key }) => problems[key]);
  const incomplete = missingKeys.length > 0 || unreadable || !place;
  const leave = useLeaveGuard(hasChanges || unreadable);
  const notice = tried && incomplete ? 'Correct the marked fields, then save again.' : failure;

  const setValue = (key: string, value: AttributeValue) =>
    setEdits((now) => ({ ...now, attributes: { ...now.attributes, [key]: value } }));

  async function finish(write: Promise<void>, title: string) {
    try {
      await write;
    } catch (error) {
      return setFailure(messageOf(error));
    }
    toast({ kind: 'success', title, detail: savedHint(engine.status) });
    leave();
  }

  async function save() {
    setTried(true);
    if (incomplete) return;
    const write = seen
      ? writes.update('object', seen, { attributes, ...(geometry && { geometry }) })
      : writes.create('object', { id: draftId, layerId: layer.id, geometry: geometry!, attributes });
    await finish(write, 'Object saved');
  }

  async function remove(id: string) {
    const sure = await confirm({
      title: 'Delete this object?',
      message: 'It leaves the map for everyone. This cannot be undone.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (sure) await finish(writes.remove('object', id), MESSAGES.objectDeleted);
  }

  // The notice sits by the button, where it shows however far the form is scrolled.
  const actions = (
    <>
      {notice && (
        <View style={styles.notice}>
          <Callout kind="error" message={notice} />
        </View>
      )}
      <Button label="Save" icon="check" grow onPress={save} />
    </>
  );

  return (
    <Page actions={editable ? actions : undefined}>
      <View>
        <Text variant="overline" tone="primary">
          {layer.name}
        </Text>
        <Text variant="title" role="heading" aria-level={2} numberOfLines={3}>
          {seen ? objectName(seen, layer) : 'New object'}
        </Text>
      </View>
      {!editable && <Callout message="Your role can view the objects of this layer, but not edit them." />}
      {layer.schema.map((def) => (
        <ValueInput
          key={def.key}
          def={def}
          value={values[def.key] ?? null}
          disabled={!editable}
          error={tried && missingKeys.includes(def.key) ? `${def.label} is required.` : undefined}
          onChange={(value) => Array.isArray(value) || setValue(def.key, value)}
          onProblem={(problem) =>
            setProblems((now) => ((now[def.key] ?? null) === problem ? now : { ...now, [def.key]: problem }))
          }
        />
      ))}
      {(!seen || seen.geometry.type === 'Point') && (
        <LocationField
          label="Location"
          required
          disabled={!editable}
          value={place}
          error={tried && !place ? 'Pick the location on the map.' : null}
          onChange={(moved) => setEdits((now) => ({ ...now, place: moved }))}
        />
      )}
      {seen && canAdminister(me) && (
        <Button
          label="Delete object"
          variant="danger"
          icon="delete-outline"
          onPress={() => remove(seen.id)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ notice: { width: '100%' } });
