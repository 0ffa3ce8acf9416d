import { Refusal } from '../../domain/Refusal.js';
import { parseAvailability } from '../../domain/visits/availability.js';
import { assertSlotOffered, getEndAt } from '../../domain/visits/slots.js';
import { findOverlappingReservations } from './bookingDays.js';
import { isBookableTherapist } from './therapists.js';

export const getAvailability = async (context, therapistId) =>
  parseAvailability(await context.store.get('availability', therapistId));

export const assertPatientBookable = patient => {
  if (patient.status !== 'active') throw new Refusal('patientNotBookable');
  if (!patient.consentTelehealth) throw new Refusal('bookingNeedsConsent');
};

const hasConflict = async (context, userId, visit) => {
  const interval = { startAt: visit.startAt, endAt: getEndAt(visit) };
  const reservations = await findOverlappingReservations(context, userId, [interval]);
  return reservations.some(({ visitId }) => visitId !== visit.id);
};

/** Throws a Refusal unless the therapist offers the time of `visit` and both parties are free. */
export const assertSlotBookable = async (context, visit) => {
  const [therapist, availability, isTherapistBusy, isPatientBusy] = await Promise.all([
    context.store.get('users', visit.therapistId),
    getAvailability(context, visit.therapistId),
    hasConflict(context, visit.therapistId, visit),
    hasConflict(context, visit.patientId, visit),
  ]);
  if (!isBookableTherapist(therapist, visit.discipline)) throw new Refusal('therapistNotBookable');
  assertSlotOffered(visit, { availability, timeZone: therapist.timezone, now: context.now });
  if (isTherapistBusy) throw new Refusal('slotTaken');
  if (isPatientBusy) throw new Refusal('slotOverlapsPatientVisit');
};
