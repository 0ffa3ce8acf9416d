import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import TaskList from '../program/TaskList';
import { Button } from '../ui';

// Three plans can make 15 tasks a day, which would bury the visit card and the shortcuts.
const MAX_TASK_COUNT = 6;

/** Today's tasks, with the remaining ones first. */
const TodayTasks = ({ agenda: { dueTasks, remainingTasks } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const doneTasks = dueTasks.filter(task => !remainingTasks.includes(task));
  return (
    <>
      <TaskList tasks={[...remainingTasks, ...doneTasks].slice(0, MAX_TASK_COUNT)} canLog />
      {dueTasks.length > MAX_TASK_COUNT && (
        <Button
          variant="tinted"
          label={t('home.seeAll', { taskCount: dueTasks.length })}
          onPress={() => navigation.navigate('Exercises')}
        />
      )}
    </>
  );
};

export default TodayTasks;
