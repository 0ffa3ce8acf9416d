import { setTimeout as sleep } from 'node:timers/promises';
import { ModelGateway } from '../../functions/src/gateways/ModelGateway.js';
import { composeReply } from './modelReply.js';

/**
 * Replies by fixed rules. `devSettings/model` holds `{ delayMs, mode }`, where `mode` is
 * 'normal', 'down', 'refuse' or 'malformed'.
 */
export class ModelStandIn extends ModelGateway {
  constructor(db) {
    super();
    this.db = db;
  }

  // Ignores the abort signal, so a delay over the timeout produces a late reply.
  async generateReply({ input }) {
    const settings = await this.db.doc('devSettings/model').get();
    const { delayMs = 0, mode = 'normal' } = settings.data() ?? {};
    await sleep(delayMs);
    if (mode === 'down') throw new Error('Model server returned HTTP 503');
    if (mode === 'refuse') throw new Error('Model refused the request');
    if (mode === 'malformed') return { risk: 'unknown' };
    return composeReply(input);
  }
}
