// The PIN of a phone without a screen lock. Stored form: JSON { userId, pin, attemptCount }.
// It is not hashed: 10,000 candidates reverse any hash, so secure storage is the protection.
import { object, ref, string } from 'yup';
import { createMessage } from '../../functions/domain/fields';
import { Refusal } from '../../functions/domain/Refusal';
import { getDevice } from '../config/runtime';

const STORAGE_KEY = 'lock.pin';
const MAX_ATTEMPTS = 5;

export const PIN_LENGTH = 4;

export const pinSchema = object({
  pin: string().matches(new RegExp(`^\\d{${PIN_LENGTH}}$`), createMessage('pinInvalid')),
});

export const newPinSchema = pinSchema.shape({
  confirmation: string().oneOf([ref('pin')], createMessage('pinMismatch')),
});

const readRecord = async userId => {
  const record = JSON.parse(await getDevice().secureStorage.getItem(STORAGE_KEY));
  return record?.userId === userId ? record : null;
};

const writeRecord = record =>
  getDevice().secureStorage.setItem(STORAGE_KEY, JSON.stringify(record));

export const savePin = (userId, pin) => writeRecord({ userId, pin, attemptCount: 0 });

export const removePin = () => getDevice().secureStorage.removeItem(STORAGE_KEY);

export const hasPin = async userId => (await readRecord(userId)) !== null;

/** Rejects with the Refusal `pinWrong` or, from the last attempt on, `pinBlocked`. */
export const verifyPin = async (userId, pin) => {
  const record = await readRecord(userId);
  if (!record || record.attemptCount >= MAX_ATTEMPTS) throw new Refusal('pinBlocked');

  // Counted before the comparison, so that killing the app cannot undo an attempt.
  const attemptCount = record.attemptCount + 1;
  await writeRecord({ ...record, attemptCount });
  if (pin !== record.pin) {
    const count = MAX_ATTEMPTS - attemptCount;
    throw count > 0 ? new Refusal('pinWrong', { count }) : new Refusal('pinBlocked');
  }
  await savePin(userId, pin);
};
