import { createBookingInput, createWindows, setAvailability } from '../../../dev/clinic/visits.js';
import { createTestClinic } from '../../support/testClinic.js';

export const MONDAY_NINE = '2027-04-05T13:00Z';

/** Thursday 2027-04-01: an unassigned patient, and a therapist who works 09:00 to 17:00 daily. */
export const createVisitFixture = async () => {
  const clinic = createTestClinic();
  clinic.setNow('2027-04-01T12:00Z');

  const addAvailableTherapist = async profile => {
    const user = await clinic.addTherapist(profile);
    await setAvailability(clinic, user, createWindows('09:00', '17:00'));
    return user;
  };
  const [patient, therapist] = await Promise.all([clinic.addPatient(), addAvailableTherapist()]);

  /** Calls `visits.bookVisit`, by default as `patient` with `therapist`. */
  const requestVisit = (startText, options = {}) => {
    const { forPatient = patient, withTherapist = therapist, caller, ...fields } = options;
    const slot = { startAt: Date.parse(startText), ...fields };
    const input = createBookingInput(withTherapist, forPatient, slot);
    return clinic.call(caller ?? forPatient, 'visits.bookVisit', input);
  };

  const getStoredVisit = visit => clinic.getRecord('appointments', visit.id);

  const listPushRecipients = async kind =>
    (await clinic.listRecords('outbox', { kind })).map(push => push.userId).sort();

  return {
    clinic,
    patient,
    therapist,
    addAvailableTherapist,
    requestVisit,
    getStoredVisit,
    listPushRecipients,
  };
};
