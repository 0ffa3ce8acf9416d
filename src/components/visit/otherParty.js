export const getOtherPartyName = (visit, user) =>
  user.role === 'patient' ? visit.therapistName : visit.patientName;
