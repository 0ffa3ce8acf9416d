/** A therapist on the care team may correct any score; a patient, only one that they reported. */
export const canMarkAsError = (user, outcome) =>
  user.role === 'therapist' || outcome.recordedBy === user.id;
