// Field schemas shared by forms and actions. Every validation message is `{ reason, details }`.
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { array, number, setLocale, string } from 'yup';
import { LIMITS } from './limits.js';
import { DISCIPLINES, LANGUAGES } from './people.js';
import { collapseWhitespace } from './text.js';
import { isValidDate, isValidTimeZone, parseTypedDate } from './time.js';

const MAX_EMAIL_LENGTH = 254;
// Half of an emoji is not valid UTF-8, and Firestore rejects it.
const LONE_SURROGATES = /[\ud800-\udfff]/gu;
const MAX_INSTANT = Date.UTC(2200, 0, 1);

/** Builds a yup message: `.test('order', createMessage('endBeforeStart'), isOrdered)`. */
export const createMessage =
  (reason, details) =>
  ({ min, max }) => ({ reason, details: details ?? { min, max } });

setLocale({
  mixed: {
    default: createMessage('invalidValue'),
    notType: ({ type }) => ({ reason: type === 'number' ? 'notANumber' : 'invalidValue' }),
    oneOf: createMessage('invalidChoice'),
    required: createMessage('required'),
    defined: createMessage('required'),
    notNull: createMessage('required'),
  },
  string: {
    min: createMessage('tooShort'),
    max: createMessage('tooLong'),
    matches: createMessage('invalidValue'),
    email: createMessage('invalidEmail'),
  },
  number: {
    min: createMessage('tooSmall'),
    max: createMessage('tooLarge'),
    integer: createMessage('notAnInteger'),
  },
  array: { min: createMessage('tooFew'), max: createMessage('tooMany') },
});

const createCleanString = clean =>
  string().transform(value =>
    typeof value === 'string' ? clean(value.replace(LONE_SURROGATES, '')) : value,
  );

const parsePhone = text => parsePhoneNumberFromString(text, 'US');

/** A document id. The first character rules out Firestore's reserved `__name__` form. */
export const idField = string().matches(/^[A-Za-z0-9][\w-]{0,127}$/);

export const cursorField = string().max(1000).nullable();

export const instantField = number().integer().min(0).max(MAX_INSTANT);

export const createTextField = maxLength =>
  createCleanString(text => text.normalize('NFC').trim()).max(maxLength);

export const createIntegerField = (min, max) => {
  const message = createMessage('outOfRange', { min, max });
  return number().integer().min(min, message).max(max, message);
};

export const nameField = createCleanString(text => collapseWhitespace(text.normalize('NFC'))).max(
  LIMITS.nameLength,
);

export const emailField = createCleanString(text => text.trim().toLowerCase())
  .max(MAX_EMAIL_LENGTH)
  .email()
  .matches(/\.[a-z0-9-]{2,}$/, {
    message: createMessage('invalidEmail'),
    excludeEmptyString: true,
  });

/** Casts to E.164. */
export const phoneField = createCleanString(text => parsePhone(text)?.number ?? text.trim()).test(
  'phone',
  createMessage('invalidPhone'),
  value => !value || Boolean(parsePhone(value)?.isValid()),
);

/** Casts a typed date to YYYY-MM-DD. */
export const dateField = createCleanString(text => parseTypedDate(text) ?? text.trim()).test(
  'date',
  createMessage('invalidDate'),
  value => !value || isValidDate(value),
);

export const timeZoneField = string().test(
  'timeZone',
  createMessage('invalidChoice'),
  value => !value || isValidTimeZone(value),
);

export const languageField = string().oneOf(LANGUAGES);

export const disciplineField = string().oneOf(DISCIPLINES);

export const disciplinesField = array(disciplineField.required())
  .transform(value => (Array.isArray(value) ? [...new Set(value)] : value))
  .min(1);
