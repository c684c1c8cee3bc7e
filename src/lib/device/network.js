import NetInfo from "@react-native-community/netinfo";

/** Calls `listener` when the connection changes. Left alone, NetInfo would probe Google. */
export function onNetworkChange(healthUrl, listener) {
  NetInfo.configure({
    reachabilityUrl: healthUrl,
    reachabilityShouldRun: () => false,
  });
  return NetInfo.addEventListener(listener);
}
