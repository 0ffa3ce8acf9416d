import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../functions/domain/time';
import { useNow } from '../../hooks/useNow';
import { COLORS, RADII, SPACING } from '../../theme';
import { Row, Stack, Text } from '../ui';

/** Renders only during the 24 hours before `startAt`. */
const VisitCountdown = ({ startAt }) => {
  const { t } = useTranslation();
  const remainingMs = startAt - useNow();
  if (remainingMs <= 0 || remainingMs >= DAY_MS) return null;

  const remaining = {
    hours: Math.floor(remainingMs / HOUR_MS),
    minutes: Math.floor((remainingMs % HOUR_MS) / MINUTE_MS),
    seconds: Math.floor((remainingMs % MINUTE_MS) / SECOND_MS),
  };

  return (
    <Row accessible role="timer" aria-label={t('visits.countdown.label', remaining)} gap="sm">
      {Object.entries(remaining).map(([unit, value]) => (
        <Stack key={unit} gap="none" align="center" isFlexible style={styles.box}>
          <Text variant="title" color={COLORS.actionPressed} style={styles.digits}>
            {String(value).padStart(2, '0')}
          </Text>
          <Text variant="caption" isMuted>
            {t(`visits.countdown.${unit}`)}
          </Text>
        </Stack>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  box: { paddingVertical: SPACING.sm, borderRadius: RADII.control, backgroundColor: COLORS.card },
  digits: { fontVariant: ['tabular-nums'] },
});

export default VisitCountdown;
