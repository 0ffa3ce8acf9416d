import Bugsnag from '@bugsnag/react-native';
import { redactError } from './redactError';

// The stack parser can take a line of a multi-line message for a frame.
const isBundleFrame = ({ file }) => /\.(js)?bundle/.test(file);

const redactEvent = event => {
  for (const error of event.errors) {
    Object.assign(error, redactError(error.errorClass), {
      stacktrace: error.stacktrace.filter(isBundleFrame),
    });
  }
  Object.keys(event.toJSON().metaData).forEach(section => event.clearMetadata(section));
  event.breadcrumbs = [];
  event.context = undefined;
  event.setUser();
};

export const createCrashReporter = () => {
  try {
    Bugsnag.start({ onError: redactEvent, onBreadcrumb: () => false });
  } catch (error) {
    // start() throws unless the native client is running, and that starts only with an API key.
    console.info(`Crash reporting is disabled: ${error.message}`);
    return { report: () => {} };
  }
  return { report: error => Bugsnag.notify(error) };
};
