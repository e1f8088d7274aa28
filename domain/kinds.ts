import type { z } from 'zod';
import {
  dataTableSchema,
  directorySchema,
  fieldDefSchema,
  layerObjectSchema,
  layerSchema,
  organizationSchema,
  taskSchema,
  userSchema,
  type Media,
  type Person,
  type TaskEvent,
  type WorkerPosition,
} from './records';

/** The records that are written through the outbox. */
export const ENTITY_SCHEMAS = {
  organization: organizationSchema,
  user: userSchema,
  directory: directorySchema,
  fieldDef: fieldDefSchema,
  layer: layerSchema,
  dataTable: dataTableSchema,
  task: taskSchema,
  object: layerObjectSchema,
};
export type Entity = keyof typeof ENTITY_SCHEMAS;
export type EntityOf = { [E in Entity]: z.output<(typeof ENTITY_SCHEMAS)[E]> };
export type EntityRecord = EntityOf[Entity];

/** Everything that `/sync` carries, as a device holds it. */
export type RecordOf = Omit<EntityOf, 'user'> & {
  user: Person;
  media: Media;
  event: TaskEvent;
  position: WorkerPosition;
};
export type Kind = keyof RecordOf;
export type AnyRecord = RecordOf[Kind];

/** Records travel and load lane by lane, so that a large layer never holds up a task. */
export const LANES = { setup: 0, tasks: 1, activity: 2, objects: 3 } as const;

/** Each kind's list in a `/sync` reply, its lane, and its name for people. In loading order. */
export const KINDS = {
  organization: { list: 'organizations', lane: LANES.setup, noun: 'organization' },
  user: { list: 'users', lane: LANES.setup, noun: 'user' },
  directory: { list: 'directories', lane: LANES.setup, noun: 'directory' },
  fieldDef: { list: 'fieldDefs', lane: LANES.setup, noun: 'task field' },
  layer: { list: 'layers', lane: LANES.setup, noun: 'layer' },
  dataTable: { list: 'dataTables', lane: LANES.setup, noun: 'data table' },
  task: { list: 'tasks', lane: LANES.tasks, noun: 'task' },
  media: { list: 'media', lane: LANES.activity, noun: 'photo or video' },
  position: { list: 'positions', lane: LANES.activity, noun: 'position' },
  event: { list: 'events', lane: LANES.activity, noun: 'event' },
  object: { list: 'objects', lane: LANES.objects, noun: 'object' },
} as const satisfies Record<Kind, { list: string; lane: number; noun: string }>;

export const KIND_NAMES = Object.keys(KINDS) as Kind[];

/** Kinds that belong to a task or a layer. */
export type ChildKind = 'media' | 'event' | 'object';

export function parentIdOf(kind: Kind, record: object): string | null {
  if (kind === 'object') return (record as RecordOf['object']).layerId;
  if (kind === 'media' || kind === 'event') return (record as Media | TaskEvent).taskId;
  return null;
}

export const isDeleted = (record: object): boolean => 'deleted' in record && record.deleted === true;
