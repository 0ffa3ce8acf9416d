import { useMutation } from '@tanstack/react-query';
import {
  createUserWithEmailAndPassword,
  deleteUser,
  sendEmailVerification,
  sendPasswordResetEmail,
  updatePassword,
  verifyBeforeUpdateEmail,
} from 'firebase/auth';
import { Refusal } from '../../../functions/domain/Refusal';
import i18n from '../../config/i18n';
import { getBackend } from '../../config/runtime';
import { useSessionStore } from '../../store/sessionStore';
import { awaitAuth, ignoreUnknownAddress } from '../authErrors';
import { callAction } from '../client';
import { endSession, refreshSession } from '../session';

/** Firebase writes its verification and reset mails in `languageCode`. */
const getLocalizedAuth = () => Object.assign(getBackend().auth, { languageCode: i18n.language });

export const sendVerificationMail = () =>
  awaitAuth(sendEmailVerification(getLocalizedAuth().currentUser));

export const useVerificationMail = () => useMutation({ mutationFn: sendVerificationMail });

export const usePasswordSignUp = () =>
  useMutation({
    mutationFn: async ({ email, password }) => {
      const { auth } = getBackend();
      // The login exists already when an earlier attempt failed only at `refreshSession`.
      if (auth.currentUser?.email !== email) {
        await awaitAuth(createUserWithEmailAndPassword(auth, email, password));
      }
      await refreshSession();
    },
  });

/** Drops a login that has no profile yet, so that sign-up can continue with another address. */
export const useLoginDiscard = () =>
  useMutation({
    mutationFn: async () => {
      // A sign-up whose reply was lost has a profile, and its login must stay.
      const { user } = await refreshSession();
      if (user) return;
      // Firebase refuses once the sign-in is old. The login then stays, holding no data.
      await deleteUser(getBackend().auth.currentUser).catch(() => {});
      await endSession();
    },
  });

export const usePasswordReset = () =>
  useMutation({
    mutationFn: ({ email }) =>
      awaitAuth(sendPasswordResetEmail(getLocalizedAuth(), email)).catch(ignoreUnknownAddress),
  });

export const usePasswordChange = () =>
  useMutation({
    mutationFn: async ({ password }) => {
      await awaitAuth(updatePassword(getBackend().auth.currentUser, password));
      if (useSessionStore.getState().user) await callAction('accounts.endEarlierSessions');
    },
  });

export const useEmailChange = () =>
  useMutation({
    mutationFn: async ({ email }) => {
      const { currentUser } = getLocalizedAuth();
      if (email === currentUser.email) throw new Refusal('emailUnchanged');
      await awaitAuth(verifyBeforeUpdateEmail(currentUser, email));
    },
  });
