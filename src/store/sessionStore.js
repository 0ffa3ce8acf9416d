import { create } from 'zustand';

/**
 * `login` is the Firebase identity, and `user` its profile, or null until sign-up is complete.
 * `endReason` is the refusal reason that ended the previous session, if the user did not.
 */
export const useSessionStore = create(() => ({
  isRestored: false,
  login: null,
  user: null,
  endReason: null,
}));

/** `{ uid, email, isEmailVerified, hasPassword }`, or null when signed out. */
export const useLogin = () => useSessionStore(state => state.login);
