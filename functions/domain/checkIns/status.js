import { SECOND_MS } from '../time.js';
import { getHigherRisk } from './risk.js';

export const MODEL_TIMEOUT_MS = 30 * SECOND_MS;

/** How long a check-in may stay `pending`: the model timeout, plus time to store the result. */
export const PENDING_TIMEOUT_MS = MODEL_TIMEOUT_MS + 15 * SECOND_MS;

const isOverdue = (checkIn, now) => checkIn.status === 'pending' && now >= checkIn.deadlineAt;

export const failCheckIn = (checkIn, failureReason) => ({
  ...checkIn,
  status: 'failed',
  failureReason,
  deadlineAt: null,
});

/** Reads apply this too, so an overdue check-in offers Retry before the sweep reaches it. */
export const applyDeadline = (checkIn, now) =>
  isOverdue(checkIn, now) ? failCheckIn(checkIn, 'timeout') : checkIn;

/** False once the check-in is done, and while another attempt is running. */
export const canStartAttempt = (checkIn, now) =>
  checkIn.attemptCount === 0 || applyDeadline(checkIn, now).status === 'failed';

export const startAttempt = (checkIn, now) => ({
  ...checkIn,
  status: 'pending',
  failureReason: null,
  attemptCount: checkIn.attemptCount + 1,
  deadlineAt: now + PENDING_TIMEOUT_MS,
});

/** False for a late reply: its attempt is overdue, has failed, or was followed by another. */
export const isCurrentAttempt = (checkIn, attemptCount, now) =>
  applyDeadline(checkIn, now).status === 'pending' && checkIn.attemptCount === attemptCount;

/** Clears any review, since the reviewer has not seen `reply`. */
export const completeCheckIn = (checkIn, reply) => ({
  ...checkIn,
  status: 'done',
  summary: reply.summary,
  focusAreas: reply.focusAreas,
  risk: getHigherRisk(checkIn.minimumRisk, reply.risk),
  deadlineAt: null,
  reviewedAt: null,
  reviewedBy: null,
});
