/** Times and lengths of time as the Pay Tracker writes them, in the device's locale and time zone. */
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getSeconds } from 'date-fns/getSeconds';
import { secondsInHour, secondsInMinute } from 'date-fns/constants';

import type { Instant, OpenSpan } from './types';

/** The owner's choice of a 12 or 24-hour clock. Without it the locale decides. */
export type HourCycle = 'h12' | 'h23';

export const describeDay = (at: Instant) =>
  new Date(at).toLocaleDateString(undefined, { weekday: 'short', day: 'numeric', month: 'short' });

/** With its seconds if it has any, since they are paid and can make two shifts overlap. */
const describeTime = (at: Instant, hourCycle?: HourCycle) =>
  new Date(at).toLocaleTimeString(undefined, {
    hour: '2-digit',
    minute: '2-digit',
    second: getSeconds(at) === 0 ? undefined : '2-digit',
    hourCycle,
  });

export const describeMoment = (at: Instant, hourCycle?: HourCycle) =>
  `${describeDay(at)}, ${describeTime(at, hourCycle)}`;

/** `22:00 – 06:00 next day` */
export function describeTimes({ start, end }: OpenSpan, hourCycle?: HourCycle): string {
  if (end === null) return `since ${describeTime(start, hourCycle)}`;
  const days = differenceInCalendarDays(end, start);
  const until =
    days > 1 ? describeMoment(end, hourCycle) : `${describeTime(end, hourCycle)}${days === 1 ? ' next day' : ''}`;
  return `${describeTime(start, hourCycle)} – ${until}`;
}

const partsOf = (seconds: number) => [
  Math.floor(seconds / secondsInHour),
  Math.floor((seconds % secondsInHour) / secondsInMinute),
  seconds % secondsInMinute,
];

/** `7 h 30 min` */
export function describeLength(seconds: number): string {
  const units = ['h', 'min', 's'];
  const parts = partsOf(seconds).flatMap((count, i) => (count > 0 ? [`${count}\u00a0${units[i]}`] : []));
  return parts.join(' ') || '0\u00a0h';
}

/** `07:30:00` */
export const describeStopwatch = (seconds: number) =>
  partsOf(seconds)
    .map((count) => String(count).padStart(2, '0'))
    .join(':');
