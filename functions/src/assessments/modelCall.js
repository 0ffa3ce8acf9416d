import { once } from 'node:events';
import { parseModelReply } from '../../domain/checkIns/modelReply.js';
import { MODEL_TIMEOUT_MS } from '../../domain/checkIns/status.js';
import { logFailure } from '../core/errors.js';

/** Resolves to `{ reply }` or `{ failureReason }` within `timeoutMs`, whatever `gateway` does. */
export const callModel = async (gateway, request, timeoutMs = MODEL_TIMEOUT_MS) => {
  if (!gateway) return { failureReason: 'unavailable' };
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const rawReply = await Promise.race([
      once(signal, 'abort'),
      gateway.generateReply(request, signal),
    ]);
    signal.throwIfAborted();
    const reply = parseModelReply(rawReply);
    return reply ? { reply } : { failureReason: 'malformedReply' };
  } catch (error) {
    if (signal.aborted) return { failureReason: 'timeout' };
    logFailure('ModelGateway.generateReply', error);
    return { failureReason: 'modelError' };
  }
};
