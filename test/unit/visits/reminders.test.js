import { HOUR_MS } from '../../../functions/domain/time.js';
import {
  getDueReminderKind,
  getNextReminderAt,
} from '../../../functions/domain/visits/reminders.js';

const START_AT = Date.parse('2027-04-05T13:00Z');

const subtractHours = hourCount => START_AT - hourCount * HOUR_MS;

test.each([
  [48, subtractHours(24)],
  [24, subtractHours(1)],
  [1, null],
])('the next reminder %d hours before the start', (hourCount, expected) => {
  expect(getNextReminderAt(START_AT, subtractHours(hourCount))).toBe(expected);
});

test.each([
  [25, null],
  [24, 'visitTomorrow'],
  [5, null],
  [1, 'visitSoon'],
  [0, null],
])('the due reminder %d hours before the start is %s', (hourCount, expected) => {
  expect(getDueReminderKind(START_AT, subtractHours(hourCount))).toBe(expected);
});
