import { useTranslation } from 'react-i18next';
import { getScoreAxis } from '../../../functions/domain/monitoring/chartData';
import { formatScore } from '../../../functions/domain/outcomes/measures';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { COLORS } from '../../theme';
import OutcomeChange from '../outcome/OutcomeChange';
import ChartCard from './ChartCard';
import LinePlot from './LinePlot';

/** One outcome against its baseline. Scores before `fromDate` are left out of the plot. */
const OutcomeChart = ({ series, fromDate = '' }) => {
  const { t } = useTranslation();
  const { language, formatDate } = useTimeFormat();
  const { baseline, latest, change } = series;
  const points = series.points
    .filter(point => point.date >= fromDate)
    .map(({ date, score }) => ({ date, value: score }));
  const axis = getScoreAxis(series, [baseline.score, ...points.map(point => point.value)]);
  const figures = {
    baseline: formatScore(series, baseline.score, language),
    latest: formatScore(series, latest.score, language),
    date: formatDate(latest.date),
  };
  return (
    <ChartCard
      icon="ruler"
      title={series.name[language]}
      summary={t(change ? 'charts.outcome.changed' : 'charts.outcome.baselineOnly', figures)}
      badge={change && <OutcomeChange change={change} />}
      isEmpty={points.length === 0}
      legend={[
        { icon: 'minus-thick', label: t(`charts.outcome.${series.betterDirection}`) },
        {
          icon: 'dots-horizontal',
          color: COLORS.textSecondary,
          label: t('charts.outcome.baseline'),
        },
      ]}
      renderPlot={width => (
        <LinePlot
          points={points}
          axis={axis}
          width={width}
          referenceValue={baseline.score}
          referenceColor={COLORS.textSecondary}
        />
      )}
    />
  );
};

export default OutcomeChart;
