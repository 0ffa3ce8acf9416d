import { Refusal } from '../../domain/Refusal.js';
import { buildNoteHeader } from '../../domain/notes/header.js';
import { EMPTY_SECTIONS } from '../../domain/notes/sections.js';
import { getOutcomeSeries } from '../assessments/outcomeSeries.js';
import { getCallRecord } from '../calls/callRecord.js';
import { assertActorIsParty } from '../visits/parties.js';

export const getAddendaPath = appointmentId => `notes/${appointmentId}/addenda`;

export const createEmptyDraft = visit => ({
  appointmentId: visit.id,
  patientId: visit.patientId,
  therapistId: visit.therapistId,
  visitStartAt: visit.startAt,
  ...EMPTY_SECTIONS,
  status: 'draft',
  signedAt: null,
  addendumCount: 0,
});

/** The caller's draft of the visit's note, or null if there is none. */
export const getOwnDraft = async context => {
  assertActorIsParty(context, context.record);
  const note = await context.store.get('notes', context.record.id);
  if (note?.status === 'signed') throw new Refusal('noteSigned');
  return note;
};

/** The header as it would be stored if the caller signed now. */
export const loadCurrentHeader = async context => {
  const { record: visit, patient, actor } = context;
  const [call, outcomeSeries] = await Promise.all([
    getCallRecord(context, visit),
    getOutcomeSeries(context, patient.id),
  ]);
  return buildNoteHeader({ visit, call, patient, therapist: actor, outcomeSeries });
};
