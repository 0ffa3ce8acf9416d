import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import NewVisitForm from './NewVisitForm';
import PatientPicker from './PatientPicker';
import RescheduleForm from './RescheduleForm';

const BookingScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { appointmentId, patientId } = route.params;

  if (appointmentId) return <RescheduleForm appointmentId={appointmentId} />;
  if (user.role === 'patient') return <NewVisitForm patientId={user.id} />;
  if (patientId) return <NewVisitForm patientId={patientId} />;
  return (
    <PatientPicker
      title={t('booking.patients.title')}
      emptyHint={t('booking.patients.emptyHint')}
      onSelect={id => navigation.setParams({ patientId: id })}
    />
  );
};

export default BookingScreen;
