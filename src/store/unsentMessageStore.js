// Drafts and pending messages outlive their screen. They are clinical text, so they stay in memory.
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useSessionStore } from './sessionStore';

const EMPTY_DRAFT = { text: '', attachment: null };

const useUnsentStore = create(() => ({ drafts: {}, pendingMessages: [] }));

useSessionStore.subscribe((session, previousSession) => {
  if (session.user?.id !== previousSession.user?.id) {
    useUnsentStore.setState(useUnsentStore.getInitialState());
  }
});

const selectDraft = (state, threadId) => state.drafts[threadId] ?? EMPTY_DRAFT;

/** `attachment` is a picked image, `{ base64, uri }`, or null. */
export const useMessageDraft = threadId => useUnsentStore(state => selectDraft(state, threadId));

export const updateMessageDraft = (threadId, changes) =>
  useUnsentStore.setState(state => ({
    drafts: { ...state.drafts, [threadId]: { ...selectDraft(state, threadId), ...changes } },
  }));

export const clearMessageDraft = threadId => updateMessageDraft(threadId, EMPTY_DRAFT);

export const usePendingMessages = threadId =>
  useUnsentStore(
    useShallow(state => state.pendingMessages.filter(message => message.threadId === threadId)),
  );

const setPendingMessages = update =>
  useUnsentStore.setState(state => ({ pendingMessages: update(state.pendingMessages) }));

export const removePendingMessages = ids =>
  setPendingMessages(messages => messages.filter(message => !ids.includes(message.id)));

/** A retried message moves to the end, where the server will also put it. */
export const markMessageSending = message =>
  setPendingMessages(messages => [
    ...messages.filter(({ id }) => id !== message.id),
    { ...message, status: 'sending', error: null },
  ]);

export const markMessageFailed = (id, error) =>
  setPendingMessages(messages =>
    messages.map(message =>
      message.id === id ? { ...message, status: 'failed', error } : message,
    ),
  );

/** Moves a failed message back to the composer, ahead of anything typed since. */
export const moveMessageToDraft = ({ id, threadId, text, attachment }) => {
  const draft = selectDraft(useUnsentStore.getState(), threadId);
  updateMessageDraft(threadId, {
    text: [text, draft.text].filter(Boolean).join('\n'),
    attachment: draft.attachment ?? attachment,
  });
  removePendingMessages([id]);
};
