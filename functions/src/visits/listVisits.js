import { addDays, getStartOfDate } from '../../domain/time.js';
import { visitDatesSchema, visitListSchema } from '../../domain/visits/schema.js';
import { FINAL_STATUSES, isVisitOpen, OPEN_STATUSES } from '../../domain/visits/states.js';
import { queryPage } from '../core/paging.js';
import { getUsersById } from '../core/users.js';
import { findOverlappingReservations } from './bookingDays.js';
import { getOtherPartyId } from './parties.js';
import { buildVisitsQuery, getPartyFilter } from './queries.js';
import { toVisitView } from './visitView.js';

const PAGE_SIZE = 8;

const PERIODS = {
  upcoming: { statuses: OPEN_STATUSES, direction: 'asc' },
  past: { statuses: FINAL_STATUSES, direction: 'desc' },
};

/** Adds names, and drops the visits of patients who are no longer assigned. */
const toListItems = async (context, visits) => {
  const { actor } = context;
  const otherPartyIds = visits.map(visit => getOtherPartyId(visit, actor));
  const usersById = await getUsersById(context, otherPartyIds);
  const visibleVisits = visits.filter(
    visit => actor.role === 'patient' || usersById[visit.patientId].therapistIds.includes(actor.id),
  );
  if (actor.role === 'therapist') {
    context.audit.patientIds = [...new Set(visibleVisits.map(visit => visit.patientId))];
  }
  return visibleVisits.map(visit =>
    toVisitView(visit, actor, usersById[getOtherPartyId(visit, actor)]),
  );
};

export const listVisits = {
  roles: ['patient', 'therapist'],
  scope: 'self',
  audit: { verb: 'read', recordType: 'appointment' },
  schema: visitListSchema,
  run: async (context, { period, cursor }) => {
    const { statuses, direction } = PERIODS[period];
    const query = buildVisitsQuery(context, getPartyFilter(context.actor), statuses);
    const paging = { orderBy: 'startAt', direction, pageSize: PAGE_SIZE };
    let items;
    let nextCursor = cursor;
    // A page that toListItems empties would look like the end of the list.
    do {
      const page = await queryPage(context, query, { ...paging, cursor: nextCursor });
      items = await toListItems(context, page.items);
      nextCursor = page.nextCursor;
    } while (items.length === 0 && nextCursor);
    return { items, nextCursor };
  },
};

/** The therapist's open visits on `dates` of their own time zone, sorted by start. */
export const listVisitsOnDates = {
  roles: ['therapist'],
  scope: 'none',
  audit: { verb: 'read', recordType: 'appointment' },
  schema: visitDatesSchema,
  run: async (context, { dates }) => {
    const { id, timezone } = context.actor;
    const intervals = dates.map(date => ({
      startAt: getStartOfDate(date, timezone),
      endAt: getStartOfDate(addDays(date, 1), timezone),
    }));
    const reservations = await findOverlappingReservations(context, [id], intervals);
    const visitIds = reservations
      .sort((first, second) => first.startAt - second.startAt)
      .map(({ visitId }) => visitId);
    const visits = await context.store.getMany('appointments', visitIds);
    return { items: await toListItems(context, visits.filter(isVisitOpen)) };
  },
};
