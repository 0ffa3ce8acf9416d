import { redactError } from '../../../src/device/redactError';
import { biometrics } from './biometrics';
import { connectivity } from './connectivity';
import DatePicker from './DatePicker';
import { deviceLog } from './deviceLog';
import { imagePicker } from './imagePicker';
import { location } from './location';
import { permissions } from './permissions';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { speech } from './speech';
import { webrtc } from './webrtc';

/** The browser's implementation of src/device. */
export const device = {
  biometrics,
  connectivity,
  DatePicker,
  imagePicker,
  location,
  permissions,
  secureStorage,
  sharing,
  speech,
  webrtc,
  crashReporter: {
    report: error => {
      deviceLog.crashReports.push(redactError(error?.name));
      console.warn('Crash report:', error);
    },
  },
  screen: {
    setKeepAwake: isKeptAwake => {
      deviceLog.isKeptAwake = isKeptAwake;
    },
  },
  // The page has no splash screen.
  splash: { hide: () => {} },
};
