import { useNetworkState } from 'expo-network';

/** Undefined for the moment before the device has answered. */
export function useIsOnline(): boolean | undefined {
  const { isConnected, isInternetReachable } = useNetworkState();
  return isConnected && isInternetReachable !== false;
}
