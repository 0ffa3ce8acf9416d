import { useMutation, useQuery } from '@tanstack/react-query';
import {
  EmailAuthProvider,
  reauthenticateWithCredential,
  signInWithCustomToken,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import { Refusal } from '../../../functions/domain/Refusal';
import i18n from '../../config/i18n';
import { getBackend } from '../../config/runtime';
import { useLogin } from '../../store/sessionStore';
import { awaitAuth } from '../authErrors';
import { callAction } from '../client';
import { queryClient } from '../queryClient';
import { endSession, refreshSession } from '../session';

const SESSION_QUERY_KEY = ['session'];

/** Keeps the session's user current: like any query, it refetches after mutations and pushes. */
export const useProfileSync = () => {
  useQuery({
    queryKey: SESSION_QUERY_KEY,
    queryFn: refreshSession,
    enabled: useLogin() !== null,
    refetchOnWindowFocus: 'always',
    notifyOnChangeProps: [],
  });
};

/** As a mutation's `onSuccess`, keeps it pending until `useCurrentUser` shows the change. */
export const waitForProfileSync = () =>
  queryClient.refetchQueries({ queryKey: SESSION_QUERY_KEY }, { cancelRefetch: false });

export const useSessionRefresh = () => useMutation({ mutationFn: refreshSession });

export const useEndSession = () => useMutation({ mutationFn: () => endSession() });

export const usePasswordSignIn = () =>
  useMutation({
    mutationFn: async ({ email, password }) => {
      await awaitAuth(signInWithEmailAndPassword(getBackend().auth, email, password));
      await refreshSession();
    },
  });

export const useSignInCodeRequest = () =>
  useMutation({
    mutationFn: ({ address }) =>
      callAction('accounts.requestSignInCode', { address, language: i18n.language }),
  });

/** Signs in to Firebase only. The caller refreshes the session, once any new password is set. */
export const useCodeSignIn = () =>
  useMutation({
    mutationFn: async input => {
      const { token, wasPasswordRemoved } = await callAction('accounts.signInWithCode', input);
      await awaitAuth(signInWithCustomToken(getBackend().auth, token));
      return { wasPasswordRemoved };
    },
  });

export const usePasswordReauthentication = () =>
  useMutation({
    mutationFn: async ({ password }) => {
      const { currentUser } = getBackend().auth;
      const credential = EmailAuthProvider.credential(currentUser.email, password);
      await awaitAuth(reauthenticateWithCredential(currentUser, credential)).catch(error => {
        throw error.reason === 'wrongCredentials' ? new Refusal('wrongPassword') : error;
      });
    },
  });
