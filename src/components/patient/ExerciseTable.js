import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isHighPain } from '../../../functions/domain/logs/rules';
import { COLORS, SPACING } from '../../theme';
import { ListGroup, ProgressBar, Row, Stack, Text } from '../ui';

/** One row per exercise: done of due in the past seven days, usual pain and usual difficulty. */
const ExerciseTable = ({ exercises }) => {
  const { t, i18n } = useTranslation();
  return (
    <ListGroup>
      {exercises.map(row => (
        <Stack key={`${row.discipline}:${row.exerciseId}`} gap="xs" style={styles.row}>
          <Row align="baseline">
            <Text variant="bodyStrong" style={styles.title}>
              {row.title[i18n.language]}
            </Text>
            <Text variant="smallStrong">{t('patientDetail.doneOfDue', row)}</Text>
          </Row>
          <ProgressBar
            label={row.title[i18n.language]}
            percent={Math.min(100, (100 * row.doneCount) / row.dueCount)}
          />
          <Text
            variant="small"
            color={isHighPain(row.usualPain) ? COLORS.danger : COLORS.textSecondary}
          >
            {t(
              row.usualPain === null ? 'patientDetail.noLogsAtDose' : 'patientDetail.usualFigures',
              row,
            )}
          </Text>
        </Stack>
      ))}
    </ListGroup>
  );
};

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  title: { flex: 1 },
});

export default ExerciseTable;
