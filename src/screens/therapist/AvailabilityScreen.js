import { useTranslation } from 'react-i18next';
import { useAvailability } from '../../api/services/Availability.Service';
import BlockedDates from '../../components/availability/BlockedDates';
import WeeklyHours from '../../components/availability/WeeklyHours';
import { QueryState, Screen, SkeletonRows } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';

const AvailabilityScreen = () => {
  const { t } = useTranslation();
  const query = useAvailability(useCurrentUser().id);

  return (
    <Screen title={t('availability.title')} onRefresh={query.refetch}>
      <QueryState query={query} skeleton={<SkeletonRows count={7} hasAvatar={false} />}>
        {availability => (
          <>
            <WeeklyHours availability={availability} />
            <BlockedDates availability={availability} />
          </>
        )}
      </QueryState>
    </Screen>
  );
};

export default AvailabilityScreen;
