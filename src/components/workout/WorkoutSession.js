import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isHighPain } from '../../../functions/domain/logs/rules';
import { getExerciseText } from '../../../functions/domain/plans/exerciseText';
import { getDevice } from '../../config/runtime';
import HighPainAdvice from '../log/HighPainAdvice';
import { IconButton } from '../ui';
import WorkoutStep from './WorkoutStep';
import WorkoutSummary from './WorkoutSummary';

const WorkoutSession = ({ agenda }) => {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  // Fixed at the start: each saved log shortens `agenda.remainingTasks`.
  const [tasks] = useState(agenda.remainingTasks);
  const [taskIndex, setTaskIndex] = useState(0);
  const [hasHighPain, setHasHighPain] = useState(false);
  const [isVoiceOn, setIsVoiceOn] = useState(true);
  const task = tasks[taskIndex];
  const isInProgress = Boolean(task) && !hasHighPain;

  useEffect(() => {
    if (!isInProgress) return undefined;
    const { screen } = getDevice();
    screen.setKeepAwake(true);
    return () => screen.setKeepAwake(false);
  }, [isInProgress]);

  const closeWorkout = () => navigation.goBack();
  const showNextTask = () => setTaskIndex(taskIndex + 1);
  const handleLogged = ({ pain, isLeaving }) => {
    if (isHighPain(pain)) setHasHighPain(true);
    else if (isLeaving) closeWorkout();
    else showNextTask();
  };

  if (!task) return <WorkoutSummary agenda={agenda} onClose={closeWorkout} />;
  if (hasHighPain)
    return <HighPainAdvice therapistId={task.plan.therapistId} onClose={closeWorkout} />;
  const screenProps = {
    isForm: true,
    title: getExerciseText(task.item.exercise, i18n.language).title,
    subtitle: t('workout.exerciseOf', { number: taskIndex + 1, total: tasks.length }),
    headerAction: (
      <IconButton
        icon={isVoiceOn ? 'volume-high' : 'volume-off'}
        label={t(isVoiceOn ? 'workout.voiceOff' : 'workout.voiceOn')}
        onPress={() => setIsVoiceOn(!isVoiceOn)}
      />
    ),
  };
  return (
    <WorkoutStep
      key={taskIndex}
      task={task}
      isFirstOfPlan={tasks[taskIndex - 1]?.plan !== task.plan}
      screenProps={screenProps}
      isVoiceOn={isVoiceOn}
      onSkip={showNextTask}
      onLogged={handleLogged}
    />
  );
};

export default WorkoutSession;
