import { MailGateway } from '../../functions/src/gateways/MailGateway.js';

/** Writes each message to `devMail`, which the /dev/ page shows. */
export class MailStandIn extends MailGateway {
  constructor(db) {
    super();
    this.db = db;
  }

  async send(to, subject, body) {
    await this.db.collection('devMail').add({ to, subject, body, at: Date.now() });
  }
}
