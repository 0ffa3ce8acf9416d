import { useTranslation } from 'react-i18next';
import { useRescheduleOptions, useRescheduleVisit } from '../../api/services/Booking.Service';
import { Card, Text } from '../../components/ui';
import VisitParty from '../../components/visit/VisitParty';
import VisitTimeRow from '../../components/visit/VisitTimeRow';
import SlotForm from './SlotForm';

const RescheduleForm = ({ appointmentId }) => {
  const { t } = useTranslation();
  const query = useRescheduleOptions(appointmentId);
  const mutation = useRescheduleVisit();
  const visit = query.data?.visit;

  return (
    <SlotForm
      mode="reschedule"
      query={query}
      mutation={mutation}
      buildInput={({ startAt, durationMin }) => ({ appointmentId, startAt, durationMin })}
    >
      {visit && (
        <Card>
          <VisitTimeRow visit={visit} />
          <VisitParty visit={visit} />
          <Text variant="small" isMuted>
            {t('booking.reschedule.keepsTime')}
          </Text>
        </Card>
      )}
    </SlotForm>
  );
};

export default RescheduleForm;
