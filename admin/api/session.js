import { onAuthStateChanged, signOut } from 'firebase/auth';
import { create } from 'zustand';
import { Refusal } from '../../functions/domain/Refusal';
import { SESSION_END_REASONS } from '../../src/api/authErrors';
import { callAction } from '../../src/api/client';
import { queryClient } from '../../src/api/queryClient';
import { getBackend } from '../../src/config/runtime';
import { getMsUntilIdleTimeout, recordActivity } from './idleTimer';

export const useConsoleSession = create(() => ({
  isRestored: false,
  agent: null,
  endReason: null,
}));

export const useAgent = () => useConsoleSession(state => state.agent);

export const endSession = async (endReason = null) => {
  useConsoleSession.setState({ agent: null, endReason });
  await signOut(getBackend().auth);
  queryClient.clear();
};

/** Opens the console for the Firebase user. On any failure, that user is signed out. */
export const openSession = async () => {
  try {
    const { user } = await callAction('accounts.getProfile');
    if (user?.role !== 'support') throw new Refusal('supportOnly');
    recordActivity();
    useConsoleSession.setState({ agent: user, endReason: null });
  } catch (error) {
    await endSession(error.reason);
  }
};

const restoreSession = async auth => {
  await auth.authStateReady();
  if (auth.currentUser) {
    await (getMsUntilIdleTimeout() > 0 ? openSession() : endSession('idleTimeout'));
  }
  useConsoleSession.setState({ isRestored: true });
};

const endSessionOnRefusal = ({ action }) => {
  const reason = action?.error?.reason;
  if (SESSION_END_REASONS.includes(reason)) endSession(reason);
};

/** Restores this tab's session, and ends it when Firebase or the server does. */
export const startSession = () => {
  const { auth } = getBackend();
  queryClient.getQueryCache().subscribe(endSessionOnRefusal);
  queryClient.getMutationCache().subscribe(endSessionOnRefusal);
  onAuthStateChanged(auth, authUser => {
    if (!authUser && useConsoleSession.getState().agent) endSession('sessionEnded');
  });
  restoreSession(auth);
};
