import { createWorkoutState, reduceWorkout } from '../../../src/machines/workout';

const createState = (item, discipline = 'PT') =>
  createWorkoutState({
    plan: { discipline },
    item: { sets: 1, reps: null, holdSec: null, side: null, ...item },
  });

const listKinds = state => state.phases.map(phase => phase.kind);

const applyEvents = (state, events) =>
  events.reduce((current, event) => reduceWorkout(current, event), state);

test('held reps alternate with relaxing', () => {
  expect(listKinds(createState({ reps: 2, holdSec: 5 }))).toEqual([
    'getReady',
    'hold',
    'relax',
    'hold',
  ]);
});

test('sets are separated by a rest', () => {
  expect(listKinds(createState({ sets: 2, reps: 1 }))).toEqual(['getReady', 'rep', 'rest', 'rep']);
});

test('an exercise for both sides does each side within a set', () => {
  const { phases } = createState({ holdSec: 30, side: 'both' });
  expect(phases.filter(phase => phase.kind === 'hold').map(phase => phase.side)).toEqual([
    'left',
    'right',
  ]);
});

test('a speech set waits for the patient', () => {
  const state = applyEvents(createState({ reps: 5 }, 'SLP'), Array(600).fill('tick'));
  expect(state.phase.kind).toBe('selfPaced');
});

test('a timed exercise finishes without a tap', () => {
  const state = applyEvents(
    createState({ sets: 2, holdSec: 10 }),
    Array(5 + 10 + 30 + 10).fill('tick'),
  );
  expect(state).toMatchObject({ phase: null, completedSetCount: 2 });
});

test('ticks during a pause do not count', () => {
  const state = applyEvents(createState({ holdSec: 10 }), [
    'advance',
    'pause',
    'tick',
    'resume',
    'tick',
  ]);
  expect(state.remainingSec).toBe(9);
});

test('advancing from within a set completes only that set', () => {
  const state = applyEvents(createState({ sets: 3, reps: 10 }), ['advance', 'advance']);
  expect(state).toMatchObject({ phase: { kind: 'rest' }, completedSetCount: 1 });
});
