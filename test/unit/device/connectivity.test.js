import NetInfo from '@react-native-community/netinfo';
import { connectivity } from '../../../src/device/connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as online: %s', (isConnected, expected) => {
  NetInfo.addEventListener.mockImplementation(notify =>
    notify({ isConnected, isInternetReachable: false }),
  );
  const listener = jest.fn();
  connectivity.subscribe(listener);
  expect(listener).toHaveBeenCalledWith(expected);
});

test('disables the reachability poll', () => {
  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});
