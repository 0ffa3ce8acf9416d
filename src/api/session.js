import { replaceEqualDeep } from '@tanstack/react-query';
import { onAuthStateChanged, signOut } from 'firebase/auth';
import i18n from '../config/i18n';
import { getBackend, getDevice } from '../config/runtime';
import { answerConfirmation } from '../store/noticeStore';
import { removeAllOverlays } from '../store/overlayStore';
import { useSessionStore } from '../store/sessionStore';
import { getDeviceLanguage } from '../utils/deviceLocale';
import { awaitAuth, SESSION_END_REASONS } from './authErrors';
import { callAction } from './client';
import { clearOfflineCache, restoreOfflineCache } from './offlineCache';
import { unregisterPush } from './pushRegistration';
import { queryClient } from './queryClient';

const STORAGE_KEY = 'session';

// Incremented by each sign-out, so that work in flight cannot revive the ended session.
let generation = 0;

// A storage or network failure must not block signing in or out.
const reportError = error => getDevice().crashReporter.report(error);

const applySession = async ({ login, user }, startGeneration = generation) => {
  if (user && user.id !== useSessionStore.getState().user?.id) {
    await restoreOfflineCache(user.id).catch(reportError);
  }
  if (user && user.language !== i18n.language) await i18n.changeLanguage(user.language);
  if (generation !== startGeneration) return;
  useSessionStore.setState(state => ({
    ...replaceEqualDeep({ login: state.login, user: state.user }, { login, user }),
    endReason: null,
  }));
};

// Firebase can take 30 s to report on a bad connection, so the app starts from the stored session.
const restoreSession = async () => {
  await i18n.changeLanguage(getDeviceLanguage());
  const storedSession = await getDevice().secureStorage.getItem(STORAGE_KEY);
  if (storedSession) await applySession(JSON.parse(storedSession));
};

/** Loads the profile of the Firebase user. Await it after any sign-in or change of role. */
export const refreshSession = async () => {
  const { auth } = getBackend();
  const startGeneration = generation;
  await auth.authStateReady();
  const authUser = auth.currentUser;
  if (!authUser) return null;

  const { user } = await callAction('accounts.getProfile');
  // The verification link is opened outside the app.
  if (!authUser.emailVerified) await awaitAuth(authUser.reload());
  const { claims } = await awaitAuth(authUser.getIdTokenResult());
  // The server reads the role and the email verification from the token.
  const isRoleStale = user && claims.role !== user.role;
  const isVerificationStale = authUser.emailVerified && !claims.email_verified;
  if (isRoleStale || isVerificationStale) await awaitAuth(authUser.getIdToken(true));
  if (generation !== startGeneration) return null;

  const login = {
    uid: authUser.uid,
    email: authUser.email,
    isEmailVerified: authUser.emailVerified,
    hasPassword: authUser.providerData.some(({ providerId }) => providerId === 'password'),
  };
  const session = { login, user };
  await getDevice().secureStorage.setItem(STORAGE_KEY, JSON.stringify(session)).catch(reportError);
  await applySession(session, startGeneration);
  return session;
};

/** The one sign-out routine. Queued logs stay on the device until their owner signs in again. */
export const endSession = async (endReason = null) => {
  // Deleting the device token needs the sign-in, so it comes first.
  await unregisterPush().catch(reportError);
  generation += 1;
  answerConfirmation(false);
  // The next OverlayHost would render these with no user before their owners unmount.
  removeAllOverlays();
  useSessionStore.setState({ login: null, user: null, endReason });
  await Promise.all(
    [
      signOut(getBackend().auth),
      getDevice().secureStorage.removeItem(STORAGE_KEY),
      clearOfflineCache(),
    ].map(step => step.catch(reportError)),
  );
  queryClient.clear();
};

const endSessionOnRefusal = ({ action }) => {
  const reason = action?.error?.reason;
  if (SESSION_END_REASONS.includes(reason) && getBackend().auth.currentUser) endSession(reason);
};

/** Restores the session, and ends it when Firebase or the server does. Returns a cleanup. */
export const watchSession = () => {
  const restoration = restoreSession()
    .catch(reportError)
    .then(() => useSessionStore.setState({ isRestored: true }));

  const unsubscribers = [
    queryClient.getQueryCache().subscribe(endSessionOnRefusal),
    queryClient.getMutationCache().subscribe(endSessionOnRefusal),
    onAuthStateChanged(getBackend().auth, async authUser => {
      await restoration;
      const { login, user } = useSessionStore.getState();
      if (login && !authUser) endSession(user ? 'sessionEnded' : null);
    }),
  ];
  return () => unsubscribers.forEach(unsubscribe => unsubscribe());
};
