import { useTranslation } from 'react-i18next';
import { usePatientLogs } from '../../api/services/Monitoring.Service';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { Notice, PagedList } from '../ui';
import LogRow from './LogRow';

const LogList = ({ patientId, timeZone }) => {
  const { t } = useTranslation();
  const query = usePatientLogs(patientId);
  const isOtherZone = useCurrentUser().timezone !== timeZone;
  const zoneMessage = t('patientDetail.logTimeZone', { timeZone: timeZone.replace(/_/g, ' ') });
  return (
    <PagedList
      query={query}
      header={isOtherZone && <Notice icon="earth" message={zoneMessage} />}
      renderItem={({ item }) => <LogRow log={item} timeZone={timeZone} />}
      empty={{
        icon: 'format-list-checks',
        title: t('patientDetail.noLogsTitle'),
        message: t('patientDetail.noLogsMessage'),
      }}
    />
  );
};

export default LogList;
