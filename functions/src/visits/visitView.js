/** An appointment as `viewer` receives it, with both names and the other party's time zone. */
export const toVisitView = (visit, viewer, otherParty) => {
  const [patient, therapist] =
    viewer.id === visit.patientId ? [viewer, otherParty] : [otherParty, viewer];
  return {
    ...visit,
    patientName: patient.name,
    therapistName: therapist.name,
    otherTimezone: otherParty.timezone,
  };
};
