import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatDiagnosis } from '../../../functions/domain/diagnoses';
import { ListGroup, ListRow } from '../ui';

const DiagnosisSummary = ({ patientId, codes }) => {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const lines = codes.map(code => formatDiagnosis(code, i18n.language));

  return (
    <ListGroup>
      <ListRow
        icon="stethoscope"
        title={t('diagnosis.title')}
        subtitle={lines.length > 0 ? lines.join('\n') : t('diagnosis.noneRecorded')}
        onPress={() => navigation.navigate('Diagnoses', { patientId })}
      />
    </ListGroup>
  );
};

export default DiagnosisSummary;
