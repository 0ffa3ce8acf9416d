import { loadOnPlatform } from './loadOnPlatform';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const POSITION = { latitude: 42.65, longitude: -73.76, accuracy: 30 };

/** `phone` is mutable: { isAllowed, hasFix }. */
const loadLocation = (os, phone) =>
  loadOnPlatform(os, () => {
    const geolocation = require('@react-native-community/geolocation');
    // Like the library on iOS, it calls back only once.
    geolocation.requestAuthorization.mockImplementationOnce((onSuccess, onError) =>
      phone.isAllowed ? onSuccess() : onError({ code: 1 }),
    );
    geolocation.getCurrentPosition.mockImplementation((onSuccess, onError, { timeout }) => {
      if (!phone.isAllowed) onError({ code: 1 });
      else if (!phone.hasFix || timeout < 1000) onError({ code: 3 });
      else onSuccess({ coords: { ...POSITION, altitude: 12 } });
    });
    const { PermissionsAndroid } = require('react-native');
    const prompt = jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});
    jest
      .spyOn(PermissionsAndroid, 'check')
      .mockImplementation(async () => prompt.mock.calls.length > 0 && phone.isAllowed);
    return { ...require('../../../src/device/location'), geolocation };
  });

describe.each(['ios', 'android'])('on %s', os => {
  test('returns the position once granted', async () => {
    const { location, locationPermission } = loadLocation(os, { isAllowed: true, hasFix: true });
    await locationPermission.request();
    expect(await location.getPosition()).toEqual(POSITION);
  });

  test('accepts no fix older than a minute', async () => {
    const { location, locationPermission, geolocation } = loadLocation(os, { isAllowed: true });
    await locationPermission.request();
    await location.getPosition();
    expect(geolocation.getCurrentPosition.mock.lastCall[2].maximumAge).toBe(60_000);
  });

  test('returns null without a fix', async () => {
    const { location, locationPermission } = loadLocation(os, { isAllowed: true, hasFix: false });
    await locationPermission.request();
    expect(await location.getPosition()).toBeNull();
  });

  test('settles a second request', async () => {
    const { locationPermission } = loadLocation(os, { isAllowed: false });
    await locationPermission.request();
    expect(await locationPermission.request()).toBe('denied');
  });

  test('detects a grant made in Settings', async () => {
    const phone = { isAllowed: false };
    const { locationPermission } = loadLocation(os, phone);
    await locationPermission.request();
    phone.isAllowed = true;
    expect(await locationPermission.getStatus()).toBe('granted');
  });
});
