import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { formatPhone } from '../../../functions/domain/formatPhone';
import { showToast } from '../../store/noticeStore';
import CurrentPlan from '../plan/CurrentPlan';
import { ListGroup, ListRow } from '../ui';

const PatientPanel = ({ details: { patientId, patientPhone } }) => {
  const { t } = useTranslation();
  const dialPatient = () =>
    Linking.openURL(`tel:${patientPhone}`).catch(() => showToast(t('call.dialFailed')));

  return (
    <>
      <ListGroup>
        <ListRow
          icon="phone-outline"
          title={formatPhone(patientPhone)}
          subtitle={t('call.phoneHint')}
          onPress={dialPatient}
        />
      </ListGroup>
      <CurrentPlan patientId={patientId} />
    </>
  );
};

export default PatientPanel;
