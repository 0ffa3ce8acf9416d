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
