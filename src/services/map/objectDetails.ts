import { objectName, type AttributeDef, type LayerObject } from '../../../domain';
import type { Records } from '../sync';
import { valueText } from '../valueText';

/** "Label: value" for each filled attribute, but for the one that already names the object. */
export function objectDetails(
  object: LayerObject,
  defs: readonly AttributeDef[],
  records: Records,
): string[] {
  const name = objectName(object, records.get('layer', object.layerId));
  return defs.flatMap((def) => {
    const text = valueText(def, object.attributes[def.key], records);
    return text && text !== name ? `${def.label}: ${text}` : [];
  });
}
