import { useState } from 'react';
import {
  MESSAGES,
  canAdminister,
  canEditObjects,
  centreOf,
  isFilled,
  objectName,
  type AttributeValue,
  type LatLng,
  type Layer,
  type LayerObject,
} from '../../../domain';
import { ValueInput } from '../../components/fields/ValueInput';
import { LocationField } from '../../components/map/LocationField';
import { Button, Callout, EmptyState, Page, Text, confirm, toast } from '../../components/ui';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useEngine, useMe, useRecord } from '../../hooks/workspace';
import { useParams } from '../../navigation/params';
import { messageOf } from '../../services/api';
import { newId } from '../../services/ids';
import { pointAt } from '../../services/map/scene';

export function ObjectEditor() {
  const { objectId, layerId } = useParams<'ObjectEditor'>() ?? {};
  const object = useRecord('object', objectId);
  const layer = useRecord('layer', object?.layerId ?? layerId);
  if (!layer || layer.deleted || object?.deleted || (objectId && !object))
    return (
      <EmptyState
        icon="map-marker-off-outline"
        title={MESSAGES.objectDeleted}
        hint="Go back and choose another."
      />
    );
  return <ObjectForm key={objectId} layer={layer} object={object} />;
}

function ObjectForm({ layer, object }: { layer: Layer; object?: LayerObject }) {
  const { writes } = useEngine();
  const me = useMe();
  const editable = canEditObjects(me, layer);
  // The object as it was when the form opened: what others change meanwhile can conflict.
  const [seen] = useState(object);
  const [draftId] = useState(newId);
  const [edits, setEdits] = useState<Record<string, AttributeValue>>({});
  const [moved, setMoved] = useState<LatLng | null>(null);
  const [problems, setProblems] = useState<Record<string, string | null>>({});
  const [tried, setTried] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);

  const changed = Object.entries(edits).filter(([key, value]) => value !== (seen?.attributes[key] ?? null));
  const unreadable = Object.values(problems).some(Boolean);
  const leave = useLeaveGuard(changed.length > 0 || moved !== null || unreadable);
  const values = { ...seen?.attributes, ...edits };
  const missing = layer.schema.filter(({ key, required }) => required && !isFilled(values[key]));
  const place = moved ?? (seen ? centreOf(seen.geometry) : null);

  async function save() {
    setTried(true);
    if (missing.length > 0 || unreadable || !place)
      return setFailure('Correct the marked fields, then save again.');
    const attributes = Object.fromEntries(changed);
    try {
      if (seen)
        await writes.update('object', seen, { attributes, ...(moved && { geometry: pointAt(moved) }) });
      else
        await writes.create('object', {
          id: draftId,
          layerId: layer.id,
          geometry: pointAt(place),
          attributes,
        });
    } catch (error) {
      return setFailure(messageOf(error));
    }
    toast({ kind: 'success', title: 'Object saved' });
    leave();
  }

  async function remove() {
    const sure = await confirm({
      title: 'Delete this object?',
      message: 'It leaves the map for everyone. This cannot be undone.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!sure || !seen) return;
    try {
      await writes.remove('object', seen.id);
    } catch (error) {
      return setFailure(messageOf(error));
    }
    toast({ title: MESSAGES.objectDeleted });
    leave();
  }

  return (
    <Page actions={editable ? <Button label="Save" grow onPress={save} /> : undefined}>
      <Text variant="overline" tone="muted">
        {layer.name}
      </Text>
      <Text variant="title" role="heading">
        {seen ? objectName(seen, layer) : 'New object'}
      </Text>
      {!editable && <Callout message="Your role can view the objects of this layer, but not edit them." />}
      {layer.schema.map((def) => (
        <ValueInput
          key={def.key}
          def={def}
          value={values[def.key] ?? null}
          disabled={!editable}
          error={tried && missing.includes(def) ? `${def.label} is required.` : undefined}
          onChange={(value) => Array.isArray(value) || setEdits((now) => ({ ...now, [def.key]: value }))}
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
          onChange={setMoved}
        />
      )}
      {failure && <Callout kind="error" message={failure} />}
      {seen && canAdminister(me) && <Button label="Delete object" variant="danger" onPress={remove} />}
    </Page>
  );
}
