import {
  applyTemplate,
  createDraftItem,
  moveItem,
  resolveTemplate,
  toggleExercise,
  toTemplateItems,
} from '../../../functions/domain/plans/draft.js';

const DOSE = { sets: 2, reps: 10, holdSec: null, timesPerWeek: 7 };
const [BRIDGE, SQUAT] = ['bridge', 'squat'].map(id => ({ id, dose: DOSE }));
const CUSTOM_BRIDGE = { ...createDraftItem(BRIDGE), sets: 5, side: 'left', note: 'Slowly.' };

test.each([
  [0, 1, ['b', 'a', 'c']],
  [2, 1, ['a', 'c', 'b']],
])('moveItem moves index %i to index %i', (fromIndex, toIndex, expectedItems) => {
  expect(moveItem(['a', 'b', 'c'], fromIndex, toIndex)).toEqual(expectedItems);
});

describe('toggleExercise', () => {
  test('adds an absent exercise at its usual dose', () => {
    expect(toggleExercise([], BRIDGE, [])).toMatchObject([{ exerciseId: 'bridge', ...DOSE }]);
  });

  test('removes a present exercise', () => {
    expect(toggleExercise([CUSTOM_BRIDGE], BRIDGE, [])).toEqual([]);
  });

  test('restores the initial item of an exercise that is toggled back on', () => {
    expect(toggleExercise([], BRIDGE, [CUSTOM_BRIDGE])).toEqual([CUSTOM_BRIDGE]);
  });
});

describe('templates', () => {
  test('a template item holds no side or note', () => {
    expect(toTemplateItems([CUSTOM_BRIDGE])).toEqual([{ exerciseId: 'bridge', ...DOSE, sets: 5 }]);
  });

  test('resolving keeps the template’s dose', () => {
    expect(
      resolveTemplate({ items: toTemplateItems([CUSTOM_BRIDGE]) }, [BRIDGE]).items[0].sets,
    ).toBe(5);
  });

  test('resolving counts exercises that are not in the library', () => {
    expect(resolveTemplate({ items: [CUSTOM_BRIDGE] }, [SQUAT])).toEqual({
      items: [],
      missingCount: 1,
    });
  });

  test('applying keeps existing items and appends the rest', () => {
    const template = { precautions: '', items: [createDraftItem(SQUAT), createDraftItem(BRIDGE)] };
    expect(applyTemplate({ precautions: '', items: [CUSTOM_BRIDGE] }, template).items).toEqual([
      CUSTOM_BRIDGE,
      createDraftItem(SQUAT),
    ]);
  });

  test.each([
    ['', 'Use a cane.'],
    ['No stairs.', 'No stairs.\nUse a cane.'],
    ['Use a cane. No stairs.', 'Use a cane. No stairs.'],
  ])('applying turns the precautions %j into %j', (precautions, expected) => {
    const template = { items: [], precautions: 'Use a cane.' };
    expect(applyTemplate({ items: [], precautions }, template).precautions).toBe(expected);
  });
});
