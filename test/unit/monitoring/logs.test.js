import { createLogRecord } from '../../../functions/domain/logs/record';
import { canDeleteLog } from '../../../functions/domain/logs/rules';
import { logSchema } from '../../../functions/domain/logs/schema';
import { uploadLogsSchema } from '../../../functions/domain/monitoring/schema';
import { DAY_MS } from '../../../functions/domain/time';
import { createPlan } from './builders';

const NOW = Date.parse('2027-02-10T01:30:00Z');
const PATIENT = { id: 'patient-1', consentData: 1, timezone: 'America/Los_Angeles' };
const INPUT = {
  clientId: 'log-1',
  planId: 'plan-1',
  planItemId: 'item-1',
  loggedAt: NOW,
  setsDone: 2,
  pain: 4,
  difficulty: 3,
};

test.each([[{ pain: 0 }], [{ pain: 10 }], [{ setsDone: 0 }], [{ note: null }]])(
  'accepts %o',
  overrides => {
    expect(logSchema.isValidSync({ ...INPUT, ...overrides })).toBe(true);
  },
);

test.each([
  [{ pain: -1 }],
  [{ pain: 11 }],
  [{ pain: 4.5 }],
  [{ pain: null }],
  [{ difficulty: 0 }],
  [{ difficulty: 6 }],
])('rejects %o', overrides => {
  expect(logSchema.isValidSync({ ...INPUT, ...overrides })).toBe(false);
});

test('an upload needs a client id on every log', () => {
  expect(uploadLogsSchema.isValidSync({ logs: [INPUT, { pain: 3 }] })).toBe(false);
});

test('a log is dated in the patient’s zone', () => {
  const { log } = createLogRecord({ input: INPUT, plan: createPlan(), patient: PATIENT, now: NOW });
  expect(log.date).toBe('2027-02-09');
});

test('a log on an unknown plan is refused', () => {
  expect(createLogRecord({ input: INPUT, plan: null, patient: PATIENT, now: NOW })).toEqual({
    reason: 'logItemUnknown',
  });
});

test('a log can be deleted for exactly 24 hours', () => {
  expect(canDeleteLog({ receivedAt: NOW }, NOW + DAY_MS)).toBe(true);
  expect(canDeleteLog({ receivedAt: NOW }, NOW + DAY_MS + 1)).toBe(false);
});
