/** Durations are exact numbers of hours. */
import type { Shown } from '@/lib/calculator';
import { Decimal } from '@/lib/decimal';
import { secondOfDay } from '@/lib/time-of-day';

export const SIXTY = Decimal.from(60);
const SECONDS_IN_DAY = 24 * 3600;

export interface TimeElapsed {
  hours: Decimal;
  crossesMidnight: boolean;
}

/** From one `HH:mm` forward to the next. They have no date, so no clock change counts. */
export function timeBetween(start: string, end: string): TimeElapsed {
  const seconds = secondOfDay(end) - secondOfDay(start);
  const crossesMidnight = seconds < 0;
  const hours = Decimal.from(crossesMidnight ? seconds + SECONDS_IN_DAY : seconds).divide(SIXTY.pow(2));
  return { hours, crossesMidnight };
}

/** The whole duration is rounded before it is split, so no part can show 60. */
function toClock(hours: Decimal, sixtieths: number): Shown {
  const exact = hours.abs().multiply(SIXTY.pow(sixtieths));
  const parts: string[] = [];
  let rest = exact.nearestInteger();
  const sign = hours.sign < 0 && !rest.isZero() ? '-' : '';
  while (parts.length < sixtieths) {
    const { quotient, remainder } = rest.divmod(60);
    parts.unshift(remainder.toString().padStart(2, '0'));
    rest = quotient;
  }
  return { text: sign + [rest.toString(), ...parts].join(':'), rounded: !exact.isWhole() };
}

/** h:mm, to the nearest minute. */
export const toHoursMinutes = (hours: Decimal) => toClock(hours, 1);

/** h:mm, or h:mm:ss to the nearest second if minutes cannot hold it. */
export const toDuration = (hours: Decimal) => toClock(hours, hours.multiply(SIXTY).isWhole() ? 1 : 2);

/** `7 h 18 min`, which cannot be taken for anything else. */
export function toWords(hours: Decimal): Shown {
  const { text, rounded } = toDuration(hours);
  const counts = text.replace('-', '').split(':');
  const parts = ['h', 'min', 's'].flatMap((unit, index) => {
    const count = counts[index]?.replace(/^0+/, '');
    return count ? `${count} ${unit}` : [];
  });
  return { text: (text.startsWith('-') ? '-' : '') + (parts.join(' ') || '0 min'), rounded };
}
