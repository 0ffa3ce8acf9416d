import {
  EMPTY_FILTERS,
  filterExercises,
  listAreas,
} from '../../../functions/domain/plans/libraryFilters.js';

const createExercise = (title, fields) => ({
  discipline: 'PT',
  area: null,
  text: { en: { title } },
  ...fields,
});

const EXERCISES = [
  createExercise('Step-ups', { area: 'knee' }),
  createExercise('Curls', { discipline: 'OT', area: 'wrist' }),
  createExercise('Walk', { isOwn: true, isArchived: false }),
  createExercise('Jog', { isOwn: true, isArchived: true }),
];

test.each([
  [{}, ['Step-ups', 'Curls', 'Walk']],
  [{ source: 'own' }, ['Walk']],
  [{ source: 'archived' }, ['Jog']],
  [{ discipline: 'OT' }, ['Curls']],
  [{ area: 'knee' }, ['Step-ups']],
  [{ searchText: ' KNEE step up ' }, ['Step-ups']],
  [{ searchText: 'muneca' }, ['Curls']],
])('the filters %j match %j', (filters, expectedTitles) => {
  const matches = filterExercises(EXERCISES, { ...EMPTY_FILTERS, ...filters });
  expect(matches.map(exercise => exercise.text.en.title)).toEqual(expectedTitles);
});

test('listAreas lists only the areas of the discipline', () => {
  expect(listAreas('OT')).toEqual(['hand', 'wrist', 'daily-living']);
});
