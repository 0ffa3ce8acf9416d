import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isBreakPhase } from '../../machines/workout';
import { COLORS, RADII, SPACING, TONES } from '../../theme';
import { Stack, Text } from '../ui';

const ACTIVE_TONE = { color: COLORS.onAction, backgroundColor: COLORS.action };

/** The number and the word that a patient reads from two meters away. */
const PhaseDisplay = ({ state: { phase, remainingSec, isPaused }, item: { sets, reps } }) => {
  const { t } = useTranslation();
  const { kind, setNumber, repNumber, side } = phase;
  const isResting = isPaused || isBreakPhase(phase) || kind === 'relax';
  const { color, backgroundColor } = isResting ? TONES.tint : ACTIVE_TONE;
  const number = { rep: repNumber, selfPaced: reps ?? setNumber }[kind] ?? remainingSec;
  const titleKey = kind === 'selfPaced' && !reps ? 'set' : kind;
  const details = [
    t('workout.setOf', { setNumber, sets }),
    kind !== 'rep' && repNumber && reps > 1 && t('workout.repOf', { repNumber, reps }),
    side && t(`workout.side.${side}`),
  ];
  return (
    <Stack
      accessible
      role="timer"
      gap="none"
      align="center"
      style={[styles.panel, { backgroundColor }]}
    >
      <Text variant="display" align="center" color={color}>
        {isPaused ? t('workout.paused') : t(`workout.phase.${titleKey}`, { reps })}
      </Text>
      <Text variant="display" color={color} allowFontScaling={false} style={styles.number}>
        {number}
      </Text>
      <Text variant="heading" align="center" color={color}>
        {details.filter(Boolean).join(' · ')}
      </Text>
    </Stack>
  );
};

const styles = StyleSheet.create({
  panel: { padding: SPACING.lg, borderRadius: RADII.hero },
  number: { fontSize: 132, lineHeight: 144, fontVariant: ['tabular-nums'] },
});

export default PhaseDisplay;
