import {
  CHANGE_SCHEMAS,
  DRAFT_SCHEMAS,
  KINDS,
  LIMITS,
  Refusal,
  checkTaskEdit,
  editsOf,
  effectiveChanges,
  hasConflicts,
  isClosed,
  isDeleted,
  objectName,
  parseOrRefuse,
  recordAfterChanges,
  type Base,
  type ChangesInput,
  type ChangesOf,
  type DraftInput,
  type DraftOf,
  type Entity,
  type EntityRecord,
  type LayerObject,
  type RecordOf,
  type Task,
} from '../../../domain';
import type { Context } from './context';
import { MEDIA_KIND, isWaiting, operationOf } from './entries';
import { Signal, serial } from './flow';
import { STORAGE_FORMAT, type Capture } from './ports';

export class NotSaved extends Error {
  constructor(cause: unknown) {
    super('Not saved: this device could not store the change. Free some space and try again.', { cause });
  }
}

export const orNotSaved = (write: Promise<void>): Promise<void> =>
  write.catch((cause: unknown) => {
    throw new NotSaved(cause);
  });

/**
 * Every change that a person makes. Each resolves once it is on disk, and rejects with a `Refusal` or
 * `NotSaved` having changed nothing. They run in turn, so the second of a double tap finds nothing to do.
 */
export class Writes {
  readonly queued = new Signal();
  readonly inTurn = serial();

  constructor(private readonly context: Context) {}

  /** Make the draft's id once, when its form opens. */
  create<E extends Entity>(entity: E, input: DraftInput[E]): Promise<void> {
    return this.inTurn(async () => {
      const draft = parseOrRefuse(DRAFT_SCHEMAS[entity], input) as DraftOf[Entity];
      if (this.records.get(entity, draft.id)) return;
      await this.enqueue(`${entity}.create`, draft, this.nameOf(entity, draft));
    });
  }

  /** `seen` is the record as the person saw it: what others changed since then can conflict. */
  update<E extends Entity>(entity: E, seen: RecordOf[E], input: ChangesInput[E]): Promise<void> {
    return this.inTurn(async () => {
      const current =
        this.records.get(entity, seen.id) ?? this.context.overlay.withUnsent(seen as EntityRecord);
      let changes: object = effectiveChanges(current, parseOrRefuse(CHANGE_SCHEMAS[entity], input) as object);
      if (editsOf(changes).length === 0) return;
      if (entity === 'task') changes = this.checkedTaskChanges(seen as Task, current as Task, changes);
      const base = hasConflicts(entity) ? this.baseOf(seen, changes) : {};
      await this.enqueue(`${entity}.update`, { id: seen.id, ...base, changes }, this.nameOf(entity, current));
    });
  }

  remove(entity: Exclude<Entity, 'task'>, id: string): Promise<void> {
    return this.inTurn(async () => {
      const current = this.records.get(entity, id);
      if (current && !isDeleted(current))
        await this.enqueue(`${entity}.delete`, { id }, this.nameOf(entity, current));
    });
  }

  addMedia(capture: Capture): Promise<void> {
    return this.inTurn(async () => {
      if (this.records.get('media', capture.id)) return;
      await this.enqueue(
        MEDIA_KIND,
        capture,
        this.records.get('task', capture.taskId)?.title ?? 'Task',
        capture.id,
      );
    });
  }

  private get records() {
    return this.context.overlay.records;
  }

  private checkedTaskChanges(seen: Task, current: Task, changes: ChangesOf['task']): ChangesOf['task'] {
    // Work on a task that closed a moment ago still goes, so that the server keeps it in history.
    const task = isClosed(current) ? seen : current;
    const after = recordAfterChanges('task', task, changes, task.updatedAt);
    checkTaskEdit(this.context.status().user, task, after, (id) => this.records.get('fieldDef', id));
    if (changes.status !== 'done') return changes;

    const media = this.records.childrenOf('media', task.id);
    if (media.some(({ uploadState }) => uploadState === 'failed')) {
      throw new Refusal('invalid', 'A photo or video could not be sent. Retry or remove it first.');
    }
    return { ...changes, mediaIds: media.slice(-LIMITS.taskMedia).map(({ id }) => id) };
  }

  /** An unsent edit hides what others did to the same field, so a further edit of it knows no more. */
  private baseOf(seen: { id: string; version: number }, changes: object): Base {
    const paths = new Set(editsOf(changes).map(({ path }) => path));
    const earlier = this.context.overlay.entriesFor(seen.id).filter(isWaiting).map(operationOf);
    const bases: Base[] = earlier.flatMap((operation): Base[] =>
      operation?.action === 'update' && editsOf(operation.payload.changes).some(({ path }) => paths.has(path))
        ? [operation.payload]
        : [],
    );
    bases.push(this.context.cache.baseOf(seen));
    return {
      baseVersion: Math.min(...bases.flatMap(({ baseVersion }) => baseVersion ?? [])),
      baseEpoch: bases.flatMap(({ baseEpoch }) => baseEpoch ?? []).sort()[0],
    };
  }

  private nameOf(entity: Entity, record: object): string {
    if (entity === 'object') {
      const object = record as LayerObject;
      return objectName(object, this.records.get('layer', object.layerId));
    }
    const { title, name, label } = record as Partial<Record<'title' | 'name' | 'label', string>>;
    return title ?? name ?? label ?? KINDS[entity].noun;
  }

  private async enqueue(
    kind: string,
    payload: object,
    subject: string,
    id = this.context.newId(),
  ): Promise<void> {
    const { outbox, cache, clock } = this.context;
    if (new TextEncoder().encode(JSON.stringify(payload)).length > LIMITS.recordBytes) {
      throw new Refusal('too_large', `One change can hold at most ${LIMITS.recordBytes / 1000} kB.`);
    }
    const item = { id, kind, payload, createdAt: new Date(clock.now()).toISOString() };
    const order = outbox.nextOrder(cache.mark.settled);
    await orNotSaved(
      outbox.save({ format: STORAGE_FORMAT, key: id, order, item, subject, state: 'waiting', attempts: 0 }),
    );
    this.queued.emit();
  }
}
