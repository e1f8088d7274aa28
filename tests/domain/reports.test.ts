import { buildReport } from '../../domain/reports';

const MINUTE = 60_000;
const aucklandDay = {
  from: Date.parse('2027-03-10T00:00:00+13:00'),
  to: Date.parse('2027-03-10T23:59:59.999+13:00'),
};
const done = (assigneeId, startedAt, completedAt, updatedAt = '2027-03-20T00:00:00Z') => ({
  assigneeId,
  status: 'done',
  dueAt: '2027-04-01T00:00:00Z',
  startedAt,
  completedAt,
  updatedAt,
});

test('figures follow the local day and the time of the work, not of its upload', () => {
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
    byTime: [0, 1, 0, 1, 0, 0],
    untimed: 1,
    workers: [
      { userId: 'wes', tasks: 2, averageMs: 60 * MINUTE },
      { userId: 'vera', tasks: 2, averageMs: null },
    ],
  });
});

test('field case 12: a task done with the clock at 1970 counts when it arrived, with no time', () => {
  const [arrived, lost] = ['2027-03-10T01:00:00Z', '1970-01-01T00:05:00Z'];
  const tasks = [done('wes', '2027-03-10T00:00:00Z', lost, arrived), done('wes', lost, arrived, arrived)];
  expect(buildReport(tasks, aucklandDay)).toMatchObject({ tasks: 2, untimed: 2, averageMs: null });
});
