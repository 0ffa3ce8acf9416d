import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatLocation } from '../../../functions/domain/format/note';
import { formatClock } from '../../../functions/domain/calls/counters';
import { useNow } from '../../hooks/useNow';
import { useIsOnline } from '../../store/connectivityStore';
import { COLORS, SIZES, SPACING } from '../../theme';
import { Row, Stack, StatusPill, Text } from '../ui';

const STATUS_STYLES = {
  joining: { tone: 'neutral', icon: 'dots-horizontal' },
  held: { tone: 'neutral', icon: 'clock-outline' },
  waiting: { tone: 'neutral', icon: 'clock-outline' },
  connecting: { tone: 'neutral', icon: 'dots-horizontal' },
  connected: { tone: 'success', icon: 'lock-outline' },
  reconnecting: { tone: 'attention', icon: 'refresh' },
  offline: { tone: 'attention', icon: 'wifi-off' },
};

const ElapsedTime = ({ startedAt }) => {
  const now = useNow();
  return (
    <Text role="timer" variant="bodyStrong" color={COLORS.onAction} style={styles.elapsedTime}>
      {formatClock(Math.max(0, now - startedAt))}
    </Text>
  );
};

/** The connection in a word, the elapsed time and, for the therapist, the patient's location. */
const CallStatusStrip = ({ call: { phase, presence }, location, action }) => {
  const { t, i18n } = useTranslation();
  const isOnline = useIsOnline();
  const status = isOnline || phase === 'connected' ? phase : 'offline';

  return (
    <Row style={styles.strip}>
      <Stack gap="xs" isFlexible>
        <Row gap="sm" canWrap>
          <StatusPill label={t(`call.status.${status}`)} {...STATUS_STYLES[status]} />
          {Boolean(presence?.startedAt) && <ElapsedTime startedAt={presence.startedAt} />}
        </Row>
        {location && (
          <Text variant="caption" color={COLORS.callText}>
            {formatLocation(location, i18n)}
          </Text>
        )}
      </Stack>
      {action}
    </Row>
  );
};

const styles = StyleSheet.create({
  strip: { minHeight: SIZES.touchTarget, paddingLeft: SPACING.xs },
  elapsedTime: { fontVariant: ['tabular-nums'] },
});

export default CallStatusStrip;
