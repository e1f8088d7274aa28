import { mergeChanges } from './changes';
import type { Entity, EntityOf } from './kinds';
import type { ChangesOf, DraftOf } from './outbox';
import type { Task, User } from './records';

/** Who did something, and when by their device's clock. */
export interface Act {
  user: Pick<User, 'id' | 'orgId'>;
  at: string;
}

const FRESH_ASSIGNMENT = {
  status: 'new',
  rejectReason: null,
  startedAt: null,
  completedAt: null,
  deliveredAt: null,
} as const;

function ownedFields(entity: Entity, draft: object, { user, at }: Act): object {
  if (entity === 'organization') return {};
  if (entity === 'object') return { deleted: false, updatedAt: at };
  const orgId = (draft as { orgId?: string }).orgId ?? user.orgId;
  if (entity !== 'task') return { orgId };
  return { orgId, ...FRESH_ASSIGNMENT, mediaIds: [], createdBy: user.id, createdAt: at, updatedAt: at };
}

/** The record that a `create` makes: on the server, and on screen while it waits to be sent. */
export function recordFromDraft<E extends Entity>(entity: E, draft: DraftOf[E], act: Act): EntityOf[E] {
  return { ...draft, ...ownedFields(entity, draft, act), version: 1 } as unknown as EntityOf[E];
}

function changedTask(task: Task, changes: ChangesOf['task'], at: string): Task {
  const reassigned = changes.assigneeId !== undefined && changes.assigneeId !== task.assigneeId;
  const next = mergeChanges<Task>(reassigned ? { ...task, ...FRESH_ASSIGNMENT } : task, changes);
  if (changes.status === 'inProgress') next.startedAt ??= at;
  if (changes.status === 'done') next.completedAt ??= at;
  return next;
}

/** The record after an `update`. It judges nothing and leaves `version` alone. */
export function recordAfterChanges<Value extends object>(
  entity: Entity,
  record: Value,
  changes: object,
  at: string,
): Value {
  return entity === 'task'
    ? (changedTask(record as Task, changes, at) as Value)
    : mergeChanges(record, changes);
}
