import ReactNativeBiometrics from 'react-native-biometrics';

// With device credentials, the passcode is accepted too (iOS, and Android 11 or later).
const sensor = new ReactNativeBiometrics({ allowDeviceCredentials: true });

export const biometrics = {
  isAvailable: async () => (await sensor.isSensorAvailable()).available,

  /** Resolves to false when the user cancels. Rejects on a lockout or a system error. */
  authenticate: async ({ title, cancelLabel, passcodeLabel }) => {
    const { success } = await sensor.simplePrompt({
      promptMessage: title,
      cancelButtonText: cancelLabel,
      fallbackPromptMessage: passcodeLabel,
    });
    return success;
  },
};
