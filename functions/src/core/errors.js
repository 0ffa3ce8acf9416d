import { GrpcStatus } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { Refusal } from '../../domain/Refusal.js';

const DENIAL_REASONS = ['accessDenied', 'accountInactive', 'sessionEnded'];
const HTTPS_CODES = { unauthenticated: 'unauthenticated', busy: 'aborted', unknown: 'internal' };

export const isDenial = refusal => DENIAL_REASONS.includes(refusal.reason);

/** Logs where `error` happened. Its message is omitted because it can quote the request. */
export const logFailure = (operation, error) =>
  logger.write({
    severity: 'ERROR',
    message: `${operation} failed with ${error.name}`,
    code: error.code,
    frames: error.stack?.replace(error.message, '').match(/^\s+at .*$/gm),
  });

export const toRefusal = (operation, error, contentionReason = 'busy') => {
  if (error instanceof Refusal) return error;
  if (error.code === GrpcStatus.ABORTED) return new Refusal(contentionReason);
  logFailure(operation, error);
  return Object.assign(new Refusal('unknown'), { cause: error });
};

export const toHttpsError = refusal => {
  const { reason, details, cause } = refusal;
  const code = isDenial(refusal) ? 'permission-denied' : HTTPS_CODES[reason];
  const error = new HttpsError(code ?? 'failed-precondition', reason, { reason, details });
  return Object.assign(error, { cause });
};
