// `bookingDays/{userId}_{date}` holds one user's reserved intervals on one date. Bookings lock
// these documents instead of a query. Dates are UTC, so a change of time zone moves nothing.
import { FieldValue } from 'firebase-admin/firestore';
import { addDays, getDateInZone } from '../../domain/time.js';
import { listDatesBetween } from '../../domain/visits/availability.js';
import { doIntervalsOverlap } from '../../domain/visits/intervals.js';

const RETENTION_DAYS = 7;

const getDayId = (userId, date) => `${userId}_${date}`;

const listUtcDates = ({ startAt, endAt }) =>
  listDatesBetween(getDateInZone(startAt, 'UTC'), getDateInZone(endAt - 1, 'UTC'));

const listReservations = days => {
  // A visit that crosses UTC midnight is in two documents under the same key.
  const intervals = Object.assign({}, ...days.map(day => day?.intervals));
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

/** The reservations of `userId`, as `{ visitId, startAt, endAt }`, that overlap `intervals`. */
export const findOverlappingReservations = async (context, userId, intervals) => {
  const dates = [...new Set(intervals.flatMap(listUtcDates))];
  const dayIds = dates.map(date => getDayId(userId, date));
  return listReservations(await context.store.getMany('bookingDays', dayIds)).filter(reservation =>
    intervals.some(interval => doIntervalsOverlap(reservation, interval)),
  );
};

export const listUpcomingReservations = async (context, userId) => {
  const query = context.db
    .collection('bookingDays')
    .where('userId', '==', userId)
    .where('date', '>=', getDateInZone(context.now, 'UTC'));
  return listReservations(await context.store.query(query));
};
