import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { getDevice } from '../config/runtime';

export const useConnectivityStore = create(() => ({ isOnline: true, isForeground: true }));

export const useIsOnline = () => useConnectivityStore(state => state.isOnline);

/** Feeds network and foreground changes to this store and to react-query. Returns a cleanup. */
export const watchConnectivity = () => {
  const unsubscribeNetwork = getDevice().connectivity.subscribe(isOnline => {
    onlineManager.setOnline(isOnline);
    useConnectivityStore.setState({ isOnline });
  });
  const appStateSubscription = AppState.addEventListener('change', appState => {
    const isForeground = appState === 'active';
    focusManager.setFocused(isForeground);
    useConnectivityStore.setState({ isForeground });
  });
  return () => {
    unsubscribeNetwork();
    appStateSubscription.remove();
  };
};
