import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { getReadSequence, getThreadId } from '../../../functions/domain/messages/thread';
import { buildMessageRows } from '../../../functions/domain/messages/timeline';
import {
  reopenThread,
  useLiveThread,
  useLoadOlderMessages,
  useSendMessage,
} from '../../api/services/Message.Service';
import Composer from '../../components/message/Composer';
import MessageList from '../../components/message/MessageList';
import NotMonitoredBanner from '../../components/message/NotMonitoredBanner';
import { EmptyState, ErrorNotice, IconButton, Screen } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { usePendingMessages } from '../../store/unsentMessageStore';
import { COLORS, SPACING } from '../../theme';
import { createClientId } from '../../utils/clientId';
import { formatDisciplines } from '../../utils/formatDisciplines';

/** Holds the thread's messages, so unmounting it drops them. */
const Conversation = ({ parties, openedThread }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const threadId = getThreadId(parties);
  const { otherParty, readOnlyReason } = openedThread;
  const { thread, messages, addMessages, hasListenerFailed } = useLiveThread(parties, openedThread);
  const pendingMessages = usePendingMessages(threadId);
  const { mutate: sendMessage } = useSendMessage(parties, addMessages);
  const olderPage = useLoadOlderMessages(addMessages);
  const otherReadSequence = getReadSequence(thread, otherParty.id);
  const rows = useMemo(
    () => buildMessageRows({ messages, pendingMessages, user, otherReadSequence }),
    [messages, pendingMessages, user, otherReadSequence],
  );
  const isPatient = user.role === 'patient';

  const sendDraft = draft => {
    sendMessage({
      ...draft,
      id: createClientId(),
      threadId,
      senderId: user.id,
      createdAt: Date.now(),
    });
  };

  const loadOlderPage = () => {
    const beforeSequence = messages[0]?.sequence;
    if (beforeSequence > 1 && !olderPage.isPending)
      olderPage.mutate({ ...parties, beforeSequence });
  };

  const openChart = () =>
    navigation.navigate('PatientDetail', { patientId: parties.patientId }, { pop: true });

  if (hasListenerFailed) {
    return (
      <Screen title={t('tabs.Messages')}>
        <ErrorNotice error={{ reason: 'unknown' }} onRetry={() => reopenThread(parties)} />
      </Screen>
    );
  }

  return (
    <Screen
      title={otherParty.name}
      subtitle={isPatient && formatDisciplines(otherParty.disciplines)}
      headerAction={
        !isPatient && (
          <IconButton
            icon="clipboard-account-outline"
            variant="tinted"
            label={t('messages.openChart')}
            onPress={openChart}
          />
        )
      }
      footer={<Composer threadId={threadId} readOnlyReason={readOnlyReason} onSend={sendDraft} />}
      isScrollable={false}
    >
      {isPatient && <NotMonitoredBanner />}
      <View style={styles.messages}>
        {rows.length > 0 ? (
          <MessageList
            parties={parties}
            rows={rows}
            readSequence={getReadSequence(thread, user.id)}
            otherPartyName={otherParty.name}
            onStartReached={loadOlderPage}
            onRetry={sendMessage}
          />
        ) : (
          <EmptyState
            icon="message-text-outline"
            title={t('messages.empty.thread.title')}
            message={
              !readOnlyReason && t('messages.empty.thread.message', { name: otherParty.name })
            }
          />
        )}
        <View style={styles.olderPageStatus}>
          {olderPage.isPending && (
            <ActivityIndicator aria-label={t('common.loading')} color={COLORS.action} />
          )}
          <ErrorNotice error={olderPage.error} onRetry={loadOlderPage} />
        </View>
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  messages: { flex: 1, overflow: 'hidden' },
  olderPageStatus: { position: 'absolute', top: SPACING.sm, left: SPACING.xl, right: SPACING.xl },
});

export default Conversation;
