import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReviewAlert } from '../../api/services/Monitoring.Service';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { showToast } from '../../store/noticeStore';
import { Button, ErrorNotice, Notice, Row, Stack, Text } from '../ui';
import { ALERT_STYLES } from './alertStyles';
import { describeEvidence } from './describeEvidence';

const COLLAPSED_PAIR_COUNT = 2;

/** An alert that stays until it is reviewed. Only pain evidence is repetitive enough to collapse. */
const AlertCard = ({ alert, onOpenSection }) => {
  const { t } = useTranslation();
  const timeFormat = useTimeFormat();
  const [isExpanded, setIsExpanded] = useState(alert.kind !== 'pain');
  const review = useReviewAlert();
  const entries = isExpanded ? alert.evidence : alert.evidence.slice(0, COLLAPSED_PAIR_COUNT);
  const hiddenCount = alert.evidence.length - entries.length;
  const section = alert.kind === 'pain' ? 'logs' : 'checkIns';

  const markReviewed = () =>
    review.mutate(
      { alertId: alert.id, revision: alert.revision },
      {
        onSuccess: ({ hasNewEvidence }) =>
          showToast(t(hasNewEvidence ? 'alerts.newEvidence' : 'alerts.reviewed')),
      },
    );

  return (
    <Notice {...ALERT_STYLES[alert.kind]} title={t(`alerts.kinds.${alert.kind}`)}>
      {entries.map(entry => {
        const { headline, detail } = describeEvidence(entry, alert, timeFormat);
        return (
          <Stack key={entry.id} gap="none">
            <Text variant="bodyStrong">{headline}</Text>
            <Text variant="small" isMuted>
              {detail}
            </Text>
          </Stack>
        );
      })}
      {review.error && <ErrorNotice error={review.error} />}
      <Row gap="xs" canWrap>
        <Button
          variant="outlined"
          label={t('alerts.markReviewed')}
          isLoading={review.isPending}
          isFlexible
          onPress={markReviewed}
        />
        {hiddenCount > 0 ? (
          <Button
            variant="text"
            label={t('alerts.showMore', { count: hiddenCount })}
            isFlexible
            onPress={() => setIsExpanded(true)}
          />
        ) : (
          <Button
            variant="text"
            label={t(`alerts.open.${section}`)}
            isFlexible
            onPress={() => onOpenSection(section)}
          />
        )}
      </Row>
    </Notice>
  );
};

export default AlertCard;
