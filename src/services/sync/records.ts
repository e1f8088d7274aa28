import {
  KIND_NAMES,
  parentIdOf,
  type AnyRecord,
  type ChildKind,
  type Kind,
  type RecordOf,
} from '../../../domain';

/** What screens read. A list keeps its identity until one of its records changes, so it can key a memo. */
export interface Records {
  /** Also finds deleted records, which history still names. */
  get<K extends Kind>(kind: K, id: string | null | undefined): RecordOf[K] | undefined;
  all<K extends Kind>(kind: K): readonly RecordOf[K][];
  /** A task's media or events, or a layer's objects. */
  childrenOf<K extends ChildKind>(kind: K, parentId: string): readonly RecordOf[K][];
}

class Group {
  readonly byId = new Map<string, AnyRecord>();
  private list: AnyRecord[] | undefined;

  set(id: string, record: AnyRecord | undefined): void {
    if (record) this.byId.set(id, record);
    else this.byId.delete(id);
    this.list = undefined;
  }

  toList(): readonly AnyRecord[] {
    return (this.list ??= [...this.byId.values()]);
  }
}

const NONE: readonly never[] = [];

export class RecordIndex implements Records {
  private readonly kinds = Object.fromEntries(
    KIND_NAMES.map((kind) => [kind, { all: new Group(), families: new Map<string, Group>() }]),
  ) as Record<Kind, { all: Group; families: Map<string, Group> }>;

  get<K extends Kind>(kind: K, id: string | null | undefined): RecordOf[K] | undefined {
    return this.kinds[kind].all.byId.get(id ?? '') as RecordOf[K] | undefined;
  }

  all<K extends Kind>(kind: K): readonly RecordOf[K][] {
    return this.kinds[kind].all.toList() as readonly RecordOf[K][];
  }

  childrenOf<K extends ChildKind>(kind: K, parentId: string): readonly RecordOf[K][] {
    return (this.kinds[kind].families.get(parentId)?.toList() ?? NONE) as readonly RecordOf[K][];
  }

  set(kind: Kind, id: string, record: AnyRecord | undefined): void {
    const { all, families } = this.kinds[kind];
    const before = all.byId.get(id);
    if (before === record) return;
    all.set(id, record);
    const parentId = parentIdOf(kind, (record ?? before)!);
    if (parentId === null) return;
    if (!families.has(parentId)) families.set(parentId, new Group());
    families.get(parentId)!.set(id, record);
  }
}
