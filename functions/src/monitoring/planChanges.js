import { applyPlans } from '../../domain/monitoring/history.js';
import { loadSummaries, saveHistory } from './summary.js';

/** `changedPlans` are the full records, with ids, that the calling transaction writes. */
export const recordPlanChange = async (context, patient, changedPlans) => {
  const { summary, history } = await loadSummaries(context, patient.id);
  await saveHistory(context, summary, applyPlans(history, changedPlans));
};
