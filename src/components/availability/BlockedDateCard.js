import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { Button, ListGroup, ListRow } from '../ui';

/** A blocked date and the visits that are still booked on it. */
const BlockedDateCard = ({ date, visits, isDisabled, onUnblock }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDay, formatTime } = useTimeFormat();
  const day = formatRelativeDay(date);

  return (
    <ListGroup>
      <ListRow
        title={day}
        trailing={
          <Button
            variant="tinted"
            label={t('availability.unblock')}
            aria-label={t('availability.unblockDay', { day })}
            isDisabled={isDisabled}
            onPress={onUnblock}
          />
        }
      />
      {visits.map(visit => (
        <ListRow
          key={visit.id}
          icon="calendar-alert"
          tone="attention"
          title={visit.patientName}
          subtitle={t('availability.stillBooked', { time: formatTime(visit.startAt) })}
          onPress={() => navigation.navigate('Booking', { appointmentId: visit.id })}
        />
      ))}
    </ListGroup>
  );
};

export default BlockedDateCard;
