import { useIsFocused } from '@react-navigation/native';
import { useConnectivityStore } from '../store/connectivityStore';
import { useIsLocked } from '../store/lockStore';

/** True while the user can see this screen: it is focused, in the foreground and not locked. */
export const useIsScreenVisible = () => {
  const isFocused = useIsFocused();
  const isForeground = useConnectivityStore(state => state.isForeground);
  const isLocked = useIsLocked();
  return isFocused && isForeground && !isLocked;
};
