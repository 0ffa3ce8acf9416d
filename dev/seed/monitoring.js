import { createHash } from 'node:crypto';
import { listDates } from '../../functions/domain/monitoring/dates.js';
import { countDueOnDate, isPlanInForce } from '../../functions/domain/plans/schedule.js';
import {
  DAY_MS,
  getDateInZone,
  getStartOfDate,
  HOUR_MS,
  MINUTE_MS,
} from '../../functions/domain/time.js';
import { buildLog, uploadLogs } from '../clinic/logs.js';

const UPLOAD_DAYS_AGO = [42, 28, 14, 1.1, 0];
const SESSION_HOURS = { PT: [8, 16], OT: [10, 18], SLP: [11, 19] };
const PAINFUL_EXERCISE_ID = 'heel-slides';
// Today is left unfinished, so that there is something to log.
const TODAY_LOG_COUNT = 2;

// Per course of therapy: the share of the exercises done, and the typical pain and difficulty.
const COURSES = {
  improving: daysAgo => ({
    doneRatio: 0.99 - daysAgo / 130,
    pain: 1.6 + daysAgo / 15,
    difficulty: 2 + daysAgo / 28,
  }),
  steady: () => ({ doneRatio: 0.8, pain: 3, difficulty: 3 }),
  inPain: daysAgo => ({ doneRatio: 0.74, pain: daysAgo < 7 ? 5 : 3.4, difficulty: 3.4 }),
  lapsed: daysAgo => ({
    doneRatio: daysAgo < 9 ? 0 : 0.15 + daysAgo / 80,
    pain: 4,
    difficulty: 3.4,
  }),
  fading: daysAgo => ({
    doneRatio: daysAgo < 3 ? 0 : 1.1 - daysAgo / 110,
    pain: 2.6,
    difficulty: 3.2,
  }),
  newPlan: () => ({ doneRatio: 0.85, pain: 4.4, difficulty: 3 }),
};

// Keyed by patient, then by days ago. The note goes on that day's first log.
const NOTES = {
  ruth: {
    1: 'Walked to the mailbox without the cane.',
    4: 'Stiff at first, better after the second set.',
  },
  walter: { 2: 'My daughter stood next to me. Felt steadier.' },
  jose: { 1: 'Un poco rígido después de manejar, pero terminé.' },
  frank: { 10: 'Back at work, hard to find the time.' },
  henry: { 3: 'Tired this week.' },
};

/** A number from 0 to 1 that depends only on `keys`, so that the sample data is deterministic. */
const getPseudoRandom = (...keys) => createHash('sha256').update(keys.join()).digest()[0] / 256;

const roundWithin = (value, min, max) => Math.min(max, Math.max(min, Math.round(value)));

const buildRatings = ({ course, plan, item, daysAgo, variation }) => {
  if (course === 'inPain' && item.exerciseId === PAINFUL_EXERCISE_ID && daysAgo <= 3) {
    return daysAgo === 1
      ? {
          pain: 8,
          difficulty: 5,
          setsDone: 1,
          note: 'Sharp at the front of the knee. I had to stop.',
        }
      : { pain: 6, difficulty: 5 };
  }
  const { pain, difficulty } = COURSES[course](daysAgo);
  // Later exercises of a plan are the harder ones.
  const offset = (item.order - 2) * 0.3 + (variation - 0.5) * 1.6;
  return {
    pain: plan.discipline === 'SLP' ? 0 : roundWithin(pain + offset, 0, 6),
    difficulty: roundWithin(difficulty + offset, 1, 5),
  };
};

const buildDayLogs = (key, { course, timezone }, plan, date, daysAgo) => {
  const dayVariation = getPseudoRandom(key, daysAgo);
  const dayStart = getStartOfDate(date, timezone) + Math.round(dayVariation * 50) * MINUTE_MS;
  const logs = SESSION_HOURS[plan.discipline].flatMap((hour, sessionIndex) =>
    plan.items.flatMap((item, itemIndex) => {
      const sample = getPseudoRandom(key, daysAgo, hour, itemIndex);
      const isPainfulDay = course === 'inPain' && daysAgo === 1;
      const isDone = isPainfulDay || sample < COURSES[course](daysAgo).doneRatio;
      if (!isDone || sessionIndex >= countDueOnDate(item, date)) return [];
      return buildLog(plan, {
        itemIndex,
        loggedAt: dayStart + hour * HOUR_MS + itemIndex * 4 * MINUTE_MS,
        ...buildRatings({ course, plan, item, daysAgo, variation: dayVariation }),
      });
    }),
  );
  const note = plan.discipline === 'PT' && NOTES[key]?.[daysAgo];
  if (note && logs.length > 0) logs[0].note = note;
  return daysAgo === 0 ? logs.slice(0, TODAY_LOG_COUNT) : logs;
};

const buildPatientLogs = async (clinic, key, patient, { startedAt, now }) => {
  const plans = await clinic.listRecords('plans', { patientId: patient.id });
  const dates = listDates(
    getDateInZone(startedAt, patient.timezone),
    getDateInZone(now, patient.timezone),
  );
  return dates.flatMap((date, index) =>
    plans
      .filter(plan => isPlanInForce(plan, date))
      .flatMap(plan => buildDayLogs(key, patient, plan, date, dates.length - 1 - index)),
  );
};

export const seedMonitoring = async (clinic, sample) => {
  const histories = await Promise.all(
    Object.entries(sample.patients).map(async ([key, patient]) => ({
      patient,
      logs: await buildPatientLogs(clinic, key, patient, sample),
    })),
  );
  let previousUploadAt = sample.startedAt;
  for (const daysAgo of UPLOAD_DAYS_AGO) {
    const [startAt, endAt] = [previousUploadAt, sample.now - Math.round(daysAgo * DAY_MS)];
    const isInInterval = log => log.loggedAt > startAt && log.loggedAt <= endAt;
    clinic.setNow(endAt);
    await Promise.all(
      histories.map(({ patient, logs }) => uploadLogs(clinic, patient, logs.filter(isInInterval))),
    );
    previousUploadAt = endAt;
  }
  await clinic.runSweep('sweepAdherence');
};
