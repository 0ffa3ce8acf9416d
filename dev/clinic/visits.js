import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '../../functions/domain/time.js';
import { WEEKDAYS } from '../../functions/domain/visits/availability.js';
import { getEndAt } from '../../functions/domain/visits/slots.js';
import { closeVisit } from '../../functions/src/visits/cancellation.js';
import { addToCareTeam } from '../../functions/src/visits/careTeam.js';
import { createVisit } from '../../functions/src/visits/createVisit.js';
import { buildVisitsQuery } from '../../functions/src/visits/queries.js';
import { applyVisitEvent } from '../../functions/src/visits/transitions.js';

const DEFAULT_DURATION_MIN = 45;

export const createWindows = (start, end, weekdays = WEEKDAYS) =>
  weekdays.map(weekday => ({ weekday, start, end }));

export const setAvailability = (clinic, therapist, windows, blockedDates = []) =>
  clinic.db.collection('availability').doc(therapist.id).set({ windows, blockedDates });

/** The input of `visits.bookVisit`. `slot` has `startAt` and may override any other field. */
export const createBookingInput = (therapist, patient, slot) => ({
  clientId: randomUUID(),
  patientId: patient.id,
  therapistId: therapist.id,
  discipline: therapist.disciplines[0],
  durationMin: DEFAULT_DURATION_MIN,
  ...slot,
});

/** Creates a visit at any instant, without the availability and overlap checks. */
export const bookVisit = (clinic, therapist, patient, slot) =>
  clinic.runTransaction(async context => {
    const { clientId, ...booking } = createBookingInput(therapist, patient, slot);
    await addToCareTeam(context, await context.store.get('users', patient.id), therapist.id);
    return createVisit(context, clientId, booking);
  });

/** Creates a visit that starts this minute, after closing the patient's visits that conflict. */
export const bookVisitNow = async (clinic, therapist, patient) => {
  const startAt = Math.floor(clinic.getNow() / MINUTE_MS) * MINUTE_MS;
  const endAt = getEndAt({ startAt, durationMin: DEFAULT_DURATION_MIN });
  await clinic.runTransaction(async context => {
    const visits = await context.store.query(buildVisitsQuery(context, { patientId: patient.id }));
    visits.filter(visit => visit.startAt < endAt).forEach(visit => closeVisit(context, visit));
  });
  return bookVisit(clinic, therapist, patient, { startAt });
};

/** Applies `events` to each of `visits`: joins at its start, and any other event at its end. */
export const applyVisitEvents = (clinic, visits, events) =>
  clinic.runTransaction(context => {
    const applyEvent = (visit, event) => {
      const now = event.endsWith('Joined') ? visit.startAt : visit.endAt;
      return applyVisitEvent({ ...context, now }, visit, event);
    };
    return visits.map(visit => events.reduce(applyEvent, visit));
  });

export const completeVisits = (clinic, visits) =>
  applyVisitEvents(clinic, visits, ['patientJoined', 'therapistJoined', 'ended']);
