import { object, string } from 'yup';
import { idField } from '../fields.js';
import { LIMITS } from '../limits.js';
import { Refusal } from '../Refusal.js';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export const assertImageSize = byteCount => {
  if (byteCount > LIMITS.imageBytes) {
    throw new Refusal('imageTooLarge', { max: LIMITS.imageBytes / BYTES_PER_MEGABYTE });
  }
};

// The size and content of `base64` are checked when it is decoded, each with its own reason.
export const imageUploadSchema = object({
  clientId: idField.required(),
  base64: string().defined(),
});

export const imageRequestSchema = object({
  imageId: idField.required(),
  size: string().oneOf(['full', 'thumbnail']).required(),
});
