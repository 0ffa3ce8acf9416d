import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getExerciseText } from '../../../functions/domain/plans/exerciseText';
import { COLORS, RADII, SPACING } from '../../theme';
import { Card, Notice, Row, Stack, Text } from '../ui';

const ExerciseInstructions = ({ exercise }) => {
  const { t, i18n } = useTranslation();
  const { steps, words, stopWhen } = getExerciseText(exercise, i18n.language);

  return (
    <Stack>
      <Card>
        <Text role="heading" aria-level={2} variant="subheading">
          {t('instructions.steps')}
        </Text>
        {steps.map((step, index) => (
          <Row key={index} accessible align="flex-start">
            <View style={styles.stepNumber}>
              <Text variant="bodyStrong" color={COLORS.actionPressed}>
                {index + 1}
              </Text>
            </View>
            <Text style={styles.stepText}>{step}</Text>
          </Row>
        ))}
      </Card>
      {words.length > 0 && (
        <Card gap="sm">
          <Text role="heading" aria-level={2} variant="subheading">
            {t('instructions.words')}
          </Text>
          {words.map((word, index) => (
            <View key={index} style={styles.word}>
              <Text variant="display" align="center">
                {word}
              </Text>
            </View>
          ))}
        </Card>
      )}
      {Boolean(stopWhen) && (
        <Notice
          tone="attention"
          icon="hand-back-right-outline"
          title={t('instructions.stopWhen')}
          message={stopWhen}
        />
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({
  stepNumber: {
    minWidth: 32,
    alignItems: 'center',
    padding: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.tint,
  },
  stepText: { flex: 1, paddingTop: SPACING.xs },
  word: { padding: SPACING.md, borderRadius: RADII.control, backgroundColor: COLORS.tint },
});

export default ExerciseInstructions;
