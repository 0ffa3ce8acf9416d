import { PORTS } from '../../../dev/stack/environment.js';

const isBackendUrl = url =>
  [PORTS.auth, PORTS.firestore, PORTS.functions].includes(Number(url.port));

/** Makes the back end unreachable while the phone still reports a network. */
export const setServerDown = (page, isDown) =>
  isDown ? page.route(isBackendUrl, route => route.abort()) : page.unroute(isBackendUrl);

/** Leaves back-end requests pending. The returned function fails them, as `setServerDown` does. */
export const suspendServer = async page => {
  let failRequests;
  const failure = new Promise(resolve => {
    failRequests = resolve;
  });
  await page.route(isBackendUrl, route => failure.then(() => route.abort()));
  return failRequests;
};

/** Unlike Chromium's offline mode, this lets the page reload, which stands for an app restart. */
export const setAirplaneMode = async (page, isOn) => {
  await setServerDown(page, isOn);
  await page.evaluate(isOffline => {
    sessionStorage.setItem('mendstep.dev.offline', isOffline ? '1' : '');
    window.dispatchEvent(new Event(isOffline ? 'offline' : 'online'));
  }, isOn);
};
