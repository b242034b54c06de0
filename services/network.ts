import { getNetworkStateAsync, useNetworkState, type NetworkState } from 'expo-network';

const isOnline = ({ isConnected, isInternetReachable }: NetworkState) => isConnected && isInternetReachable !== false;

/** Undefined for the moment before the device has answered. */
export const useIsOnline = () => isOnline(useNetworkState());

/** A device that cannot say is taken to be online, so that a request is at least tried. */
export const askIsOnline = () => getNetworkStateAsync().then(isOnline, () => true);
