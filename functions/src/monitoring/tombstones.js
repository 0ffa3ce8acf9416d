/** Scoped to the patient, so that nobody can block another patient's log id. */
export const getTombstoneId = (patientId, clientId) => `${patientId}:${clientId}`;
