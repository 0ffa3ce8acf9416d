/** The language model that summarizes check-ins. The entry point supplies an implementation. */
export class ModelGateway {
  /**
   * @param {object} request
   * @param {string} request.instructions The system prompt.
   * @param {object} request.input De-identified answers and metrics.
   * @param {object} request.replySchema The JSON Schema that the reply must satisfy.
   * @param {AbortSignal} signal Aborted when the caller times out.
   * @returns {Promise<unknown>} The parsed reply, which the caller validates. Rejects when the
   *   model is unreachable, refuses, or does not reply in JSON.
   */
  async generateReply(request, signal) {
    throw new Error(`${this.constructor.name} does not implement generateReply(request, signal)`);
  }
}
