// Screens derive adherence alerts from the summary, so a badge always agrees with its figure.
// The records kept here hold the evidence at the time of raising, and make the push happen once.
import { isResponsibleForPlan } from '../../domain/monitoring/adherence.js';
import {
  findAdherenceAlerts,
  isAdherencePushDue,
  isMonitored,
} from '../../domain/monitoring/alerts.js';
import { DISCIPLINES } from '../../domain/people.js';
import { queuePush } from '../core/outbox.js';

const toState = alert =>
  alert ? { therapistId: alert.therapistId, isPushDue: alert.isPushDue } : null;

const isSameState = (first, second) =>
  first?.therapistId === second?.therapistId && first?.isPushDue === second?.isPushDue;

const findAlertsWithPushState = ({ activity }, rollingWindow) =>
  findAdherenceAlerts(activity, rollingWindow).map(alert => ({
    ...alert,
    isPushDue: isAdherencePushDue(activity, alert, rollingWindow),
  }));

/** `{ discipline, alert }` for each stored alert that is out of date; no `alert` means cleared. */
export const listAdherenceChanges = (summary, rollingWindow) => {
  const alerts = isMonitored(summary) ? findAlertsWithPushState(summary, rollingWindow) : [];
  return DISCIPLINES.map(discipline => ({
    discipline,
    alert: alerts.find(alert => alert.discipline === discipline),
  })).filter(
    ({ discipline, alert }) => !isSameState(toState(alert), summary.adherenceAlerts?.[discipline]),
  );
};

const notifyResponsibleTherapists = async (context, summary, alert) => {
  const careTeamIds = summary.therapistIds;
  const therapists = await context.store.getMany('users', careTeamIds);
  await Promise.all(
    therapists
      .filter(therapist => isResponsibleForPlan({ therapist, careTeamIds }, alert))
      .map(({ id }) => queuePush(context, { userId: id, kind: 'alert', targetId: summary.id })),
  );
};

const applyChange = async (context, summary, { discipline, alert }) => {
  const patientId = summary.id;
  const { store, now } = context;
  const alertId = `${patientId}_adherence_${discipline}`;
  store.merge('summaries', patientId, { adherenceAlerts: { [discipline]: toState(alert) } });
  if (!alert) {
    store.update('alerts', alertId, { status: 'cleared', updatedAt: now });
    return;
  }
  const { therapistId, percent, doneCount, dueCount, newPlanDay } = alert;
  store.set('alerts', alertId, {
    patientId,
    kind: 'adherence',
    discipline,
    therapistId,
    status: 'open',
    evidence: [{ at: now, percent, doneCount, dueCount, newPlanDay }],
    raisedAt: now,
    updatedAt: now,
  });
  if (alert.isPushDue) await notifyResponsibleTherapists(context, summary, alert);
};

export const syncAdherenceAlerts = (context, summary, rollingWindow) =>
  Promise.all(
    listAdherenceChanges(summary, rollingWindow).map(change =>
      applyChange(context, summary, change),
    ),
  );
