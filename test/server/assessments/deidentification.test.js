import {
  addDiagnosis,
  recordOutcome,
  selfReportOutcome,
  submitAndAnalyzeCheckIn,
} from '../../../dev/clinic/assessments.js';
import { logExercises } from '../../../dev/clinic/logs.js';
import { addOwnExercise, prescribePlan } from '../../../dev/clinic/plans.js';
import { setUpCareTeam } from './setup.js';

const listLeafValues = value =>
  value !== null && typeof value === 'object'
    ? Object.values(value).flatMap(listLeafValues)
    : [value];

/** Types the identifiers into every free-text field of the chart, then runs a check-in. */
const captureModelRequest = async () => {
  const { clinic, therapist, generateReply } = await setUpCareTeam();
  const patient = await clinic.addPatient({
    name: 'Zenobia Quillfeather',
    guardianName: 'Ignatius',
  });
  await clinic.assign(therapist, patient);
  const identifiers = [
    'Zenobia',
    'Quillfeather',
    'Ignatius',
    'Okafor',
    patient.dob,
    '06/12/1954',
    patient.phone,
    '555-0143',
    patient.email,
    patient.id,
    therapist.id,
    '2027-02-09',
    'February 9',
  ];
  const longText = identifiers.join(' ');
  const shortText = `Zenobia Quillfeather ${patient.dob} ${patient.phone} ${patient.id}`;

  const exercise = await addOwnExercise(clinic, therapist, {
    title: shortText,
    instructions: longText,
    stopWhen: longText,
    words: 'Zenobia',
  });
  const plan = await prescribePlan(clinic, therapist, patient, {
    precautions: longText,
    items: [{ exerciseId: exercise.id, sets: 2, reps: 10, timesPerWeek: 7, note: longText }],
  });
  await logExercises(clinic, patient, plan, [{ pain: 6, note: longText }]);
  await addDiagnosis(clinic, therapist, patient, 'Z96.651');
  await recordOutcome(clinic, therapist, patient, {
    instrument: 'custom',
    customMeasure: { name: shortText, unit: 'Quillfeather', betterDirection: 'higher' },
    score: 1954,
  });
  await selfReportOutcome(clinic, patient, {
    instrument: 'psfs',
    activities: [{ name: shortText, score: 4 }],
  });
  const checkIn = await submitAndAnalyzeCheckIn(clinic, patient, {
    note: longText,
    answers: { comment: longText },
  });

  const [request] = generateReply.mock.calls[0];
  return { request, identifiers: [...identifiers, exercise.id, 'Z96.651', plan.id, checkIn.id] };
};

test('the model receives none of the identifiers typed into the chart', async () => {
  const { request, identifiers } = await captureModelRequest();

  const requestText = JSON.stringify(request).toLowerCase();

  expect(identifiers.filter(identifier => requestText.includes(identifier.toLowerCase()))).toEqual(
    [],
  );
});

test('the only strings in the input are fixed choices', async () => {
  const { request } = await captureModelRequest();

  const strings = listLeafValues(request.input).filter(value => typeof value === 'string');

  expect(strings).toEqual(['en', 'PT', 'no', 'better', 'low', 'psfs', 'higher']);
});

test('no number in the input is large enough to be a year or an instant', async () => {
  const { request } = await captureModelRequest();

  const numbers = listLeafValues(request.input).filter(value => typeof value === 'number');

  expect(Math.max(...numbers)).toBeLessThanOrEqual(100);
});

test('the input carries the figures of recent logs and outcomes', async () => {
  const { request } = await captureModelRequest();

  expect(request.input).toMatchObject({
    exerciseMetrics: { meanPain: 6 },
    outcomes: [{ latestScore: 4, dayOffset: 0 }],
  });
});
