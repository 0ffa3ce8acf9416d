import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { HOUR_MS, MINUTE_MS } from '../../../functions/domain/time';
import { useVisitStatusListener } from '../../api/services/Visit.Service';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useNow } from '../../hooks/useNow';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { useIsOnline } from '../../store/connectivityStore';
import { COLORS, RADII, SPACING } from '../../theme';
import { formatVisitTime } from '../../utils/formatVisitTime';
import JoinButton from '../call/JoinButton';
import { Button, Card, Icon, IconWell, Row, Stack, Text, Touchable } from '../ui';
import VisitCountdown from './VisitCountdown';
import VisitParty from './VisitParty';
import VisitStatusPill from './VisitStatusPill';
import VisitTimeRow from './VisitTimeRow';

const NoVisitCard = ({ role }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  return (
    <Card>
      <Row>
        <IconWell icon="calendar-blank-outline" />
        <Text variant="bodyStrong" style={styles.flexible}>
          {t('schedule.empty.upcoming.title')}
        </Text>
      </Row>
      <Button
        variant={role === 'patient' ? 'filled' : 'tinted'}
        label={t(`schedule.empty.action.${role}`)}
        isDisabled={!isOnline}
        onPress={() => navigation.navigate(role === 'patient' ? 'Booking' : 'Availability')}
      />
    </Card>
  );
};

const PatientVisitCard = ({ visit }) => (
  <Card tone="tint">
    <VisitTimeRow visit={visit} hasStatus={visit.status !== 'booked'} />
    <VisitParty visit={visit} />
    <VisitCountdown startAt={visit.startAt} />
    <JoinButton visit={visit} />
  </Card>
);

// Join is left out until the last hour, so that the caseload under this card stays in view.
const TherapistVisitCard = ({ visit, now }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const timeFormat = useTimeFormat();

  return (
    <Card>
      <Touchable
        onPress={() => navigation.navigate('PatientDetail', { patientId: visit.patientId })}
      >
        <Row>
          <Stack gap="none" style={styles.timeBlock}>
            <Text variant="bodyStrong" align="center" color={COLORS.actionPressed}>
              {formatVisitTime(visit, timeFormat)}
            </Text>
            <Text variant="caption" align="center" color={COLORS.actionPressed}>
              {timeFormat.formatRelativeDay(visit.startAt, now)}
            </Text>
          </Stack>
          <Stack gap="none" isFlexible>
            <Text variant="bodyStrong">{visit.patientName}</Text>
            {visit.status === 'booked' ? (
              <Text variant="small" isMuted>
                {t('visits.nextSummary', { minutes: visit.durationMin })}
              </Text>
            ) : (
              <VisitStatusPill status={visit.status} />
            )}
          </Stack>
          <Icon name="chevron-right" color={COLORS.textSecondary} />
        </Row>
      </Touchable>
      {visit.startAt - now < HOUR_MS && <JoinButton visit={visit} />}
    </Card>
  );
};

/** `visit` is the result of getNextVisit. When it is null, the card leads to booking. */
const NextVisitCard = ({ visit }) => {
  const { role } = useCurrentUser();
  const now = useNow(MINUTE_MS);
  useVisitStatusListener();

  if (!visit) return <NoVisitCard role={role} />;
  if (role === 'patient') return <PatientVisitCard visit={visit} />;
  return <TherapistVisitCard visit={visit} now={now} />;
};

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  timeBlock: {
    maxWidth: '45%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: COLORS.tint,
  },
});

export default NextVisitCard;
