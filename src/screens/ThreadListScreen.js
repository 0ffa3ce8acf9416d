import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { THREAD_FILTERS } from '../../functions/domain/messages/schema';
import { useThreadPages } from '../api/services/Inbox.Service';
import NotMonitoredBanner from '../components/message/NotMonitoredBanner';
import ThreadCard from '../components/message/ThreadCard';
import { Button, PagedList, Screen, SegmentedControl } from '../components/ui';
import { useCurrentUser } from '../hooks/useCurrentUser';

const ThreadListScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const [filter, setFilter] = useState('all');
  const query = useThreadPages(filter);
  const isTherapist = role === 'therapist';

  const emptyStates = {
    all: {
      icon: 'message-text-outline',
      title: t(`messages.empty.${role}.title`),
      message: t(`messages.empty.${role}.message`),
      actionLabel: t(`messages.empty.${role}.action`),
      onAction: () => navigation.navigate(isTherapist ? 'ChooseRecipient' : 'Booking'),
    },
    unread: {
      icon: 'check-all',
      title: t('messages.empty.unread.title'),
      message: t('messages.empty.unread.message'),
    },
  };

  const openThread = ({ patientId, therapistId }) =>
    navigation.navigate('Thread', { patientId, therapistId });

  return (
    <Screen
      title={t('tabs.Messages')}
      isScrollable={false}
      headerAction={
        isTherapist && (
          <Button
            icon="pencil-outline"
            label={t('messages.new')}
            aria-label={t('messages.newMessage')}
            onPress={() => navigation.navigate('ChooseRecipient')}
          />
        )
      }
    >
      {!isTherapist && <NotMonitoredBanner />}
      <PagedList
        query={query}
        header={
          isTherapist && (
            <SegmentedControl
              label={t('messages.filter')}
              options={THREAD_FILTERS.map(value => ({
                value,
                label: t(`messages.filters.${value}`),
              }))}
              value={filter}
              onChange={setFilter}
            />
          )
        }
        renderItem={({ item }) => <ThreadCard thread={item} onPress={() => openThread(item)} />}
        empty={emptyStates[filter]}
      />
    </Screen>
  );
};

export default ThreadListScreen;
