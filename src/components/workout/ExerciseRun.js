import { useEffect, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { getExerciseText } from '../../../functions/domain/plans/exerciseText';
import { SECOND_MS } from '../../../functions/domain/time';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useSpokenCue } from '../../hooks/useSpokenCue';
import { createWorkoutState, isBreakPhase, reduceWorkout } from '../../machines/workout';
import { usePreventRemove } from '@react-navigation/native';
import ExerciseInstructions from '../exercise/ExerciseInstructions';
import ExercisePicture from '../exercise/ExercisePicture';
import PrecautionsNotice from '../plan/PrecautionsNotice';
import { Button, Row, Screen } from '../ui';
import PhaseDisplay from './PhaseDisplay';

const formatCue = (phase, t) => {
  const cue = t(`workout.cue.${phase.kind}`, phase);
  return phase.side && isBreakPhase(phase) ? `${cue} ${t(`workout.side.${phase.side}`)}.` : cue;
};

/** Times one exercise, then calls `onFinish({ completedSetCount, isLeaving })`. */
const ExerciseRun = ({ task, screenProps, isVoiceOn, onFinish }) => {
  const { t, i18n } = useTranslation();
  const [state, dispatch] = useReducer(reduceWorkout, task, createWorkoutState);
  const { phase, isPaused, completedSetCount } = state;
  const isVisible = useIsScreenVisible();
  const { exercise } = task.item;
  const hasWords = getExerciseText(exercise, i18n.language).words.length > 0;

  useSpokenCue(phase && isVoiceOn && !isPaused ? formatCue(phase, t) : null);
  // Leaving goes through the log form, so that finished sets are recorded.
  usePreventRemove(completedSetCount > 0, () => onFinish({ completedSetCount, isLeaving: true }));

  useEffect(() => {
    if (!isVisible) dispatch('pause');
  }, [isVisible]);

  // Restarted with each phase and after a pause, so that the first second is a whole one.
  useEffect(() => {
    const timer = setInterval(() => dispatch('tick'), SECOND_MS);
    return () => clearInterval(timer);
  }, [phase, isPaused]);

  useEffect(() => {
    if (!phase) onFinish({ completedSetCount });
  }, [phase, completedSetCount, onFinish]);

  if (!phase) return null;
  return (
    <Screen
      {...screenProps}
      footer={
        <>
          <Button
            icon={isBreakPhase(phase) ? 'skip-next' : 'check'}
            label={t(isBreakPhase(phase) ? 'workout.startNow' : 'workout.setDone')}
            onPress={() => dispatch('advance')}
          />
          <Row gap="sm">
            <Button
              isFlexible
              variant="tinted"
              icon={isPaused ? 'play' : 'pause'}
              label={t(isPaused ? 'workout.resume' : 'workout.pause')}
              onPress={() => dispatch(isPaused ? 'resume' : 'pause')}
            />
            <Button
              isFlexible
              variant="outlined"
              icon="stop"
              label={t('workout.stop')}
              onPress={() => onFinish({ completedSetCount })}
            />
          </Row>
        </>
      }
    >
      <PhaseDisplay state={state} item={task.item} />
      {!hasWords && <ExercisePicture exercise={exercise} isAnimated={!isPaused} />}
      <ExerciseInstructions exercise={exercise} />
      <PrecautionsNotice text={task.plan.precautions} />
    </Screen>
  );
};

export default ExerciseRun;
