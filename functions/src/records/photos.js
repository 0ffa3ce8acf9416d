import { getImageFileId } from '../images/storeImage.js';

const FILES_PER_READ = 30;

/** A Map of image id to JPEG bytes, or null as soon as the total exceeds `maxBytes`. */
export const loadPhotos = async ({ store }, imageIds, { size, maxBytes = Infinity }) => {
  const photos = new Map();
  let byteCount = 0;
  for (let startIndex = 0; startIndex < imageIds.length; startIndex += FILES_PER_READ) {
    const batchIds = imageIds.slice(startIndex, startIndex + FILES_PER_READ);
    const fileIds = batchIds.map(imageId => getImageFileId(imageId, size));
    for (const [index, file] of (await store.getMany('imageFiles', fileIds)).entries()) {
      photos.set(batchIds[index], file.bytes);
      byteCount += file.bytes.length;
    }
    if (byteCount > maxBytes) return null;
  }
  return photos;
};

/** A client writes an exercise's `imageId`, so an unknown id or a message's photo is omitted. */
export const loadExercisePhotos = async (context, imageIds) => {
  const images = await context.store.getMany('images', imageIds);
  const exercisePhotoIds = images.filter(image => image?.patientId === null).map(({ id }) => id);
  return loadPhotos(context, exercisePhotoIds, { size: 'thumbnail' });
};
