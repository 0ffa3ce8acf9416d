export const FRAME_INTERVAL_MS = 1000 / 30;

const PAUSE_FRAME_COUNT = 21;
const MOVE_FRAME_COUNT = 54;

const easeInOut = fraction => (1 - Math.cos(Math.PI * fraction)) / 2;

const MOVE = Array.from({ length: MOVE_FRAME_COUNT }, (_, index) =>
  easeInOut(index / MOVE_FRAME_COUNT),
);

const LOOP = [
  ...Array(PAUSE_FRAME_COUNT).fill(0),
  ...MOVE,
  ...Array(PAUSE_FRAME_COUNT).fill(1),
  ...[...MOVE].reverse(),
];

/** Returns the progress of a loop that pauses, moves to the end pose, pauses and moves back. */
export const getLoopProgress = frameIndex => LOOP[frameIndex % LOOP.length];
