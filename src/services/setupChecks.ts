import {
  KINDS,
  emailKey,
  isClosed,
  isDeleted,
  type CustomFieldDef,
  type Directory,
  type Layer,
  type User,
} from '../../domain';
import {
  attributeRetypeProblem,
  deleteProblem,
  fieldRetypeProblem,
  isRetyped,
  type SetupEntity,
} from '../../domain/setup';
import type { Records } from './sync';

/** A form's problems by path, such as `name` or `items.2.label`. */
export type Problems = Partial<Record<string, string>>;

type Named = SetupEntity | 'user' | 'organization';

const live = <Value extends object>(list: readonly Value[]) => list.filter((record) => !isDeleted(record));

const cannotDelete = (entity: Named, why: string) => `This ${KINDS[entity].noun} cannot be deleted: ${why}`;

function whyUserNeeded(records: Records, id: string): string | undefined {
  const task = records.all('task').find((each) => each.assigneeId === id && !isClosed(each));
  return task && cannotDelete('user', `reassign or cancel the open task "${task.title}" first.`);
}

function whyOrganizationNeeded(records: Records, id: string): string | undefined {
  const held = (['user', 'layer', 'task'] as const).find((kind) =>
    records.all(kind).some((record) => record.orgId === id && !isDeleted(record)),
  );
  return held && cannotDelete('organization', `it has a ${KINDS[held].noun}. Switch its access off instead.`);
}

/** Why the server would refuse this delete, as far as this device knows. */
export function whyNeeded(records: Records, entity: Named, id: string): string | undefined {
  if (entity === 'user') return whyUserNeeded(records, id);
  if (entity === 'organization') return whyOrganizationNeeded(records, id);
  return deleteProblem(entity, id, {
    layers: live(records.all('layer')),
    tables: live(records.all('dataTable')),
    fields: live(records.all('fieldDef')),
    openTasks: records.all('task').filter((task) => !isClosed(task)),
    layerIdOf: (objectId) => records.get('object', objectId)?.layerId,
  });
}

type Titled = { id: string; name?: string; label?: string };

/** Pickers show only the name. People may share one, and a record may keep the one it has. */
export function nameProblems(entity: Named, draft: Titled, siblings: readonly Titled[]): Problems {
  const field = entity === 'fieldDef' ? 'label' : 'name';
  const holders = siblings.filter((other) => other[field] === draft[field]?.trim());
  if (entity === 'user' || holders.length === 0 || holders.some(({ id }) => id === draft.id)) return {};
  return { [field]: `Another ${KINDS[entity].noun} has this ${field}.` };
}

export function userProblems(records: Records, id: string, { email }: Pick<User, 'email'>): Problems {
  const others = live(records.all('user')).filter((other) => other.id !== id);
  const taken = others.some((other) => other.email && emailKey(other.email) === emailKey(email));
  return taken ? { email: 'Another user has this email.' } : {};
}

/** Two entries of one label could not be told apart in a picker, a table or an imported file. */
function repeatedLabels(list: string, entries: readonly { label: string }[]): Problems {
  const seen = new Set<string>();
  const problems: Problems = {};
  entries.forEach(({ label }, at) => {
    const text = label.trim();
    if (text && seen.has(text)) problems[`${list}.${at}.label`] = 'This is in the list already.';
    seen.add(text);
  });
  return problems;
}

export const directoryProblems = ({ items }: Pick<Directory, 'items'>): Problems =>
  repeatedLabels('items', items);

export function layerProblems(records: Records, id: string, { schema }: Pick<Layer, 'schema'>): Problems {
  const problems = repeatedLabels('schema', schema);
  const stored = records.get('layer', id)?.schema ?? [];
  schema.forEach((def, at) => {
    const before = stored.find(({ key }) => key === def.key);
    if (def.type === 'choice' && !def.directoryId) {
      problems[`schema.${at}.directoryId`] = 'Choose a directory.';
    } else if (before && isRetyped(before, def)) {
      const items = records.get('directory', def.directoryId)?.items;
      const choices = items && new Set(items.map((item) => item.id));
      const problem = attributeRetypeProblem(def, choices, live(records.childrenOf('object', id)));
      if (problem) problems[`schema.${at}.type`] = problem;
    }
  });
  return problems;
}

export function fieldProblems(
  records: Records,
  id: string,
  def: Pick<CustomFieldDef, 'label' | 'type' | 'directoryId' | 'dataTableId'>,
): Problems {
  if (def.type === 'choice' && !def.directoryId) return { directoryId: 'Choose a directory.' };
  if (def.type === 'dataObjects' && !def.dataTableId) return { dataTableId: 'Choose a data table.' };
  const before = records.get('fieldDef', id);
  return before && isRetyped(before, def)
    ? { type: fieldRetypeProblem({ id, label: def.label }, records.all('task')) }
    : {};
}
