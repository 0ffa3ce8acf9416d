const setVisibility = (page, visibilityState) =>
  page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
    delete document.visibilityState;
  }, visibilityState);

export const backgroundApp = async (page, durationSec) => {
  const startedAt = Date.now();
  await page.clock.setFixedTime(startedAt);
  await setVisibility(page, 'hidden');
  await page.clock.setFixedTime(startedAt + durationSec * 1000);
  await setVisibility(page, 'visible');
};

/** `outcome` is 'accept', 'cancel', 'lockout' or 'absent'. */
export const setBiometricOutcome = (page, outcome) =>
  page.evaluate(value => sessionStorage.setItem('mendstep.dev.biometrics', value), outcome);

export const submitNewPin = async (page, pin, confirmation = pin) => {
  await page.getByLabel('New PIN').fill(pin);
  await page.getByLabel('Repeat the PIN').fill(confirmation);
  await page.getByRole('button', { name: 'Save PIN' }).click();
};

export const submitPin = async (page, pin) => {
  await page.getByLabel('PIN', { exact: true }).fill(pin);
  await page.getByRole('button', { name: 'Unlock' }).click();
};
