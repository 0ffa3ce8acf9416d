import { MINUTE_MS } from '../time.js';
import { isVisitOpen, isVisitOverdue } from './states.js';

export const JOIN_LEAD_MINUTES = 10;

const getJoinOpensAt = visit => visit.startAt - JOIN_LEAD_MINUTES * MINUTE_MS;

/**
 * Returns 'early', 'open' or 'closed'. An overdue visit is closed even before the sweep has
 * recorded its final status.
 */
export const getJoinState = (visit, now) => {
  if (!isVisitOpen(visit) || isVisitOverdue(visit, now)) return 'closed';
  return now < getJoinOpensAt(visit) ? 'early' : 'open';
};

/**
 * Picks the visit to show as next from `visits`, sorted by start. A visit that has run past its
 * end yields to the following one as soon as that one can be joined.
 */
export const selectNextVisit = (visits, now) =>
  visits.find(visit => getJoinState(visit, now) === 'open' && now < visit.endAt) ??
  visits.find(visit => getJoinState(visit, now) !== 'closed') ??
  null;
