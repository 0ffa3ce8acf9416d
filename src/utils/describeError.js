import i18n from '../config/i18n';

/**
 * Returns the user-facing sentence for a Refusal, a yup error or a react-hook-form field error,
 * or undefined when there is no `error`. A raw error message is never shown.
 */
export const describeError = error => {
  if (!error) return undefined;
  const { reason, details } = error.message?.reason ? error.message : error;
  return i18n.t([`errors.${reason}`, 'errors.unknown'], { ...details });
};
