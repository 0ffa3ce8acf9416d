import { getParties } from '../../../functions/domain/messages/thread.js';
import { getUnreadCount } from '../../../functions/src/messages/unread.js';
import { removeFromCareTeam } from '../../../functions/src/visits/careTeam.js';
import { createTestClinic } from '../../support/testClinic.js';

export const createThreadFixture = async () => {
  const clinic = createTestClinic();
  const therapist = await clinic.addTherapist();
  const addAssignedPatient = async profile => {
    const patient = await clinic.addPatient(profile);
    await clinic.assign(therapist, patient);
    return patient;
  };
  const patient = await addAssignedPatient();
  return {
    clinic,
    patient,
    therapist,
    parties: getParties(patient, therapist.id),
    addAssignedPatient,
    countUnread: user => clinic.runTransaction(context => getUnreadCount(context, user.id)),
    removeTherapist: (patientId = patient.id) =>
      clinic.runTransaction(async context =>
        removeFromCareTeam(context, await context.store.get('users', patientId), therapist.id),
      ),
  };
};
