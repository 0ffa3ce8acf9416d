import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSpokenCue } from '../../hooks/useSpokenCue';
import LogForm from '../log/LogForm';
import ExerciseIntro from './ExerciseIntro';
import ExerciseRun from './ExerciseRun';

/** One exercise: its instructions, its timed sets, then its log form. */
const WorkoutStep = ({ onSkip, onLogged, ...stepProps }) => {
  const { t } = useTranslation();
  const [hasBegun, setHasBegun] = useState(false);
  const [result, setResult] = useState(null);
  useSpokenCue(result && stepProps.isVoiceOn ? t('workout.cue.finished') : null);

  if (!hasBegun)
    return <ExerciseIntro {...stepProps} onBegin={() => setHasBegun(true)} onSkip={onSkip} />;
  if (!result) return <ExerciseRun {...stepProps} onFinish={setResult} />;
  return (
    <LogForm
      task={stepProps.task}
      completedSetCount={result.completedSetCount}
      onSaved={({ pain }) => onLogged({ pain, isLeaving: result.isLeaving })}
    />
  );
};

export default WorkoutStep;
