import { useTranslation } from 'react-i18next';
import { isPlanInForce } from '../../../functions/domain/plans/schedule';
import { useHome } from '../../api/services/Home.Service';
import TaskGuide from '../../components/program/TaskGuide';
import TaskLoader from '../../components/program/TaskLoader';
import { Button, ReadAloudButton, Screen } from '../../components/ui';
import { getExerciseText } from '../../../functions/domain/plans/exerciseText';
import { formatSpokenTask } from '../../utils/formatSpokenTask';

const ExerciseScreen = ({ navigation, route }) => {
  const { t, i18n } = useTranslation();
  const { today } = useHome();
  const completeButton = (
    <Button
      icon="check"
      label={t('program.complete')}
      onPress={() => navigation.navigate('LogExercise', route.params)}
    />
  );
  return (
    <TaskLoader>
      {task => (
        <Screen
          isForm
          title={getExerciseText(task.item.exercise, i18n.language).title}
          footer={isPlanInForce(task.plan, today) && completeButton}
        >
          <TaskGuide task={task}>
            <ReadAloudButton text={formatSpokenTask(task, i18n.language)} />
          </TaskGuide>
        </Screen>
      )}
    </TaskLoader>
  );
};

export default ExerciseScreen;
