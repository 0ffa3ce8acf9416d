import { deleteLog } from './deleteLog.js';
import { getCaseload } from './getCaseload.js';
import { getPatientDetail } from './getPatientDetail.js';
import { getProgress } from './getProgress.js';
import { listLogs } from './listLogs.js';
import { reviewAlert } from './reviewAlert.js';
import { sweepAdherence } from './sweepAdherence.js';
import { uploadLogs } from './uploadLogs.js';

export const actions = {
  uploadLogs,
  deleteLog,
  listLogs,
  getProgress,
  getCaseload,
  getPatientDetail,
  reviewAlert,
};

export const sweeps = { sweepAdherence };
