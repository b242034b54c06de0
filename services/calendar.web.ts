import type { Day } from 'date-fns';

import type { HourCycle } from '@/lib/pay/wording';

import { deviceLanguage } from './locale';

// expo-localization finds no first weekday in a browser. Where the browser has none either, it is Monday.
const locale: Intl.Locale & { getWeekInfo?: () => { firstDay: number } } = new Intl.Locale(deviceLanguage);

/** Sunday is 0 here, and 7 to the browser. */
export const deviceWeekStart = ((locale.getWeekInfo?.().firstDay ?? 1) % 7) as Day;

/** A browser leaves it to the locale. */
export const deviceHourCycle: HourCycle | undefined = undefined;
