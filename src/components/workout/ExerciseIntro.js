import { useTranslation } from 'react-i18next';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useSpokenCue } from '../../hooks/useSpokenCue';
import { formatSpokenTask } from '../../utils/formatSpokenTask';
import TaskGuide from '../program/TaskGuide';
import { Button, Row, Screen } from '../ui';

const ExerciseIntro = ({ task, isFirstOfPlan, screenProps, isVoiceOn, onBegin, onSkip }) => {
  const { t, i18n } = useTranslation();
  const isVisible = useIsScreenVisible();
  useSpokenCue(isVoiceOn && isVisible ? formatSpokenTask(task, i18n.language) : null);
  return (
    <Screen
      {...screenProps}
      footer={
        <Row gap="sm">
          <Button variant="outlined" icon="skip-next" label={t('workout.skip')} onPress={onSkip} />
          <Button isFlexible icon="play" label={t('workout.begin')} onPress={onBegin} />
        </Row>
      }
    >
      <TaskGuide task={task} arePrecautionsFirst={isFirstOfPlan} />
    </Screen>
  );
};

export default ExerciseIntro;
