import { endExpiredPlans } from './endExpiredPlans.js';
import { endPlan } from './endPlan.js';
import { listActivePlans, listPlanVersions } from './listPlans.js';
import { savePlan } from './savePlan.js';

export const actions = { savePlan, endPlan, listActivePlans, listPlanVersions };

export const sweeps = { endExpiredPlans };
