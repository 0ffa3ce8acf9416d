import { listNoteDetails, listNoteSections } from '../noteContent.js';
import {
  createConcept,
  createReference,
  createResource,
  LOINC_SYSTEM,
  toIsoString,
} from './elements.js';

const PROGRESS_NOTE_CODE = '11506-3';
const APPOINTMENT_STATUSES = {
  booked: 'booked',
  in_progress: 'arrived',
  completed: 'fulfilled',
  cancelled: 'cancelled',
  no_show: 'noshow',
};

export const buildAppointment = (visit, { t }) =>
  createResource('Appointment', visit.id, {
    status: APPOINTMENT_STATUSES[visit.status],
    serviceType: [{ text: t(`disciplines.${visit.discipline}`) }],
    start: toIsoString(visit.startAt),
    end: toIsoString(visit.endAt),
    minutesDuration: visit.durationMin,
    created: toIsoString(visit.createdAt),
    participant: [
      { actor: createReference('Patient', visit.patientId), status: 'accepted' },
      { actor: createReference('Practitioner', visit.therapistId), status: 'accepted' },
    ],
  });

const formatPlainNote = (note, format) =>
  [...listNoteDetails(note, format), ...listNoteSections(note, format)]
    .map(({ label, value, signature }) => [label, value, signature].filter(Boolean).join('\n'))
    .join('\n\n');

export const buildDocumentReference = (note, format) => {
  const title = format.t('document.note.title');
  const authorIds = new Set([note.therapistId, ...note.addenda.map(addendum => addendum.authorId)]);
  return createResource('DocumentReference', note.appointmentId, {
    status: 'current',
    docStatus: note.addenda.length > 0 ? 'amended' : 'final',
    type: createConcept(LOINC_SYSTEM, PROGRESS_NOTE_CODE, title),
    subject: createReference('Patient', note.patientId),
    date: toIsoString(note.signedAt),
    author: [...authorIds].map(id => createReference('Practitioner', id)),
    authenticator: createReference('Practitioner', note.therapistId),
    content: [
      {
        attachment: {
          contentType: 'text/plain; charset=utf-8',
          title,
          data: Buffer.from(formatPlainNote(note, format)).toString('base64'),
        },
      },
    ],
    context: { related: [createReference('Appointment', note.appointmentId)] },
  });
};
