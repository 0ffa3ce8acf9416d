import { useTranslation } from 'react-i18next';
import { getThreadId } from '../../../functions/domain/messages/thread';
import { useOpenThread } from '../../api/services/Message.Service';
import ThreadSkeleton from '../../components/message/ThreadSkeleton';
import { QueryState, Screen } from '../../components/ui';
import Conversation from './Conversation';

const ThreadScreen = ({ route }) => {
  const { t } = useTranslation();
  const parties = { patientId: route.params.patientId, therapistId: route.params.therapistId };
  const query = useOpenThread(parties);

  if (query.data) {
    return <Conversation key={getThreadId(parties)} parties={parties} openedThread={query.data} />;
  }
  return (
    <Screen title={t('tabs.Messages')}>
      <QueryState query={query} skeleton={<ThreadSkeleton />} />
    </Screen>
  );
};

export default ThreadScreen;
