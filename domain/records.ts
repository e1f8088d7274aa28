import { z } from 'zod';
import { GEOMETRY_TYPES, bboxSchema, geometrySchema, latLngSchema, latSchema, lngSchema } from './geometry';
import { LIMITS } from './limits';
import {
  attributeKeySchema,
  emailSchema,
  idSchema,
  instantSchema,
  lineSchema,
  nameSchema,
  textSchema,
} from './primitives';

export const ROLES = ['worker', 'dispatcher', 'orgAdmin', 'admin', 'sysAdmin'] as const;
export const TASK_STATUSES = ['new', 'accepted', 'inProgress', 'done', 'rejected', 'cancelled'] as const;
export const PRIORITIES = ['low', 'normal', 'high'] as const;
export const ATTRIBUTE_TYPES = ['text', 'number', 'date', 'choice'] as const;
export const FIELD_TYPES = [...ATTRIBUTE_TYPES, 'dataObjects'] as const;

export type Role = (typeof ROLES)[number];
export type TaskStatus = (typeof TASK_STATUSES)[number];
export type Priority = (typeof PRIORITIES)[number];
export type AttributeType = (typeof ATTRIBUTE_TYPES)[number];
export type FieldType = (typeof FIELD_TYPES)[number];

/** A deleted record stays behind with `deleted: true`, so that history can still name it. */
const stored = { id: idSchema, version: z.int().min(0), deleted: z.boolean().optional() };
const owned = { ...stored, orgId: idSchema };

/** A list whose entries are told apart by `key`. */
function keyedList<Entry extends z.ZodObject>(entry: Entry, key: keyof z.output<Entry>, most: number) {
  return z
    .array(entry)
    .max(most, `must have at most ${most} entries`)
    .refine((list) => new Set(list.map((item) => item[key])).size === list.length, 'has an entry twice');
}

export const organizationSchema = z.object({ ...stored, name: nameSchema, accessActive: z.boolean() });

export const userSchema = z.object({
  ...owned,
  name: nameSchema,
  email: emailSchema,
  role: z.enum(ROLES),
  blocked: z.boolean(),
  trackingEnabled: z.boolean(),
});

export const attributeValueSchema = z.union(
  [textSchema, z.number(), z.null()],
  'must be text, a number or null',
);

export const fieldValueSchema = z.object({
  defId: idSchema,
  value: z
    .union(
      [attributeValueSchema, z.array(idSchema).max(LIMITS.objectsPerField)],
      'must be text, a number, a list of object ids or null',
    )
    .default(null),
});

export const taskSchema = z.object({
  ...owned,
  title: nameSchema,
  description: textSchema,
  address: lineSchema.nullable(),
  assigneeId: idSchema,
  createdBy: idSchema,
  status: z.enum(TASK_STATUSES),
  priority: z.enum(PRIORITIES),
  dueAt: instantSchema,
  location: latLngSchema.nullable(),
  serviceObjectId: idSchema.nullable(),
  rejectReason: textSchema.nullable(),
  fields: keyedList(fieldValueSchema, 'defId', LIMITS.taskFields),
  /** The media that the completion named, whether or not it has arrived. */
  mediaIds: z.array(idSchema).max(LIMITS.taskMedia),
  /** When Start and Complete were performed, by the device's clock. */
  startedAt: instantSchema.nullable(),
  completedAt: instantSchema.nullable(),
  /** When the assignee's device had stored the task. */
  deliveredAt: instantSchema.nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export const fieldDefSchema = z.object({
  ...owned,
  label: nameSchema,
  type: z.enum(FIELD_TYPES),
  required: z.boolean(),
  directoryId: idSchema.nullable(),
  dataTableId: idSchema.nullable(),
});

export const attributeDefSchema = z.object({
  key: attributeKeySchema,
  label: nameSchema,
  type: z.enum(ATTRIBUTE_TYPES),
  required: z.boolean().default(false),
  directoryId: idSchema.nullable().default(null),
});
const attributeDefs = keyedList(attributeDefSchema, 'key', LIMITS.attributes);

export const layerSchema = z.object({
  ...owned,
  name: nameSchema,
  geometryType: z.enum(GEOMETRY_TYPES),
  schema: attributeDefs,
  editableRoles: z.array(z.enum(ROLES)).max(ROLES.length),
});

export const layerObjectSchema = z.object({
  ...stored,
  layerId: idSchema,
  geometry: geometrySchema,
  attributes: z.record(attributeKeySchema, attributeValueSchema),
  deleted: z.boolean(),
  updatedAt: instantSchema,
});

export const dataTableSchema = z.object({
  ...owned,
  name: nameSchema,
  layerId: idSchema,
  columns: attributeDefs,
});

export const directoryItemSchema = z.object({
  id: idSchema,
  label: nameSchema,
  active: z.boolean().default(true),
});

export const directorySchema = z.object({
  ...owned,
  name: nameSchema,
  items: keyedList(directoryItemSchema, 'id', LIMITS.directoryItems),
});

export const mediaSchema = z.object({
  id: idSchema,
  taskId: idSchema,
  userId: idSchema,
  type: z.enum(['photo', 'video']),
  /** A name inside the device's media folder, since iOS moves that folder. Always null on the server. */
  localUri: z.string().nullable(),
  remoteUrl: z.string().nullable(),
  lat: latSchema.nullable(),
  lng: lngSchema.nullable(),
  accuracyM: z.number().min(0).nullable(),
  /** Whether the device reported a mock location; null where it does not say. */
  mocked: z.boolean().nullable(),
  takenAt: instantSchema,
  uploadState: z.enum(['pending', 'uploading', 'done', 'failed']),
});

/** Values by field path, such as `title` or `fields.<defId>`. */
const valuesByPath = z.record(z.string(), z.unknown());

export const taskEventSchema = z.object({
  id: idSchema,
  taskId: idSchema,
  userId: idSchema,
  /** A status move has the name of the status it led to. */
  type: z
    .enum([...TASK_STATUSES, 'created', 'reassigned', 'edited', 'conflict', 'mediaAdded'])
    .exclude(['new']),
  /** By the clock of the device that did it. */
  at: instantSchema,
  receivedAt: instantSchema,
  details: z.object({
    /** What was set; for a conflict, the values that lost. */
    values: valuesByPath.optional(),
    /** What the values replaced. A path that is only here was taken off the task. */
    previous: valuesByPath.optional(),
    mediaId: idSchema.optional(),
  }),
});

export const locationPingSchema = z.object({
  userId: idSchema,
  lat: latSchema,
  lng: lngSchema,
  at: instantSchema,
});

export const offlineAreaSchema = z.object({
  id: idSchema,
  bbox: bboxSchema,
  layerIds: z.array(idSchema),
  sizeBytes: z.int().min(0),
});

export type Organization = z.infer<typeof organizationSchema>;
export type User = z.infer<typeof userSchema>;
/** A user as others get them: a worker gets only the names of colleagues. */
export type Person = Pick<User, 'id' | 'orgId' | 'name' | 'version'> & Partial<User>;
export type Task = z.infer<typeof taskSchema>;
export type CustomFieldDef = z.infer<typeof fieldDefSchema>;
export type CustomFieldValue = z.infer<typeof fieldValueSchema>;
export type FieldValue = CustomFieldValue['value'];
export type AttributeDef = z.infer<typeof attributeDefSchema>;
export type AttributeValue = z.infer<typeof attributeValueSchema>;
export type Layer = z.infer<typeof layerSchema>;
export type LayerObject = z.infer<typeof layerObjectSchema>;
export type DataTable = z.infer<typeof dataTableSchema>;
export type Directory = z.infer<typeof directorySchema>;
export type DirectoryItem = z.infer<typeof directoryItemSchema>;
export type Media = z.infer<typeof mediaSchema>;
export type TaskEvent = z.infer<typeof taskEventSchema>;
export type LocationPing = z.infer<typeof locationPingSchema>;
export type OfflineArea = z.infer<typeof offlineAreaSchema>;
/** A worker's newest ping. Its id is the user's. */
export type WorkerPosition = LocationPing & { id: string };
