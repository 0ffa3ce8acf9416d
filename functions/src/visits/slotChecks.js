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

const listBusyPartyIds = async (context, visit) => {
  const partyIds = [visit.therapistId, visit.patientId];
  const interval = { startAt: visit.startAt, endAt: getEndAt(visit) };
  const reservations = await findOverlappingReservations(context, partyIds, [interval]);
  return reservations.filter(({ visitId }) => visitId !== visit.id).map(({ userId }) => userId);
};

/** Throws a Refusal unless the therapist offers the time of `visit` and both parties are free. */
export const assertSlotBookable = async (context, visit) => {
  const [[therapist, storedAvailability], busyPartyIds] = await Promise.all([
    context.store.getAll([
      ['users', visit.therapistId],
      ['availability', visit.therapistId],
    ]),
    listBusyPartyIds(context, visit),
  ]);
  const availability = parseAvailability(storedAvailability);
  if (!isBookableTherapist(therapist, visit.discipline)) throw new Refusal('therapistNotBookable');
  assertSlotOffered(visit, { availability, timeZone: therapist.timezone, now: context.now });
  if (busyPartyIds.includes(visit.therapistId)) throw new Refusal('slotTaken');
  if (busyPartyIds.includes(visit.patientId)) throw new Refusal('slotOverlapsPatientVisit');
};
