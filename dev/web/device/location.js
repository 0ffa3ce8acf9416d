const POSITION_TIMEOUT_MS = 10_000;

export const location = {
  getPosition: () =>
    new Promise(resolve => {
      navigator.geolocation.getCurrentPosition(
        ({ coords: { latitude, longitude, accuracy } }) =>
          resolve({ latitude, longitude, accuracy }),
        () => resolve(null),
        { timeout: POSITION_TIMEOUT_MS },
      );
    }),
};
