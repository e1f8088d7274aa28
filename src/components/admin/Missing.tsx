import { KINDS } from '../../../domain';
import { Unavailable } from '../sync/Unavailable';
import { SECTIONS, type Managed } from './sections';

/** In place of a screen whose record is gone, or has not arrived. */
export function Missing({ entity, deleted }: { entity: Managed; deleted?: boolean }) {
  const title = `This ${KINDS[entity].noun} ${deleted ? 'was deleted' : 'is not on this device'}.`;
  return <Unavailable icon={SECTIONS[entity].icon} title={title} />;
}
