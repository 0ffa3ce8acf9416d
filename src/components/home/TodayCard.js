import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { navigateTo } from '../../config/navigationRef';
import { COLORS, RADII, SPACING } from '../../theme';
import { Button, ProgressBar, Stack, Text } from '../ui';

const TodayCard = ({ agenda: { dueCount, doneCount } }) => {
  const { t } = useTranslation();
  const isRestDay = dueCount === 0;
  return (
    <Stack style={styles.card}>
      <View style={styles.circle} />
      <Stack gap="xs">
        <Text variant="bodyStrong" color={COLORS.onAction}>
          {t('home.todaysExercises')}
        </Text>
        <Text variant="display" color={COLORS.onAction}>
          {isRestDay ? t('program.restDay') : t('home.doneCount', { doneCount, dueCount })}
        </Text>
      </Stack>
      {!isRestDay && (
        <ProgressBar
          label={t('home.todaysExercises')}
          percent={(100 * doneCount) / dueCount}
          color={COLORS.onAction}
          trackColor={COLORS.onActionFaint}
        />
      )}
      {doneCount < dueCount ? (
        <Button
          variant="inverse"
          icon="play"
          label={t(doneCount > 0 ? 'common.continue' : 'home.start')}
          onPress={() => navigateTo('Workout')}
          style={styles.start}
        />
      ) : (
        <Text color={COLORS.onAction}>{t(isRestDay ? 'home.restDayMessage' : 'home.allDone')}</Text>
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({
  card: {
    padding: SPACING.xl,
    borderRadius: RADII.hero,
    backgroundColor: COLORS.action,
    overflow: 'hidden',
  },
  circle: {
    position: 'absolute',
    top: -70,
    right: -50,
    width: 160,
    height: 160,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.onActionFaint,
    opacity: 0.5,
  },
  start: { marginTop: SPACING.xs },
});

export default TodayCard;
