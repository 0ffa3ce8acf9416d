import { useTranslation } from 'react-i18next';
import { LOW_ADHERENCE_PERCENT } from '../../../functions/domain/monitoring/adherence';
import { createAdherenceBars } from '../../../functions/domain/monitoring/chartData';
import { getMeanAdherence } from '../../../functions/domain/monitoring/series';
import { COLORS } from '../../theme';
import BarPlot from './BarPlot';
import ChartCard from './ChartCard';

const describeWeeks = (t, plannedWeeks) => {
  if (plannedWeeks.length === 0) return t('charts.adherence.empty');
  const percent = getMeanAdherence(plannedWeeks);
  if (percent !== null) return t('charts.adherence.mean', { percent });
  return t('charts.adherence.partialOnly', plannedWeeks[plannedWeeks.length - 1]);
};

const AdherenceChart = ({ weeks, viewerRole }) => {
  const { t } = useTranslation();
  const plannedWeeks = weeks.filter(week => week.percent !== null);
  const bars = createAdherenceBars(weeks);
  const hasThreshold = viewerRole === 'therapist';
  const weekCount = Math.max(...bars.map(bar => bar.weekCount));
  return (
    <ChartCard
      icon="calendar-check-outline"
      title={t(`charts.adherence.title.${viewerRole}`)}
      summary={describeWeeks(t, plannedWeeks)}
      isEmpty={plannedWeeks.length === 0}
      legend={[
        { icon: 'square-rounded', label: t('charts.adherence.bar', { count: weekCount }) },
        { icon: 'square-rounded-outline', label: t('charts.adherence.partial') },
        hasThreshold && {
          icon: 'dots-horizontal',
          color: COLORS.attention,
          label: t('charts.adherence.threshold', { percent: LOW_ADHERENCE_PERCENT }),
        },
      ]}
      renderPlot={width => (
        <BarPlot
          bars={bars}
          width={width}
          referenceValue={hasThreshold ? LOW_ADHERENCE_PERCENT : undefined}
          referenceColor={COLORS.attention}
        />
      )}
    />
  );
};

export default AdherenceChart;
