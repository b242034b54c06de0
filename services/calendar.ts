import type { Day } from 'date-fns';
import { getCalendars } from 'expo-localization';

import type { HourCycle } from '@/lib/pay/wording';

const [{ firstWeekday, uses24hourClock }] = getCalendars();

/** Sunday is 0 here, and 1 to the device. */
export const deviceWeekStart = ((firstWeekday ?? 2) - 1) as Day;

export const deviceHourCycle: HourCycle | undefined = uses24hourClock === false ? 'h12' : 'h23';
