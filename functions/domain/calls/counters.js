import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time.js';

export const MAX_REP_COUNT = 999;

/** The stopwatch and rep counter. `runningSince` is an instant on this device's clock, or null. */
export const INITIAL_COUNTERS = { isVisible: false, repCount: 0, elapsedMs: 0, runningSince: null };

export const isStopwatchRunning = counters => counters.runningSince !== null;

export const getElapsedMs = (counters, now) =>
  counters.elapsedMs +
  (isStopwatchRunning(counters) ? Math.max(0, now - counters.runningSince) : 0);

const COMMANDS = {
  show: () => ({ isVisible: true }),
  hide: () => ({ isVisible: false }),
  toggleStopwatch: (counters, now) => ({
    elapsedMs: getElapsedMs(counters, now),
    runningSince: isStopwatchRunning(counters) ? null : now,
  }),
  addRep: ({ repCount }) => ({ repCount: Math.min(repCount + 1, MAX_REP_COUNT) }),
  removeRep: ({ repCount }) => ({ repCount: Math.max(repCount - 1, 0) }),
  reset: ({ isVisible }) => ({ ...INITIAL_COUNTERS, isVisible }),
};

export const applyCounterCommand = (counters, command, now) => ({
  ...counters,
  ...COMMANDS[command](counters, now),
});

/** The two devices' clocks differ, so a duration is sent and never an instant. */
export const serializeCounters = (counters, now) => ({
  isVisible: counters.isVisible,
  repCount: counters.repCount,
  elapsedMs: getElapsedMs(counters, now),
  isRunning: isStopwatchRunning(counters),
});

export const deserializeCounters = ({ isVisible, repCount, elapsedMs, isRunning }, now) => ({
  isVisible,
  repCount,
  elapsedMs,
  runningSince: isRunning ? now : null,
});

const padTwoDigits = value => String(value).padStart(2, '0');

/** Formats a duration as m:ss, or h:mm:ss from one hour. */
export const formatClock = durationMs => {
  const hours = Math.floor(durationMs / HOUR_MS);
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  const seconds = padTwoDigits(Math.floor((durationMs % MINUTE_MS) / SECOND_MS));
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
};

export const formatStopwatch = durationMs =>
  `${formatClock(durationMs)}.${Math.floor((durationMs % SECOND_MS) / 100)}`;
