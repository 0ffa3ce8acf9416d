import { randomUUID } from 'node:crypto';
import { getNextReminderAt } from '../../domain/visits/reminders.js';
import { getEndAt } from '../../domain/visits/slots.js';
import { reserveVisitTime } from './bookingDays.js';

/** The appointment fields that follow from a slot. */
export const getTimingFields = ({ startAt, durationMin }, now) => ({
  startAt,
  durationMin,
  endAt: getEndAt({ startAt, durationMin }),
  nextReminderAt: getNextReminderAt(startAt, now),
});

/** Writes a booked appointment and reserves its time. The caller has checked the slot. */
export const createVisit = (context, id, booking) => {
  const fields = {
    patientId: booking.patientId,
    therapistId: booking.therapistId,
    discipline: booking.discipline,
    ...getTimingFields(booking, context.now),
    status: 'booked',
    roomId: randomUUID(),
    cancelledBy: null,
    patientJoinedAt: null,
    therapistJoinedAt: null,
    endedAt: null,
    rescheduleCount: 0,
    createdAt: context.now,
  };
  const visit = { id, ...fields };
  context.store.create('appointments', id, fields);
  reserveVisitTime(context, visit);
  return visit;
};
