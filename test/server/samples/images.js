import { randomUUID } from 'node:crypto';
import { createSolidImage, prescribeWithPhoto } from '../../../dev/clinic/images.js';

export default {
  getImage: async ({ clinic, therapist, patient }) => {
    const plan = await prescribeWithPhoto(clinic, therapist, patient);
    return { imageId: plan.imageIds[0], size: 'thumbnail' };
  },
  uploadExercisePhoto: async () => {
    const bytes = await createSolidImage().jpeg().toBuffer();
    return { clientId: randomUUID(), base64: bytes.toString('base64') };
  },
};
