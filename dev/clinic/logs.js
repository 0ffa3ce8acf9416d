import { randomUUID } from 'node:crypto';
import { LIMITS } from '../../functions/domain/limits.js';

/** A log of `plan.items[itemIndex]`. `loggedAt` is an instant or an ISO string. */
export const buildLog = (plan, { itemIndex = 0, loggedAt, ...overrides }) => ({
  clientId: randomUUID(),
  planId: plan.id,
  planItemId: plan.items[itemIndex].id,
  loggedAt: typeof loggedAt === 'string' ? Date.parse(loggedAt) : loggedAt,
  setsDone: plan.items[itemIndex].sets,
  pain: 2,
  difficulty: 2,
  ...overrides,
});

/** Uploads built logs one batch at a time, as the phone does. Throws if one is refused. */
export const uploadLogs = async (clinic, patient, logs) => {
  for (let index = 0; index < logs.length; index += LIMITS.logsPerUpload) {
    const batch = logs.slice(index, index + LIMITS.logsPerUpload);
    const { results } = await clinic.call(patient, 'monitoring.uploadLogs', { logs: batch });
    const refusal = results.find(result => result.status === 'refused');
    if (refusal) throw new Error(`Log ${refusal.clientId} was refused: ${refusal.reason}`);
  }
  return logs;
};

/** Builds and uploads one log per entry of `entries`. `loggedAt` defaults to the clinic's clock. */
export const logExercises = (clinic, patient, plan, entries) => {
  const logs = entries.map(entry => buildLog(plan, { loggedAt: clinic.getNow(), ...entry }));
  return uploadLogs(clinic, patient, logs);
};
