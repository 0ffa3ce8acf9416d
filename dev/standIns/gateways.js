import { ModelStandIn } from './model.js';
import { createRelayStandIn } from './stunServer.js';

export const createStandInGateways = db => ({
  model: new ModelStandIn(db),
  relay: createRelayStandIn(),
});
