import { getImage } from './getImage.js';
import { uploadExercisePhoto } from './uploadExercisePhoto.js';

export const actions = { getImage, uploadExercisePhoto };

// Decoding a 64-megapixel upload needs more than the default memory.
export const callableOptions = { memory: '1GiB' };
