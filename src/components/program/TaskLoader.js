import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHome } from '../../api/services/Home.Service';
import { EmptyState, QueryState, Screen } from '../ui';

const findTask = (plans, { discipline, exerciseId }) => {
  const plan = plans?.find(candidate => candidate.discipline === discipline);
  const item = plan?.items.find(candidate => candidate.exerciseId === exerciseId);
  return item && { plan, item };
};

/**
 * Calls `children(task)` for the route's `discipline` and `exerciseId`. The task outlives its
 * removal from the plan, so that a log in progress is not lost.
 */
const TaskLoader = ({ children }) => {
  const { t } = useTranslation();
  const home = useHome();
  const [task, setTask] = useState(null);
  const currentTask = findTask(home.data?.plans, useRoute().params);
  if (currentTask && currentTask.plan !== task?.plan) setTask(currentTask);
  if (task) return children(task);
  return (
    <Screen title={t('tabs.Exercises')}>
      <QueryState query={home}>
        {() => <EmptyState icon="clipboard-text-outline" title={t('program.notInPlan')} />}
      </QueryState>
    </Screen>
  );
};

export default TaskLoader;
