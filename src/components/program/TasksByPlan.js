import { useTranslation } from 'react-i18next';
import { Stack, Text } from '../ui';
import TaskList from './TaskList';

/** One list per plan. The lists are titled by discipline when there are several. */
const TasksByPlan = ({ tasks }) => {
  const { t } = useTranslation();
  const plans = [...new Set(tasks.map(task => task.plan))];
  return plans.map(plan => (
    <Stack key={plan.id} gap="sm">
      {plans.length > 1 && (
        <Text role="heading" aria-level={3} variant="smallStrong" isMuted>
          {t(`disciplines.${plan.discipline}`)}
        </Text>
      )}
      <TaskList tasks={tasks.filter(task => task.plan === plan)} canLog />
    </Stack>
  ));
};

export default TasksByPlan;
