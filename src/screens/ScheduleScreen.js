import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MINUTE_MS } from '../../functions/domain/time';
import {
  useShareVisitEvent,
  useVisitPages,
  useVisitStatusListener,
} from '../api/services/Visit.Service';
import { Button, ListGroup, ListRow, PagedList, Screen, SegmentedControl } from '../components/ui';
import CancelVisitDialog from '../components/visit/CancelVisitDialog';
import VisitCard from '../components/visit/VisitCard';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { useNow } from '../hooks/useNow';
import { useIsOnline } from '../store/connectivityStore';
import { showToast } from '../store/noticeStore';
import { describeError } from '../utils/describeError';

const PERIODS = ['upcoming', 'past'];

const ScheduleScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const isOnline = useIsOnline();
  const now = useNow(MINUTE_MS);
  const [period, setPeriod] = useState('upcoming');
  const [visitToCancel, setVisitToCancel] = useState(null);
  const query = useVisitPages(period);
  const eventExport = useShareVisitEvent();
  useVisitStatusListener();

  const openBooking = () => {
    setPeriod('upcoming');
    navigation.navigate('Booking');
  };

  const openAvailability = () => navigation.navigate('Availability');

  const exportEvent = visit =>
    eventExport.mutate(
      { appointmentId: visit.id },
      { onError: error => showToast(describeError(error)) },
    );

  const renderVisit = ({ item }) => (
    <VisitCard
      visit={item}
      now={now}
      isExporting={eventExport.isPending && eventExport.variables.appointmentId === item.id}
      onCancel={setVisitToCancel}
      onExport={exportEvent}
    />
  );

  const header = (
    <>
      {role === 'therapist' && (
        <ListGroup>
          <ListRow
            icon="calendar-clock-outline"
            title={t('availability.title')}
            subtitle={t('availability.subtitle')}
            onPress={openAvailability}
          />
        </ListGroup>
      )}
      <SegmentedControl
        label={t('tabs.Schedule')}
        options={PERIODS.map(value => ({ value, label: t(`schedule.periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
    </>
  );

  const hasEmptyAction = period === 'upcoming' && isOnline;
  const empty = {
    icon: 'calendar-blank-outline',
    title: t(`schedule.empty.${period}.title`),
    message: t(`schedule.empty.${period}.${role}`),
    actionLabel: hasEmptyAction ? t(`schedule.empty.action.${role}`) : undefined,
    onAction: role === 'patient' ? openBooking : openAvailability,
  };

  return (
    <Screen
      title={t('tabs.Schedule')}
      isScrollable={false}
      headerAction={
        <Button
          icon="plus"
          label={t('schedule.book')}
          isDisabled={!isOnline}
          onPress={openBooking}
        />
      }
    >
      <PagedList query={query} header={header} empty={empty} renderItem={renderVisit} />
      {visitToCancel && (
        <CancelVisitDialog visit={visitToCancel} onClose={() => setVisitToCancel(null)} />
      )}
    </Screen>
  );
};

export default ScheduleScreen;
