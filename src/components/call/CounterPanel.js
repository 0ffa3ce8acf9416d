import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  formatStopwatch,
  getElapsedMs,
  isStopwatchRunning,
} from '../../../functions/domain/calls/counters';
import { MINUTE_MS } from '../../../functions/domain/time';
import { useNow } from '../../hooks/useNow';
import { COLORS, RADII, SPACING } from '../../theme';
import { IconButton, Row, Stack, Text } from '../ui';

const TICK_INTERVAL_MS = 100;

const Readout = ({ label, value, children }) => (
  <Stack gap="xs" align="center" isFlexible style={styles.readout}>
    <Stack accessible role="group" aria-label={`${label}: ${value}`} gap="none" align="center">
      <Text variant="label" color={COLORS.callText} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
      <Text
        variant="display"
        color={COLORS.onAction}
        allowFontScaling={false}
        style={[styles.value, !children && styles.largeValue]}
      >
        {value}
      </Text>
    </Stack>
    {children}
  </Stack>
);

/** The stopwatch and rep counter, below the stage. Only the therapist passes `onCommand`. */
const CounterPanel = ({ counters, onCommand }) => {
  const { t } = useTranslation();
  const isRunning = isStopwatchRunning(counters);
  const now = useNow(isRunning ? TICK_INTERVAL_MS : MINUTE_MS);

  return (
    <Row gap="sm" align="stretch">
      <Readout
        label={t('call.counters.stopwatch')}
        value={formatStopwatch(getElapsedMs(counters, now))}
      >
        {onCommand && (
          <Row>
            <IconButton
              icon="restore"
              label={t('call.counters.reset')}
              onPress={() => onCommand('reset')}
            />
            <IconButton
              variant="filled"
              icon={isRunning ? 'pause' : 'play'}
              label={t(isRunning ? 'call.counters.stop' : 'call.counters.start')}
              onPress={() => onCommand('toggleStopwatch')}
            />
          </Row>
        )}
      </Readout>
      <Readout label={t('call.counters.reps')} value={counters.repCount}>
        {onCommand && (
          <Row>
            <IconButton
              icon="minus"
              label={t('call.counters.removeRep')}
              onPress={() => onCommand('removeRep')}
            />
            <IconButton
              variant="filled"
              icon="plus"
              label={t('call.counters.addRep')}
              onPress={() => onCommand('addRep')}
            />
          </Row>
        )}
      </Readout>
    </Row>
  );
};

const styles = StyleSheet.create({
  readout: { padding: SPACING.sm, borderRadius: RADII.card, backgroundColor: COLORS.callTile },
  value: { fontVariant: ['tabular-nums'] },
  // The patient reads it from across the room.
  largeValue: { fontSize: 36, lineHeight: 48 },
});

export default CounterPanel;
