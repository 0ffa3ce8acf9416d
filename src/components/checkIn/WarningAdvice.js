import { useTranslation } from 'react-i18next';
import { listAdvice } from '../../../functions/domain/checkIns/warningSigns';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Button, Notice } from '../ui';
import AdviceCard from './AdviceCard';

const DELIVERY_APPEARANCES = {
  sending: { tone: 'neutral', icon: 'send-clock-outline' },
  delivered: { tone: 'tint', icon: 'send-check-outline' },
  offline: { tone: 'attention', icon: 'wifi-off' },
  failed: { tone: 'attention', icon: 'alert-outline' },
};

/** The advice for `signIds` (at least one), and whether the care team has been alerted. */
const WarningAdvice = ({ signIds, deliveryStatus, onRetry }) => {
  const { t } = useTranslation();
  const adviceList = listAdvice(signIds);
  useAnnouncement(t(`advice.${adviceList[0].adviceId}.title`));

  return (
    <>
      {adviceList.map(advice => (
        <AdviceCard key={advice.adviceId} {...advice} />
      ))}
      <Notice
        aria-live="polite"
        message={t(`advice.delivery.${deliveryStatus}`)}
        {...DELIVERY_APPEARANCES[deliveryStatus]}
      >
        {deliveryStatus === 'failed' && (
          <Button variant="outlined" label={t('advice.sendAgain')} onPress={onRetry} />
        )}
      </Notice>
    </>
  );
};

export default WarningAdvice;
