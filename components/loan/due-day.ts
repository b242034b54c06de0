import { dueDate } from '@/lib/tools/loan';
import { deviceLanguage } from '@/services/locale';

// Payments step by Gregorian months, so they are named in that calendar whichever one the locale prefers.
const DAY = new Intl.DateTimeFormat(deviceLanguage, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
  calendar: 'gregory',
  timeZone: 'UTC',
});

/** Goes through UTC, because the formatter would keep its time zone if the device changed to another. */
export function writeDueDay(startDay: string, number: number): string {
  const due = dueDate(startDay, number);
  return DAY.format(new Date(0).setUTCFullYear(due.getFullYear(), due.getMonth(), due.getDate()));
}
