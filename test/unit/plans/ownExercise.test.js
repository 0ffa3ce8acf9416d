import {
  toLibraryExercise,
  toOwnExerciseFields,
} from '../../../functions/domain/plans/ownExercise.js';
import { ownExerciseSchema } from '../../../functions/domain/plans/schema.js';

const FIELDS = ownExerciseSchema.cast({
  title: 'Walk',
  instructions: 'Stand.\nWalk.',
  discipline: 'PT',
  sets: 1,
  reps: 4,
  timesPerWeek: 7,
});

test.each([
  ['1. Stand.\r\n\r\n2) Walk.', ['Stand.', 'Walk.']],
  ['Step 1: Stand.\nPaso 2. Camine.', ['Stand.', 'Camine.']],
  ['- Stand.\n• Walk.', ['Stand.', 'Walk.']],
  ['1.5 miles at most.\n10 steps, then rest.', ['1.5 miles at most.', '10 steps, then rest.']],
])('parses the instructions %j into steps', (instructions, expectedSteps) => {
  expect(toLibraryExercise({ ...FIELDS, instructions }).text.en.steps).toEqual(expectedSteps);
});

test('converting to the library format and back preserves the fields', () => {
  expect(toOwnExerciseFields(toLibraryExercise(FIELDS), 'es')).toEqual(FIELDS);
});
