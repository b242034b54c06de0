/** Dates, times and lengths of time as the Pay Tracker writes them, in the device's locale. */
import { millisecondsInMinute, secondsInHour, secondsInMinute } from 'date-fns/constants';

import { remembered } from './collections';
import { daysBetween } from './days';
import type { Period } from './period';
import type { Day, Instant, ShiftTimes, Zone } from './types';
import { dayAt, wallClockAt } from './zones';

/** The owner's choice of a 12 or 24-hour clock. Without it the locale decides. */
export type HourCycle = 'h12' | 'h23';

const formats = new Map<string, Intl.DateTimeFormat>();

/** Writes a day, or the UTC fields of a date. Formats are kept, as making one takes far longer than using it. */
function write(date: Date | Day, options: Intl.DateTimeFormatOptions): string {
  const make = () => new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' });
  return remembered(formats, JSON.stringify(options), make).format(new Date(date));
}

export const describeWeekday = (day: Day) => write(day, { weekday: 'short' });
export const describeDay = (day: Day) => write(day, { weekday: 'short', day: 'numeric', month: 'short' });
export const describeDate = (day: Day) => write(day, { day: 'numeric', month: 'short', year: 'numeric' });
export const describeMonth = (day: Day) => write(day, { month: 'long', year: 'numeric' });

export const describePeriod = ({ first, last }: Period) =>
  `${write(first, { day: 'numeric', month: 'short' })} – ${describeDate(last)}`;

/** With its seconds if it has any, since they are paid and can make two shifts overlap. */
function describeTime(at: Instant, zone: Zone, hourCycle?: HourCycle): string {
  const clock = wallClockAt(at, zone);
  const second = clock.getUTCSeconds() === 0 ? undefined : '2-digit';
  return write(clock, { hour: '2-digit', minute: '2-digit', second, hourCycle });
}

/** `New York time`, or nothing if the device's clock showed the same. */
export function describeZone(at: Instant, zone: Zone): string | undefined {
  const minutesAhead = (wallClockAt(at, zone).getTime() - at) / millisecondsInMinute;
  if (minutesAhead === -new Date(at).getTimezoneOffset()) return undefined;
  return `${zone.slice(zone.lastIndexOf('/') + 1).replace(/_/g, ' ')} time`;
}

const withZone = (text: string, at: Instant, zone: Zone) => [text, describeZone(at, zone)].filter(Boolean).join(', ');

const dayAndTime = (at: Instant, zone: Zone, hourCycle?: HourCycle) =>
  `${describeDay(dayAt(at, zone))}, ${describeTime(at, zone, hourCycle)}`;

export const describeMoment = (at: Instant, zone: Zone, hourCycle?: HourCycle) =>
  withZone(dayAndTime(at, zone, hourCycle), at, zone);

function describeEnd({ start, end, zone }: ShiftTimes, hourCycle?: HourCycle): string {
  if (end === null) return 'now';
  const days = daysBetween(dayAt(start, zone), dayAt(end, zone));
  if (days > 1) return dayAndTime(end, zone, hourCycle);
  return `${describeTime(end, zone, hourCycle)}${days === 1 ? ' next day' : ''}`;
}

/** `Tue 11 Mar, 22:00 – 06:00 next day` */
export function describeShift(shift: ShiftTimes, hourCycle?: HourCycle): string {
  const { start, zone } = shift;
  return withZone(`${dayAndTime(start, zone, hourCycle)} – ${describeEnd(shift, hourCycle)}`, start, zone);
}

export const countOfShifts = (count: number) => (count === 1 ? '1 shift' : `${count} shifts`);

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
