import { Refusal } from '../../functions/domain/Refusal';

const REASONS_BY_CODE = {
  'auth/invalid-credential': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/invalid-email': 'invalidEmail',
  'auth/email-already-in-use': 'emailInUse',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/too-many-requests': 'rateLimited',
  'auth/user-disabled': 'accountInactive',
  'auth/user-token-expired': 'sessionEnded',
  'auth/requires-recent-login': 'recentSignInRequired',
  'auth/network-request-failed': 'unreachable',
  'auth/timeout': 'unreachable',
};

export const SESSION_END_REASONS = ['accountInactive', 'sessionEnded'];

/** Settles a Firebase Auth `request` like `callAction`: it rejects only with a Refusal. */
export const awaitAuth = request =>
  request.catch(error => {
    throw new Refusal(REASONS_BY_CODE[error.code] ?? 'unknown');
  });

/** For a password reset, where an unknown address must look the same as a known one. */
export const ignoreUnknownAddress = error => {
  if (error.reason !== 'wrongCredentials') throw error;
};
