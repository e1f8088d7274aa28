import { rowFinder } from '../../src/services/tableRows';

const objectsOf = (values) => values.map((value) => ({ attributes: { a: value, b: 'Zürich' } }));
const finderFor = (type) =>
  rowFinder(
    [
      { key: 'a', type },
      { key: 'b', type: 'text' },
    ],
    ({ attributes }, { key }) => String(attributes[key] ?? ''),
  );
const valuesOf = (rows) => rows.map(({ attributes }) => attributes.a);

test.each([
  ['text', ['Äpfel', 'valve 2', 'Valve 10', null]],
  ['number', [-3, 0, 0.5, 10, null]],
  ['date', ['2019-12-01', '2020-01-02', null]],
])('rows follow a first column of %s, empty ones last', (type, values) => {
  expect(valuesOf(finderFor(type).sorted(objectsOf(values).reverse()))).toEqual(values);
});

test('a search finds words across columns, whatever their case or accents', () => {
  expect(valuesOf(finderFor('text').matching(objectsOf(['Pump', 'Valve']), 'zurich VALVE'))).toEqual([
    'Valve',
  ]);
});
