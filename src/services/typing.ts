import {
  isActive,
  missingFields,
  type CustomFieldDef,
  type CustomFieldValue,
  type FieldValue,
  type Task,
} from '../../domain';
import { messageOf } from './api';
import type { Records, SyncEngine } from './sync';
import { Signal, coalesced } from './sync/flow';
import { parseStored } from './sync/storage';

const PREFIX = 'typing:';

/** What a task field holds that the outbox does not. */
export interface Draft {
  taskId: string;
  defId: string;
  /** `seen` is the task when typing began, so that a change that arrives meanwhile still conflicts. */
  edit?: { value: FieldValue; seen: Task };
  /** Text that is not a number. It stays on this device, beside the saved value. */
  unread?: string;
  /** Why the edit could not be put in the outbox. */
  failure?: string;
}

export type DraftField = CustomFieldValue & Pick<Draft, 'unread' | 'failure'>;

/** The fields that stand in the way of Complete: required and empty, or holding text that is not a number. */
export function blockingFields(fields: DraftField[], records: Records): CustomFieldDef[] {
  const findDef = (id: string) => records.get('fieldDef', id);
  const missing = missingFields({ fields }, findDef);
  return fields.flatMap(({ defId, unread }) => {
    const def = findDef(defId);
    const unreadable = unread !== undefined && def?.type === 'number' && !def.deleted;
    return def && (unreadable || missing.includes(def)) ? def : [];
  });
}

const keyOf = (taskId: string, defId: string) => `${PREFIX}${taskId}:${defId}`;

/**
 * Field values between the keyboard and the outbox. Each keystroke overwrites one stored draft, so a kill
 * loses nothing; `commit` turns a draft into one outbox item, so the office gets no item per keystroke.
 */
export class Typing {
  readonly changed = new Signal();
  readonly failed = new Signal<string>();
  /** A new map after each change. */
  drafts: ReadonlyMap<string, Draft> = new Map();
  private readonly unstored = new Set<string>();
  private readonly restored: Promise<void>;

  constructor(private readonly engine: SyncEngine) {
    // Drafts that cannot be read now stay stored for the next start.
    this.restored = this.restore().catch(() => undefined);
  }

  setValue(task: Task, defId: string, value: FieldValue): void {
    const seen = this.drafts.get(keyOf(task.id, defId))?.edit?.seen ?? task;
    this.patch(task.id, defId, { edit: { value, seen } });
  }

  setUnread(taskId: string, defId: string, unread: string | undefined): void {
    if (this.drafts.get(keyOf(taskId, defId))?.unread !== unread) this.patch(taskId, defId, { unread });
  }

  /** Puts every typed value in the outbox. One that cannot be put there stays a draft, with its failure. */
  readonly commit = coalesced(async () => {
    await this.restored;
    // An older draft left on disk would replace the committed value after a kill.
    await this.store();
    for (const [key, { taskId, defId, edit }] of this.drafts) {
      if (this.isOver(taskId)) this.setUnread(taskId, defId, undefined);
      if (!edit) continue;
      try {
        await this.engine.writes.update('task', edit.seen, { fields: [{ defId, value: edit.value }] });
        const typedOn = this.drafts.get(key)?.edit !== edit;
        this.patch(taskId, defId, { failure: undefined, ...(!typedOn && { edit: undefined }) });
      } catch (error) {
        this.patch(taskId, defId, { failure: messageOf(error) });
        this.failed.emit(messageOf(error));
      }
    }
    await this.store();
  });

  /** Whether a keystroke has yet to reach the disk. */
  get storing(): boolean {
    return this.unstored.size > 0;
  }

  draftsOf(taskId: string): Draft[] {
    return [...this.drafts.values()].filter((draft) => draft.taskId === taskId);
  }

  private isOver(taskId: string): boolean {
    const task = this.engine.records.get('task', taskId);
    return task ? !isActive(task) : this.engine.status.loaded === 'all';
  }

  private patch(taskId: string, defId: string, change: Partial<Draft>): void {
    const key = keyOf(taskId, defId);
    const draft = { ...this.drafts.get(key), taskId, defId, ...change };
    const drafts = new Map(this.drafts).set(key, draft);
    if (!draft.edit && draft.unread === undefined) drafts.delete(key);
    this.drafts = drafts;
    this.unstored.add(key);
    void this.store();
    this.changed.emit();
  }

  private readonly store = coalesced(async () => {
    const { storage } = this.engine;
    for (const key of [...this.unstored]) {
      const draft = this.drafts.get(key);
      const write = draft
        ? storage.set(key, JSON.stringify({ ...draft, failure: undefined }))
        : storage.remove([key]);
      // With storage full the commit fails too, and that failure is the one shown.
      const stored = await write.then(
        () => true,
        () => false,
      );
      if (stored && this.drafts.get(key) === draft) this.unstored.delete(key);
    }
  });

  private async restore(): Promise<void> {
    const { storage } = this.engine;
    const keys = (await storage.keys()).filter((key) => key.startsWith(PREFIX));
    const stored = (await storage.getMany(keys)).flatMap((text) => parseStored<Draft>(text) ?? []);
    if (stored.length === 0) return;
    const earlier = stored.map((draft) => [keyOf(draft.taskId, draft.defId), draft] as const);
    this.drafts = new Map([...earlier, ...this.drafts]);
    this.changed.emit();
  }
}

const byEngine = new WeakMap<SyncEngine, Typing>();

/** One for each sign-in. */
export function typingOf(engine: SyncEngine): Typing {
  if (!byEngine.has(engine)) byEngine.set(engine, new Typing(engine));
  return byEngine.get(engine)!;
}
