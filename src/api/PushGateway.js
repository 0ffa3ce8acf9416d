/** The interface to a push service. An entry point hands an implementation to App. */
export class PushGateway {
  /**
   * Starts delivery for `userId` on this phone. Resolves to `{ token, platform }`, or to null if
   * the user denied notifications. Called repeatedly, so it must ask for permission only once.
   */
  async register(_userId) {
    throw new Error('PushGateway.register is not implemented');
  }

  /**
   * Calls `handler({ kind, targetId, text, wasTapped })` for each push, with `wasTapped` true when
   * the user opened it from outside the app. Returns an unsubscribe function.
   */
  onMessage(_handler) {
    throw new Error('PushGateway.onMessage is not implemented');
  }

  /** Stops delivery on this phone. */
  async unregister() {
    throw new Error('PushGateway.unregister is not implemented');
  }
}
