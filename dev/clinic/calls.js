import { randomUUID } from 'node:crypto';
import { bookVisitNow } from './visits.js';

/** Joins as `user`. A patient first reports `region`. */
export const joinCall = async (clinic, user, visit, { region = 'NY', ...overrides } = {}) => {
  const appointmentId = visit.id;
  if (user.role === 'patient')
    await clinic.call(user, 'calls.reportRegion', { appointmentId, region });
  const input = { appointmentId, sessionId: randomUUID(), hasVideo: true, ...overrides };
  return clinic.call(user, 'calls.joinRoom', input);
};

/** Reports connected media for the current session of `user`. */
export const reportConnection = async (clinic, user, visit) => {
  const { presence } = await clinic.getRecord('appointments', visit.id);
  const sessionId = presence.sessionIds[user.role];
  await clinic.call(user, 'calls.reportConnection', { appointmentId: visit.id, sessionId });
};

/** Books a visit that starts now, and connects both parties. */
export const startVisit = async (clinic, therapist, patient) => {
  const visit = await bookVisitNow(clinic, therapist, patient);
  await joinCall(clinic, patient, visit);
  await joinCall(clinic, therapist, visit);
  await reportConnection(clinic, therapist, visit);
  return visit;
};

export const createCompletedVisit = async (clinic, therapist, patient) => {
  const visit = await startVisit(clinic, therapist, patient);
  await clinic.call(therapist, 'calls.endVisit', { appointmentId: visit.id });
  return visit;
};
