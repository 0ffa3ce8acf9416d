import { getDateInZone, HOUR_MS, toZonedMoment } from '../time.js';

/** The groups of PUSH_KINDS that each role receives and can mute. */
export const MUTABLE_GROUPS = {
  patient: ['messages', 'plans', 'visits', 'visitReminders', 'waiting', 'careTeam', 'support'],
  therapist: ['messages', 'alerts', 'plans', 'visits', 'visitReminders', 'waiting', 'support'],
};

/** The exercise reminder is opt-in: a null `reminderHour` turns it off. */
export const DEFAULT_SETTINGS = { mutedGroups: [], reminderHour: null };

export const setGroupEnabled = (settings, group, isEnabled) => {
  const otherGroups = settings.mutedGroups.filter(mutedGroup => mutedGroup !== group);
  return { ...settings, mutedGroups: isEnabled ? otherGroups : [...otherGroups, group] };
};

/** True for the hour from `reminderHour`. An hour that daylight saving skips moves to the next. */
export const isReminderDue = (reminderHour, timeZone, now) => {
  const wallClock = `${getDateInZone(now, timeZone)} ${String(reminderHour).padStart(2, '0')}:00`;
  const dueAt = toZonedMoment(wallClock, timeZone).valueOf();
  return now >= dueAt && now < dueAt + HOUR_MS;
};
