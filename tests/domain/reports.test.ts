import { buildReport } from '../../domain/reports';

const MINUTE = 60_000;
const aucklandDay = {
  from: Date.parse('2027-03-10T00:00:00+13:00'),
  to: Date.parse('2027-03-10T23:59:59.999+13:00'),
};
const done = (assigneeId, startedAt, completedAt) => ({
  assigneeId,
  status: 'done',
  dueAt: '2027-04-01T00:00:00Z',
  startedAt,
  completedAt,
});

test('figures follow the local day and leave impossible spans out of the average', () => {
  const report = buildReport(
    [
      done('wes', '2027-03-09T10:30:00Z', '2027-03-09T11:00:00Z'),
      done('wes', '2027-03-10T09:00:00Z', '2027-03-10T10:30:00Z'),
      done('wes', '2027-03-10T10:00:00Z', '2027-03-10T11:00:00Z'),
      done('vera', '2027-03-10T05:00:00Z', '2027-03-10T04:00:00Z'),
      { assigneeId: 'vera', status: 'new', dueAt: '2027-03-10T10:59:59.999Z' },
      { assigneeId: 'vera', status: 'new', dueAt: '2027-03-09T10:59:59.999Z' },
    ],
    aucklandDay,
  );
  expect(report).toMatchObject({
    tasks: 4,
    byStatus: { done: 3, new: 1, cancelled: 0 },
    averageMs: 60 * MINUTE,
    untimed: 1,
    workers: [
      { userId: 'wes', tasks: 2, averageMs: 60 * MINUTE },
      { userId: 'vera', tasks: 2, averageMs: null },
    ],
  });
});
