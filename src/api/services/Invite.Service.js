import { useMutation } from '@tanstack/react-query';
import { US_TIME_ZONES } from '../../../functions/domain/accounts/timeZones';
import i18n from '../../config/i18n';
import { getBackend } from '../../config/runtime';
import { getDeviceTimeZone } from '../../utils/deviceLocale';
import { redeemInvite } from '../inviteRedemption';
import { refreshSession } from '../session';
import { sendVerificationMail } from './Credential.Service';

export const useInviteRedemption = () =>
  useMutation({
    mutationFn: async values => {
      await redeemInvite({
        ...values,
        role: 'therapist',
        timezone: getDeviceTimeZone() ?? US_TIME_ZONES[0],
        language: i18n.language,
      });
      // A failure must not block the first sign-in: the app offers to send the link again.
      if (!getBackend().auth.currentUser.emailVerified) sendVerificationMail().catch(() => {});
      await refreshSession();
    },
  });
