import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getDateInZone, HOUR_MS } from '../../../functions/domain/time';
import { useSaveAvailability } from '../../api/services/Availability.Service';
import { useVisitsOnDates } from '../../api/services/Visit.Service';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useNow } from '../../hooks/useNow';
import { useIsOnline } from '../../store/connectivityStore';
import { showToast } from '../../store/noticeStore';
import { describeError } from '../../utils/describeError';
import { Button, ErrorNotice, SectionTitle, Stack, Text } from '../ui';
import BlockDatesSheet from './BlockDatesSheet';
import BlockedDateCard from './BlockedDateCard';

const BlockedDates = ({ availability }) => {
  const { t } = useTranslation();
  const { id, timezone } = useCurrentUser();
  const isOnline = useIsOnline();
  const today = getDateInZone(useNow(HOUR_MS), timezone);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { windows } = availability;
  // Past dates are hidden, and the next change to the list deletes them.
  const blockedDates = availability.blockedDates.filter(date => date >= today);
  const visitsQuery = useVisitsOnDates(blockedDates);
  const mutation = useSaveAvailability(id);

  const visits = (visitsQuery.data?.items ?? []).map(visit => ({
    ...visit,
    date: getDateInZone(visit.startAt, timezone),
  }));

  const unblockDate = date =>
    mutation.mutate(
      { windows, blockedDates: blockedDates.filter(other => other !== date) },
      { onError: error => showToast(describeError(error)) },
    );

  return (
    <>
      <Stack gap="xs">
        <SectionTitle title={t('availability.blockedDates')} />
        <Text isMuted>{t('availability.blockedHint')}</Text>
      </Stack>
      <Button
        variant="outlined"
        icon="calendar-remove-outline"
        label={t('availability.blockDates')}
        onPress={() => setIsSheetOpen(true)}
      />
      <ErrorNotice error={visitsQuery.error} onRetry={visitsQuery.refetch} />
      {blockedDates.map(date => (
        <BlockedDateCard
          key={date}
          date={date}
          visits={visits.filter(visit => visit.date === date)}
          isDisabled={!isOnline || mutation.isPending}
          onUnblock={() => unblockDate(date)}
        />
      ))}
      {isSheetOpen && (
        <BlockDatesSheet
          windows={windows}
          blockedDates={blockedDates}
          today={today}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};

export default BlockedDates;
