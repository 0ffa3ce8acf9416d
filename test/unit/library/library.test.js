import {
  EXERCISE_AREAS,
  STARTER_EXERCISES,
  STARTER_TEMPLATES,
} from '../../../functions/domain/library';

const findExercise = exerciseId => STARTER_EXERCISES.find(({ id }) => id === exerciseId);

describe('starter exercises', () => {
  test.each([
    ['PT', 30],
    ['OT', 15],
    ['SLP', 15],
  ])('%s has at least %i', (discipline, minimumCount) => {
    const exercises = STARTER_EXERCISES.filter(exercise => exercise.discipline === discipline);
    expect(exercises.length).toBeGreaterThanOrEqual(minimumCount);
  });

  test('ids are unique', () => {
    expect(new Set(STARTER_EXERCISES.map(({ id }) => id)).size).toBe(STARTER_EXERCISES.length);
  });

  test('the areas in use are exactly the named areas', () => {
    expect(new Set(STARTER_EXERCISES.map(({ area }) => area))).toEqual(
      new Set(Object.keys(EXERCISE_AREAS)),
    );
  });
});

describe.each(STARTER_EXERCISES)('exercise $id', ({ dose, text }) => {
  test.each(['en', 'es'])('has complete text in %s', language => {
    expect(text[language]).toEqual({
      title: expect.stringMatching(/\S/),
      steps: text.en.steps.map(() => expect.stringMatching(/\.$/)),
      stopWhen: expect.stringMatching(/\.$/),
      words: expect.any(Array),
    });
  });

  test('has no digits or symbols in its spoken steps', () => {
    expect([...text.en.steps, ...text.es.steps].join(' ')).not.toMatch(/[\d/()°×]/);
  });

  test('has a word list in both languages or in neither', () => {
    expect(text.es.words.length > 0).toBe(text.en.words.length > 0);
  });

  test('is dosed by either reps or holdSec', () => {
    expect([dose.reps, dose.holdSec].filter(value => value > 0)).toHaveLength(1);
  });
});

describe('starter templates', () => {
  test('cover the eight common programs', () => {
    expect(STARTER_TEMPLATES.map(({ id }) => id)).toEqual([
      'knee-replacement',
      'low-back',
      'shoulder',
      'balance',
      'hand',
      'stroke-daily-living',
      'aphasia',
      'voice',
    ]);
  });

  test('knee-replacement has six items', () => {
    expect(STARTER_TEMPLATES.find(({ id }) => id === 'knee-replacement').items).toHaveLength(6);
  });

  test.each(STARTER_TEMPLATES)('$id uses only $discipline exercises', ({ discipline, items }) => {
    const disciplines = items.map(({ exerciseId }) => findExercise(exerciseId).discipline);
    expect(new Set(disciplines)).toEqual(new Set([discipline]));
  });
});
