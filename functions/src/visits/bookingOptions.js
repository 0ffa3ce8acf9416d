// Both actions return `{ discipline, therapist, patient, freeIntervals }`. The client
// derives the starts for each duration from `freeIntervals` without another call.
import { bookingOptionsSchema, visitIdSchema } from '../../domain/visits/schema.js';
import { listFreeIntervals } from '../../domain/visits/slots.js';
import { listUpcomingReservations } from './bookingDays.js';
import { assertActorIsParty, VISIT_SCOPE } from './parties.js';
import { assertActorCanReschedule } from './rescheduleVisit.js';
import { assertPatientBookable, getAvailability } from './slotChecks.js';
import {
  buildBookableTherapistsQuery,
  isBookableTherapist,
  toTherapistView,
} from './therapists.js';
import { toVisitView } from './visitView.js';

const SUGGESTION_COUNT = 3;

/** The time that the therapist and the patient both have free, counting `ignoredVisitId` as free. */
const getFreeIntervals = async (context, therapistId, ignoredVisitId) => {
  if (!therapistId) return [];
  const [therapist, availability, reservations] = await Promise.all([
    context.store.get('users', therapistId),
    getAvailability(context, therapistId),
    listUpcomingReservations(context, [therapistId, context.patient.id]),
  ]);
  if (!therapist) return [];
  return listFreeIntervals({
    availability,
    timeZone: therapist.timezone,
    busyIntervals: reservations.filter(({ visitId }) => visitId !== ignoredVisitId),
    now: context.now,
  });
};

/** The care team, then `requestedId`. A therapist books only their own time. */
const listPreferredTherapists = async ({ actor, patient, store }, discipline, requestedId) => {
  const preferredIds = [...new Set([...patient.therapistIds, requestedId])].filter(Boolean);
  const users = actor.role === 'therapist' ? [actor] : await store.getMany('users', preferredIds);
  return users.filter(user => isBookableTherapist(user, discipline));
};

const listFirstTherapistsByName = (context, discipline) => {
  if (context.actor.role === 'therapist') return [];
  const query = buildBookableTherapistsQuery(context, discipline).orderBy('searchName');
  return context.store.query(query.limit(SUGGESTION_COUNT + 1));
};

const toPatientView = ({ id, name, timezone }) => ({ id, name, timezone });

const getDefaultDiscipline = ({ actor, patient }) =>
  actor.disciplines.find(discipline => patient.disciplines.includes(discipline)) ??
  actor.disciplines[0];

export const getBookingOptions = {
  roles: ['patient', 'therapist'],
  scope: 'input',
  audit: { verb: 'read', recordType: 'availability' },
  schema: bookingOptionsSchema,
  run: async (context, input) => {
    const { actor, patient } = context;
    assertPatientBookable(patient);
    const discipline = input.discipline ?? getDefaultDiscipline(context);
    // Nearly always the one selected, so their free time loads without waiting for the candidates.
    const expectedId =
      actor.role === 'therapist' ? actor.id : (input.therapistId ?? patient.primaryTherapistId);
    const [preferred, others, expectedIntervals] = await Promise.all([
      listPreferredTherapists(context, discipline, input.therapistId),
      listFirstTherapistsByName(context, discipline),
      getFreeIntervals(context, expectedId),
    ]);
    const isPreferred = ({ id }) => preferred.some(user => user.id === id);
    const candidates = [...preferred, ...others.filter(user => !isPreferred(user))];
    const therapist = candidates.find(({ id }) => id === expectedId) ?? candidates[0];
    const suggestions = candidates.filter(
      (candidate, index) => index < SUGGESTION_COUNT || candidate === therapist,
    );
    return {
      discipline,
      therapists: suggestions.map(suggestion => toTherapistView(suggestion, patient)),
      hasMoreTherapists: candidates.length > SUGGESTION_COUNT,
      therapist: therapist ? toTherapistView(therapist, patient) : null,
      patient: toPatientView(patient),
      freeIntervals:
        therapist?.id === expectedId
          ? expectedIntervals
          : await getFreeIntervals(context, therapist?.id),
    };
  },
};

export const getRescheduleOptions = {
  roles: ['patient', 'therapist'],
  scope: VISIT_SCOPE,
  audit: { verb: 'read', recordType: 'appointment' },
  schema: visitIdSchema,
  run: async context => {
    const { actor, patient, record: visit } = context;
    assertActorIsParty(context, visit);
    assertActorCanReschedule(context, visit);
    const therapist = await context.store.get('users', visit.therapistId);
    return {
      visit: toVisitView(visit, actor, actor.role === 'patient' ? therapist : patient),
      discipline: visit.discipline,
      therapist: toTherapistView(therapist, patient),
      patient: toPatientView(patient),
      freeIntervals: await getFreeIntervals(context, therapist.id, visit.id),
    };
  },
};
