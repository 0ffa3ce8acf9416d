import {
  bookVisit,
  createBookingInput,
  createWindows,
  setAvailability,
} from '../../../dev/clinic/visits.js';
import { DAY_MS, getDateInZone, HOUR_MS } from '../../../functions/domain/time.js';

// 16:00 UTC is never near a US clock change.
const getStartAt = clinic => (Math.ceil(clinic.getNow() / DAY_MS) + 2) * DAY_MS + 16 * HOUR_MS;

const openAllHours = ({ clinic, therapist }) =>
  setAvailability(clinic, therapist, createWindows('00:00', '24:00'));

const createVisitInput = async ({ clinic, therapist, patient }) => {
  const visit = await bookVisit(clinic, therapist, patient, { startAt: getStartAt(clinic) });
  return { appointmentId: visit.id };
};

export default {
  bookVisit: async ({ clinic, therapist, patient }) => {
    await openAllHours({ clinic, therapist });
    return createBookingInput(therapist, patient, { startAt: getStartAt(clinic) });
  },
  cancelVisit: createVisitInput,
  exportVisitEvent: createVisitInput,
  getBookingOptions: async ({ patient, therapist }) => ({
    patientId: patient.id,
    therapistId: therapist.id,
    discipline: 'PT',
  }),
  getRescheduleOptions: createVisitInput,
  listTherapists: async () => ({ discipline: 'PT' }),
  listVisits: async fixture => {
    await createVisitInput(fixture);
    return { period: 'upcoming' };
  },
  listVisitsOnDates: async fixture => {
    await createVisitInput(fixture);
    return { dates: [getDateInZone(getStartAt(fixture.clinic), fixture.therapist.timezone)] };
  },
  rescheduleVisit: async fixture => {
    await openAllHours(fixture);
    const startAt = getStartAt(fixture.clinic) + HOUR_MS;
    return { ...(await createVisitInput(fixture)), startAt, durationMin: 30 };
  },
};
