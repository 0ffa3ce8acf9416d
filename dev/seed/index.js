import { DAY_MS } from '../../functions/domain/time.js';
import { seed as seedAccounts } from './accounts.js';
import { seed as seedAdmin } from './admin.js';
import { seed as seedAssessments } from './assessments.js';
import { seed as seedCalls } from './calls.js';
import { seed as seedMessages } from './messages.js';
import { seed as seedMonitoring } from './monitoring.js';
import { seed as seedNotes } from './notes.js';
import { seed as seedPlans } from './plans.js';
import { seed as seedVisits } from './visits.js';
import { seedPeople } from './people.js';

const HISTORY_DAYS = 56;
// In dependency order.
const AREA_SEEDERS = [
  seedAccounts,
  seedVisits,
  seedPlans,
  seedMonitoring,
  seedAssessments,
  seedCalls,
  seedNotes,
  seedMessages,
  seedAdmin,
];

/** Builds the sample clinic by calling the real handlers with the clock set back. */
export const seedClinic = async clinic => {
  const now = Date.now();
  const startedAt = now - HISTORY_DAYS * DAY_MS;
  clinic.setNow(startedAt - 7 * DAY_MS);
  const sample = { ...(await seedPeople(clinic)), startedAt, now };
  for (const seedArea of AREA_SEEDERS) {
    clinic.setNow(startedAt);
    await seedArea(clinic, sample);
  }
  clinic.setNow(null);
  return sample;
};
