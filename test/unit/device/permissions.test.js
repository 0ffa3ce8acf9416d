import { loadOnPlatform } from './loadOnPlatform';

jest.mock('react-native-vision-camera', () => ({ VisionCamera: {} }));
jest.mock('@react-native-community/geolocation', () => ({ setRNConfiguration: jest.fn() }));

const loadPermissions = (os, visionCamera) =>
  loadOnPlatform(os, () => {
    Object.assign(require('react-native-vision-camera').VisionCamera, visionCamera);
    return require('../../../src/device/permissions').permissions;
  });

test.each([
  ['authorized', 'granted'],
  ['not-determined', 'undetermined'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('maps the camera status %s to %s', async (cameraPermissionStatus, expected) => {
  const permissions = loadPermissions('ios', { cameraPermissionStatus });
  expect(await permissions.getStatus('camera')).toBe(expected);
});

test('reports a first denial on Android, where the status stays not-determined', async () => {
  const permissions = loadPermissions('android', {
    cameraPermissionStatus: 'not-determined',
    requestCameraPermission: async () => false,
  });
  expect(await permissions.request('camera')).toBe('denied');
});

test('grants the microphone although Bluetooth is denied', async () => {
  const permissions = loadPermissions('android', {
    microphonePermissionStatus: 'not-determined',
    requestMicrophonePermission: async () => true,
  });
  const prompt = jest
    .spyOn(require('react-native').PermissionsAndroid, 'request')
    .mockResolvedValue('denied');
  expect(await permissions.request('microphone')).toBe('granted');
  expect(prompt).toHaveBeenCalledWith('android.permission.BLUETOOTH_CONNECT');
});
