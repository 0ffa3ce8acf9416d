import { SmsGateway } from '../../functions/src/gateways/SmsGateway.js';

/** Writes each message to `devSms`, which the /dev/ page shows. */
export class SmsStandIn extends SmsGateway {
  constructor(db) {
    super();
    this.db = db;
  }

  async send(to, body) {
    await this.db.collection('devSms').add({ to, body, at: Date.now() });
  }
}
