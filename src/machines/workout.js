// One exercise of the guided workout, as a list of phases and a reducer that walks through it.
const GET_READY_SEC = 5;
const REP_SEC = 5;
const RELAX_SEC = 3;
const SWITCH_SIDES_SEC = 10;
const REST_SEC = 30;

const listNumbers = count => Array.from({ length: count }, (_, index) => index + 1);

// Only physical therapy is counted aloud: buttoning a shirt or naming words has no steady tempo.
const createRepPhases = ({ reps, holdSec }, discipline) => {
  if (holdSec) {
    return listNumbers(reps ?? 1).flatMap(repNumber => [
      ...(repNumber > 1 ? [{ kind: 'relax', durationSec: RELAX_SEC, repNumber }] : []),
      { kind: 'hold', durationSec: holdSec, repNumber },
    ]);
  }
  if (reps && discipline === 'PT') {
    return listNumbers(reps).map(repNumber => ({ kind: 'rep', durationSec: REP_SEC, repNumber }));
  }
  return [{ kind: 'selfPaced', durationSec: null }];
};

const createSetPhases = (item, discipline) => {
  const sides = item.side === 'both' ? ['left', 'right'] : [item.side];
  return sides.flatMap((side, index) =>
    [
      ...(index > 0 ? [{ kind: 'switchSides', durationSec: SWITCH_SIDES_SEC }] : []),
      ...createRepPhases(item, discipline),
    ].map(phase => ({ ...phase, side })),
  );
};

const enterPhase = (state, phaseIndex) => {
  const phase = state.phases[phaseIndex] ?? null;
  return {
    ...state,
    phaseIndex,
    phase,
    remainingSec: phase?.durationSec ?? null,
    completedSetCount: phase ? phase.setNumber - 1 : state.setCount,
  };
};

/** `phase` becomes null when the exercise is finished. A null `durationSec` waits for `advance`. */
export const createWorkoutState = ({ plan, item }) => {
  const setPhases = createSetPhases(item, plan.discipline);
  const phases = listNumbers(item.sets).flatMap(setNumber => {
    const leadIn =
      setNumber === 1
        ? { kind: 'getReady', durationSec: GET_READY_SEC }
        : { kind: 'rest', durationSec: REST_SEC };
    return [{ ...leadIn, side: setPhases[0].side }, ...setPhases].map(phase => ({
      ...phase,
      setNumber,
    }));
  });
  return enterPhase({ phases, setCount: item.sets, isPaused: false }, 0);
};

export const isBreakPhase = phase => ['getReady', 'rest', 'switchSides'].includes(phase.kind);

// From a break, the phase after it. From a set, the break that follows the set.
const findNextSectionIndex = ({ phases, phase, phaseIndex }) => {
  if (isBreakPhase(phase)) return phaseIndex + 1;
  const breakIndex = phases.findIndex((other, index) => index > phaseIndex && isBreakPhase(other));
  return breakIndex === -1 ? phases.length : breakIndex;
};

export const reduceWorkout = (state, event) => {
  if (!state.phase) return state;
  switch (event) {
    case 'tick':
      if (state.isPaused || state.remainingSec === null) return state;
      if (state.remainingSec > 1) return { ...state, remainingSec: state.remainingSec - 1 };
      return enterPhase(state, state.phaseIndex + 1);
    case 'advance':
      return enterPhase({ ...state, isPaused: false }, findNextSectionIndex(state));
    case 'pause':
      return { ...state, isPaused: true };
    case 'resume':
      return { ...state, isPaused: false };
    default:
      throw new Error(`Unknown workout event: ${event}`);
  }
};
