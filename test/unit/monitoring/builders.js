import { createRollingWindow } from '../../../functions/domain/monitoring/dates';
import { addLogs, applyPlans, EMPTY_HISTORY } from '../../../functions/domain/monitoring/history';
import { addDays } from '../../../functions/domain/time';

/** A Sunday, so the past seven days are also a calendar week. */
export const TODAY = '2027-02-28';
export const ROLLING_WINDOW = createRollingWindow(TODAY);

const DOSE = { sets: 2, reps: 10, holdSec: null };
let logCounter = 0;

export const createPlan = ({ timesPerWeek = 7, dose = DOSE, ...overrides } = {}) => ({
  id: 'plan-1',
  patientId: 'patient-1',
  therapistId: 'therapist-1',
  discipline: 'PT',
  version: 1,
  status: 'active',
  effectiveFrom: '2027-02-01',
  effectiveTo: null,
  createdAt: Date.UTC(2027, 1, 1),
  items: [
    {
      id: 'item-1',
      exerciseId: 'heel-slides',
      exercise: { text: { en: { title: 'Heel slides' } } },
      timesPerWeek,
      ...dose,
    },
  ],
  ...overrides,
});

/** Logs of one day are ordered as they were created. */
export const createLog = ({ daysAgo = 0, ...overrides } = {}) => {
  const date = addDays(TODAY, -daysAgo);
  logCounter += 1;
  return {
    id: `log-${logCounter}`,
    exerciseId: 'heel-slides',
    title: { en: 'Heel slides', es: 'Deslizar el talón' },
    discipline: 'PT',
    dose: DOSE,
    date,
    loggedAt: Date.parse(`${date}T15:00:00Z`) + logCounter,
    setsDone: 2,
    pain: 3,
    difficulty: 3,
    ...overrides,
  };
};

/** One log a day, from `firstDaysAgo` to `lastDaysAgo`. */
export const createDailyLogs = (firstDaysAgo, lastDaysAgo, overrides) =>
  Array.from({ length: firstDaysAgo - lastDaysAgo + 1 }, (_, index) =>
    createLog({ daysAgo: firstDaysAgo - index, ...overrides }),
  );

export const createHistory = (logs = [], plans = [createPlan()]) =>
  addLogs(applyPlans(EMPTY_HISTORY, plans), logs, ROLLING_WINDOW);

export const createViewer = therapistId => ({
  therapist: { id: therapistId, disciplines: ['PT'] },
  careTeamIds: ['therapist-1', 'therapist-2', 'therapist-3'],
});
