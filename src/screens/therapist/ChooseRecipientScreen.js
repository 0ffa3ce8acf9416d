import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import PatientPicker from '../Booking/PatientPicker';

const ChooseRecipientScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const therapistId = useCurrentUser().id;
  return (
    <PatientPicker
      title={t('messages.newMessage')}
      emptyHint={t('messages.recipientHint')}
      onSelect={patientId => navigation.replace('Thread', { patientId, therapistId })}
    />
  );
};

export default ChooseRecipientScreen;
