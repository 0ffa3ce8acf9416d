import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView } from 'react-native';
import { hasChartData } from '../../../functions/domain/monitoring/chartData';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import AdherenceAlertCard from '../alert/AdherenceAlertCard';
import AlertCard from '../alert/AlertCard';
import ProgressCharts from '../chart/ProgressCharts';
import DiagnosisSummary from '../diagnosis/DiagnosisSummary';
import ShareProgramButton from '../record/ShareProgramButton';
import ShareReportButton from '../record/ShareReportButton';
import { EmptyState, Notice, RefetchErrorNotice, SectionTitle, Stack } from '../ui';
import { ContentPaddingContext } from '../ui/contentLayout';
import ExerciseTable from './ExerciseTable';
import ForesightList from './ForesightList';
import IdentityCard from './IdentityCard';
import PlanTimeline from './PlanTimeline';
import WeekFigures from './WeekFigures';

const PatientOverview = ({ query, onOpenSection }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contentPadding = useContext(ContentPaddingContext);
  const refreshProps = usePullToRefresh(query.refetch);
  const { patient, alerts, adherenceAlerts, overview } = query.data;
  const hasPlan = overview.exercises.length > 0;
  const openPlanEditor = () => navigation.navigate('PlanEditor', { patientId: patient.id });
  return (
    <ScrollView
      tabIndex={0}
      refreshControl={<RefreshControl {...refreshProps} />}
      contentContainerStyle={contentPadding}
    >
      <Stack>
        <RefetchErrorNotice query={query} />
        <IdentityCard patient={patient} />
        {alerts.map(alert => (
          <AlertCard key={alert.id} alert={alert} onOpenSection={onOpenSection} />
        ))}
        {adherenceAlerts.map(alert => (
          <AdherenceAlertCard key={alert.discipline} alert={alert} />
        ))}
        <DiagnosisSummary patientId={patient.id} codes={patient.diagnosisCodes} />
        {overview.isColleaguePlan && <Notice message={t('patientDetail.colleaguePlan')} />}
        {hasPlan ? (
          <>
            <SectionTitle title={t('progress.pastWeek')} />
            <WeekFigures overview={overview} />
          </>
        ) : (
          <EmptyState
            icon="playlist-plus"
            title={t('patientDetail.noPlanTitle')}
            message={t('patientDetail.noPlanMessage')}
            actionLabel={t('patientDetail.actions.prescribe')}
            onAction={openPlanEditor}
          />
        )}
        <ForesightList overview={overview} onEditPlan={openPlanEditor} />
        {hasChartData(overview) && (
          <>
            <SectionTitle title={t('patientDetail.overTime')} />
            <ProgressCharts figures={overview} />
          </>
        )}
        {hasPlan && (
          <>
            <SectionTitle title={t('patientDetail.exercises')} />
            <ExerciseTable exercises={overview.exercises} />
          </>
        )}
        <PlanTimeline patientId={patient.id} planChanges={overview.planChanges} />
        {hasChartData(overview) && <ShareReportButton patientId={patient.id} />}
        {hasPlan && <ShareProgramButton patientId={patient.id} />}
      </Stack>
    </ScrollView>
  );
};

export default PatientOverview;
