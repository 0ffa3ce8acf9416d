import { configureRuntime, getDevice } from '../../../src/config/runtime';
import { hasPin, newPinSchema, savePin, verifyPin } from '../../../src/store/lockPin';
import { describeError } from '../../../src/utils/describeError';
import { createDeviceDouble } from '../../support/jest/deviceDouble';

const USER_ID = 'patient-1';
const PIN = '0258';

const failAttempts = async attemptCount => {
  for (let index = 0; index < attemptCount; index += 1) {
    await expect(verifyPin(USER_ID, '9999')).rejects.toThrow();
  }
};

beforeEach(async () => {
  configureRuntime({ device: createDeviceDouble() });
  await savePin(USER_ID, PIN);
});

test('a wrong PIN reports the remaining attempts', async () => {
  await expect(verifyPin(USER_ID, '9999')).rejects.toMatchObject({
    reason: 'pinWrong',
    details: { count: 4 },
  });
});

test('accepts the PIN on the fifth attempt', async () => {
  await failAttempts(4);
  await expect(verifyPin(USER_ID, PIN)).resolves.toBeUndefined();
});

test('refuses the PIN after five failures', async () => {
  await failAttempts(5);
  await expect(verifyPin(USER_ID, PIN)).rejects.toThrow('pinBlocked');
});

test('a success resets the attempt count', async () => {
  await failAttempts(4);
  await verifyPin(USER_ID, PIN);
  await expect(verifyPin(USER_ID, '9999')).rejects.toMatchObject({ details: { count: 4 } });
});

test('refuses an attempt that cannot be counted', async () => {
  getDevice().secureStorage.setItem.mockRejectedValueOnce(new Error('Write failed'));
  await expect(verifyPin(USER_ID, PIN)).rejects.toThrow('Write failed');
});

test("ignores another user's PIN", async () => {
  expect(await hasPin('patient-2')).toBe(false);
});

test.each([
  [{ pin: '', confirmation: '' }, 'Enter 4 digits.'],
  [{ pin: '25a0', confirmation: '25a0' }, 'Enter 4 digits.'],
  [{ pin: '2580', confirmation: '2581' }, 'The two PINs are not the same.'],
])('refuses the new PIN %j', async (values, expected) => {
  expect(await newPinSchema.validate(values).catch(describeError)).toBe(expected);
});
