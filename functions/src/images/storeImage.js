import { Refusal } from '../../domain/Refusal.js';
import { encodeImage } from './encodeImage.js';

export const getImageFileId = (imageId, size) => `${imageId}_${size}`;

/**
 * Stores an upload once per `id`. An image with a `patientId` is readable by `viewerIds` only;
 * one without is an exercise photo.
 */
export const storeImage = async (context, { id, base64, patientId = null, viewerIds = [] }) => {
  const { store, actor, now } = context;
  const existingImage = await store.get('images', id);
  if (existingImage) {
    if (existingImage.ownerId !== actor.id || existingImage.patientId !== patientId) {
      throw new Refusal('accessDenied');
    }
    return { id, width: existingImage.width, height: existingImage.height };
  }

  const files = await encodeImage(base64);
  const { width, height } = files.full;
  store.create('images', id, {
    ownerId: actor.id,
    patientId,
    viewerIds,
    width,
    height,
    createdAt: now,
  });
  for (const [size, file] of Object.entries(files)) {
    store.create('imageFiles', getImageFileId(id, size), file);
  }
  return { id, width, height };
};
