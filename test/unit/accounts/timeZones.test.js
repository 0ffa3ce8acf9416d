import { shouldOfferTimeZone } from '../../../functions/domain/accounts/timeZones';

const USER = { timezone: 'America/New_York', declinedTimezone: 'America/Denver' };

test.each([
  ['a zone with another offset', 'America/Chicago', true],
  ['another name for the same offset', 'America/Detroit', false],
  ['a declined zone', 'America/Denver', false],
  ['an unknown zone', null, false],
])('decides the offer for %s', (_description, deviceTimeZone, expected) => {
  expect(shouldOfferTimeZone(USER, deviceTimeZone, Date.UTC(2027, 1, 9))).toBe(expected);
});
