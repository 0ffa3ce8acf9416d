import { useTranslation } from 'react-i18next';
import { useCheckIn, useReviewCheckIn } from '../api/services/CheckIn.Service';
import CheckInResult from '../components/checkIn/CheckInResult';
import { Button, ErrorNotice, QueryState, Screen } from '../components/ui';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { useTimeFormat } from '../hooks/useTimeFormat';

const CheckInResultScreen = ({ route }) => {
  const { checkInId } = route.params;
  const { t } = useTranslation();
  const { formatDateTime } = useTimeFormat();
  const isTherapist = useCurrentUser().role === 'therapist';
  const query = useCheckIn(checkInId);
  const reviewCheckIn = useReviewCheckIn();
  const checkIn = query.data;
  const canReview = isTherapist && checkIn?.reviewedAt === null;

  return (
    <Screen
      title={isTherapist && checkIn ? checkIn.patientName : t('checkIn.resultTitle')}
      subtitle={checkIn && formatDateTime(checkIn.createdAt, 'medium')}
      onRefresh={query.refetch}
      footer={
        canReview && (
          <>
            <ErrorNotice error={reviewCheckIn.error} />
            <Button
              icon="check"
              label={t('checkIn.review.action')}
              isLoading={reviewCheckIn.isPending}
              onPress={() => reviewCheckIn.mutate({ checkInId })}
            />
          </>
        )
      }
    >
      <QueryState query={query}>{() => <CheckInResult checkIn={checkIn} />}</QueryState>
    </Screen>
  );
};

export default CheckInResultScreen;
