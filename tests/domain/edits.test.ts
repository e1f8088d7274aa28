import fc from 'fast-check';
import {
  ROLES,
  TASK_STATUSES,
  changesBetween,
  checkTaskEdit,
  editsOf,
  effectiveChanges,
  filterChanges,
  isFilled,
  mergeChanges,
  movesFor,
  readerOf,
  sameValue,
} from '../../domain';

const holds = (...property) => fc.assert(fc.property(...property), { seed: 4, numRuns: 300 });

const value = fc.constantFrom(null, 0, 1.5, '', 'a', ['x'], ['x', 'y']);
const listOf = (entry) =>
  fc.uniqueArray(fc.record({ defId: fc.constantFrom(...'abcd'), ...entry }), {
    selector: ({ defId }) => defId,
  });
const attributes = fc.dictionary(fc.constantFrom('name', 'a.b', 'größe'), fc.constantFrom(null, 0, '', 'a'), {
  noNullPrototype: true,
});
const title = fc.constantFrom('One', 'Two');
const record = fc.record({ title, attributes, fields: listOf({ value }) });
const changes = fc.record(
  { title, attributes, fields: listOf({ value, removed: fc.boolean() }) },
  { requiredKeys: [] },
);

const PATHS = [
  'title',
  ...[...'abcd'].map((id) => `fields.${id}`),
  'attributes.name',
  'attributes.a.b',
  'attributes.größe',
];
const read = (held) => PATHS.map(readerOf(held));

test('a merge sets exactly the fields that it names, and leaves its input alone', () =>
  holds(record, changes, (before, change) => {
    const copy = JSON.stringify(before);
    const named = new Map(editsOf(change).map((edit) => [edit.path, edit.value]));
    const expected = PATHS.map((path) => (named.has(path) ? named.get(path) : readerOf(before)(path)));
    expect(read(mergeChanges(before, change))).toEqual(expected);
    expect(JSON.stringify(before)).toBe(copy);
  }));

test('dropping what a record already says changes nothing, and leaves nothing for a second tap', () =>
  holds(record, changes, (before, change) => {
    const after = mergeChanges(before, effectiveChanges(before, change));
    expect(read(after)).toEqual(read(mergeChanges(before, change)));
    expect(effectiveChanges(after, change)).toEqual({});
  }));

test('edits of different fields give the same record in either order', () =>
  holds(record, changes, fc.subarray(PATHS), (before, change, paths) => {
    const parts = [true, false].map((side) =>
      filterChanges(change, ({ path }) => paths.includes(path) === side),
    );
    for (const order of [parts, [...parts].reverse()])
      expect(read(order.reduce((held, part) => mergeChanges(held, part), before))).toEqual(
        read(mergeChanges(before, change)),
      );
  }));

test("a form's changes lead to its draft, and spare what a colleague added meanwhile", () =>
  holds(record, title, listOf({ value }), (before, newTitle, fields) => {
    const added = { defId: 'added', value: 1 };
    const current = { ...before, fields: [...before.fields, added] };
    const after = mergeChanges(current, changesBetween(before, { title: newTitle, fields }));
    expect(read(after)).toEqual(read({ ...before, title: newTitle, fields }));
    expect(after.fields).toContainEqual(added);
  }));

test('values are the same exactly when their JSON means the same', () => {
  const json = fc.jsonValue({ maxDepth: 2 }).map((each) => JSON.parse(JSON.stringify(each)));
  holds(json, (each) => sameValue(each, JSON.parse(JSON.stringify(each))));
  expect(sameValue({ lat: 1, lng: 2 }, { lng: 2, lat: 1 })).toBe(true);
  for (const [a, b] of [
    [0, null],
    ['', null],
    [1, '1'],
    [
      [1, 2],
      [2, 1],
    ],
    [{ a: 1 }, { a: 1, b: 2 }],
  ])
    expect([sameValue(a, b), sameValue(b, a)]).toEqual([false, false]);
});

test('zero is filled; spaces and an empty list are not', () => {
  expect([0, '0', ['id']].filter(isFilled)).toHaveLength(3);
  expect([null, undefined, '', ' \n\u00a0', []].filter(isFilled)).toEqual([]);
});

test.each(
  ROLES.flatMap((role) => [
    [role, true],
    [role, false],
  ]),
)('status moves of a %s (assignee: %s)', (role, own) => {
  const user = { id: 'me', role };
  const expected = [
    ...(own ? ['new>accepted', 'new>rejected', 'accepted>inProgress', 'inProgress>done'] : []),
    ...(role === 'worker'
      ? []
      : ['new', 'accepted', 'inProgress', 'rejected'].map((from) => `${from}>cancelled`)),
  ].sort();
  const taskAt = (status) => ({ status, assigneeId: own ? 'me' : 'other', rejectReason: 'Why', fields: [] });
  const passes = (from, to) => {
    try {
      checkTaskEdit(user, taskAt(from), taskAt(to), () => undefined);
      return from !== to;
    } catch {
      return false;
    }
  };
  const moves = (targets) =>
    TASK_STATUSES.flatMap((from) => targets(from).map((to) => `${from}>${to}`)).sort();
  expect(moves((from) => movesFor(user, taskAt(from)))).toEqual(expected);
  expect(moves((from) => TASK_STATUSES.filter((to) => passes(from, to)))).toEqual(expected);
});
