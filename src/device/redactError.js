// A thrown plain object supplies its own `name`, which could be a person's.
const ERROR_CLASS_PATTERN = /^(\w*Error|Refusal)$/;

/** Any message may quote health data, so only the error's class is kept. */
export const redactError = errorClass => ({
  errorClass: ERROR_CLASS_PATTERN.test(errorClass) ? errorClass : 'Error',
  errorMessage: '',
});
