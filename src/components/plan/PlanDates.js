import { useTranslation } from 'react-i18next';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { Text } from '../ui';

const PlanDates = ({ plan }) => {
  const { t } = useTranslation();
  const { formatDate } = useTimeFormat();
  const start = formatDate(plan.startDate, 'medium');

  return (
    <Text variant="small" isMuted>
      {plan.endDate
        ? t('plans.range', { start, end: formatDate(plan.endDate, 'medium') })
        : t('plans.from', { start })}
    </Text>
  );
};

export default PlanDates;
