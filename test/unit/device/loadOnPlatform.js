/** Runs `load` in a fresh module registry whose Platform.OS is `os`. */
export const loadOnPlatform = (os, load, version = 36) => {
  jest.resetModules();
  Object.defineProperties(require('react-native').Platform, {
    OS: { value: os },
    Version: { value: version },
  });
  return load();
};
