import {
  addDays,
  DAY_MS,
  getDateInZone,
  getWeekStart,
  HOUR_MS,
  MINUTE_MS,
  toZonedMoment,
} from '../../functions/domain/time.js';
import { JOIN_LEAD_MINUTES } from '../../functions/domain/visits/joinWindow.js';
import {
  applyVisitEvents,
  bookVisit,
  completeVisits,
  createBookingInput,
  createWindows,
  setAvailability,
} from '../clinic/visits.js';

const WORKDAYS = [1, 2, 3, 4, 5];
const WINDOWS = [
  ...createWindows('09:00', '12:00', WORKDAYS),
  ...createWindows('13:00', '17:00', [1, 3, 5]),
  ...createWindows('14:00', '18:30', [2, 4]),
];

// Distinct per discipline, so that a patient with three therapists has no overlap.
const START_TIMES = { PT: ['10:00', '14:00'], OT: ['11:00'], SLP: ['15:30'] };

// Weeks from the current one in which a patient has a visit, by course of therapy.
const WEEK_OFFSETS = {
  improving: [-7, -5, -3, -2, -1, 0, 1, 2],
  steady: [-7, -4, -1, 1],
  inPain: [-7, -4, -1, 1],
  fading: [-7, -4, -1, 2],
  lapsed: [-7, -4, -1],
  newPlan: [-1, 1],
  noPlan: [1],
};

const FIVE_MINUTES_MS = 5 * MINUTE_MS;

const roundDownToFiveMinutes = instant => Math.floor(instant / FIVE_MINUTES_MS) * FIVE_MINUTES_MS;

/** Books a patient's recurring slot: the `slotIndex`th of the therapist's week. */
const bookSeries = (clinic, { patient, therapist, slotIndex, monday, now }) => {
  const time = START_TIMES[therapist.disciplines[0]][Math.floor(slotIndex / WORKDAYS.length)];
  const starts = WEEK_OFFSETS[patient.course]
    .map(weekOffset => addDays(monday, weekOffset * 7 + (slotIndex % WORKDAYS.length)))
    .map(date => toZonedMoment(`${date} ${time}`, therapist.timezone).valueOf())
    // The hours around `now` are kept free for seedCurrentVisits.
    .filter(startAt => Math.abs(startAt - now) > 2 * HOUR_MS);
  return Promise.all(
    starts.map(startAt =>
      clinic.call(patient, 'visits.bookVisit', createBookingInput(therapist, patient, { startAt })),
    ),
  );
};

const closePastVisits = async (clinic, visits, { patients, now }) => {
  const pastVisits = visits.filter(visit => visit.startAt < now);
  const lapsedIds = [patients.frank.id, patients.samuel.id];
  const [, cancelled, missed] = pastVisits.filter(visit => visit.patientId === patients.ruth.id);
  const isMissed = visit =>
    visit === missed || (lapsedIds.includes(visit.patientId) && now - visit.startAt < 15 * DAY_MS);

  await clinic.call(patients.ruth, 'visits.cancelVisit', { appointmentId: cancelled.id });
  await applyVisitEvents(clinic, pastVisits.filter(isMissed), ['patientAbsent']);
  await completeVisits(
    clinic,
    pastVisits.filter(visit => visit !== cancelled && !isMissed(visit)),
  );
};

/** One visit that the sample pair can join at once, and one that is in progress. */
const seedCurrentVisits = async (clinic, { patients, therapists, now }) => {
  clinic.setNow(now);
  await bookVisit(clinic, therapists.pt, patients.ruth, {
    startAt: roundDownToFiveMinutes(now + JOIN_LEAD_MINUTES * MINUTE_MS),
  });
  const startedVisit = await bookVisit(clinic, therapists.slp, patients.lena, {
    startAt: roundDownToFiveMinutes(now),
  });
  await applyVisitEvents(clinic, [startedVisit], ['patientJoined']);
};

export const seedVisits = async (clinic, sample) => {
  const { now } = sample;
  const visits = [];
  for (const therapist of Object.values(sample.therapists)) {
    const monday = getWeekStart(getDateInZone(now, therapist.timezone));
    const caseload = Object.values(sample.patients).filter(patient =>
      patient.programs.some(program => program.therapist === therapist),
    );
    await setAvailability(clinic, therapist, WINDOWS);
    for (const [slotIndex, patient] of caseload.entries()) {
      visits.push(...(await bookSeries(clinic, { patient, therapist, slotIndex, monday, now })));
    }
    // Blocked after booking, so that the first blocked date has a visit to list.
    await setAvailability(clinic, therapist, WINDOWS, [addDays(monday, 15), addDays(monday, 25)]);
  }
  await closePastVisits(clinic, visits, sample);
  await seedCurrentVisits(clinic, sample);
};
