import { useTranslation } from 'react-i18next';
import { listUnsentNoteIds } from '../api/services/NoteDraft.Service';
import { useEndSession } from '../api/services/Session.Service';
import { useQueuedLogCount } from '../store/logQueueStore';
import { requestConfirmation } from '../store/noticeStore';
import { useCurrentUser } from './useCurrentUser';

/** `signOut` asks first when logs or note text are still waiting to upload. */
export const useSignOut = () => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const queuedLogCount = useQueuedLogCount();
  const endSession = useEndSession();

  const describeUnsentWork = async () => {
    if (queuedLogCount > 0) {
      return {
        title: t('signOut.queuedTitle', { count: queuedLogCount }),
        message: t('signOut.queuedMessage', { count: queuedLogCount }),
      };
    }
    const unsentNoteIds = user ? await listUnsentNoteIds(user.id) : [];
    if (unsentNoteIds.length === 0) return null;
    return { title: t('signOut.unsentNotesTitle'), message: t('signOut.unsentNotesMessage') };
  };

  const confirmSignOut = warning =>
    requestConfirmation({
      ...warning,
      confirmLabel: t('signOut.confirm'),
      cancelLabel: t('signOut.stay'),
      isDestructive: true,
    });

  const signOut = async () => {
    const warning = await describeUnsentWork();
    if (!warning || (await confirmSignOut(warning))) endSession.mutate();
  };

  return { signOut, isSigningOut: endSession.isPending };
};
