import { countYearsBetween, isValidDate } from '../time.js';

const ADULT_AGE = 18;

export const EARLIEST_BIRTH_DATE = '1900-01-01';

export const isMinor = (dob, today) =>
  isValidDate(dob) && dob <= today && countYearsBetween(dob, today) < ADULT_AGE;

/** The rules that depend on `today`. Returns `{ field, reason }` for the first one broken. */
export const findAgeProblem = ({ dob, guardianName }, today) => {
  if (!isValidDate(dob)) return null;
  if (dob > today) return { field: 'dob', reason: 'birthDateInFuture' };
  if (dob < EARLIEST_BIRTH_DATE) return { field: 'dob', reason: 'birthDateTooEarly' };
  if (isMinor(dob, today) && !guardianName) {
    return { field: 'guardianName', reason: 'guardianRequired' };
  }
  return null;
};
