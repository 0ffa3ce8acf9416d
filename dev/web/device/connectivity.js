// An offline Chromium cannot reload, so tests set this key to start the app offline.
const FORCED_OFFLINE_KEY = 'mendstep.dev.offline';
const EVENT_NAMES = ['online', 'offline'];

const isOnline = () => navigator.onLine && sessionStorage.getItem(FORCED_OFFLINE_KEY) !== '1';

export const connectivity = {
  subscribe: listener => {
    const notifyListener = () => listener(isOnline());
    EVENT_NAMES.forEach(name => window.addEventListener(name, notifyListener));
    notifyListener();
    return () => EVENT_NAMES.forEach(name => window.removeEventListener(name, notifyListener));
  },
};
