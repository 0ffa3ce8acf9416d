import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getExerciseText } from '../../../functions/domain/plans/exerciseText';
import { COLORS } from '../../theme';
import { formatDose, formatFrequency } from '../../utils/formatDose';
import ExercisePicture from '../exercise/ExercisePicture';
import { Row, Stack, Text } from '../ui';

const PlanItemSummary = ({ item, hasPicture = true, style }) => {
  const { i18n } = useTranslation();

  return (
    <Row style={style}>
      {hasPicture && <ExercisePicture exercise={item.exercise} style={styles.picture} />}
      <Stack gap="none" isFlexible>
        <Text variant="bodyStrong">{getExerciseText(item.exercise, i18n.language).title}</Text>
        <Text variant="small" isMuted>
          {formatDose(item)}
        </Text>
        <Text variant="smallStrong" color={COLORS.action}>
          {formatFrequency(item.timesPerWeek)}
        </Text>
        {Boolean(item.note) && <Text variant="small">“{item.note}”</Text>}
      </Stack>
    </Row>
  );
};

const styles = StyleSheet.create({
  picture: { width: 72 },
});

export default PlanItemSummary;
