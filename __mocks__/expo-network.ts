/** Jest takes this for the library, so a test is online unless it says otherwise. `requireActual` gives the real one. */
const ONLINE = { isConnected: true, isInternetReachable: true };

export const useNetworkState = () => ONLINE;
export const getNetworkStateAsync = async () => ONLINE;
