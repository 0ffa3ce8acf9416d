import { useMutation, useQuery } from '@tanstack/react-query';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { getBackend } from '../../config/runtime';
import { useSessionStore } from '../../store/sessionStore';
import { awaitAuth } from '../authErrors';
import { endSession, refreshSession } from '../session';

/** Keeps the session's user current: like any query, it refetches after mutations and pushes. */
export const useProfileSync = () => {
  const isSignedIn = useSessionStore(state => state.login !== null);
  useQuery({
    queryKey: ['session'],
    queryFn: refreshSession,
    enabled: isSignedIn,
    notifyOnChangeProps: [],
  });
};

export const usePasswordSignIn = () =>
  useMutation({
    mutationFn: async ({ email, password }) => {
      await awaitAuth(signInWithEmailAndPassword(getBackend().auth, email, password));
      await refreshSession();
    },
  });

export const useEndSession = () => useMutation({ mutationFn: () => endSession() });
