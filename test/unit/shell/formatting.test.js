import { Refusal } from '../../../functions/domain/Refusal';
import { describeError } from '../../../src/utils/describeError';
import { getInitials } from '../../../src/utils/formatName';
import { createTimeFormat } from '../../../src/utils/formatTime';
import { formatTimeZone } from '../../../src/utils/formatTimeZone';

describe('describeError', () => {
  test('interpolates the details of a Refusal', () => {
    expect(describeError(new Refusal('tooLong', { max: 120 }))).toBe(
      'Use 120 characters or fewer.',
    );
  });

  test('reads a field error', () => {
    expect(describeError({ message: { reason: 'required' } })).toBe('This is required.');
  });

  test('never shows a raw message', () => {
    expect(describeError(new Error('ECONNRESET'))).toBe('Something went wrong. Please try again.');
  });
});

describe('createTimeFormat', () => {
  const timeZone = 'America/Los_Angeles';
  const format = createTimeFormat({ timeZone, language: 'en' });
  const now = Date.parse('2027-01-11T07:30Z');

  test("shows an instant in the user's zone", () => {
    expect(format.formatDateTime(now)).toBe('Sun, Jan 10 · 11:30 PM');
  });

  test('does not shift a calendar date', () => {
    expect(format.formatDate('1960-03-15')).toBe('Mar 15, 1960');
  });

  test('uses Spanish word order', () => {
    const { formatDate } = createTimeFormat({ timeZone, language: 'es' });
    expect(formatDate(now, 'long')).toBe('domingo, 10 de enero');
  });

  test.each([
    ['2027-01-09', 'Yesterday'],
    ['2027-01-10', 'Today'],
    ['2027-01-11', 'Tomorrow'],
    ['2027-01-04', 'Mon, Jan 4'],
    ['2026-12-31', 'Dec 31, 2026'],
  ])('names %s as %s', (date, expected) => {
    expect(format.formatRelativeDay(date, now)).toBe(expected);
  });
});

test.each([
  ['Ruth Ann Miller', 'RM'],
  ['Dr. Dana Ruiz, DPT', 'DR'],
  ['ángel', 'Á'],
])('the initials of %j are %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test.each([
  ['America/New_York', 'Eastern Time'],
  ['America/Mexico_City', 'Mexico City Time'],
])('names the zone %s', (timeZone, expected) => {
  expect(formatTimeZone(timeZone)).toBe(expected);
});
