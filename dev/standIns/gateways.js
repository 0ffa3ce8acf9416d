import { ModelStandIn } from './model.js';

export const createStandInGateways = db => ({ model: new ModelStandIn(db) });
