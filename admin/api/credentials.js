import { useMutation } from '@tanstack/react-query';
import { sendPasswordResetEmail, signInWithEmailAndPassword } from 'firebase/auth';
import { US_TIME_ZONES } from '../../functions/domain/accounts/timeZones';
import { isValidTimeZone } from '../../functions/domain/time';
import { awaitAuth, ignoreUnknownAddress } from '../../src/api/authErrors';
import { redeemInvite } from '../../src/api/inviteRedemption';
import { getBackend } from '../../src/config/runtime';
import { openSession } from './session';

const getBrowserTimeZone = () => {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return isValidTimeZone(timeZone) ? timeZone : US_TIME_ZONES[0];
};

export const useSignIn = () =>
  useMutation({
    mutationFn: async ({ email, password }) => {
      await awaitAuth(signInWithEmailAndPassword(getBackend().auth, email, password));
      await openSession();
    },
  });

export const usePasswordReset = () =>
  useMutation({
    mutationFn: ({ email }) =>
      awaitAuth(sendPasswordResetEmail(getBackend().auth, email)).catch(ignoreUnknownAddress),
  });

export const useInviteRedemption = () =>
  useMutation({
    mutationFn: async values => {
      const timezone = getBrowserTimeZone();
      await redeemInvite({ ...values, role: 'support', timezone, language: 'en' });
      await openSession();
    },
  });
