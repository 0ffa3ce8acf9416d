import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CHART_RANGES, getRangeStart } from '../../../functions/domain/monitoring/chartData';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { SegmentedControl } from '../ui';
import AdherenceChart from './AdherenceChart';
import OutcomeChart from './OutcomeChart';
import PainChart from './PainChart';

/** The range control and every chart, for both Progress and Patient Detail. */
const ProgressCharts = ({ figures }) => {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const [range, setRange] = useState('twelveWeeks');
  const { today, weeks, painPoints, outcomes, planChanges = [] } = figures;
  const fromDate = getRangeStart(range, today);
  return (
    <>
      <SegmentedControl
        label={t('charts.rangeLabel')}
        options={CHART_RANGES.map(value => ({ value, label: t(`charts.ranges.${value}`) }))}
        value={range}
        onChange={setRange}
      />
      <AdherenceChart weeks={weeks.filter(week => week.weekStart >= fromDate)} viewerRole={role} />
      <PainChart
        points={painPoints.filter(point => point.date >= fromDate)}
        planChangeDates={planChanges.map(change => change.date)}
      />
      {outcomes.map(series => (
        <OutcomeChart key={series.id} series={series} fromDate={fromDate} />
      ))}
    </>
  );
};

export default ProgressCharts;
