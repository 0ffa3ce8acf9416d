// Runs Bugsnag's real JavaScript client against a double of its native module.
import { loadOnPlatform } from './loadOnPlatform';

const MARKER = 'KNEE_MARKER';

const loadReporter = ({ isNativeStarted = true } = {}) =>
  loadOnPlatform('ios', () => {
    global.RN$Bridgeless = true;
    const nativeClient = {
      configure: () => {
        if (!isNativeStarted) throw new Error('Failed to initialise the Bugsnag Cocoa client');
        return {
          apiKey: 'a'.repeat(32),
          autoDetectErrors: false,
          autoTrackSessions: false,
          enabledBreadcrumbTypes: [],
        };
      },
      getPayloadInfo: () => ({ threads: [], breadcrumbs: [{ message: MARKER }] }),
      leaveBreadcrumb: jest.fn(),
      dispatch: jest.fn(),
    };
    Object.assign(require('react-native').NativeModules, {
      BugsnagReactNative: nativeClient,
      BugsnagReactNativeEmitter: { addListener: jest.fn(), removeListeners: jest.fn() },
    });
    const { createCrashReporter } = require('../../../src/device/crashReporter');
    return { crashReporter: createCrashReporter(), nativeClient };
  });

const capturePayload = thrownValue => {
  const { crashReporter, nativeClient } = loadReporter();
  crashReporter.report(thrownValue);
  return JSON.parse(JSON.stringify(nativeClient.dispatch.mock.lastCall[0]));
};

const createError = (message, options) =>
  Object.assign(new TypeError(message, options), {
    stack: `TypeError: ${message}\n    at HomeScreen (address at main.jsbundle:1:2048)`,
  });

beforeAll(() => {
  for (const level of ['debug', 'info', 'warn']) jest.spyOn(console, level).mockReturnValue();
});

// On a cold cache, Babel would otherwise transform the library within the first test's timeout.
beforeAll(() => {
  loadReporter();
});

test('reports the error class and stack', () => {
  expect(capturePayload(createError('failure')).errors).toMatchObject([
    { errorClass: 'TypeError', stacktrace: [{ method: 'HomeScreen', columnNumber: 2048 }] },
  ]);
});

test.each([
  ['a message', createError(MARKER)],
  ['a message line that resembles a frame', createError(`Fell\n at ${MARKER} 10:30`)],
  ['a cause', createError('failure', { cause: createError(MARKER) })],
  ['a thrown string', MARKER],
  ['a thrown record', { note: MARKER }],
  ['a thrown record with a name', { name: MARKER, message: MARKER }],
])('sends no health data from %s', (_description, thrownValue) => {
  expect(JSON.stringify(capturePayload(thrownValue))).not.toContain(MARKER);
});

test('forwards no breadcrumb to the native client', () => {
  const { nativeClient } = loadReporter();
  require('@bugsnag/react-native').leaveBreadcrumb(MARKER);
  expect(nativeClient.leaveBreadcrumb).not.toHaveBeenCalled();
});

test('sends nothing in a build without an API key', () => {
  const { crashReporter, nativeClient } = loadReporter({ isNativeStarted: false });
  crashReporter.report(createError('failure'));
  expect(nativeClient.dispatch).not.toHaveBeenCalled();
});
