import { AppState } from 'react-native';
import { MINUTE_MS } from '../../functions/domain/time';
import { getDevice } from '../config/runtime';
import { removePin } from './lockPin';
import { unlockApp, useLockStore } from './lockStore';
import { useSessionStore } from './sessionStore';

const LOCK_TIMEOUT_MS = 5 * MINUTE_MS;
const STORAGE_KEY = 'lock.backgroundedAt';

const reportError = error => getDevice().crashReporter.report(error);

const isSignedIn = () => useSessionStore.getState().user !== null;

// Timers do not run in the background. The absolute value also catches a clock that was set back.
const hasTimedOut = backgroundedAt => Math.abs(Date.now() - backgroundedAt) >= LOCK_TIMEOUT_MS;

const removeTimestamp = () => getDevice().secureStorage.removeItem(STORAGE_KEY).catch(reportError);

// The timestamp is stored only while an unlocked app is in the background. Without one (a crash,
// an exit from the lock screen, a failed read) the app launches locked.
const restoreLock = async () => {
  const timestamp = await getDevice().secureStorage.getItem(STORAGE_KEY).catch(reportError);
  const isLocked = isSignedIn() && (!timestamp || hasTimedOut(Number(timestamp)));
  useLockStore.setState({ isRestored: true, isLocked });
  await removeTimestamp();
};

/** Call it after the session is restored. Returns a cleanup. */
export const watchLockTimeout = () => {
  let backgroundedAt = null;

  const handleBackground = () => {
    backgroundedAt = Date.now();
    useLockStore.setState({ isCovered: true });
    const { isRestored, isLocked } = useLockStore.getState();
    if (isRestored && !isLocked) {
      getDevice().secureStorage.setItem(STORAGE_KEY, String(backgroundedAt)).catch(reportError);
    }
  };

  const handleForeground = () => {
    const shouldLock = isSignedIn() && hasTimedOut(backgroundedAt);
    backgroundedAt = null;
    useLockStore.setState(({ isLocked }) => ({
      isCovered: false,
      isLocked: isLocked || shouldLock,
    }));
    removeTimestamp();
  };

  // 'inactive' is ignored: iOS reports it during system prompts, Face ID included.
  const appStateSubscription = AppState.addEventListener('change', appState => {
    if (appState === 'background' && backgroundedAt === null) handleBackground();
    if (appState === 'active' && backgroundedAt !== null) handleForeground();
  });
  const unsubscribeSession = useSessionStore.subscribe((session, previousSession) => {
    if (session.user || !previousSession.user) return;
    unlockApp();
    removePin().catch(reportError);
  });
  // The app may have entered the background during launch, before the listener was added.
  if (AppState.currentState === 'background') handleBackground();
  restoreLock();

  return () => {
    appStateSubscription.remove();
    unsubscribeSession();
    useLockStore.setState(useLockStore.getInitialState());
  };
};
