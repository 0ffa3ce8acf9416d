import { visitIdSchema } from '../../domain/visits/schema.js';
import { assertActorIsParty, VISIT_SCOPE } from '../visits/parties.js';
import { getCallRecord } from './callRecord.js';

/** What the call screen shows about the other party. */
export const getCallDetails = {
  roles: ['patient', 'therapist'],
  scope: VISIT_SCOPE,
  audit: { verb: 'read', recordType: 'room' },
  schema: visitIdSchema,
  run: async context => {
    assertActorIsParty(context, context.record);
    const { record: visit, actor, patient, store } = context;
    if (actor.role === 'patient') {
      const therapist = await store.get('users', visit.therapistId);
      return { peerName: therapist.name };
    }
    const { location } = await getCallRecord(context, visit);
    return { peerName: patient.name, patientId: patient.id, patientPhone: patient.phone, location };
  },
};
