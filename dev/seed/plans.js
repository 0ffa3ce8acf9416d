import { randomUUID } from 'node:crypto';
import { addDays, DAY_MS, getDateInZone } from '../../functions/domain/time.js';
import { addOwnExercise, addUsualDose, prescribePlan } from '../clinic/plans.js';

const OWN_EXERCISES = {
  pt: {
    title: 'Hallway walk',
    area: 'knee',
    instructions:
      'Clear the hallway and put on firm shoes.\nWalk to the end, heel first, with even steps.\nTurn with small steps and walk back. That is one rep.',
    stopWhen: 'Stop if you feel dizzy or your knee gives way.',
  },
  ot: {
    title: 'Shirt buttons',
    area: 'daily-living',
    instructions:
      'Lay a shirt flat on the table.\nFasten each button, from the bottom up.\nOpen them again. That is one rep.',
    stopWhen: 'Stop if your hand cramps or goes numb.',
    reps: 3,
  },
  slp: {
    title: 'Ordering at the diner',
    area: 'language',
    instructions:
      'Ask someone to play the server.\nSay each phrase slowly.\nTry it once more without looking.',
    words: 'Coffee, please.\nI would like the soup.\nThe check, please.',
    stopWhen: 'Take a break if you feel tired or frustrated.',
    reps: 3,
  },
};

const OWN_TEMPLATES = {
  pt: ['Knee replacement, weeks 6 to 12', ['mini-squats', 'step-ups', 'heel-raises', 'side-steps']],
  ot: ['Wrist fracture, after the cast', ['wrist-bends', 'wrist-side-bends', 'full-fist']],
  slp: ['Clear speech warm-up', ['smile-and-pucker', 'syllable-drills', 'paced-speech']],
};

const swapItem = (items, removedId, addedItem) =>
  items.map(item => (item.exerciseId === removedId ? addedItem : item));

const changeItem = (items, exerciseId, fields) =>
  items.map(item => (item.exerciseId === exerciseId ? { ...item, ...fields } : item));

// Edits of physical therapy plans. Columns: days since the first version, patient, new items.
const REVISIONS = [
  [
    14,
    'ruth',
    items =>
      changeItem(items, 'heel-slides', {
        reps: 15,
        side: 'right',
        note: 'A towel under your heel helps it slide.',
      }),
  ],
  [21, 'jose', items => changeItem(items, 'bridges', { sets: 3 })],
  [28, 'walter', items => changeItem(items, 'single-leg-stand', { holdSec: 25 })],
  [
    35,
    'ruth',
    items =>
      changeItem(swapItem(items, 'ankle-pumps', { exerciseId: 'mini-squats' }), 'quad-sets', {
        timesPerWeek: 7,
        holdSec: 5,
      }),
  ],
  [49, 'gloria', items => swapItem(items, 'straight-leg-raise', { exerciseId: 'step-ups' })],
];

const seedLibrary = async (clinic, therapist, key) => {
  const [title, exerciseIds] = OWN_TEMPLATES[key];
  const items = exerciseIds.map(exerciseId => addUsualDose({ exerciseId }));
  await addOwnExercise(clinic, therapist, OWN_EXERCISES[key]);
  await clinic.db.collection('templates').doc(randomUUID()).set({
    ownerTherapistId: therapist.id,
    title,
    discipline: therapist.disciplines[0],
    precautions: '',
    items,
    updatedAt: clinic.getNow(),
  });
};

const prescribePrograms = async (clinic, patient) => {
  for (const { therapist, templateId } of patient.programs) {
    await prescribePlan(clinic, therapist, patient, { templateId });
  }
};

export const seedPlans = async (clinic, { therapists, patients, startedAt, now }) => {
  const allPatients = Object.values(patients);
  const newPatients = allPatients.filter(({ course }) => course === 'newPlan');
  const establishedPatients = allPatients.filter(
    ({ course }) => !['newPlan', 'noPlan'].includes(course),
  );
  await Promise.all([
    ...Object.entries(therapists).map(([key, therapist]) => seedLibrary(clinic, therapist, key)),
    ...establishedPatients.map(patient => prescribePrograms(clinic, patient)),
  ]);

  for (const [dayOffset, patientKey, reviseItems] of REVISIONS) {
    const patient = patients[patientKey];
    const [plan] = await clinic.listRecords('plans', {
      patientId: patient.id,
      discipline: 'PT',
      status: 'active',
    });
    clinic.setNow(startedAt + dayOffset * DAY_MS);
    await prescribePlan(clinic, therapists.pt, patient, {
      items: reviseItems(plan.items),
      precautions: plan.precautions,
      endDate: addDays(getDateInZone(now, patient.timezone), 28),
    });
  }

  clinic.setNow(now - 2 * DAY_MS);
  await Promise.all(newPatients.map(patient => prescribePrograms(clinic, patient)));
};
