import { existsSync } from 'node:fs';
import { DAY_MS } from '../../functions/domain/time.js';
import { seedPeople } from './people.js';

const HISTORY_DAYS = 56;
const AREA_ORDER = [
  'accounts',
  'visits',
  'plans',
  'monitoring',
  'assessments',
  'calls',
  'notes',
  'messages',
  'admin',
];

/** Builds the sample clinic by calling the real handlers with the clock set back. */
export const seedClinic = async clinic => {
  const now = Date.now();
  const startedAt = now - HISTORY_DAYS * DAY_MS;
  clinic.setNow(startedAt - 7 * DAY_MS);
  const sample = { ...(await seedPeople(clinic)), startedAt, now };
  for (const area of AREA_ORDER) {
    const url = new URL(`./${area}.js`, import.meta.url);
    clinic.setNow(startedAt);
    if (existsSync(url)) await (await import(url)).seed(clinic, sample);
  }
  clinic.setNow(null);
  return sample;
};
