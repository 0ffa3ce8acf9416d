import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EXERCISE_AREAS } from '../../../functions/domain/library/index';
import { getExerciseText } from '../../../functions/domain/plans/exerciseText';
import { COLORS, SPACING } from '../../theme';
import { formatDose } from '../../utils/formatDose';
import ExercisePicture from '../exercise/ExercisePicture';
import { Card, Row, Stack, Text } from '../ui';

/** `trailing` is an icon at the right edge. Other props go to the Card. */
const LibraryExerciseCard = ({ exercise, trailing, ...props }) => {
  const { t, i18n } = useTranslation();
  const caption = [
    exercise.isOwn && t('library.own'),
    EXERCISE_AREAS[exercise.area]?.[i18n.language],
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Card style={styles.card} {...props}>
      <Row>
        <ExercisePicture exercise={exercise} style={styles.picture} />
        <Stack gap="none" isFlexible>
          <Text variant="label" color={COLORS.actionPressed}>
            {caption}
          </Text>
          <Text variant="bodyStrong">{getExerciseText(exercise, i18n.language).title}</Text>
          <Text variant="small" isMuted>
            {formatDose(exercise.dose)}
          </Text>
        </Stack>
        {trailing}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  picture: { width: 88 },
});

export default LibraryExerciseCard;
