import { useTranslation } from 'react-i18next';
import { LOW_ADHERENCE_PERCENT } from '../../../functions/domain/monitoring/adherence';
import { Notice, Stack, Text } from '../ui';
import { ALERT_STYLES } from './alertStyles';

const AdherenceAlertCard = ({ alert }) => {
  const { t } = useTranslation();
  const explanation = alert.newPlanDay
    ? t('caseload.newPlan', { day: alert.newPlanDay })
    : t('alerts.clearsItself', { percent: LOW_ADHERENCE_PERCENT });
  return (
    <Notice {...ALERT_STYLES.adherence} title={t('alerts.kinds.adherence')}>
      <Stack gap="none">
        <Text variant="bodyStrong">{t('alerts.adherenceEvidence', alert)}</Text>
        <Text variant="small" isMuted>
          {t(`disciplines.${alert.discipline}`)} · {explanation}
        </Text>
      </Stack>
    </Notice>
  );
};

export default AdherenceAlertCard;
