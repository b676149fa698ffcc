import NetInfo from '@react-native-community/netinfo';

export const createNetworkStatus = () => {
  // NetInfo's reachability check contacts Google, and is false on an intranet.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    subscribe: listener =>
      NetInfo.addEventListener(({isConnected}) =>
        listener(isConnected !== false),
      ),
  };
};
