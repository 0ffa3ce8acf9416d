// Runs random operations through the real actions, then recounts from the raw logs and plans.
import fc from 'fast-check';
import { buildLog } from '../../../dev/clinic/logs.js';
import { prescribePlan } from '../../../dev/clinic/plans.js';
import { addDays, DAY_MS, HOUR_MS } from '../../../functions/domain/time.js';
import { createTestClinic } from '../../support/testClinic.js';
import { createFixture } from './fixture.js';

const sumBy = (items, getValue) => items.reduce((sum, item) => sum + getValue(item), 0);
const pickItem = (items, index) => items[index % items.length];

const ignoreRefusal = reason => error => {
  if (error.reason !== reason) throw error;
};

const sendLogs = ({ clinic, patient }, logs) =>
  clinic.call(patient, 'monitoring.uploadLogs', { logs });

const OPERATIONS = {
  uploadLogs: (state, { index, entries }) => {
    const logs = entries.map(({ hoursAgo, ...entry }) =>
      buildLog(pickItem(state.plans, index), {
        ...entry,
        loggedAt: state.clinic.getNow() - hoursAgo * HOUR_MS,
      }),
    );
    state.sentLogs.push(...logs);
    return sendLogs(state, logs);
  },
  repeatUpload: (state, { index }) => sendLogs(state, [pickItem(state.sentLogs, index)]),
  deleteLog: (state, { index }) =>
    state
      .deleteLog(pickItem(state.sentLogs.slice(-5), index))
      .catch(ignoreRefusal('logTooOldToDelete')),
  editPlan: async ({ clinic, therapist, patient, plans }, { index }) => {
    const items = [
      { exerciseId: 'heel-slides', timesPerWeek: 1 + (index % 14) },
      { exerciseId: 'quad-sets', note: `Version ${plans.length + 1}` },
    ];
    plans.push(await prescribePlan(clinic, therapist, patient, { items }));
  },
  endPlan: async ({ clinic, therapist, patient }) => {
    const [plan] = await clinic.listRecords('plans', { patientId: patient.id, status: 'active' });
    if (plan) await clinic.call(therapist, 'plans.endPlan', { planId: plan.id });
  },
  advanceClock: ({ clinic }, { index }) =>
    clinic.setNow(clinic.getNow() + (1 + (index % 8)) * DAY_MS),
};

const operationArbitrary = fc.record({
  name: fc.constantFrom('uploadLogs', 'advanceClock', ...Object.keys(OPERATIONS)),
  index: fc.nat(),
  entries: fc.array(
    fc.record({ hoursAgo: fc.nat(20 * 24), pain: fc.nat(10), itemIndex: fc.nat(1) }),
    { minLength: 1, maxLength: 8 },
  ),
});

const recountWeek = (logs, plans, weekStart) => {
  const dates = Array.from({ length: 7 }, (_, index) => addDays(weekStart, index));
  const dailyPlans = dates.flatMap(date =>
    plans.filter(plan => plan.effectiveFrom <= date && date <= (plan.effectiveTo ?? date)),
  );
  if (dailyPlans.length === 0) return { weekStart, percent: null };
  const dueSum = sumBy(
    dailyPlans.flatMap(plan => plan.items),
    item => item.timesPerWeek,
  );
  return {
    weekStart,
    doneCount: logs.filter(log => dates.includes(log.date)).length,
    dueCount: Math.round(dueSum / dailyPlans.length),
  };
};

const recountDays = logs =>
  Object.fromEntries(
    logs.map(({ date }) => {
      const dayLogs = logs.filter(log => log.date === date);
      return [date, { PT: { count: dayLogs.length, painSum: sumBy(dayLogs, log => log.pain) } }];
    }),
  );

const expectSummariesToEqualRecount = async state => {
  const { clinic, patient } = state;
  const logs = await clinic.listRecords('logs', { patientId: patient.id });
  const plans = await clinic.listRecords('plans', { patientId: patient.id });
  const history = JSON.parse((await clinic.getRecord('histories', patient.id)).historyJson);
  const { today, weeks, adherence } = await state.getProgress();
  const listRecentIds = items =>
    items
      .filter(log => log.date >= addDays(today, -13))
      .map(log => log.id)
      .sort();

  expect(history.days).toEqual(recountDays(logs));
  expect(listRecentIds(history.recentLogs)).toEqual(listRecentIds(logs));
  expect(weeks).toMatchObject(weeks.map(week => recountWeek(logs, plans, week.weekStart)));
  expect(await state.getCaseloadRow()).toMatchObject({
    adherencePercent: adherence.percent,
    lastLogDate:
      logs
        .map(log => log.date)
        .sort()
        .at(-1) ?? null,
  });
};

test('the summaries equal a recount after any order of uploads, deletions and plan edits', async () => {
  const clinic = createTestClinic();
  const operationsArbitrary = fc.array(operationArbitrary, { minLength: 12, maxLength: 20 });
  const property = fc.asyncProperty(operationsArbitrary, async operations => {
    const fixture = await createFixture({ clinic });
    const state = { ...fixture, plans: [fixture.plan], sentLogs: await fixture.addLogs([{}]) };
    for (const operation of operations) await OPERATIONS[operation.name](state, operation);
    await expectSummariesToEqualRecount(state);
  });
  await fc.assert(property, { seed: 20270201, numRuns: 10, endOnFailure: true });
});
