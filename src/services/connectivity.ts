import { getNetworkStateAsync, type NetworkState } from 'expo-network';

/** Only a hint: both flags can be false while requests still succeed. */
export function isReportedOffline(state: NetworkState): boolean {
  return state.isConnected === false || state.isInternetReachable === false;
}

export function checkDeviceOffline(): Promise<boolean> {
  return getNetworkStateAsync().then(isReportedOffline, () => false);
}
