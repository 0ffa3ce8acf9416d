import { getVisitDeadline, haveBothJoined, isVisitOverdue } from '../../domain/visits/states.js';
import { notifyParties } from './parties.js';
import { buildVisitsQuery } from './queries.js';
import { applyVisitEvent } from './transitions.js';

const getClosingEvent = (visit, now) => {
  if (isVisitOverdue(visit, now)) return getVisitDeadline(visit).event;
  return haveBothJoined(visit) ? 'ended' : 'cancelled';
};

export const closeVisit = (context, visit) =>
  applyVisitEvent(context, visit, getClosingEvent(visit, context.now));

/**
 * Cancels the open visits of `parties`: `{ patientId }`, `{ therapistId }` or both. A visit that
 * is under way is ended instead, so that no room outlives the access to it.
 * Returns every visit that it closed.
 */
export const cancelFutureVisits = async (context, parties) => {
  const openVisits = await context.store.query(buildVisitsQuery(context, parties));
  const closedVisits = openVisits.map(visit => closeVisit(context, visit));
  const cancelledVisits = closedVisits.filter(visit => visit.status === 'cancelled');
  await notifyParties(context, cancelledVisits, 'visitCancelled');
  return closedVisits;
};
