export { EXERCISE_AREAS } from './areas.js';
export { STARTER_EXERCISES } from './exercises.js';
export { STARTER_TEMPLATES } from './templates.js';
