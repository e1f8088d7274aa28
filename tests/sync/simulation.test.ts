import { openOffice } from '../simulation/office';
import { simulate } from '../simulation/simulate';

let office;
beforeAll(async () => (office = await openOffice()));
afterAll(() => office.close());

async function firstFailure(sabotage) {
  for (let seed = 1; seed <= 40; seed++) {
    const failure = await simulate(office, seed, { sabotage }).then(
      () => null,
      (error) => error.message,
    );
    if (failure) return failure;
  }
  return 'none';
}

test('a seed plays out the same way each time', async () => {
  const traces = [[], []];
  for (const lines of traces) await simulate(office, 3, { trace: (line) => lines.push(line) });
  expect(traces[0].length).toBeGreaterThan(50);
  expect(traces[1]).toEqual(traces[0]);
});

test('it catches a server that applies a resend afresh', async () => {
  const beforeItem = (db, id) => db.deleteFrom('receipts').where('item_id', '=', id).execute();
  expect(await firstFailure({ beforeItem })).toMatch(/is held 2 times|is not held once/);
});

test('it catches an app that says "saved" before the outbox write', async () => {
  const storage = (disk) => ({
    ...disk,
    set: async (key, value) => {
      const write = disk.set(key, value);
      return key.startsWith('outbox:') ? void write.catch(() => undefined) : write;
    },
  });
  expect(await firstFailure({ storage })).toMatch(/is held 0 times|is not held once|is lost/);
});
