import { useTranslation } from 'react-i18next';
import { hasReportableRisk } from '../../../functions/domain/checkIns/risk';
import {
  getWarningSignLabel,
  listAdvice,
  listWarningSignIds,
} from '../../../functions/domain/checkIns/warningSigns';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { Notice, SectionTitle } from '../ui';
import AnswerList from './AnswerList';
import FollowUpCard from './FollowUpCard';
import RiskCard from './RiskCard';
import SummaryCard from './SummaryCard';
import WarningAdvice from './WarningAdvice';

const CheckInResult = ({ checkIn }) => {
  const { t, i18n } = useTranslation();
  const { formatDateTime } = useTimeFormat();
  const { role } = useCurrentUser();
  const { answers, reviewedAt, reviewerName } = checkIn;
  const signIds = listWarningSignIds(answers);

  return (
    <>
      {role === 'patient' && signIds.length > 0 && (
        <WarningAdvice signIds={signIds} deliveryStatus="delivered" />
      )}
      {role === 'therapist' &&
        listAdvice(signIds).map(advice => (
          <Notice
            key={advice.adviceId}
            tone="danger"
            title={advice.signIds
              .map(signId => getWarningSignLabel(signId, i18n.language))
              .join('\n')}
            message={t('advice.shownToPatient', { advice: t(`advice.${advice.adviceId}.title`) })}
          />
        ))}
      {hasReportableRisk(checkIn) && <RiskCard checkIn={checkIn} />}
      {role === 'therapist' && <FollowUpCard checkIn={checkIn} />}
      <SummaryCard checkIn={checkIn} />
      <Notice
        icon={reviewedAt ? 'eye-check-outline' : 'clock-outline'}
        title={
          reviewedAt
            ? t('checkIn.review.doneBy', {
                name: reviewerName,
                time: formatDateTime(reviewedAt, 'short'),
              })
            : t('checkIn.review.waiting')
        }
        message={t(`checkIn.review.purpose.${role}`)}
      />
      <SectionTitle title={t('checkIn.answers')} />
      <AnswerList answers={answers} note={role === 'patient' ? checkIn.note : ''} />
      {role === 'patient' && <Notice tone="neutral" message={t('checkIn.notMonitored')} />}
    </>
  );
};

export default CheckInResult;
