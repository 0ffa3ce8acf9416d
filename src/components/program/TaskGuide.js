import { useTranslation } from 'react-i18next';
import { formatDose, formatFrequency } from '../../utils/formatDose';
import ExerciseInstructions from '../exercise/ExerciseInstructions';
import ExercisePicture from '../exercise/ExercisePicture';
import PrecautionsNotice from '../plan/PrecautionsNotice';
import { Notice, Stack, Text } from '../ui';

/** Everything a patient needs to do one exercise. `children` go above the steps. */
const TaskGuide = ({ task: { plan, item }, arePrecautionsFirst = false, children }) => {
  const { t } = useTranslation();
  const precautions = <PrecautionsNotice text={plan.precautions} />;
  return (
    <>
      <ExercisePicture exercise={item.exercise} isAnimated />
      <Stack gap="none">
        <Text variant="heading">{formatDose(item)}</Text>
        <Text isMuted>{formatFrequency(item.timesPerWeek)}</Text>
      </Stack>
      {Boolean(item.note) && (
        <Notice icon="account-voice" title={t('program.therapistNote')} message={item.note} />
      )}
      {arePrecautionsFirst && precautions}
      {children}
      <ExerciseInstructions exercise={item.exercise} />
      {!arePrecautionsFirst && precautions}
    </>
  );
};

export default TaskGuide;
