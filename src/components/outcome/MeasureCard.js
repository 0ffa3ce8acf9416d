import { useTranslation } from 'react-i18next';
import { formatScore } from '../../../functions/domain/outcomes/measures';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { Card, Text } from '../ui';
import { describeMeasure } from './describeMeasure';

const MeasureCard = ({ measure, baseline }) => {
  const { t, i18n } = useTranslation();
  const { formatDate } = useTimeFormat();

  return (
    <Card tone="tint" gap="xs">
      <Text role="heading" aria-level={2} variant="heading">
        {measure.name[i18n.language]}
      </Text>
      <Text>{describeMeasure(measure)}</Text>
      {measure.meaningfulChange !== null && (
        <Text>{t('outcome.threshold', { amount: measure.meaningfulChange })}</Text>
      )}
      <Text variant="bodyStrong">
        {baseline
          ? t('outcome.baselineOn', {
              score: formatScore(measure, baseline.score, i18n.language),
              date: formatDate(baseline.date),
            })
          : t('outcome.firstScore')}
      </Text>
    </Card>
  );
};

export default MeasureCard;
