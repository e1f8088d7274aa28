import { MapFocus } from '../../screens/field/MapFocus';
import { ObjectEditor } from '../../screens/field/ObjectEditor';
import type { RouteDefs } from '../routeDef';

export type MapParams = {
  /** The map over another screen, centred on one thing. */
  MapFocus: { taskId?: string; objectId?: string; mediaId?: string };
  /** An object to edit, or the point layer to add one to. */
  ObjectEditor: { objectId?: string; layerId?: string };
};

export const mapRoutes: RouteDefs<MapParams> = {
  MapFocus: { component: MapFocus, title: 'Map', path: 'on-map' },
  ObjectEditor: { component: ObjectEditor, title: 'Object editor', path: 'object/:objectId?' },
};
