import { selectOwnPlans } from '../../domain/monitoring/adherence.js';
import {
  findAdherenceAlerts,
  getUnreviewedEvidence,
  isMonitored,
  REVIEWABLE_KINDS,
} from '../../domain/monitoring/alerts.js';
import { projectOutcome } from '../../domain/monitoring/foresight.js';
import { getTherapistOverview } from '../../domain/monitoring/overview.js';
import { patientIdSchema } from '../../domain/monitoring/schema.js';
import { countYearsBetween } from '../../domain/time.js';
import { getOutcomeSeries } from '../assessments/outcomeSeries.js';
import { getAlertId } from './alerts.js';
import { getHistory, getRollingWindow } from './summary.js';

const toIdentity = (patient, today) => ({
  id: patient.id,
  name: patient.name,
  dob: patient.dob,
  age: countYearsBetween(patient.dob, today),
  phone: patient.phone,
  language: patient.language,
  timezone: patient.timezone,
  status: patient.status,
  guardianName: patient.guardianName,
  diagnosisCodes: patient.diagnosisCodes,
  consentTelehealth: patient.consentTelehealth,
  consentData: patient.consentData,
});

const getUnreviewedAlerts = async ({ store, actor, patient }) => {
  const alertIds = REVIEWABLE_KINDS.map(kind => getAlertId(patient.id, kind));
  return (await store.getMany('alerts', alertIds)).flatMap(alert => {
    const evidence = getUnreviewedEvidence(alert, actor.id);
    if (evidence.length === 0) return [];
    const { id, kind, revision, deletedLogIds = [] } = alert;
    return [{ id, kind, revision, deletedLogIds, evidence }];
  });
};

export const getPatientDetail = {
  roles: ['therapist'],
  scope: 'input',
  audit: { verb: 'read', recordType: 'chart' },
  schema: patientIdSchema,
  run: async context => {
    const { actor, patient } = context;
    const [history, alerts, outcomes] = await Promise.all([
      getHistory(context, patient.id),
      getUnreviewedAlerts(context),
      getOutcomeSeries(context, patient.id),
    ]);
    const rollingWindow = getRollingWindow(context, patient);
    const viewer = { therapist: actor, careTeamIds: patient.therapistIds };
    const ownHistory = selectOwnPlans(history, viewer, rollingWindow.today);
    const overview = getTherapistOverview(history, viewer, rollingWindow);
    return {
      patient: toIdentity(patient, rollingWindow.today),
      alerts,
      adherenceAlerts: isMonitored(patient) ? findAdherenceAlerts(ownHistory, rollingWindow) : [],
      overview: {
        ...overview,
        dropoutSign: isMonitored(patient) ? overview.dropoutSign : null,
        outcomes: outcomes.map(series => ({ ...series, projection: projectOutcome(series) })),
      },
    };
  },
};
