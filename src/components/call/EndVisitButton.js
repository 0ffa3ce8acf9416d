import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndVisit } from '../../api/services/Call.Service';
import { Button, ConfirmDialog } from '../ui';

/** `isPatientAbsent` warns that ending records a completed visit instead of a no-show. */
const EndVisitButton = ({ appointmentId, isPatientAbsent = false }) => {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const endVisit = useEndVisit();
  const closeDialog = () => setIsConfirming(false);

  return (
    <>
      <Button variant="danger" label={t('call.end.button')} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('call.end.title')}
        message={t(isPatientAbsent ? 'call.end.patientAbsent' : 'call.end.message')}
        confirmLabel={t('call.end.button')}
        cancelLabel={t('common.back')}
        isLoading={endVisit.isPending}
        error={endVisit.error}
        onConfirm={() => endVisit.mutate({ appointmentId }, { onSuccess: closeDialog })}
        onCancel={closeDialog}
      />
    </>
  );
};

export default EndVisitButton;
