import { randomUUID } from 'node:crypto';
import { createCompletedVisit } from '../../../dev/clinic/calls.js';
import { signNote } from '../../../dev/clinic/notes.js';
import { createTestClinic } from '../../support/testClinic.js';

/** A clinic on Monday 2027-02-01, 10:00 in New York, with one assigned patient. */
export const createCarePair = async patientProfile => {
  const clinic = createTestClinic();
  clinic.setNow('2027-02-01T15:00:00Z');
  const [therapist, patient] = await Promise.all([
    clinic.addTherapist({ name: 'Dana Whitfield' }),
    clinic.addPatient({ name: 'José Muñoz', dob: '1960-03-15', ...patientProfile }),
  ]);
  await clinic.assign(therapist, patient);
  return { clinic, therapist, patient };
};

/** Returns the appointment id. */
export const addSignedNote = async (
  { clinic, therapist, patient },
  { sections, addenda = [] } = {},
) => {
  const visit = await createCompletedVisit(clinic, therapist, patient);
  await signNote(clinic, therapist, visit, sections);
  for (const text of addenda) {
    await clinic.call(therapist, 'notes.addAddendum', {
      appointmentId: visit.id,
      clientId: randomUUID(),
      text,
    });
  }
  return visit.id;
};
