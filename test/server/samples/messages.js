import { buildMessageInput, sendMessage } from '../../../dev/clinic/messages.js';

const createThread = async ({ clinic, patient, therapist }) => {
  await sendMessage(clinic, patient, therapist);
  await sendMessage(clinic, therapist, patient);
  return { patientId: patient.id, therapistId: therapist.id };
};

export default {
  listThreads: async world => {
    await createThread(world);
    return { filter: 'all', cursor: null };
  },
  openThread: createThread,
  listOlderMessages: async world => ({ ...(await createThread(world)), beforeSequence: 2 }),
  sendMessage: async ({ patient, therapist }) => buildMessageInput(patient, therapist),
  markRead: async world => ({ ...(await createThread(world)), sequence: 2 }),
};
