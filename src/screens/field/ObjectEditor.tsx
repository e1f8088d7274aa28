import { MESSAGES } from '../../../domain';
import { ObjectForm } from '../../components/map/ObjectForm';
import { Unavailable } from '../../components/sync/Unavailable';
import { useRecord } from '../../hooks/workspace';
import { useParams } from '../../navigation/params';

const ICON = 'map-marker-off-outline';

export function ObjectEditor() {
  const { objectId, layerId } = useParams<'ObjectEditor'>() ?? {};
  const object = useRecord('object', objectId);
  const layer = useRecord('layer', object?.layerId ?? layerId);

  if (object?.deleted || layer?.deleted) return <Unavailable icon={ICON} title={MESSAGES.objectDeleted} />;
  if (!layer || (objectId && !object))
    return (
      <Unavailable
        icon={ICON}
        title="This object is not on this device"
        hint="It shows here once it has synced."
      />
    );
  if (!object && layer.geometryType !== 'point')
    return (
      <Unavailable
        icon={ICON}
        title="Only points can be added here"
        hint="Import lines and areas in Settings › Layers."
      />
    );
  return <ObjectForm key={objectId} layer={layer} object={object} />;
}
