import { imageRequestSchema } from '../../domain/images/schema.js';
import { Refusal } from '../../domain/Refusal.js';
import { getImageFileId } from './storeImage.js';

const canViewPatientImage = async ({ store, actor }, image) => {
  if (!image.viewerIds.includes(actor.id)) return false;
  if (actor.id === image.patientId) return true;
  const patient = await store.get('users', image.patientId);
  return patient.therapistIds.includes(actor.id);
};

const canViewExercisePhoto = async ({ db, store, actor }, image) => {
  if (actor.role === 'therapist') return true;
  const plansWithPhoto = db
    .collection('plans')
    .where('patientId', '==', actor.id)
    .where('imageIds', 'array-contains', image.id);
  return (await store.count(plansWithPhoto.limit(1))) > 0;
};

export const getImage = {
  roles: ['patient', 'therapist'],
  // An exercise photo concerns no patient, so `run` checks the care team itself.
  scope: 'none',
  audit: { verb: 'read', recordType: 'image' },
  schema: imageRequestSchema,
  run: async (context, { imageId, size }) => {
    context.audit.recordId = imageId;
    const [image, file] = await Promise.all([
      context.store.get('images', imageId),
      context.store.get('imageFiles', getImageFileId(imageId, size)),
    ]);
    if (!image) throw new Refusal('accessDenied');
    if (image.patientId) context.audit.patientIds = [image.patientId];

    const canViewImage = image.patientId ? canViewPatientImage : canViewExercisePhoto;
    if (!(await canViewImage(context, image))) throw new Refusal('accessDenied');
    return {
      uri: `data:image/jpeg;base64,${file.bytes.toString('base64')}`,
      width: file.width,
      height: file.height,
    };
  },
};
