import { LANGUAGES } from '../../../functions/domain/people.js';
import { serializeVisitEvent } from '../../../functions/domain/visits/icalendar.js';

const VISIT = {
  id: '7c9e6679-7425-40de-944b-e07fc1f90ae7',
  startAt: Date.parse('2027-04-05T13:00Z'),
  endAt: Date.parse('2027-04-05T13:45Z'),
  rescheduleCount: 2,
  discipline: 'SLP',
  patientName: 'Pat Lee',
  therapistName: 'Dana Cole',
};

const listLines = language =>
  serializeVisitEvent(VISIT, { language, now: Date.parse('2027-04-01T00:00Z') }).split('\r\n');

test.each([
  'DTSTART:20270405T130000Z',
  'DTEND:20270405T134500Z',
  `UID:${VISIT.id}@mendstep`,
  'SEQUENCE:2',
  'TRIGGER:-PT10M',
])('the event has %s', line => {
  expect(listLines('en')).toContain(line);
});

describe.each(LANGUAGES)('in %s', language => {
  test('the event names no person or therapy', () => {
    expect(listLines(language).join(' ')).not.toMatch(/Lee|Cole|SLP|th?erap/i);
  });

  test('no line needs folding or escaping', () => {
    const isInvalid = line => Buffer.byteLength(line) > 75 || /[,;\\\n]/.test(line);
    expect(listLines(language).filter(isInvalid)).toEqual([]);
  });
});
