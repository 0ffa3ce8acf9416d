import { loadOnPlatform } from './loadOnPlatform';

const LABELS = { title: 'Unlock', cancelLabel: 'Cancel', passcodeLabel: 'Use passcode' };

const loadBiometrics = nativeModule =>
  loadOnPlatform('ios', () => {
    require('react-native').NativeModules.ReactNativeBiometrics = nativeModule;
    return require('../../../src/device/biometrics').biometrics;
  });

test('is available on a phone with only a passcode', async () => {
  const biometrics = loadBiometrics({
    isSensorAvailable: async ({ allowDeviceCredentials }) => ({
      available: allowDeviceCredentials,
    }),
  });
  expect(await biometrics.isAvailable()).toBe(true);
});

test.each([true, false])('resolves to the prompt result %s', async success => {
  const biometrics = loadBiometrics({ simplePrompt: async () => ({ success }) });
  expect(await biometrics.authenticate(LABELS)).toBe(success);
});

test('rejects on a lockout', async () => {
  const biometrics = loadBiometrics({ simplePrompt: () => Promise.reject(new Error('Lockout')) });
  await expect(biometrics.authenticate(LABELS)).rejects.toThrow('Lockout');
});
