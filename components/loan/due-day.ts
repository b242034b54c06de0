import { dueDate } from '@/lib/tools/loan';
import { deviceLanguage } from '@/services/locale';

// Payments step by Gregorian months, so they are named in that calendar whichever one the locale prefers.
const DAY = new Intl.DateTimeFormat(deviceLanguage, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
  calendar: 'gregory',
});

export const writeDueDay = (startDay: string, number: number) => DAY.format(dueDate(startDay, number));
