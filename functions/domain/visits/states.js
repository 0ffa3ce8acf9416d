import { Refusal } from '../Refusal.js';
import { HOUR_MS, MINUTE_MS } from '../time.js';
import { VISIT_DURATIONS } from './slots.js';

const NO_SHOW_DELAY_MS = 15 * MINUTE_MS;
const AUTO_COMPLETE_DELAY_MS = HOUR_MS;

// status → event → next status. A status with no row is final.
const TRANSITIONS = {
  booked: {
    patientJoined: 'in_progress',
    therapistJoined: 'in_progress',
    rescheduled: 'booked',
    cancelled: 'cancelled',
    patientAbsent: 'no_show',
  },
  in_progress: {
    patientJoined: 'in_progress',
    therapistJoined: 'in_progress',
    ended: 'completed',
    cancelled: 'cancelled',
    patientAbsent: 'no_show',
    therapistAbsent: 'cancelled',
    timedOut: 'completed',
  },
};

// event → the fields that it records besides the status.
const EVENT_FIELDS = {
  patientJoined: (visit, { now }) => ({ patientJoinedAt: visit.patientJoinedAt ?? now }),
  therapistJoined: (visit, { now }) => ({ therapistJoinedAt: visit.therapistJoinedAt ?? now }),
  rescheduled: visit => ({ rescheduleCount: visit.rescheduleCount + 1 }),
  ended: (visit, { now }) => ({ endedAt: now, isNoteDue: true }),
  cancelled: (visit, { actorId }) => ({ cancelledBy: actorId }),
  patientAbsent: () => ({}),
  therapistAbsent: visit => ({ cancelledBy: visit.therapistId }),
  // The actual end is unknown, so the scheduled end is recorded.
  timedOut: visit => ({ endedAt: visit.endAt, isNoteDue: true }),
};

export const OPEN_STATUSES = Object.keys(TRANSITIONS);

export const FINAL_STATUSES = ['completed', 'cancelled', 'no_show'];

/** No visit can be joined later than this after its start. */
export const MAX_OPEN_DURATION_MS =
  Math.max(...VISIT_DURATIONS) * MINUTE_MS + AUTO_COMPLETE_DELAY_MS;

export const isVisitOpen = visit => OPEN_STATUSES.includes(visit.status);

export const haveBothJoined = visit => Boolean(visit.patientJoinedAt && visit.therapistJoinedAt);

/** Returns the fields that `event` changes. Throws a Refusal if the status does not allow it. */
export const getVisitChanges = (visit, event, { now, actorId }) => {
  if (!isVisitOpen(visit)) throw new Refusal('visitClosed');
  const status = TRANSITIONS[visit.status][event];
  if (!status) throw new Refusal(visit.status === 'booked' ? 'visitNotStarted' : 'visitStarted');
  return { status, ...EVENT_FIELDS[event](visit, { now, actorId }) };
};

/** The event that closes an open visit if nobody acts, and the instant from which it applies. */
export const getVisitDeadline = visit => {
  if (!visit.patientJoinedAt) {
    return { event: 'patientAbsent', dueAt: visit.startAt + NO_SHOW_DELAY_MS };
  }
  if (!visit.therapistJoinedAt) return { event: 'therapistAbsent', dueAt: visit.endAt };
  return { event: 'timedOut', dueAt: visit.endAt + AUTO_COMPLETE_DELAY_MS };
};

export const isVisitOverdue = (visit, now) =>
  isVisitOpen(visit) && now >= getVisitDeadline(visit).dueAt;
