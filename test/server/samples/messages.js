import { buildMessageInput, sendMessage } from '../../../dev/clinic/messages.js';

const createThread = async ({ clinic, patient, therapist }) => {
  await sendMessage(clinic, patient, therapist);
  await sendMessage(clinic, therapist, patient);
  return { patientId: patient.id, therapistId: therapist.id };
};

export default {
  listThreads: async fixture => {
    await createThread(fixture);
    return { filter: 'all', cursor: null };
  },
  openThread: createThread,
  listOlderMessages: async fixture => ({ ...(await createThread(fixture)), beforeSequence: 2 }),
  sendMessage: async ({ patient, therapist }) => buildMessageInput(patient, therapist),
  markRead: async fixture => ({ ...(await createThread(fixture)), sequence: 2 }),
};
