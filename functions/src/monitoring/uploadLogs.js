import { createLogRecord } from '../../domain/logs/record.js';
import { logSchema } from '../../domain/logs/schema.js';
import { addLogs } from '../../domain/monitoring/history.js';
import { uploadLogsSchema } from '../../domain/monitoring/schema.js';
import { checkPainAfterUpload } from './painAlerts.js';
import { getRollingWindow, loadSummaries, saveHistory } from './summary.js';
import { getTombstoneId } from './tombstones.js';

/** Returns `{ input }`, or `{ reason }` for an invalid log. */
const parseLog = rawLog => {
  try {
    return { input: logSchema.validateSync(rawLog, { stripUnknown: true }) };
  } catch {
    return { reason: 'logInvalid' };
  }
};

/** One entry per distinct `clientId`, with the stored documents that decide its result. */
const loadUploads = async ({ store, patient }, rawLogs) => {
  const uploads = rawLogs
    .filter((log, index) => rawLogs.findIndex(other => other.clientId === log.clientId) === index)
    .map(rawLog => ({ clientId: rawLog.clientId, ...parseLog(rawLog) }));
  const clientIds = uploads.map(upload => upload.clientId);
  const tombstoneIds = clientIds.map(clientId => getTombstoneId(patient.id, clientId));
  const planIds = [...new Set(uploads.flatMap(upload => upload.input?.planId ?? []))];
  const [storedLogs, tombstones, plans] = await Promise.all([
    store.getMany('logs', clientIds),
    store.getMany('logTombstones', tombstoneIds),
    store.getMany('plans', planIds),
  ]);
  return uploads.map((upload, index) => ({
    ...upload,
    storedLog: storedLogs[index],
    isDeleted: tombstones[index] !== null,
    plan: plans[planIds.indexOf(upload.input?.planId)],
  }));
};

/** Returns `{ log }` to store, `{ reason }` to refuse, or `{}` when the log is already stored. */
const resolveUpload = ({ patient, now }, { input, reason, storedLog, isDeleted, plan }) => {
  if (isDeleted) return { reason: 'logDeleted' };
  if (storedLog) return storedLog.patientId === patient.id ? {} : { reason: 'logInvalid' };
  if (reason) return { reason };
  return createLogRecord({ input, plan, patient, now });
};

export const uploadLogs = {
  roles: ['patient'],
  scope: 'self',
  audit: { verb: 'create', recordType: 'log' },
  schema: uploadLogsSchema,
  run: async (context, { logs: rawLogs }) => {
    const [uploads, { summary, history }] = await Promise.all([
      loadUploads(context, rawLogs),
      loadSummaries(context, context.patient.id),
    ]);
    const resolutions = uploads.map(upload => resolveUpload(context, upload));
    const newLogs = resolutions.flatMap(resolution => resolution.log ?? []);
    if (newLogs.length > 0) {
      newLogs.forEach(({ id, ...fields }) => context.store.create('logs', id, fields));
      const nextHistory = addLogs(history, newLogs, getRollingWindow(context, summary));
      await Promise.all([
        saveHistory(context, summary, nextHistory),
        checkPainAfterUpload(context, history, newLogs),
      ]);
    }
    context.audit.recordId = uploads[0].clientId;
    return {
      results: resolutions.map(({ reason = null }, index) => ({
        clientId: uploads[index].clientId,
        status: reason ? 'refused' : 'saved',
        reason,
      })),
    };
  },
};
