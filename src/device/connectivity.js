import NetInfo from '@react-native-community/netinfo';

// The default reachability check polls a Google URL, and its result is not used.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity = {
  // isConnected is null while unknown, which must not show the Offline banner.
  subscribe: listener =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
