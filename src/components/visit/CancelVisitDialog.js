import { useTranslation } from 'react-i18next';
import { useCancelVisit } from '../../api/services/Visit.Service';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { showToast } from '../../store/noticeStore';
import { ConfirmDialog, Text } from '../ui';
import { getOtherPartyName } from './otherParty';
import VisitTimeRow from './VisitTimeRow';

const CancelVisitDialog = ({ visit, onClose }) => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const cancellation = useCancelVisit();

  const handleSuccess = () => {
    showToast(t('schedule.cancel.done'));
    onClose();
  };

  return (
    <ConfirmDialog
      title={t('schedule.cancel.title')}
      confirmLabel={t('schedule.cancel.confirm')}
      cancelLabel={t('schedule.cancel.keep')}
      isDestructive
      isLoading={cancellation.isPending}
      error={cancellation.error}
      onConfirm={() =>
        cancellation.mutate({ appointmentId: visit.id }, { onSuccess: handleSuccess })
      }
      onCancel={onClose}
    >
      <VisitTimeRow visit={visit} hasStatus={false} />
      <Text isMuted>{t('schedule.cancel.message', { name: getOtherPartyName(visit, user) })}</Text>
    </ConfirmDialog>
  );
};

export default CancelVisitDialog;
