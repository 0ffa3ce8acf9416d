import { DAY_MS, HOUR_MS } from '../time.js';

// Longest lead first.
const REMINDERS = [
  { kind: 'visitTomorrow', leadMs: DAY_MS },
  { kind: 'visitSoon', leadMs: HOUR_MS },
];

// After an outage, a reminder that is older than this would state the wrong day or hour.
const MAX_REMINDER_DELAY_MS = HOUR_MS;

/** The instant of the first reminder after `now`, or null if none is left. */
export const getNextReminderAt = (startAt, now) =>
  REMINDERS.map(({ leadMs }) => startAt - leadMs).find(remindAt => remindAt > now) ?? null;

/** The push kind of the reminder that is due at `now`, or null. */
export const getDueReminderKind = (startAt, now) => {
  const reminder = REMINDERS.find(({ leadMs }) => {
    const delayMs = now - (startAt - leadMs);
    return delayMs >= 0 && delayMs < MAX_REMINDER_DELAY_MS;
  });
  return reminder?.kind ?? null;
};
