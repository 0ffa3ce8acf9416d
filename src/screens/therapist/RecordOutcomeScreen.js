import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutcomeMeasures } from '../../api/services/Outcome.Service';
import MeasurePicker from '../../components/outcome/MeasurePicker';
import OutcomeForm from '../../components/outcome/OutcomeForm';
import { QueryState, Screen } from '../../components/ui';

const RecordOutcomeScreen = ({ route }) => {
  const { patientId } = route.params;
  const { t } = useTranslation();
  const query = useOutcomeMeasures(patientId);
  const [selection, setSelection] = useState(null);

  if (selection && query.data) {
    return (
      <OutcomeForm
        patientId={patientId}
        patientName={query.data.patientName}
        today={query.data.today}
        instrument={selection.instrument}
        series={selection.series}
        onBack={() => setSelection(null)}
      />
    );
  }

  return (
    <Screen isForm title={t('outcome.recordTitle')} subtitle={query.data?.patientName}>
      <QueryState query={query}>
        {({ seriesList }) => <MeasurePicker seriesList={seriesList} onSelect={setSelection} />}
      </QueryState>
    </Screen>
  );
};

export default RecordOutcomeScreen;
