import {
  addDays,
  formatCalendarDate,
  formatInstant,
  toZonedMoment,
} from '../../functions/domain/time';

const REFERENCE_SUNDAY = '2023-01-01';
const NO_BREAK_SPACE = '\u00a0';

/** The abbreviation of `timeZone`, or null when `otherTimeZone` has the same time at `instant`. */
export const getDifferingZoneName = (instant, timeZone, otherTimeZone) => {
  const zoned = toZonedMoment(instant, timeZone);
  const isSameOffset = zoned.utcOffset() === toZonedMoment(instant, otherTimeZone).utcOffset();
  return isSameOffset ? null : zoned.zoneAbbr();
};

/** "9:00 AM", or "9:00 AM PST" when the other party's zone differs. */
export const formatVisitTime = ({ startAt, otherTimezone }, { formatTime, timeZone }) => {
  const zoneName = getDifferingZoneName(startAt, timeZone, otherTimezone);
  return zoneName ? `${formatTime(startAt)} ${zoneName}` : formatTime(startAt);
};

export const formatVisitStart = (visit, timeFormat) =>
  `${timeFormat.formatRelativeDay(visit.startAt)} · ${formatVisitTime(visit, timeFormat)}`;

/** Formats an availability time, 'HH:mm', as "9:00 AM". */
export const formatWallClockTime = (time, language) =>
  formatInstant(`${REFERENCE_SUNDAY} ${time}`, 'LT', { timeZone: 'UTC', language }).replace(
    ' ',
    NO_BREAK_SPACE,
  );

/** For labels: Spanish weekday names are lowercase. */
export const capitalizeText = text => text.charAt(0).toUpperCase() + text.slice(1);

export const formatWeekday = (weekday, language, pattern = 'dddd') =>
  capitalizeText(formatCalendarDate(addDays(REFERENCE_SUNDAY, weekday), pattern, language));
