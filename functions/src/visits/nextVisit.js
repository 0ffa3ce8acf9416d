import { selectNextVisit } from '../../domain/visits/joinWindow.js';
import { MAX_OPEN_DURATION_MS } from '../../domain/visits/states.js';
import { getOtherPartyId } from './parties.js';
import { buildVisitsQuery, getPartyFilter } from './queries.js';
import { toVisitView } from './visitView.js';

// Four 30-minute visits fit in MAX_OPEN_DURATION_MS, so the fifth candidate is a future one.
const CANDIDATE_COUNT = 5;

/** The visit that `user` can join now or has next, as toVisitView returns it, or null. */
export const getNextVisit = async (context, user) => {
  const query = buildVisitsQuery(context, getPartyFilter(user))
    .where('startAt', '>', context.now - MAX_OPEN_DURATION_MS)
    .orderBy('startAt')
    .limit(CANDIDATE_COUNT);
  const visit = selectNextVisit(await context.store.query(query), context.now);
  if (!visit) return null;
  return toVisitView(visit, user, await context.store.get('users', getOtherPartyId(visit, user)));
};
