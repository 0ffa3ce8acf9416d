import { DAY_MS } from '../time.js';

export const MAX_PAIN = 10;
export const MAX_DIFFICULTY = 5;
export const HIGH_PAIN_THRESHOLD = 7;

export const isHighPain = pain => pain >= HIGH_PAIN_THRESHOLD;

export const canDeleteLog = (log, now) => now - log.receivedAt <= DAY_MS;

/** Chronological order. The id breaks ties, as it does in a Firestore query. */
export const compareLogs = (first, second) =>
  first.loggedAt - second.loggedAt || (first.id < second.id ? -1 : 1);
