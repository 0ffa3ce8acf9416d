import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';

const PERMISSION_DENIED = 1;
// Android's default maximumAge is infinite, which would accept a fix from another state.
const POSITION_OPTIONS = { timeout: 10_000, maximumAge: 60_000, enableHighAccuracy: false };

Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
  locationProvider: 'android',
});

const readPosition = options =>
  new Promise((resolve, reject) => Geolocation.getCurrentPosition(resolve, reject, options));

const createAndroidPermission = () => {
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  // An approximate location is enough to find the state.
  const isGranted = () => PermissionsAndroid.check(ACCESS_COARSE_LOCATION);
  return {
    getStatus: async () => ((await isGranted()) ? 'granted' : 'undetermined'),
    request: async () => {
      if (await isGranted()) return 'granted';
      await PermissionsAndroid.requestMultiple([ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION]);
      return (await isGranted()) ? 'granted' : 'denied';
    },
  };
};

// On iOS the library has no status call, and requestAuthorization calls back only the first time
// in a process. After that, a position request that times out at once reveals a denial.
const createIosPermission = () => {
  let authorization = null;
  const getStatus = async () => {
    if (!authorization) return 'undetermined';
    await authorization;
    return readPosition({ ...POSITION_OPTIONS, timeout: 1 }).then(
      () => 'granted',
      error => (error.code === PERMISSION_DENIED ? 'denied' : 'granted'),
    );
  };
  return {
    getStatus,
    request: () => {
      authorization ??= new Promise(resolve => Geolocation.requestAuthorization(resolve, resolve));
      return getStatus();
    },
  };
};

export const locationPermission =
  Platform.OS === 'android' ? createAndroidPermission() : createIosPermission();

export const location = {
  /** Never prompts. Resolves to null without the permission or without a fix. */
  getPosition: async () => {
    if ((await locationPermission.getStatus()) !== 'granted') return null;
    return readPosition(POSITION_OPTIONS).then(
      ({ coords: { latitude, longitude, accuracy } }) => ({ latitude, longitude, accuracy }),
      () => null,
    );
  },
};
