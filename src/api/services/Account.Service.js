import { useMutation } from '@tanstack/react-query';
import { CONSENT_VERSION } from '../../../functions/domain/accounts/consents';
import i18n from '../../config/i18n';
import { getBackend } from '../../config/runtime';
import { listEncryptedKeys, removeEncrypted } from '../../store/encryptedStorage';
import { showToast } from '../../store/noticeStore';
import { callAction } from '../client';
import { useActionMutation, useActionPages, useActionQuery } from '../hooks';
import { endSession, refreshSession } from '../session';
import { sendVerificationMail } from './Credential.Service';
import { waitForProfileSync } from './Session.Service';

const useProfileMutation = name => useActionMutation(name, { onSuccess: waitForProfileSync });

export const useSignUpCompletion = () =>
  useMutation({
    mutationFn: async profile => {
      await callAction('accounts.completeSignUp', {
        ...profile,
        language: i18n.language,
        consentVersion: CONSENT_VERSION,
      });
      // A failure must not block sign-up: Home offers to send the link again.
      if (!getBackend().auth.currentUser.emailVerified) sendVerificationMail().catch(() => {});
      await refreshSession();
    },
  });

export const useProfileUpdate = () => useProfileMutation('accounts.updateProfile');

export const usePhoneCodeRequest = () => useActionMutation('accounts.requestPhoneCode');

export const usePhoneVerification = () => useProfileMutation('accounts.verifyPhone');

export const useConsentChange = () => useProfileMutation('accounts.setConsent');

export const useConsentEvents = () => useActionPages('accounts.listConsentEvents');

export const useAccessEvents = () => useActionPages('accounts.listAccessEvents');

export const useCareTeam = () => useActionQuery('accounts.getCareTeam');

export const useAccountDeletion = userId =>
  useActionMutation('accounts.deleteAccount', {
    meta: { skipInvalidation: true },
    onSuccess: async () => {
      await endSession();
      showToast(i18n.t('deletion.done'));
      const keys = await listEncryptedKeys('');
      await Promise.all(keys.filter(key => key.includes(userId)).map(removeEncrypted));
    },
  });
