import { useTranslation } from 'react-i18next';
import { useCheckIns } from '../../api/services/CheckIn.Service';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { PagedList } from '../ui';
import InsightCard from './InsightCard';

const renderCheckIn = ({ item }) => <InsightCard checkIn={item} />;

const CheckInList = ({ patientId, header }) => {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const query = useCheckIns(patientId);

  return (
    <PagedList
      query={query}
      header={header}
      renderItem={renderCheckIn}
      empty={{
        icon: 'clipboard-pulse-outline',
        title: t('checkIn.empty.title'),
        message: t(`checkIn.empty.${role}`),
      }}
    />
  );
};

export default CheckInList;
