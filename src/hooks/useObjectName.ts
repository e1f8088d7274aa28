import { objectName } from '../../domain';
import { useRecord } from './workspace';

/** What an object is called, or null once it or its layer is gone. */
export function useObjectName(objectId: string | null): string | null {
  const object = useRecord('object', objectId);
  const layer = useRecord('layer', object?.layerId);
  return object && !object.deleted && layer && !layer.deleted ? objectName(object, layer) : null;
}
