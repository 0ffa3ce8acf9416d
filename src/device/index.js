import BootSplash from 'react-native-bootsplash';
import InCallManager from 'react-native-incall-manager';
import { biometrics } from './biometrics';
import { connectivity } from './connectivity';
import { createCrashReporter } from './crashReporter';
import DatePicker from './DatePicker';
import { imagePicker } from './imagePicker';
import { location } from './location';
import { permissions } from './permissions';
import { secureStorage } from './secureStorage';
import { createSharing } from './sharing';
import { speech } from './speech';
import { webrtc } from './webrtc';

export const device = {
  biometrics,
  connectivity,
  crashReporter: createCrashReporter(),
  DatePicker,
  imagePicker,
  location,
  permissions,
  screen: { setKeepAwake: isKeptAwake => InCallManager.setKeepScreenOn(isKeptAwake) },
  secureStorage,
  sharing: createSharing(),
  speech,
  splash: { hide: () => BootSplash.hide({ fade: true }) },
  webrtc,
};
