import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '../../functions/domain/time.js';
import { signNote } from '../clinic/notes.js';
import { createSections } from './noteTexts.js';

const SIGNING_DELAY_MS = 12 * MINUTE_MS;
const ADDENDUM_TEXT =
  'Called the surgeon’s office after the visit. Cleared for a stationary bike with no resistance.';

/** Signs every completed visit, except Gloria's last (a draft) and Henry's last (not started). */
export const seedNotes = async (clinic, { patients }) => {
  const completedVisits = await clinic.listRecords('appointments', { status: 'completed' });
  completedVisits.sort((first, second) => first.startAt - second.startAt);

  const seedProgram = async (patient, { therapist, templateId }) => {
    const visits = completedVisits.filter(
      visit => visit.patientId === patient.id && visit.therapistId === therapist.id,
    );
    for (const visit of visits) {
      const appointmentId = visit.id;
      const isLastVisitOf = person => patient === person && visit === visits.at(-1);
      const sections = createSections({
        templateId,
        course: patient.course,
        visitIndex: visits.indexOf(visit),
      });
      clinic.setNow(visit.endAt + SIGNING_DELAY_MS);

      if (isLastVisitOf(patients.gloria)) {
        const { subjective, objective } = sections;
        await clinic.call(therapist, 'notes.saveDraft', {
          appointmentId,
          sections: { subjective, objective },
        });
      } else if (!isLastVisitOf(patients.henry)) {
        await signNote(clinic, therapist, visit, sections);
      }

      if (isLastVisitOf(patients.ruth)) {
        clinic.setNow(visit.endAt + 4 * SIGNING_DELAY_MS);
        await clinic.call(therapist, 'notes.addAddendum', {
          appointmentId,
          clientId: randomUUID(),
          text: ADDENDUM_TEXT,
        });
      }
    }
  };

  for (const patient of Object.values(patients)) {
    for (const program of patient.programs) await seedProgram(patient, program);
  }
};
