import { Refusal } from '../../domain/Refusal.js';
import { findAgeProblem, isMinor } from '../../domain/accounts/age.js';
import { getDateInZone } from '../../domain/time.js';

export const assertAgeRules = ({ now }, patient) => {
  const problem = findAgeProblem(patient, getDateInZone(now, patient.timezone));
  if (problem) throw new Refusal(problem.reason, { field: problem.field });
};

/** Who consents for `patient` today. Null from the 18th birthday on. */
export const getGuardianName = ({ now }, patient) =>
  isMinor(patient.dob, getDateInZone(now, patient.timezone)) ? patient.guardianName : null;
