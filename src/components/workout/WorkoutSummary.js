import { useTranslation } from 'react-i18next';
import TaskList from '../program/TaskList';
import { Button, EmptyState, Screen } from '../ui';

const WorkoutSummary = ({ agenda: { dueTasks, dueCount, doneCount }, onClose }) => {
  const { t } = useTranslation();
  const isDayDone = doneCount === dueCount;
  return (
    <Screen
      isForm
      title={t('home.todaysExercises')}
      footer={<Button label={t('workout.backHome')} onPress={onClose} />}
    >
      <EmptyState
        icon={isDayDone ? 'check-decagram' : 'progress-check'}
        tone={isDayDone ? 'success' : 'tint'}
        title={t('home.doneCount', { doneCount, dueCount })}
        message={t(isDayDone ? 'home.allDone' : 'workout.finishLater')}
      />
      <TaskList tasks={dueTasks} canLog />
    </Screen>
  );
};

export default WorkoutSummary;
