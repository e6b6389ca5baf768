import NetInfo from '@react-native-community/netinfo';

export function createConnectivity(apiBaseUrl) {
  // The default probe goes to Google. configure() drops existing listeners, so it runs before any subscription.
  NetInfo.configure({ reachabilityUrl: `${apiBaseUrl}/reachability`, reachabilityMethod: 'HEAD' });

  return {
    subscribe: listener =>
      // Both values are null until they are known.
      NetInfo.addEventListener(state =>
        listener(state.isConnected !== false && state.isInternetReachable !== false),
      ),
  };
}
