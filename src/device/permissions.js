import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';
import { locationPermission } from './location';

const ANDROID_12_API_LEVEL = 31;

const STATUSES = {
  authorized: 'granted',
  'not-determined': 'undetermined',
  denied: 'denied',
  restricted: 'denied',
};

// Without it, Android does not route a call to a Bluetooth headset. A denial blocks nothing.
const requestBluetooth = async () => {
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL) {
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT);
  }
};

const PERMISSIONS = {
  camera: {
    getStatus: async () => STATUSES[VisionCamera.cameraPermissionStatus],
    request: async () => ((await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied'),
  },
  microphone: {
    getStatus: async () => STATUSES[VisionCamera.microphonePermissionStatus],
    request: async () => {
      if (!(await VisionCamera.requestMicrophonePermission())) return 'denied';
      await requestBluetooth();
      return 'granted';
    },
  },
  location: locationPermission,
};

const getStatus = name => PERMISSIONS[name].getStatus();

export const permissions = {
  getStatus,
  // Android pauses the activity for every request, even one that is already granted.
  request: async name =>
    (await getStatus(name)) === 'granted' ? 'granted' : PERMISSIONS[name].request(),
  openSettings: () => Linking.openSettings(),
};
