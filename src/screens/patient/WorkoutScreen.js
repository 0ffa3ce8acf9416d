import { useTranslation } from 'react-i18next';
import { getAgenda } from '../../../functions/domain/program/agenda';
import { useHome } from '../../api/services/Home.Service';
import DataConsentGate from '../../components/log/DataConsentGate';
import { QueryState, Screen } from '../../components/ui';
import WorkoutSession from '../../components/workout/WorkoutSession';

const WorkoutScreen = () => {
  const { t } = useTranslation();
  const home = useHome();
  if (!home.data) {
    return (
      <Screen title={t('home.todaysExercises')}>
        <QueryState query={home} />
      </Screen>
    );
  }
  return (
    <DataConsentGate>
      <WorkoutSession agenda={getAgenda(home.data, home.today)} />
    </DataConsentGate>
  );
};

export default WorkoutScreen;
