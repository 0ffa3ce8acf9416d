import { compareLogs } from '../../domain/logs/rules.js';
import { toEpochDay } from '../../domain/monitoring/dates.js';
import { countAllLogs } from '../../domain/monitoring/history.js';
import { DAY_MS } from '../../domain/time.js';

// Every exercise is due at least weekly, so one query this wide usually finds every neighbor.
const SEARCH_MARGIN_MS = 8 * DAY_MS;
// In any time zone, a log is within two days of its date's UTC midnight.
const ZONE_MARGIN_MS = 2 * DAY_MS;

const EARLIER = { sign: -1, operator: '<', direction: 'desc' };
const LATER = { sign: 1, operator: '>', direction: 'asc' };

export const removeDuplicates = logs => [...new Map(logs.map(log => [log.id, log])).values()];

const hasExerciseNeighbor = (candidates, log, { sign }) =>
  candidates.some(
    other =>
      other.id !== log.id &&
      other.exerciseId === log.exerciseId &&
      sign * compareLogs(other, log) > 0,
  );

const mayHaveLogsBeyond = (history, instant, { sign }) =>
  Object.keys(history.days).some(
    date => sign * (toEpochDay(date) * DAY_MS - instant) > -ZONE_MARGIN_MS,
  );

/** Queries for the first log beyond `instant`: overall, and of each exercise in `logs`. */
const buildDistantQueries = (patientQuery, logs, instant, { operator, direction }) => {
  const exerciseQueries = [...new Set(logs.map(log => log.exerciseId))].map(exerciseId =>
    patientQuery.where('exerciseId', '==', exerciseId),
  );
  return [patientQuery, ...exerciseQueries].map(query =>
    query.where('loggedAt', operator, instant).orderBy('loggedAt', direction).limit(1),
  );
};

/** Stored logs, including those adjacent to each of `logs`, overall and within its exercise. */
export const loadNeighbors = async ({ db, store, patient }, history, logs) => {
  const { recentLogs } = history;
  // `recentLogs` is the tail of all logs, so one earlier log of the exercise implies the rest.
  const uncoveredLogs = logs.filter(log => !hasExerciseNeighbor(recentLogs, log, EARLIER));
  if (uncoveredLogs.length === 0 || recentLogs.length === countAllLogs(history)) return recentLogs;

  const instants = uncoveredLogs.map(log => log.loggedAt);
  const startAt = Math.min(...instants) - SEARCH_MARGIN_MS;
  const endAt = Math.max(...instants) + SEARCH_MARGIN_MS;
  const patientQuery = db.collection('logs').where('patientId', '==', patient.id);
  // Every upload and deletion writes `history`, which this transaction has read.
  const nearbyLogs = await store.queryWithoutLock(
    patientQuery.where('loggedAt', '>=', startAt).where('loggedAt', '<=', endAt),
  );

  const listQueries = (instant, side) => {
    const isolatedLogs = uncoveredLogs.filter(log => !hasExerciseNeighbor(nearbyLogs, log, side));
    if (isolatedLogs.length === 0 || !mayHaveLogsBeyond(history, instant, side)) return [];
    return buildDistantQueries(patientQuery, isolatedLogs, instant, side);
  };
  const queries = [...listQueries(startAt, EARLIER), ...listQueries(endAt, LATER)];
  const distantLogs = (
    await Promise.all(queries.map(query => store.queryWithoutLock(query)))
  ).flat();
  return removeDuplicates([...recentLogs, ...nearbyLogs, ...distantLogs]);
};
