import feed from '@/constants/rates-feed.json';

export const RATES_URL = process.env.EXPO_PUBLIC_RATES_URL || feed.url;
