import feed from '@/constants/rates-feed.json';

/** A browser may not read the feed from another origin. The dev server relays it, and so must a host of the export. */
export const RATES_URL = __DEV__ ? feed.relayPath : process.env.EXPO_PUBLIC_RATES_URL || feed.relayPath;
