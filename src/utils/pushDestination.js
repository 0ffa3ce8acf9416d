import { getParties } from '../../functions/domain/messages/thread';

/** The `{ name, params }` of the route that a tap opens, or undefined if `user` has none for it. */
export const getPushDestination = ({ kind, targetId }, user) => {
  const sharedDestinations = {
    message: { name: 'Thread', params: getParties(user, targetId) },
    visitBooked: { name: 'Schedule' },
    visitMoved: { name: 'Schedule' },
    visitCancelled: { name: 'Schedule' },
    visitTomorrow: { name: 'Schedule' },
    visitSoon: { name: 'Schedule' },
    visitWaiting: { name: 'LiveSession', params: { appointmentId: targetId } },
    ticketReply: { name: 'Support' },
  };
  const destinationsByRole = {
    patient: {
      plan: { name: 'Exercises' },
      exerciseReminder: { name: 'Exercises' },
      careTeam: { name: 'Profile' },
    },
    therapist: {
      alert: { name: 'PatientDetail', params: { patientId: targetId } },
      planReplaced: { name: 'PlanHistory', params: { patientId: targetId } },
    },
  };
  return sharedDestinations[kind] ?? destinationsByRole[user.role][kind];
};
