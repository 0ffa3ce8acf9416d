import { DAY_MS } from '../../functions/domain/time.js';
import { seedAccounts } from './accounts.js';
import { seedAdmin } from './admin.js';
import { seedAssessments } from './assessments.js';
import { seedCalls } from './calls.js';
import { seedMessages } from './messages.js';
import { seedMonitoring } from './monitoring.js';
import { seedNotes } from './notes.js';
import { seedPlans } from './plans.js';
import { seedVisits } from './visits.js';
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
