import { useIsFocused } from '@react-navigation/native';
import { useContext } from 'react';
import { HiddenContentContext } from '../context/HiddenContentContext';
import { useConnectivityStore } from '../store/connectivityStore';

/** True while this screen is focused, in the foreground and not covered by the app lock. */
export const useIsScreenVisible = () => {
  const isFocused = useIsFocused();
  const isForeground = useConnectivityStore(state => state.isForeground);
  const isContentHidden = useContext(HiddenContentContext);
  return isFocused && isForeground && !isContentHidden;
};
