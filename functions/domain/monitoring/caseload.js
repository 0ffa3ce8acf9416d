import { matchesSearch } from '../text.js';
import { calculateAdherence, getNewPlanDay, selectOwnPlans } from './adherence.js';
import {
  findAdherenceAlerts,
  isMonitored,
  listUnreviewedKinds,
  REVIEWABLE_KINDS,
} from './alerts.js';
import { toEpochDay } from './dates.js';
import { findDropoutSign } from './foresight.js';

const NEED_ORDER = [...REVIEWABLE_KINDS, 'adherence', 'newPlan', 'dropoutSign', 'noPlan', 'none'];

const getNeed = ({ reviewableKinds, adherenceAlerts, hasDropoutSign, needsPlan }) => {
  if (reviewableKinds.length > 0) return reviewableKinds[0];
  if (adherenceAlerts.some(alert => alert.newPlanDay === null)) return 'adherence';
  if (adherenceAlerts.length > 0) return 'newPlan';
  if (hasDropoutSign) return 'dropoutSign';
  return needsPlan ? 'noPlan' : 'none';
};

export const createCaseloadRow = (summary, therapist, rollingWindow) => {
  const { lastLogDate, prescribedDisciplines } = summary.activity;
  const viewer = { therapist, careTeamIds: summary.therapistIds };
  const activity = selectOwnPlans(summary.activity, viewer, rollingWindow.today);
  const { percent } = calculateAdherence(activity, rollingWindow.dates);
  const reviewableKinds = listUnreviewedKinds(summary, therapist.id);
  const adherenceAlerts = isMonitored(summary) ? findAdherenceAlerts(activity, rollingWindow) : [];
  const hasDropoutSign = isMonitored(summary) && findDropoutSign(activity, rollingWindow) !== null;
  const hasHadPlan = therapist.disciplines.some(discipline =>
    prescribedDisciplines.includes(discipline),
  );
  const needsPlan = isMonitored(summary) && !hasHadPlan;
  return {
    id: summary.id,
    name: summary.name,
    status: summary.status,
    hasDataConsent: Boolean(summary.consentData),
    adherencePercent: percent,
    newPlanDay: getNewPlanDay(activity, rollingWindow),
    lastLogDate,
    daysSinceLastLog: lastLogDate && toEpochDay(rollingWindow.today) - toEpochDay(lastLogDate),
    alertKinds: adherenceAlerts.length > 0 ? [...reviewableKinds, 'adherence'] : reviewableKinds,
    hasDropoutSign,
    need: getNeed({ reviewableKinds, adherenceAlerts, hasDropoutSign, needsPlan }),
  };
};

const getSortablePercent = row => row.adherencePercent ?? Number.MAX_SAFE_INTEGER;

export const compareByNeed = (first, second) =>
  NEED_ORDER.indexOf(first.need) - NEED_ORDER.indexOf(second.need) ||
  second.alertKinds.length - first.alertKinds.length ||
  getSortablePercent(first) - getSortablePercent(second) ||
  first.name.localeCompare(second.name);

export const CASELOAD_FILTERS = {
  all: () => true,
  alerts: row => row.alertKinds.length > 0,
  dropoutSign: row => row.hasDropoutSign,
  noPlan: row => row.adherencePercent === null,
};

export const filterCaseload = (rows, { filter, query }) =>
  rows.filter(row => CASELOAD_FILTERS[filter](row) && matchesSearch(row.name, query));
