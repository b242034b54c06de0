import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { HistoryEntry } from '@/db/history';
import { deviceLanguage } from '@/services/locale';

function nameDay(day: Date, now: Date): string {
  const year = day.getFullYear() === now.getFullYear() ? undefined : 'numeric';
  const date = () => day.toLocaleDateString(deviceLanguage, { weekday: 'long', day: 'numeric', month: 'long', year });
  return ['Today', 'Yesterday'][differenceInCalendarDays(now, day)] ?? date();
}

/** Entries that are in order, under the local day of each. */
export function byDay(entries: readonly HistoryEntry[], now: Date) {
  const days: { key: string; title: string; data: HistoryEntry[] }[] = [];
  for (const entry of entries) {
    const day = new Date(entry.createdAt);
    const last = days[days.length - 1];
    if (last?.key === day.toDateString()) last.data.push(entry);
    else days.push({ key: day.toDateString(), title: nameDay(day, now), data: [entry] });
  }
  return days;
}
