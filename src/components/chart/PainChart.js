import { useTranslation } from 'react-i18next';
import { HIGH_PAIN_THRESHOLD, MAX_PAIN } from '../../../functions/domain/logs/rules';
import { compareFirstAndLast } from '../../../functions/domain/monitoring/chartData';
import { createPainTrend } from '../../../functions/domain/monitoring/foresight';
import { COLORS } from '../../theme';
import ChartCard from './ChartCard';
import LinePlot from './LinePlot';

const PAIN_AXIS = { min: 0, max: MAX_PAIN };

const describePain = (t, points) => {
  if (points.length === 0) return t('charts.pain.empty');
  if (points.length === 1) return t('charts.pain.single', { current: points[0].value });
  const { first, last } = compareFirstAndLast(points);
  const trend = createPainTrend(first, last);
  return t(`charts.pain.${trend.direction}`, trend);
};

const PainChart = ({ points, planChangeDates }) => {
  const { t } = useTranslation();
  const markerDates = [...new Set(planChangeDates)].filter(
    date => date > points[0]?.date && date <= points[points.length - 1].date,
  );
  return (
    <ChartCard
      icon="pulse"
      title={t('charts.pain.title')}
      summary={describePain(t, points)}
      isEmpty={points.length === 0}
      legend={[
        { icon: 'minus-thick', label: t('charts.pain.line') },
        {
          icon: 'dots-horizontal',
          color: COLORS.danger,
          label: t('charts.pain.threshold', { pain: HIGH_PAIN_THRESHOLD }),
        },
        markerDates.length > 0 && {
          icon: 'power-on',
          color: COLORS.progress,
          label: t('charts.planChanged'),
        },
      ]}
      renderPlot={width => (
        <LinePlot
          points={points}
          axis={PAIN_AXIS}
          width={width}
          referenceValue={HIGH_PAIN_THRESHOLD}
          referenceColor={COLORS.danger}
          markerDates={markerDates}
        />
      )}
    />
  );
};

export default PainChart;
