import { useTranslation } from 'react-i18next';
import { navigateTo } from '../../config/navigationRef';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { Button } from '../ui';

/** For patients. Opens the thread with `therapistId` or their only therapist, or else the inbox. */
const MessageTherapistButton = ({ therapistId, ...props }) => {
  const { t } = useTranslation();
  const { id: patientId, therapistIds } = useCurrentUser();
  // The author of a plan may have left the care team since.
  const candidateIds = therapistIds.includes(therapistId) ? [therapistId] : therapistIds;

  const openMessages = () =>
    candidateIds.length === 1
      ? navigateTo('Thread', { patientId, therapistId: candidateIds[0] })
      : navigateTo('Messages');

  return (
    <Button
      variant="outlined"
      icon="message-text-outline"
      label={t('messages.messageTherapist')}
      onPress={openMessages}
      {...props}
    />
  );
};

export default MessageTherapistButton;
