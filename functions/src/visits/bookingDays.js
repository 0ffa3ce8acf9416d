// `bookingDays/{userId}_{date}` holds one user's reserved intervals on one date. Bookings lock
// these documents instead of a query. Dates are UTC, so a change of time zone moves nothing.
import { FieldValue } from 'firebase-admin/firestore';
import { listDates } from '../../domain/monitoring/dates.js';
import { addDays, getDateInZone } from '../../domain/time.js';
import { doIntervalsOverlap } from '../../domain/visits/intervals.js';

const RETENTION_DAYS = 7;

const getDayId = (userId, date) => `${userId}_${date}`;

const listUtcDates = ({ startAt, endAt }) =>
  listDates(getDateInZone(startAt, 'UTC'), getDateInZone(endAt - 1, 'UTC'));

const listReservations = days => {
  // A visit that crosses UTC midnight is in two documents under the same key.
  const intervals = Object.assign({}, ...days.map(day => day.intervals));
  return Object.entries(intervals).map(([visitId, interval]) => ({ visitId, ...interval }));
};

const writeReservation = (context, visit, value) => {
  for (const userId of [visit.therapistId, visit.patientId]) {
    for (const date of listUtcDates(visit)) {
      context.store.merge('bookingDays', getDayId(userId, date), {
        userId,
        date,
        intervals: { [visit.id]: value },
        deleteAt: new Date(addDays(date, RETENTION_DAYS)),
      });
    }
  }
};

export const reserveVisitTime = (context, visit) =>
  writeReservation(context, visit, { startAt: visit.startAt, endAt: visit.endAt });

export const releaseVisitTime = (context, visit) =>
  writeReservation(context, visit, FieldValue.delete());

/** The reservations of `userIds`, as `{ userId, visitId, startAt, endAt }`, in `intervals`. */
export const findOverlappingReservations = async (context, userIds, intervals) => {
  const dates = [...new Set(intervals.flatMap(listUtcDates))];
  const dayIds = userIds.flatMap(userId => dates.map(date => getDayId(userId, date)));
  const days = await context.store.getMany('bookingDays', dayIds);
  return userIds.flatMap(userId =>
    listReservations(days.filter(day => day?.userId === userId))
      .filter(reservation => intervals.some(interval => doIntervalsOverlap(reservation, interval)))
      .map(reservation => ({ ...reservation, userId })),
  );
};

export const listUpcomingReservations = async (context, userIds) => {
  const query = context.db
    .collection('bookingDays')
    .where('userId', 'in', userIds)
    .where('date', '>=', getDateInZone(context.now, 'UTC'))
    .select('intervals');
  return listReservations(await context.store.query(query));
};
