import { useMutation, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { getThreadId, THREAD_OPEN_MS } from '../../../functions/domain/messages/thread';
import { mergeMessages } from '../../../functions/domain/messages/timeline';
import i18n from '../../config/i18n';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { showToast } from '../../store/noticeStore';
import {
  markMessageFailed,
  markMessageSending,
  removePendingMessages,
} from '../../store/unsentMessageStore';
import { isThreadOpen } from '../../utils/isThreadOpen';
import { callAction } from '../client';
import { useActionMutation } from '../hooks';
import { queryClient } from '../queryClient';
import { createQueryOptions } from '../queryOptions';
import { listenToThread } from '../threadListener';
import { IMAGE_UPLOAD_TIMEOUT_MS } from './Image.Service';
import { invalidateInboxQueries } from './Inbox.Service';

// Short enough for a second attempt before the open expires.
const RENEWAL_INTERVAL_MS = THREAD_OPEN_MS * 0.4;

const createOpenOptions = parties => createQueryOptions('messages.openThread', parties);

/** The audited open. It renews itself while the screen is visible, and is not cached afterwards. */
export const useOpenThread = parties =>
  useQuery({
    ...createOpenOptions(parties),
    enabled: useIsScreenVisible(),
    refetchInterval: query => (query.state.data ? RENEWAL_INTERVAL_MS : false),
    gcTime: 0,
  });

/** Drops the thread's messages at once. They return only if the server allows a new open. */
export const reopenThread = parties => {
  queryClient.resetQueries({ queryKey: createOpenOptions(parties).queryKey });
  invalidateInboxQueries();
};

/** Keeps `openedThread`, the result of useOpenThread, current. `thread` has the read sequences. */
export const useLiveThread = (parties, openedThread) => {
  const threadId = getThreadId(parties);
  const [thread, setThread] = useState(openedThread);
  const [messages, setMessages] = useState(openedThread.messages);
  const [afterSequence] = useState(messages.at(-1)?.sequence ?? 0);
  const [hasListenerFailed, setHasListenerFailed] = useState(false);

  const addMessages = useCallback(
    addedMessages => setMessages(current => mergeMessages(current, addedMessages)),
    [],
  );

  // Reopening after a listener that never connected could repeat without end.
  const handleListenerError = useEffectEvent(({ wasConnected }) =>
    wasConnected ? reopenThread(parties) : setHasListenerFailed(true),
  );

  useEffect(
    () =>
      listenToThread(threadId, {
        afterSequence,
        onThread: setThread,
        onMessages: addMessages,
        onError: failure => handleListenerError(failure),
      }),
    [threadId, afterSequence, addMessages],
  );

  // A send whose reply was lost looks failed, although it is stored.
  useEffect(() => {
    removePendingMessages(messages.map(message => message.id));
  }, [messages]);

  return { thread, messages, addMessages, hasListenerFailed };
};

export const useLoadOlderMessages = onLoaded =>
  useActionMutation('messages.listOlderMessages', {
    onSuccess: ({ messages }) => onLoaded(messages),
    meta: { skipInvalidation: true },
  });

/** `mutate` takes a pending message. Its `id` is the client id, so a retry cannot duplicate it. */
export const useSendMessage = (parties, onStored) =>
  useMutation({
    mutationFn: ({ id, text, attachment }) =>
      callAction(
        'messages.sendMessage',
        { ...parties, clientId: id, text, imageBase64: attachment?.base64 },
        attachment ? { timeoutMs: IMAGE_UPLOAD_TIMEOUT_MS } : {},
      ),
    onMutate: markMessageSending,
    onError: (error, { id }) => {
      markMessageFailed(id, error);
      if (!isThreadOpen(parties)) showToast(i18n.t('messages.sendFailed'));
    },
    onSuccess: message => {
      onStored([message]);
      removePendingMessages([message.id]);
      invalidateInboxQueries();
    },
    // Mutations of one scope run in series, which keeps messages in the order they were written.
    scope: { id: getThreadId(parties) },
    meta: { skipInvalidation: true },
  });

export const useMarkRead = () =>
  useActionMutation('messages.markRead', { meta: { skipInvalidation: true } });
