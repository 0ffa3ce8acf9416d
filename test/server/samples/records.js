import { createCompletedVisit } from '../../../dev/clinic/calls.js';
import { signNote } from '../../../dev/clinic/notes.js';
import { prescribePlan } from '../../../dev/clinic/plans.js';

export default {
  exportNote: async ({ clinic, therapist, patient }) => {
    const visit = await createCompletedVisit(clinic, therapist, patient);
    await signNote(clinic, therapist, visit);
    return { appointmentId: visit.id };
  },
  exportProgram: async ({ clinic, therapist, patient }) => {
    await prescribePlan(clinic, therapist, patient, { items: [{ exerciseId: 'heel-slides' }] });
    return { patientId: patient.id };
  },
  exportRecord: async () => ({}),
  exportReport: async ({ patient }) => ({ patientId: patient.id, language: 'en', range: 'all' }),
};
