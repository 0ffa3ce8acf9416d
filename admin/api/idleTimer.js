import { MINUTE_MS } from '../../functions/domain/time';

const IDLE_TIMEOUT_MS = 15 * MINUTE_MS;
const STORAGE_KEY = 'mendstep.console.lastActivityAt';

// A stored timestamp, unlike a timer, keeps counting through sleep, a reload and a restored tab.
export const recordActivity = () => sessionStorage.setItem(STORAGE_KEY, Date.now());

export const getMsUntilIdleTimeout = () =>
  Number(sessionStorage.getItem(STORAGE_KEY)) + IDLE_TIMEOUT_MS - Date.now();
