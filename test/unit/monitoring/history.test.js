import fc from 'fast-check';
import { getRecentActivity, removeLog } from '../../../functions/domain/monitoring/history';
import { createDailyLogs, createHistory, createLog, createPlan, ROLLING_WINDOW } from './builders';

test('a history depends on neither arrival order nor logs that were deleted', () => {
  const entryArbitrary = fc.record({
    daysAgo: fc.nat(20),
    pain: fc.nat(10),
    discipline: fc.constantFrom('PT', 'OT'),
    isDeleted: fc.boolean(),
  });
  const property = fc.property(fc.array(entryArbitrary, { size: 'medium' }), entries => {
    const logs = entries.map(createLog);
    const history = logs.filter(log => log.isDeleted).reduce(removeLog, createHistory(logs));
    expect(history).toEqual(createHistory(logs.filter(log => !log.isDeleted).reverse()));
  });
  fc.assert(property, { seed: 1 });
});

test('recent activity holds 14 days and their plans, however long the history is', () => {
  const oldPlan = createPlan({ id: 'old', effectiveFrom: '2025-01-01', effectiveTo: '2027-01-31' });
  const activity = getRecentActivity(
    createHistory(createDailyLogs(700, 0), [oldPlan, createPlan()]),
    ROLLING_WINDOW,
  );
  expect(Object.keys(activity.days)).toHaveLength(14);
  expect(activity.periods).toMatchObject([{ planId: 'plan-1' }]);
});

test('deleting the newest log moves the last log date back', () => {
  const logs = [createLog({ daysAgo: 27 }), createLog()];
  const history = removeLog(createHistory(logs), logs[1]);
  expect(getRecentActivity(history, ROLLING_WINDOW).lastLogDate).toBe('2027-02-01');
});
