import { useTranslation } from 'react-i18next';
import { hasChartData } from '../../../functions/domain/monitoring/chartData';
import { useProgress } from '../../api/services/Monitoring.Service';
import ChartSkeleton from '../../components/chart/ChartSkeleton';
import ProgressCharts from '../../components/chart/ProgressCharts';
import WeekCard from '../../components/progress/WeekCard';
import ShareReportButton from '../../components/record/ShareReportButton';
import { Button, EmptyState, QueryState, Screen } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';

const ProgressScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const patient = useCurrentUser();
  const query = useProgress();
  return (
    <Screen title={t('progress.title')} onRefresh={query.refetch}>
      <QueryState query={query} skeleton={<ChartSkeleton />}>
        {figures => (
          <>
            {figures.adherence.percent !== null && <WeekCard figures={figures} />}
            {hasChartData(figures) ? (
              <ProgressCharts figures={figures} />
            ) : (
              <EmptyState
                icon="chart-line"
                title={t('progress.emptyTitle')}
                message={t('progress.emptyMessage')}
              />
            )}
            <Button
              variant="tinted"
              icon="plus"
              label={t('progress.addScore')}
              onPress={() => navigation.navigate('RecordOutcome', { patientId: patient.id })}
            />
            {hasChartData(figures) && <ShareReportButton patientId={patient.id} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
};

export default ProgressScreen;
