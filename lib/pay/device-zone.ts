import type { Zone } from './types';

/** Read afresh each time, as the device may have travelled. It is apart from zones.ts so that it loads no library. */
export const deviceZone = (): Zone => new Intl.DateTimeFormat().resolvedOptions().timeZone;
