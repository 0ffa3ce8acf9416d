import { useSyncExternalStore } from 'react';

const subscribeToHash = listener => {
  window.addEventListener('hashchange', listener);
  return () => window.removeEventListener('hashchange', listener);
};

export const useLocationHash = () =>
  useSyncExternalStore(subscribeToHash, () => window.location.hash);
