import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePatientDetail } from '../../api/services/Monitoring.Service';
import ChartSkeleton from '../../components/chart/ChartSkeleton';
import CheckInList from '../../components/checkIn/CheckInList';
import LogList from '../../components/log/LogList';
import NoteList from '../../components/note/NoteList';
import OutcomeList from '../../components/outcome/OutcomeList';
import PatientOverview from '../../components/patient/PatientOverview';
import SectionTabs from '../../components/patient/SectionTabs';
import { Button, EmptyState, QueryState, Screen } from '../../components/ui';

const PatientDetailScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { patientId } = route.params;
  const query = usePatientDetail(patientId);
  const [section, setSection] = useState('overview');

  if (query.error?.reason === 'accessDenied') {
    return (
      <Screen title={t('roles.patient')}>
        <EmptyState
          icon="lock-outline"
          title={t('patientDetail.deniedTitle')}
          message={t('patientDetail.deniedMessage')}
          actionLabel={t('patientDetail.goBack')}
          onAction={() => navigation.goBack()}
        />
      </Screen>
    );
  }
  if (!query.data) {
    return (
      <Screen title={t('roles.patient')}>
        <QueryState query={query} skeleton={<ChartSkeleton />} />
      </Screen>
    );
  }

  const { patient } = query.data;
  const recordOutcomeButton = (
    <Button
      variant="tinted"
      icon="plus"
      label={t('patientDetail.actions.recordOutcome')}
      onPress={() => navigation.navigate('RecordOutcome', { patientId })}
    />
  );
  return (
    // A push for another patient changes the params in place; the key closes this one's dialogs.
    <Screen key={patientId} title={patient.name} isScrollable={false}>
      <SectionTabs value={section} onChange={setSection} />
      {section === 'overview' && <PatientOverview query={query} onOpenSection={setSection} />}
      {section === 'logs' && <LogList patientId={patientId} timeZone={patient.timezone} />}
      {section === 'checkIns' && <CheckInList patientId={patientId} />}
      {section === 'outcomes' && <OutcomeList patientId={patientId} header={recordOutcomeButton} />}
      {section === 'notes' && <NoteList patientId={patientId} />}
    </Screen>
  );
};

export default PatientDetailScreen;
