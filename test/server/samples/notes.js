import { randomUUID } from 'node:crypto';
import { createCompletedVisit } from '../../../dev/clinic/calls.js';
import { SAMPLE_SECTIONS, signNote } from '../../../dev/clinic/notes.js';

const createUnsignedSample =
  input =>
  async ({ clinic, therapist, patient }) => {
    const visit = await createCompletedVisit(clinic, therapist, patient);
    return { appointmentId: visit.id, ...input };
  };

const createSignedSample =
  input =>
  async ({ clinic, therapist, patient }) => {
    const visit = await createCompletedVisit(clinic, therapist, patient);
    await signNote(clinic, therapist, visit);
    return { appointmentId: visit.id, ...input };
  };

export default {
  addAddendum: createSignedSample({ clientId: randomUUID(), text: 'Left knee, not right.' }),
  deleteDraft: createUnsignedSample(),
  getNote: createSignedSample(),
  getPreviousPlan: createUnsignedSample(),
  getProgressSummary: createUnsignedSample(),
  listNotes: async ({ patient }) => ({ patientId: patient.id }),
  listUnsignedNotes: async () => ({}),
  saveDraft: createUnsignedSample({ sections: SAMPLE_SECTIONS }),
  signNote: createUnsignedSample({ sections: SAMPLE_SECTIONS }),
};
