/** Sends codes by SMS. The entry point supplies an implementation as `gateways.sms`. */
export class SmsGateway {
  /** `to` is an E.164 number. Resolves once the provider has accepted the message. */
  async send(to, body) {
    throw new Error(`${this.constructor.name} does not implement send(to, body)`);
  }
}
