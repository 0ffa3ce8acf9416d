import { useTranslation } from 'react-i18next';
import { useEndSession } from '../api/services/Session.Service';
import { useQueuedLogCount } from '../store/logQueueStore';
import { requestConfirmation } from '../store/noticeStore';

/** `signOut` asks first when logs are still waiting to upload. */
export const useSignOut = () => {
  const { t } = useTranslation();
  const queuedLogCount = useQueuedLogCount();
  const endSession = useEndSession();

  const confirmQueuedLogs = () =>
    requestConfirmation({
      title: t('signOut.queuedTitle', { count: queuedLogCount }),
      message: t('signOut.queuedMessage', { count: queuedLogCount }),
      confirmLabel: t('signOut.confirm'),
      cancelLabel: t('signOut.stay'),
      isDestructive: true,
    });

  const signOut = async () => {
    if (queuedLogCount === 0 || (await confirmQueuedLogs())) endSession.mutate();
  };

  return { signOut, isSigningOut: endSession.isPending };
};
