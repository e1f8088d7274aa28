import { objectName } from '../../domain';

const layer = {
  name: 'Valves',
  schema: [
    { key: 'a1', label: 'Bore', type: 'number' },
    { key: 'a2', label: 'Remarks', type: 'text' },
    { key: 'a3', label: 'Name', type: 'text' },
    { key: 'TITLE', label: 'Heading', type: 'text' },
  ],
};

test.each([
  [{ a1: 150, a2: 'Stiff', a3: 'V-12' }, 'V-12'],
  [{ a2: 'Stiff', TITLE: 'Main valve' }, 'Main valve'],
  [{ a1: 150, a2: 'Stiff', a3: ' ' }, 'Stiff'],
  [{ a1: 0 }, 'Valves 0'],
  [{}, 'Valves'],
])('an object with %j is called "%s"', (attributes, name) => {
  expect(objectName({ attributes }, layer)).toBe(name);
});
