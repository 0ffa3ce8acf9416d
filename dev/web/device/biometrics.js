// Tests set this key to 'accept', 'cancel', 'lockout' or 'absent'.
const OUTCOME_KEY = 'mendstep.dev.biometrics';

/** Stand-in for the sensor. By default a click on Unlock succeeds, and an automatic prompt fails. */
export const biometrics = {
  isAvailable: async () => sessionStorage.getItem(OUTCOME_KEY) !== 'absent',

  authenticate: async () => {
    const outcome = sessionStorage.getItem(OUTCOME_KEY);
    if (outcome === 'lockout') throw new Error('Biometric authentication is locked out');
    return outcome === null ? navigator.userActivation.isActive : outcome === 'accept';
  },
};
