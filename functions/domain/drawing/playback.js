import { DRAWINGS } from './catalog/index.js';

export const FRAME_INTERVAL_MS = 1000 / 30;

const PAUSE_FRAME_COUNT = 21;
const MOVE_FRAME_COUNT = 54;

const easeInOut = fraction => (1 - Math.cos(Math.PI * fraction)) / 2;

const MOVE = Array.from({ length: MOVE_FRAME_COUNT }, (_, index) =>
  easeInOut(index / MOVE_FRAME_COUNT),
);

const RESTARTING_LOOP = [
  ...Array(PAUSE_FRAME_COUNT).fill(0),
  ...MOVE,
  ...Array(PAUSE_FRAME_COUNT).fill(1),
];
const REVERSING_LOOP = [...RESTARTING_LOOP, ...[...MOVE].reverse()];

/** A movement plays forward and back. A word card restarts, so that it never reads backward. */
export const getLoopProgress = (drawingId, frameIndex) => {
  const loop = DRAWINGS[drawingId].bubble ? RESTARTING_LOOP : REVERSING_LOOP;
  return loop[frameIndex % loop.length];
};
