import { useTranslation } from 'react-i18next';
import { getAgenda } from '../../../functions/domain/program/agenda';
import { addDays } from '../../../functions/domain/time';
import { useHome } from '../../api/services/Home.Service';
import RefusedLogNotices from '../../components/log/RefusedLogNotices';
import NoPlanState from '../../components/program/NoPlanState';
import PlanNotices from '../../components/program/PlanNotices';
import TasksByPlan from '../../components/program/TasksByPlan';
import UpcomingDay from '../../components/program/UpcomingDay';
import ShareProgramButton from '../../components/record/ShareProgramButton';
import { ListGroup, ListRow, Notice, QueryState, Screen, SectionTitle } from '../../components/ui';
import NextVisitCard from '../../components/visit/NextVisitCard';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useQueuedLogCount } from '../../store/logQueueStore';

const UPCOMING_DAY_OFFSETS = [1, 2, 3, 4, 5, 6];

const ExercisesScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const patientId = useCurrentUser().id;
  const home = useHome();
  const queuedCount = useQueuedLogCount();

  const renderProgram = program => {
    if (program.plans.length === 0) {
      return (
        <>
          <NoPlanState />
          <NextVisitCard visit={program.nextVisit} />
        </>
      );
    }
    const { dueTasks, otherTasks } = getAgenda(program, home.today);
    const upcomingDates = UPCOMING_DAY_OFFSETS.map(offset => addDays(home.today, offset));
    return (
      <>
        <SectionTitle title={t('common.today')} />
        {dueTasks.length === 0 && (
          <Notice icon="weather-night" message={t('home.restDayMessage')} />
        )}
        <TasksByPlan tasks={dueTasks} />
        <PlanNotices plans={program.plans} today={home.today} />
        {otherTasks.length > 0 && <SectionTitle title={t('program.otherExercises')} />}
        <TasksByPlan tasks={otherTasks} />
        <SectionTitle title={t('program.comingUp')} />
        {upcomingDates.map(date => (
          <UpcomingDay key={date} date={date} tasks={getAgenda(program, date).dueTasks} />
        ))}
        <ShareProgramButton patientId={patientId} />
      </>
    );
  };

  return (
    <Screen title={t('tabs.Exercises')} onRefresh={home.refetch}>
      <RefusedLogNotices />
      <QueryState query={home}>{renderProgram}</QueryState>
      <ListGroup>
        <ListRow
          icon="history"
          title={t('logHistory.title')}
          subtitle={queuedCount > 0 && t('logHistory.queuedCount', { count: queuedCount })}
          onPress={() => navigation.navigate('LogHistory')}
        />
      </ListGroup>
    </Screen>
  );
};

export default ExercisesScreen;
