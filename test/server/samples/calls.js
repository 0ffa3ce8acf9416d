import { randomUUID } from 'node:crypto';
import { joinCall, startVisit } from '../../../dev/clinic/calls.js';
import { bookVisitNow } from '../../../dev/clinic/visits.js';

const createSample =
  input =>
  async ({ clinic, therapist, patient }) => {
    const visit = await startVisit(clinic, therapist, patient);
    return { appointmentId: visit.id, ...input };
  };

export default {
  confirmLicensure: async ({ clinic, therapist, patient }) => {
    const visit = await bookVisitNow(clinic, therapist, patient);
    await joinCall(clinic, patient, visit, { region: 'OH' });
    return { appointmentId: visit.id, region: 'OH' };
  },
  endVisit: createSample(),
  getCallDetails: createSample(),
  joinRoom: createSample({ sessionId: randomUUID(), hasVideo: true }),
  leaveRoom: createSample({ sessionId: randomUUID() }),
  reportConnection: createSample({ sessionId: randomUUID() }),
  reportPosition: createSample({ latitude: 42.65, longitude: -73.75, accuracy: 20 }),
  reportRegion: createSample({ region: 'NY' }),
};
