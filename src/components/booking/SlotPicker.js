import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { groupStartsByPeriod, VISIT_DURATIONS } from '../../../functions/domain/visits/slots';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { SPACING } from '../../theme';
import { getDifferingZoneName } from '../../utils/formatVisitTime';
import { Chip, EmptyState, FieldFrame, Row, SectionTitle, SegmentedControl, Text } from '../ui';
import DayStrip from './DayStrip';

const StartTimeGrid = ({ starts, selectedStartAt, otherTimezone, onSelect }) => {
  const { t } = useTranslation();
  const { timeZone, formatTime } = useTimeFormat();
  const zone = getDifferingZoneName(starts[0], timeZone, otherTimezone);

  return (
    <>
      <SectionTitle title={t('booking.time')} />
      {zone && <Text isMuted>{t('booking.timeZone', { zone })}</Text>}
      {groupStartsByPeriod(starts, timeZone).map(group => {
        const label = t(`booking.periods.${group.period}`);
        return (
          <FieldFrame key={group.period} label={label}>
            <Row role="radiogroup" aria-label={label} gap="sm" canWrap>
              {group.starts.map(startAt => (
                <Chip
                  key={startAt}
                  label={formatTime(startAt)}
                  isSelected={startAt === selectedStartAt}
                  onPress={() => onSelect(startAt)}
                  style={styles.timeChip}
                />
              ))}
            </Row>
          </FieldFrame>
        );
      })}
    </>
  );
};

/** `selection` is the result of useSlotSelection. */
const SlotPicker = ({ selection, otherTimezone }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const durationOptions = VISIT_DURATIONS.map(minutes => ({
    value: minutes,
    label: t('booking.minutes', { minutes }),
  }));

  return (
    <>
      <FieldFrame label={t('booking.duration')}>
        <SegmentedControl
          label={t('booking.duration')}
          options={durationOptions}
          value={selection.durationMin}
          onChange={selection.setDurationMin}
        />
      </FieldFrame>
      {selection.day ? (
        <>
          <DayStrip
            days={selection.days}
            today={selection.today}
            selectedDate={selection.day.date}
            onSelect={selection.setDate}
          />
          <StartTimeGrid
            starts={selection.day.starts}
            selectedStartAt={selection.startAt}
            otherTimezone={otherTimezone}
            onSelect={selection.setStartAt}
          />
        </>
      ) : (
        <EmptyState
          icon="calendar-remove-outline"
          title={t('booking.noTimes.title')}
          message={t(`booking.noTimes.${role}`)}
          actionLabel={role === 'therapist' ? t('schedule.empty.action.therapist') : undefined}
          onAction={() => navigation.navigate('Availability')}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  // Three columns, and fewer when large text widens the chips.
  timeChip: { minWidth: '31.4%', paddingHorizontal: SPACING.xs },
});

export default SlotPicker;
