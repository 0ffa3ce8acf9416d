import { toZonedMoment } from '../time.js';

export const US_TIME_ZONES = [
  'America/New_York',
  'America/Chicago',
  'America/Denver',
  'America/Phoenix',
  'America/Los_Angeles',
  'America/Anchorage',
  'Pacific/Honolulu',
  'America/Puerto_Rico',
];

/** True when the device's clock differs from the profile's, and the user has not declined it. */
export const shouldOfferTimeZone = (user, deviceTimeZone, now) =>
  deviceTimeZone !== null &&
  deviceTimeZone !== user.declinedTimezone &&
  toZonedMoment(now, deviceTimeZone).utcOffset() !== toZonedMoment(now, user.timezone).utcOffset();
