import { compareLogs, isHighPain } from '../logs/rules.js';
import {
  calculateAdherence,
  getNewPlanDay,
  getPeriodsInForce,
  isLowAdherence,
  selectPlans,
} from './adherence.js';

/** The kinds that stay open until a therapist reviews them, most urgent first. */
export const REVIEWABLE_KINDS = ['warningSign', 'aiRisk', 'pain'];

const MAX_EVIDENCE_COUNT = 20;

/** A patient who cannot log is not monitored for adherence. */
export const isMonitored = patient => patient.status === 'active' && Boolean(patient.consentData);

/** One alert for each plan in force whose adherence over the past seven days is low. */
export const findAdherenceAlerts = (activity, rollingWindow) =>
  getPeriodsInForce(activity, rollingWindow.today).flatMap(period => {
    const planActivity = selectPlans(activity, [period]);
    const { percent, doneCount, dueCount } = calculateAdherence(planActivity, rollingWindow.dates);
    if (!isLowAdherence(percent)) return [];
    const newPlanDay = getNewPlanDay(planActivity, rollingWindow);
    const { discipline, therapistId } = period;
    return [{ discipline, therapistId, percent, doneCount, dueCount, newPlanDay }];
  });

/** Today's exercises are still open, so a push requires a low figure for yesterday's window too. */
export const isAdherencePushDue = (activity, alert, { dates, previousDates }) => {
  if (alert.newPlanDay !== null) return false;
  const datesUntilYesterday = [...previousDates.slice(-1), ...dates.slice(0, -1)];
  const { percent } = calculateAdherence(selectPlans(activity, [alert]), datesUntilYesterday);
  return isLowAdherence(percent);
};

const listAdjacentPairs = logs => logs.slice(1).map((log, index) => [logs[index], log]);

export const getPairId = ([first, second]) => `${first.id}:${second.id}`;

/** Pairs of high-pain logs that are adjacent overall or within one exercise, by pair id. */
const findPainPairs = logs => {
  const sortedLogs = [...logs].sort(compareLogs);
  const exerciseIds = [...new Set(logs.map(log => log.exerciseId))];
  const pairs = [
    sortedLogs,
    ...exerciseIds.map(exerciseId => sortedLogs.filter(log => log.exerciseId === exerciseId)),
  ]
    .flatMap(listAdjacentPairs)
    .filter(pair => pair.every(log => isHighPain(log.pain)));
  return new Map(pairs.map(pair => [getPairId(pair), pair]));
};

/** The consecutive high-pain pairs that an upload or a deletion created, oldest first. */
export const findNewPainPairs = (logsBefore, logsAfter) => {
  const pairsBefore = findPainPairs(logsBefore);
  return [...findPainPairs(logsAfter).values()]
    .filter(pair => !pairsBefore.has(getPairId(pair)))
    .sort((first, second) => first[1].loggedAt - second[1].loggedAt);
};

/**
 * The fields of `alert` (null if there is none yet) after `entries` are added to its evidence,
 * which reopens it for every therapist. Returns null when it already holds every entry.
 */
export const addEvidence = (alert, entries, now) => {
  const knownEntries = alert?.evidence ?? [];
  const newEntries = entries.filter(entry => !knownEntries.some(known => known.id === entry.id));
  if (newEntries.length === 0) return null;

  const revision = (alert?.revision ?? 0) + 1;
  const evidence = [...knownEntries, ...newEntries.map(entry => ({ ...entry, revision }))];
  return {
    status: 'open',
    revision,
    evidence: evidence.slice(-MAX_EVIDENCE_COUNT),
    reviews: alert?.reviews ?? {},
    raisedAt: alert?.status === 'open' ? alert.raisedAt : now,
    updatedAt: now,
  };
};

/** The evidence that arrived after the therapist's last review, newest first. */
export const getUnreviewedEvidence = (alert, therapistId) => {
  if (alert?.status !== 'open') return [];
  const reviewedRevision = alert.reviews[therapistId]?.revision ?? 0;
  return alert.evidence.filter(entry => entry.revision > reviewedRevision).reverse();
};

/** The therapists who have reviewed all of the alert's evidence. */
export const listReviewerIds = ({ reviews, revision }) =>
  Object.keys(reviews).filter(therapistId => reviews[therapistId].revision === revision);

/** `summary.alertReviewers[kind]` lists who has reviewed that alert, and is null once closed. */
export const listUnreviewedKinds = (summary, therapistId) =>
  REVIEWABLE_KINDS.filter(kind => {
    const reviewerIds = summary.alertReviewers?.[kind];
    return reviewerIds && !reviewerIds.includes(therapistId);
  });
