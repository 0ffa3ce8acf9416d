import { SECOND_MS } from '../time.js';

export const MODEL_TIMEOUT_MS = 30 * SECOND_MS;

/** How long a check-in may stay `pending`: the model timeout, plus time to store the result. */
export const PENDING_TIMEOUT_MS = MODEL_TIMEOUT_MS + 15 * SECOND_MS;

export const isOverdue = (checkIn, now) =>
  checkIn.status === 'pending' && now >= checkIn.deadlineAt;

export const failCheckIn = (checkIn, failureReason) => ({
  ...checkIn,
  status: 'failed',
  failureReason,
  deadlineAt: null,
});

/** Reads apply this too, so an overdue check-in offers Retry before the sweep reaches it. */
export const applyDeadline = (checkIn, now) =>
  isOverdue(checkIn, now) ? failCheckIn(checkIn, 'timeout') : checkIn;
