import { getExerciseTitles } from '../plans/exerciseText.js';
import { DAY_MS, getDateInZone } from '../time.js';

// A log this much older than its plan comes from a phone whose clock was reset.
const MAX_CLOCK_ERROR_MS = 365 * DAY_MS;

/** Returns `{ log }`, or `{ reason }` when `input` can never be saved. `plan` may be null. */
export const createLogRecord = ({ input, plan, patient, now }) => {
  if (!patient.consentData) return { reason: 'logConsentWithdrawn' };
  const isOwnPlan = plan?.patientId === patient.id;
  const item = isOwnPlan && plan.items.find(({ id }) => id === input.planItemId);
  if (!item) return { reason: 'logItemUnknown' };
  if (input.loggedAt < plan.createdAt - MAX_CLOCK_ERROR_MS) return { reason: 'logTimeInvalid' };

  const loggedAt = Math.min(input.loggedAt, now);
  return {
    log: {
      ...input,
      id: input.clientId,
      note: input.note || null,
      patientId: patient.id,
      discipline: plan.discipline,
      planVersion: plan.version,
      exerciseId: item.exerciseId,
      title: getExerciseTitles(item.exercise),
      dose: { sets: item.sets, reps: item.reps, holdSec: item.holdSec },
      loggedAt,
      date: getDateInZone(loggedAt, patient.timezone),
      receivedAt: now,
    },
  };
};
