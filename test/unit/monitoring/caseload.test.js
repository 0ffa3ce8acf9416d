import {
  compareByNeed,
  createCaseloadRow,
  filterCaseload,
} from '../../../functions/domain/monitoring/caseload';
import { getRecentActivity } from '../../../functions/domain/monitoring/history';
import {
  createDailyLogs,
  createHistory,
  createPlan,
  createViewer,
  ROLLING_WINDOW,
  TODAY,
} from './builders';

const createRow = (name, { logs = createDailyLogs(13, 0), plans, ...overrides } = {}) => {
  const activity = getRecentActivity(createHistory(logs, plans), ROLLING_WINDOW);
  const { therapist, careTeamIds: therapistIds } = createViewer('therapist-1');
  const summary = {
    id: name,
    name,
    status: 'active',
    consentData: 1,
    therapistIds,
    activity,
    ...overrides,
  };
  return createCaseloadRow(summary, therapist, ROLLING_WINDOW);
};

const ROWS_BY_NEED = [
  createRow('warning sign', { alertReviewers: { warningSign: [] } }),
  createRow('AI risk', { alertReviewers: { aiRisk: [] } }),
  createRow('pain', { alertReviewers: { pain: ['therapist-2'] } }),
  createRow('0 percent', { logs: [] }),
  createRow('29 percent', { logs: createDailyLogs(1, 0) }),
  createRow('new plan', { logs: [], plans: [createPlan({ effectiveFrom: TODAY })] }),
  createRow('dropout sign', { logs: createDailyLogs(13, 3) }),
  createRow('no plan', { logs: [], plans: [] }),
  createRow('reviewed', { alertReviewers: { pain: ['therapist-1'], aiRisk: null } }),
  createRow('discharged', { plans: [createPlan({ effectiveTo: '2027-02-27' })] }),
];

const listNames = rows => rows.map(row => row.name);

test('sorts by need', () => {
  expect(listNames([...ROWS_BY_NEED].reverse().sort(compareByNeed))).toEqual(
    listNames(ROWS_BY_NEED),
  );
});

test.each([[{ consentData: null }], [{ status: 'deleted' }]])(
  'a patient with %o has no adherence alert',
  overrides => {
    expect(createRow('Pat', { logs: [], ...overrides }).alertKinds).toEqual([]);
  },
);

test.each([
  ['alerts', listNames(ROWS_BY_NEED.slice(0, 6))],
  ['dropoutSign', ['dropout sign']],
  ['noPlan', ['no plan', 'discharged']],
])('filters by %s', (filter, expectedNames) => {
  expect(listNames(filterCaseload(ROWS_BY_NEED, { filter, query: '' }))).toEqual(expectedNames);
});

test.each([
  ['jose', 'Jos\u00e9 Rivera'],
  ['jose', 'Jose\u0301 Rivera'],
  ['JOSÉ ', 'Jose Rivera'],
  ['rivera, jo', 'José Rivera'],
  ["o'neill", 'Tom O’Neill'],
])('search: "%s" finds %s', (query, name) => {
  expect(filterCaseload([{ name }, { name: 'Ann Bell' }], { filter: 'all', query })).toEqual([
    { name },
  ]);
});
