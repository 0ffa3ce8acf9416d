import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { addOwnExercise, prescribePlan } from './plans.js';

/** A single-color sharp pipeline; the caller chooses the output format. */
export const createSolidImage = ({ width = 64, height = 48, background = 'teal' } = {}) =>
  sharp({ create: { width, height, channels: 4, background } });

const uploadExercisePhoto = (clinic, therapist, bytes) =>
  clinic.call(therapist, 'images.uploadExercisePhoto', {
    clientId: randomUUID(),
    base64: bytes.toString('base64'),
  });

/** Prescribes one daily exercise, "Hallway walk", that has a photo. */
export const prescribeWithPhoto = async (clinic, therapist, patient) => {
  const photo = await uploadExercisePhoto(
    clinic,
    therapist,
    await createSolidImage().jpeg().toBuffer(),
  );
  const exercise = await addOwnExercise(clinic, therapist, { imageId: photo.id });
  return prescribePlan(clinic, therapist, patient, {
    items: [{ exerciseId: exercise.id, sets: 1, reps: 4, timesPerWeek: 7 }],
  });
};
