import i18n from '../config/i18n';
import { requestConfirmation } from '../store/noticeStore';

/** Resolves to true if the user agrees to discard unsaved input. */
export const confirmDiscard = () =>
  requestConfirmation({
    title: i18n.t('unsaved.title'),
    message: i18n.t('unsaved.message'),
    confirmLabel: i18n.t('unsaved.discard'),
    cancelLabel: i18n.t('unsaved.keepEditing'),
    isDestructive: true,
  });
