/** An expected failure. `reason` is a stable code that clients translate, using `details`. */
export class Refusal extends Error {
  constructor(reason, details = {}) {
    super(reason);
    this.name = 'Refusal';
    this.reason = reason;
    this.details = details;
  }
}
