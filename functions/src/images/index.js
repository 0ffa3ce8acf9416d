import { getImage } from './getImage.js';
import { uploadExercisePhoto } from './uploadExercisePhoto.js';

export const actions = { getImage, uploadExercisePhoto };
