import { analyzeCheckIn } from './analyzeCheckIn.js';
import { addDiagnosis, getDiagnoses, removeDiagnosis } from './diagnoses.js';
import { failOverdueCheckIns } from './failOverdueCheckIns.js';
import { markOutcomeError } from './markOutcomeError.js';
import { getCheckIn, listCheckIns } from './readCheckIns.js';
import { getOutcomeMeasures, listOutcomes } from './readOutcomes.js';
import { recordOutcome, selfReportOutcome } from './recordOutcome.js';
import { reviewCheckIn } from './reviewCheckIn.js';
import { submitCheckIn } from './submitCheckIn.js';
import { reportWarningSigns } from './warningSignReports.js';

export const actions = {
  reportWarningSigns,
  submitCheckIn,
  analyzeCheckIn,
  getCheckIn,
  listCheckIns,
  reviewCheckIn,
  recordOutcome,
  selfReportOutcome,
  markOutcomeError,
  listOutcomes,
  getOutcomeMeasures,
  getDiagnoses,
  addDiagnosis,
  removeDiagnosis,
};

export const sweeps = { failOverdueCheckIns };
