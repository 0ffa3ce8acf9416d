import { visitReferenceSchema } from '../../domain/calls/schema.js';
import { assertParty, getCallRecord, VISIT_SCOPE } from './callRecord.js';

/** What the call screen shows about the other party. */
export const getCallDetails = {
  roles: ['patient', 'therapist'],
  scope: VISIT_SCOPE,
  audit: { verb: 'read', recordType: 'room' },
  schema: visitReferenceSchema,
  run: async context => {
    assertParty(context);
    const { record: visit, actor, patient, store } = context;
    if (actor.role === 'patient') {
      const therapist = await store.get('users', visit.therapistId);
      return { peerName: therapist.name };
    }
    const { location } = await getCallRecord(context, visit);
    return { peerName: patient.name, patientId: patient.id, patientPhone: patient.phone, location };
  },
};
