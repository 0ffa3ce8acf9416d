import { createSolidImage, prescribeWithPhoto } from '../../../dev/clinic/images.js';
import { sendMessage } from '../../../dev/clinic/messages.js';
import { addOwnExercise, prescribePlan } from '../../../dev/clinic/plans.js';
import { STARTER_EXERCISES } from '../../../functions/domain/library/index.js';
import { createDocumentFormat } from '../../../functions/src/records/documentFormat.js';
import { buildWeekGrid } from '../../../functions/src/records/pdf/weekGrid.js';
import { readPdfPages, readPdfText } from '../../support/pdfText.js';
import { createCarePair } from './fixture.js';

const HEEL_SLIDES = STARTER_EXERCISES.find(exercise => exercise.id === 'heel-slides');

let clinic, therapist, patient;

beforeEach(async () => {
  ({ clinic, therapist, patient } = await createCarePair());
});

const prescribeHeelSlides = (item, plan) =>
  prescribePlan(clinic, therapist, patient, {
    items: [{ exerciseId: HEEL_SLIDES.id, ...item }],
    ...plan,
  });

const prescribeOwnExercise = async fields => {
  const exercise = await addOwnExercise(clinic, therapist, fields);
  await prescribePlan(clinic, therapist, patient, {
    items: [{ exerciseId: exercise.id, sets: 1, reps: 4, timesPerWeek: 7 }],
  });
};

const exportProgram = () =>
  clinic.call(therapist, 'records.exportProgram', { patientId: patient.id });

const hasJpeg = ({ base64 }) => Buffer.from(base64, 'base64').includes('/DCTDecode');

test('prints the dose, steps, note and precautions', async () => {
  await prescribeHeelSlides(
    { sets: 2, reps: 10, holdSec: null, timesPerWeek: 14, side: 'left', note: 'Use a towel.' },
    { precautions: 'Do not kneel.' },
  );
  const text = readPdfText(await exportProgram());
  const { steps, stopWhen } = HEEL_SLIDES.text.en;
  const dose = '2 sets × 10 reps · Left side · Twice a day';
  for (const expected of [dose, ...steps, stopWhen, 'Use a towel.', 'Do not kneel.']) {
    expect(text).toContain(expected);
  }
});

test('names the file by date, not by patient', async () => {
  await prescribeHeelSlides();
  expect(await exportProgram()).toMatchObject({
    fileName: 'mendstep-exercises-2027-02-01.pdf',
    mimeType: 'application/pdf',
  });
});

test('identifies the patient on every page', async () => {
  await prescribeHeelSlides();
  expect(readPdfPages(await exportProgram())).toEqual([
    expect.stringMatching(/José Muñoz, born Mar 15, 1960.*Page 1 of 2/),
    expect.stringMatching(/José Muñoz, born Mar 15, 1960.*Page 2 of 2/),
  ]);
});

test('uses the patient’s language when the therapist exports it', async () => {
  ({ clinic, therapist, patient } = await createCarePair({ language: 'es' }));
  await prescribeHeelSlides();
  expect(readPdfText(await exportProgram())).toContain(HEEL_SLIDES.text.es.steps[0]);
});

test('embeds the therapist’s photo', async () => {
  await prescribeWithPhoto(clinic, therapist, patient);
  expect(hasJpeg(await exportProgram())).toBe(true);
});

test('omits a message’s photo that an exercise refers to', async () => {
  const bytes = await createSolidImage().jpeg().toBuffer();
  const { image } = await sendMessage(clinic, patient, therapist, {
    imageBase64: bytes.toString('base64'),
  });
  await prescribeOwnExercise({ imageId: image.id });
  expect(hasJpeg(await exportProgram())).toBe(false);
});

test('prints an exercise whose photo does not exist', async () => {
  await prescribeOwnExercise({ title: 'Porch steps', imageId: 'missing' });
  expect(readPdfText(await exportProgram())).toContain('Porch steps');
});

test('keeps every step of an exercise that is taller than a page', async () => {
  const steps = Array.from({ length: 80 }, (_, index) => `Step number ${index}.`);
  await prescribeOwnExercise({ instructions: steps.join('\n'), drawingId: HEEL_SLIDES.drawingId });
  expect(readPdfText(await exportProgram()).match(/Step number \d+\./g)).toEqual(steps);
});

test.each([
  [3, [0, 0, 1, 0, 1, 0, 1]],
  [9, [1, 1, 2, 1, 1, 2, 1]],
])(
  'draws boxes for %i sessions a week that began on a Wednesday',
  async (timesPerWeek, expected) => {
    clinic.setNow('2027-02-03T15:00:00Z');
    const plan = await prescribeHeelSlides({ timesPerWeek });
    const [, [, ...dayCells]] = buildWeekGrid(plan, createDocumentFormat(patient, 'en')).table.body;
    expect(dayCells.map(cell => cell.canvas?.length ?? 0)).toEqual(expected);
  },
);

test('refuses when there is no active plan', async () => {
  await expect(exportProgram()).rejects.toMatchObject({ reason: 'noProgramToExport' });
});
