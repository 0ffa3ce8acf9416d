import { useTranslation } from 'react-i18next';
import { navigateTo } from '../../config/navigationRef';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { Button } from '../ui';

/** For patients. Opens the thread with `therapistId`, or the inbox when none is given. */
const MessageTherapistButton = ({ therapistId, ...props }) => {
  const { t } = useTranslation();
  const { id: patientId } = useCurrentUser();
  return (
    <Button
      variant="outlined"
      icon="message-text-outline"
      label={t('messages.messageTherapist')}
      onPress={() =>
        therapistId ? navigateTo('Thread', { patientId, therapistId }) : navigateTo('Messages')
      }
      {...props}
    />
  );
};

export default MessageTherapistButton;
