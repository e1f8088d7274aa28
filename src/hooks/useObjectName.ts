import { objectText } from '../services/valueText';
import { useRecords } from './workspace';

/** What to call an object, and whether it can be opened: it may be deleted, or not have arrived yet. */
export function useObjectName(objectId: string | null): { name: string; exists: boolean } {
  const name = useRecords((records) => (objectId ? objectText(objectId, records) : ''));
  const exists = useRecords((records) => records.get('object', objectId)?.deleted === false);
  return { name, exists };
}
