import { getPresence } from '../calls/presence.js';
import { DAY_MS } from '../time.js';
import { isVisitOpen, isVisitOverdue } from './states.js';

/** True when less than 24 hours remain, so that only the therapist can change the visit. */
export const isInsideNoticePeriod = (startAt, now) => startAt - now < DAY_MS;

/** Returns the reason why a user with `role` cannot cancel `visit`, or null if they can. */
export const getCancelRefusalReason = (visit, role, now) => {
  if (!isVisitOpen(visit) || isVisitOverdue(visit, now)) return 'visitClosed';
  if (role === 'patient' && isInsideNoticePeriod(visit.startAt, now)) return 'visitTooSoonToChange';
  // A call that took place needs a note. A patient held for licensure has joined but not connected.
  return getPresence(visit).startedAt ? 'visitStarted' : null;
};

/** Returns the reason why a user with `role` cannot reschedule `visit`, or null if they can. */
export const getRescheduleRefusalReason = (visit, role, now) =>
  getCancelRefusalReason(visit, role, now) ?? (visit.status === 'booked' ? null : 'visitStarted');
