import {
  addEvidence,
  findAdherenceAlerts,
  findNewPainPairs,
  getUnreviewedEvidence,
  listReviewerIds,
} from '../../../functions/domain/monitoring/alerts';
import { createDailyLogs, createHistory, createLog, createPlan, ROLLING_WINDOW } from './builders';

test.each([
  [[7, 7], 1],
  [[6, 10], 0],
  [[8, 2, 8], 0],
  [[8, 8, 8], 2],
])('pain scores %j make %i pairs', (scores, expectedCount) => {
  expect(
    findNewPainPairs(
      [],
      scores.map(pain => createLog({ pain })),
    ),
  ).toHaveLength(expectedCount);
});

test('a pair that already existed is not new', () => {
  const logs = createDailyLogs(2, 1, { pain: 8 });
  expect(findNewPainPairs(logs, [...logs, createLog()])).toEqual([]);
});

test('exactly 50% raises no adherence alert', () => {
  const history = createHistory(createDailyLogs(1, 0), [createPlan({ timesPerWeek: 4 })]);
  expect(findAdherenceAlerts(history, ROLLING_WINDOW)).toEqual([]);
});

describe('evidence', () => {
  const reviewedAlert = {
    ...addEvidence(null, [{ id: 'first' }], 1000),
    reviews: { 'therapist-1': { revision: 1 } },
  };

  test('known evidence changes nothing', () => {
    expect(addEvidence(reviewedAlert, [{ id: 'first' }], 2000)).toBeNull();
  });

  test('new evidence outdates earlier reviews', () => {
    expect(listReviewerIds(reviewedAlert)).toEqual(['therapist-1']);
    expect(listReviewerIds(addEvidence(reviewedAlert, [{ id: 'second' }], 2000))).toEqual([]);
  });

  test('each therapist gets the evidence that they have not reviewed', () => {
    const alert = addEvidence(reviewedAlert, [{ id: 'second' }], 2000);
    expect(getUnreviewedEvidence(alert, 'therapist-1')).toMatchObject([{ id: 'second' }]);
    expect(getUnreviewedEvidence(alert, 'therapist-2')).toMatchObject([
      { id: 'second' },
      { id: 'first' },
    ]);
  });
});
