import { create } from 'zustand';

export const useNoticeStore = create(() => ({ toast: null, confirmation: null }));

export const showToast = text => useNoticeStore.setState({ toast: { text } });

export const dismissToast = () => useNoticeStore.setState({ toast: null });

export const answerConfirmation = isConfirmed => {
  useNoticeStore.getState().confirmation?.resolve(isConfirmed);
  useNoticeStore.setState({ confirmation: null });
};

/** Shows a ConfirmDialog with `dialogProps`, and resolves to true if the user confirms. */
export const requestConfirmation = dialogProps => {
  answerConfirmation(false);
  return new Promise(resolve =>
    useNoticeStore.setState({ confirmation: { dialogProps, resolve } }),
  );
};
