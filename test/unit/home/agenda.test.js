import { getAgenda } from '../../../functions/domain/program/agenda';

const DATE = '2027-02-09';

const createPlan = (timesPerWeek, overrides) => ({
  discipline: 'PT',
  effectiveFrom: '2027-02-08',
  effectiveTo: null,
  items: [{ exerciseId: 'heel-slides', timesPerWeek, firstPrescribedDate: '2027-02-08' }],
  ...overrides,
});

const LOG = { exerciseId: 'heel-slides', discipline: 'PT', date: DATE };

test('an exercise due twice remains after one log', () => {
  const agenda = getAgenda({ plans: [createPlan(14)], recentLogs: [LOG] }, DATE);
  expect(agenda).toMatchObject({ dueCount: 2, doneCount: 1, remainingTasks: [{ doneCount: 1 }] });
});

test('extra logs do not raise the done count above the due count', () => {
  const agenda = getAgenda({ plans: [createPlan(7)], recentLogs: [LOG, LOG] }, DATE);
  expect(agenda).toMatchObject({ dueCount: 1, doneCount: 1, remainingTasks: [] });
});

test.each([{ date: '2027-02-08' }, { discipline: 'OT' }])(
  'a log with %j does not count',
  overrides => {
    const recentLogs = [{ ...LOG, ...overrides }];
    expect(getAgenda({ plans: [createPlan(7)], recentLogs }, DATE).doneCount).toBe(0);
  },
);

test('an exercise that is not due is listed under otherTasks', () => {
  const agenda = getAgenda({ plans: [createPlan(1)], recentLogs: [] }, DATE);
  expect(agenda).toMatchObject({ dueTasks: [], otherTasks: [{ dueCount: 0 }] });
});

test('a cached plan has no tasks after its end date', () => {
  const plans = [createPlan(7, { effectiveTo: '2027-02-08' })];
  expect(getAgenda({ plans, recentLogs: [] }, DATE)).toMatchObject({
    dueTasks: [],
    otherTasks: [],
  });
});
