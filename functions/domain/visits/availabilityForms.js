import { array, number, object, string } from 'yup';
import { createMessage, dateField } from '../fields.js';
import { countDaysBetween, isValidDate } from '../time.js';
import { getWindowErrorReason, MAX_BLOCKED_DATES, MAX_WINDOWS_PER_DAY } from './availability.js';

const createFieldError = (context, path, reason, details) =>
  context.createError({ path, message: createMessage(reason, details) });

/** Validates `{ weekdays, start, end }` against the therapist's `otherWindows`. */
export const createWindowSchema = otherWindows =>
  object({
    weekdays: array(number().required()).min(1).required(),
    start: string().required(),
    end: string().required(),
  }).test('window', ({ weekdays, start, end }, context) => {
    for (const weekday of weekdays) {
      const dayWindows = otherWindows.filter(other => other.weekday === weekday);
      const reason = getWindowErrorReason({ start, end }, dayWindows);
      if (reason) return createFieldError(context, 'end', reason);
      if (dayWindows.length >= MAX_WINDOWS_PER_DAY) {
        const details = { max: MAX_WINDOWS_PER_DAY };
        return createFieldError(context, 'weekdays', 'tooManyWindows', details);
      }
    }
    return true;
  });

/** Validates `{ fromDate, toDate }`. An empty `toDate` means a single day. */
export const createBlockedRangeSchema = ({ today, blockedCount }) =>
  object({ fromDate: dateField.required(), toDate: dateField }).test('range', (range, context) => {
    const { fromDate } = range;
    const toDate = range.toDate || fromDate;
    // The fields report their own errors.
    if (!isValidDate(fromDate) || !isValidDate(toDate)) return true;
    if (fromDate < today) return createFieldError(context, 'fromDate', 'blockedDateInPast');
    if (toDate < fromDate) return createFieldError(context, 'toDate', 'blockedEndBeforeStart');
    if (blockedCount + countDaysBetween(fromDate, toDate) + 1 > MAX_BLOCKED_DATES) {
      return createFieldError(context, 'toDate', 'tooManyBlockedDates', { max: MAX_BLOCKED_DATES });
    }
    return true;
  });
