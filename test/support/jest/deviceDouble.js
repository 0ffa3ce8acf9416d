const resolveTo = value => jest.fn(async () => value);

/** Every function is a Jest mock. `overrides` replaces whole adapters. */
export const createDeviceDouble = overrides => {
  const secureItems = new Map();
  return {
    secureStorage: {
      getItem: jest.fn(async key => secureItems.get(key) ?? null),
      setItem: jest.fn(async (key, value) => secureItems.set(key, value)),
      removeItem: jest.fn(async key => secureItems.delete(key)),
    },
    biometrics: { isAvailable: resolveTo(true), authenticate: resolveTo(true) },
    connectivity: { subscribe: jest.fn(() => jest.fn()) },
    speech: { speak: resolveTo(), stop: jest.fn() },
    imagePicker: { pickImage: resolveTo(null) },
    permissions: {
      getStatus: resolveTo('granted'),
      request: resolveTo('granted'),
      openSettings: jest.fn(),
    },
    location: { getPosition: resolveTo(null) },
    DatePicker: jest.fn(() => null),
    sharing: { shareFile: resolveTo() },
    screen: { setKeepAwake: jest.fn() },
    crashReporter: { report: jest.fn() },
    splash: { hide: jest.fn() },
    ...overrides,
  };
};
