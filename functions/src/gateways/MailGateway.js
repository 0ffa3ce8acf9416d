/** Sends sign-in codes by email. The entry point supplies an implementation as `gateways.mail`. */
export class MailGateway {
  /** Resolves once the provider has accepted the plain-text message, and rejects otherwise. */
  async send(to, subject, body) {
    throw new Error(`${this.constructor.name} does not implement send(to, subject, body)`);
  }
}
