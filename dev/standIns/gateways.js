import { MailStandIn } from './mail.js';
import { ModelStandIn } from './model.js';
import { SmsStandIn } from './sms.js';
import { createRelayStandIn } from './stunServer.js';

export const createStandInGateways = db => ({
  mail: new MailStandIn(db),
  model: new ModelStandIn(db),
  sms: new SmsStandIn(db),
  relay: createRelayStandIn(),
});
