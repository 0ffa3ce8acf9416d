import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getExerciseText } from '../../../functions/domain/plans/exerciseText';
import { RADII, SPACING, TONES } from '../../theme';
import { formatDose } from '../../utils/formatDose';
import ExercisePicture from '../exercise/ExercisePicture';
import { Icon, Row, Stack, Text, Touchable } from '../ui';

const TaskRow = ({ task, canLog }) => {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { plan, item, dueCount, doneCount } = task;
  const { title } = getExerciseText(item.exercise, i18n.language);
  const params = { discipline: plan.discipline, exerciseId: item.exerciseId };
  const isDone = doneCount >= Math.max(dueCount, 1);
  const { color, ...surface } = TONES[isDone ? 'success' : 'tint'];

  return (
    <Row gap="sm" style={styles.row}>
      <Touchable style={styles.summary} onPress={() => navigation.navigate('Exercise', params)}>
        <ExercisePicture exercise={item.exercise} style={styles.picture} />
        <Stack gap="none" isFlexible>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="small" isMuted>
            {formatDose(item)}
          </Text>
          {dueCount > 1 && (
            <Text variant="smallStrong" color={color}>
              {t(canLog ? 'program.twiceProgress' : 'program.twice', { doneCount })}
            </Text>
          )}
        </Stack>
      </Touchable>
      {canLog && (
        <Touchable
          aria-label={t(isDone ? 'program.doneLabel' : 'program.logLabel', { title })}
          style={[styles.logButton, surface]}
          onPress={() => navigation.navigate(isDone ? 'Exercise' : 'LogExercise', params)}
        >
          <Icon name={isDone ? 'check-circle' : 'circle-outline'} color={color} />
          <Text variant="label" color={color}>
            {t(isDone ? 'program.done' : 'program.log')}
          </Text>
        </Touchable>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { padding: SPACING.md },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  picture: { width: 72, borderRadius: RADII.chip },
  logButton: {
    minWidth: 56,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
});

export default TaskRow;
