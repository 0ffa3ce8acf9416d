import { HOUR_MS, MINUTE_MS } from '../../../functions/domain/time.js';
import {
  getCancelRefusalReason,
  getRescheduleRefusalReason,
} from '../../../functions/domain/visits/changePolicy.js';
import { getJoinState, selectNextVisit } from '../../../functions/domain/visits/joinWindow.js';
import {
  FINAL_STATUSES,
  getVisitChanges,
  getVisitDeadline,
} from '../../../functions/domain/visits/states.js';

const START_AT = Date.parse('2027-04-05T13:00Z');
const END_AT = START_AT + 45 * MINUTE_MS;
const EVENT_CONTEXT = { now: START_AT, actorId: 'actor' };

const createVisit = overrides => ({
  status: 'booked',
  therapistId: 'therapist',
  startAt: START_AT,
  endAt: END_AT,
  patientJoinedAt: null,
  therapistJoinedAt: null,
  rescheduleCount: 0,
  ...overrides,
});

const BOOKED = createVisit();
const PATIENT_ONLY = createVisit({ status: 'in_progress', patientJoinedAt: START_AT - 1 });
const THERAPIST_ONLY = createVisit({ status: 'in_progress', therapistJoinedAt: START_AT - 1 });
const BOTH_JOINED = { ...PATIENT_ONLY, therapistJoinedAt: START_AT - 1 };

describe('getVisitChanges', () => {
  test.each([
    ['booked', 'patientJoined', { status: 'in_progress', patientJoinedAt: START_AT }],
    ['booked', 'therapistJoined', { status: 'in_progress', therapistJoinedAt: START_AT }],
    ['booked', 'rescheduled', { status: 'booked', rescheduleCount: 1 }],
    ['booked', 'cancelled', { status: 'cancelled', cancelledBy: 'actor' }],
    ['booked', 'patientAbsent', { status: 'no_show' }],
    ['in_progress', 'patientJoined', { status: 'in_progress', patientJoinedAt: START_AT }],
    ['in_progress', 'therapistJoined', { status: 'in_progress', therapistJoinedAt: START_AT }],
    ['in_progress', 'ended', { status: 'completed', endedAt: START_AT, isNoteDue: true }],
    ['in_progress', 'cancelled', { status: 'cancelled', cancelledBy: 'actor' }],
    ['in_progress', 'patientAbsent', { status: 'no_show' }],
    ['in_progress', 'therapistAbsent', { status: 'cancelled', cancelledBy: 'therapist' }],
    ['in_progress', 'timedOut', { status: 'completed', endedAt: END_AT, isNoteDue: true }],
  ])('%s accepts %s', (status, event, expected) => {
    expect(getVisitChanges(createVisit({ status }), event, EVENT_CONTEXT)).toEqual(expected);
  });

  test.each([
    ['booked', 'ended', 'visitNotStarted'],
    ['booked', 'therapistAbsent', 'visitNotStarted'],
    ['booked', 'timedOut', 'visitNotStarted'],
    ['in_progress', 'rescheduled', 'visitStarted'],
    ...FINAL_STATUSES.flatMap(status =>
      ['patientJoined', 'therapistJoined', 'rescheduled', 'ended', 'cancelled'].map(event => [
        status,
        event,
        'visitClosed',
      ]),
    ),
  ])('%s refuses %s', (status, event, reason) => {
    expect(() => getVisitChanges(createVisit({ status }), event, EVENT_CONTEXT)).toThrow(reason);
  });

  test('a rejoin keeps the first join time', () => {
    const changes = getVisitChanges(PATIENT_ONLY, 'patientJoined', EVENT_CONTEXT);
    expect(changes.patientJoinedAt).toBe(PATIENT_ONLY.patientJoinedAt);
  });
});

describe('getVisitDeadline', () => {
  test.each([
    ['nobody', BOOKED, 'patientAbsent', START_AT + 15 * MINUTE_MS],
    ['only the therapist', THERAPIST_ONLY, 'patientAbsent', START_AT + 15 * MINUTE_MS],
    ['only the patient', PATIENT_ONLY, 'therapistAbsent', END_AT],
    ['both', BOTH_JOINED, 'timedOut', END_AT + HOUR_MS],
  ])('when %s joined', (label, visit, event, dueAt) => {
    expect(getVisitDeadline(visit)).toEqual({ event, dueAt });
  });
});

describe('getJoinState', () => {
  test.each([
    [-20, 'early'],
    [-10.01, 'early'],
    [-10, 'open'],
    [-9, 'open'],
    [14.99, 'open'],
    [15, 'closed'],
  ])('a booked visit at %d minutes from its start is %s', (offsetMinutes, expected) => {
    expect(getJoinState(BOOKED, START_AT + offsetMinutes * MINUTE_MS)).toBe(expected);
  });

  test('a visit that both joined can be rejoined after its scheduled end', () => {
    expect(getJoinState(BOTH_JOINED, END_AT + 30 * MINUTE_MS)).toBe('open');
  });

  test.each(FINAL_STATUSES)('a %s visit is closed', status => {
    expect(getJoinState(createVisit({ status }), START_AT)).toBe('closed');
  });
});

describe('selectNextVisit', () => {
  const following = createVisit({ startAt: END_AT + 15 * MINUTE_MS, endAt: END_AT + HOUR_MS });

  test('skips an overdue visit that the sweep has not closed', () => {
    expect(selectNextVisit([BOOKED, following], START_AT + 16 * MINUTE_MS)).toBe(following);
  });

  test('keeps a visit that runs late while the following one is early', () => {
    expect(selectNextVisit([BOTH_JOINED, following], END_AT + MINUTE_MS)).toBe(BOTH_JOINED);
  });

  test('prefers the following visit once it can be joined', () => {
    expect(selectNextVisit([BOTH_JOINED, following], END_AT + 5 * MINUTE_MS)).toBe(following);
  });

  test('returns null without visits', () => {
    expect(selectNextVisit([], START_AT)).toBeNull();
  });
});

describe.each([
  ['getCancelRefusalReason', getCancelRefusalReason],
  ['getRescheduleRefusalReason', getRescheduleRefusalReason],
])('%s', (name, getReason) => {
  test('allows a patient exactly 24 hours before', () => {
    expect(getReason(BOOKED, 'patient', START_AT - 24 * HOUR_MS)).toBeNull();
  });

  test('refuses a patient inside 24 hours', () => {
    expect(getReason(BOOKED, 'patient', START_AT - 24 * HOUR_MS + 1)).toBe('visitTooSoonToChange');
  });

  test('allows a therapist at the start', () => {
    expect(getReason(BOOKED, 'therapist', START_AT)).toBeNull();
  });

  test('refuses a no-show that the sweep has not recorded', () => {
    expect(getReason(BOOKED, 'therapist', END_AT)).toBe('visitClosed');
  });
});

test('a visit in which one party waits cannot be rescheduled', () => {
  expect(getRescheduleRefusalReason(PATIENT_ONLY, 'therapist', START_AT)).toBe('visitStarted');
});
