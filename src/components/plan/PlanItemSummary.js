import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getExerciseText } from '../../../functions/domain/plans/exerciseText';
import { COLORS } from '../../theme';
import { formatAmount, formatFrequency, formatSide } from '../../utils/formatDose';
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
          {formatAmount(item)}
        </Text>
        <Text variant="smallStrong" color={COLORS.action}>
          {formatFrequency(item.timesPerWeek)}
          {item.side && ` · ${formatSide(item.side)}`}
        </Text>
        {Boolean(item.note) && <Text variant="small">“{item.note}”</Text>}
      </Stack>
    </Row>
  );
};

const styles = StyleSheet.create({
  picture: { width: 64 },
});

export default PlanItemSummary;
