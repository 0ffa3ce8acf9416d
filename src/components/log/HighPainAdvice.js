import { useTranslation } from 'react-i18next';
import { useQueuedLogCount } from '../../store/logQueueStore';
import MessageTherapistButton from '../message/MessageTherapistButton';
import { Button, EmptyState, Notice, Screen } from '../ui';

/** A whole screen, shown after a log with high pain. */
const HighPainAdvice = ({ therapistId, onClose }) => {
  const { t } = useTranslation();
  const isUploaded = useQueuedLogCount() === 0;
  return (
    <Screen
      isForm
      title={t('logForm.saved')}
      footer={
        <>
          <MessageTherapistButton variant="filled" therapistId={therapistId} />
          <Button variant="text" label={t('common.close')} onPress={onClose} />
        </>
      }
    >
      <EmptyState
        icon="hand-back-right-outline"
        tone="danger"
        title={t('highPain.advice')}
        message={t('highPain.emergency')}
      />
      <Notice
        icon={isUploaded ? 'cloud-check-outline' : 'cloud-upload-outline'}
        message={t(isUploaded ? 'highPain.uploaded' : 'highPain.notUploaded')}
      />
    </Screen>
  );
};

export default HighPainAdvice;
