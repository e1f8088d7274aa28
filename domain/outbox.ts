import { z } from 'zod';
import { Refusal, parseOrRefuse } from './errors';
import type { Entity } from './kinds';
import { LIMITS } from './limits';
import { attributeKeySchema, idSchema, instantSchema, nameSchema } from './primitives';
import {
  ATTRIBUTE_TYPES,
  dataTableSchema,
  directorySchema,
  fieldDefSchema,
  fieldValueSchema,
  layerObjectSchema,
  layerSchema,
  organizationSchema,
  taskSchema,
  userSchema,
} from './records';

const task = taskSchema.shape;
const user = userSchema.shape;
const layer = layerSchema.shape;
const field = fieldDefSchema.shape;
const object = layerObjectSchema.shape;
const inOrganization = { id: idSchema, orgId: idSchema.optional() };

/** What a `create` carries. The server fills what it owns and ignores it here. */
export const DRAFT_SCHEMAS = {
  organization: z.object({ id: idSchema, name: nameSchema, accessActive: z.boolean().default(true) }),
  user: z.object({
    ...inOrganization,
    name: user.name,
    email: user.email,
    role: user.role.default('worker'),
    blocked: user.blocked.default(false),
    trackingEnabled: user.trackingEnabled.default(false),
  }),
  directory: z.object({
    ...inOrganization,
    name: nameSchema,
    items: directorySchema.shape.items.default([]),
  }),
  fieldDef: z.object({
    ...inOrganization,
    label: field.label,
    type: field.type,
    required: field.required.default(false),
    directoryId: field.directoryId.default(null),
    dataTableId: field.dataTableId.default(null),
  }),
  layer: z.object({
    ...inOrganization,
    name: layer.name,
    geometryType: layer.geometryType,
    schema: layer.schema.default([]),
    editableRoles: layer.editableRoles.default([]),
  }),
  dataTable: z.object({
    ...inOrganization,
    name: nameSchema,
    layerId: idSchema,
    columns: dataTableSchema.shape.columns.default([]),
  }),
  task: z.object({
    ...inOrganization,
    title: task.title,
    description: task.description.default(''),
    address: task.address.default(null),
    assigneeId: task.assigneeId,
    priority: task.priority.default('normal'),
    dueAt: task.dueAt,
    location: task.location.default(null),
    serviceObjectId: task.serviceObjectId.default(null),
    fields: task.fields.default([]),
  }),
  object: z.object({
    id: idSchema,
    layerId: idSchema,
    geometry: object.geometry,
    attributes: object.attributes.default({}),
  }),
};

const removed = z.boolean().optional();

const attributePatches = z
  .array(
    z.object({
      key: attributeKeySchema,
      label: nameSchema.optional(),
      type: z.enum(ATTRIBUTE_TYPES).optional(),
      required: z.boolean().optional(),
      directoryId: idSchema.nullable().optional(),
      removed,
    }),
  )
  .max(2 * LIMITS.attributes);

const itemPatches = z
  .array(z.object({ id: idSchema, label: nameSchema.optional(), active: z.boolean().optional(), removed }))
  .max(2 * LIMITS.directoryItems);

const changesOf = <Shape extends z.ZodRawShape>(shape: Shape) => z.strictObject(shape).partial();

/** What an `update` may change. */
export const CHANGE_SCHEMAS = {
  organization: changesOf(organizationSchema.pick({ name: true, accessActive: true }).shape),
  user: changesOf(userSchema.omit({ id: true, orgId: true, version: true, deleted: true }).shape),
  directory: changesOf({ name: nameSchema, items: itemPatches }),
  fieldDef: changesOf(fieldDefSchema.omit({ id: true, orgId: true, version: true, deleted: true }).shape),
  layer: changesOf({
    name: layer.name,
    geometryType: layer.geometryType,
    editableRoles: layer.editableRoles,
    schema: attributePatches,
  }),
  dataTable: changesOf({ name: nameSchema, layerId: idSchema, columns: attributePatches }),
  task: changesOf({
    title: task.title,
    description: task.description.nullable().transform((text) => text ?? ''),
    address: task.address,
    assigneeId: task.assigneeId,
    status: task.status,
    priority: task.priority,
    dueAt: task.dueAt,
    location: task.location,
    serviceObjectId: task.serviceObjectId,
    rejectReason: task.rejectReason,
    mediaIds: task.mediaIds,
    fields: z.array(fieldValueSchema.extend({ removed })).max(2 * LIMITS.taskFields),
  }),
  object: changesOf({ geometry: object.geometry, attributes: object.attributes }),
};

export type DraftInput = { [E in Entity]: z.input<(typeof DRAFT_SCHEMAS)[E]> };
export type DraftOf = { [E in Entity]: z.output<(typeof DRAFT_SCHEMAS)[E]> };
export type ChangesInput = { [E in Entity]: z.input<(typeof CHANGE_SCHEMAS)[E]> };
export type ChangesOf = { [E in Entity]: z.output<(typeof CHANGE_SCHEMAS)[E]> };

/** What an edit was made on: the record's version, and the server's epoch at the last pull. */
export interface Base {
  baseVersion?: number;
  baseEpoch?: string;
}

export interface Update<E extends Entity> extends Base {
  id: string;
  changes: ChangesOf[E];
}

export const outboxItemSchema = z.object({
  id: idSchema,
  kind: z.string().max(40),
  payload: z.unknown(),
  createdAt: instantSchema,
});
export type OutboxItem = z.infer<typeof outboxItemSchema>;

/** An item's payload once it is checked, by what it does. */
export type Operation<E extends Entity = Entity> = {
  [Each in E]:
    | { entity: Each; action: 'create'; payload: DraftOf[Each] }
    | { entity: Each; action: 'update'; payload: Update<Each> }
    | { entity: Each; action: 'delete'; payload: { id: string } };
}[E];

/** Edits of tasks and objects can conflict. Other records take the latest value of each field. */
export const hasConflicts = (entity: Entity): boolean => entity === 'task' || entity === 'object';

/** In a draft, null asks for the default. */
const withoutNulls = (draft: unknown) =>
  draft && typeof draft === 'object'
    ? Object.fromEntries(Object.entries(draft).filter(([, value]) => value !== null))
    : draft;

const baseEpoch = z.string().min(1).max(40).optional();
const payloadSchemas = new Map<string, z.ZodType>();
for (const entity of Object.keys(DRAFT_SCHEMAS) as Entity[]) {
  const version = z.int('must be the version that was edited').min(0);
  const baseVersion = hasConflicts(entity) ? version : version.optional().catch(undefined);
  payloadSchemas.set(`${entity}.create`, z.preprocess(withoutNulls, DRAFT_SCHEMAS[entity]));
  payloadSchemas.set(
    `${entity}.update`,
    z.object({ id: idSchema, baseVersion, baseEpoch, changes: CHANGE_SCHEMAS[entity] }),
  );
  if (entity !== 'task') payloadSchemas.set(`${entity}.delete`, z.object({ id: idSchema }));
}

export function parseOperation({ kind, payload }: Pick<OutboxItem, 'kind' | 'payload'>): Operation {
  const schema = payloadSchemas.get(kind);
  if (!schema) throw new Refusal('invalid', `kind "${kind}" is not a kind of outbox item.`);
  const [entity, action] = kind.split('.');
  return { entity, action, payload: parseOrRefuse(schema, payload) } as Operation;
}

const RETRY_DELAYS_MS = [5_000, 30_000, 5 * 60_000];

/** How long to wait after the given number of failed attempts. */
export const retryDelayMs = (attempts: number): number => RETRY_DELAYS_MS[attempts - 1] ?? 15 * 60_000;
