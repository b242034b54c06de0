/** Durations are exact numbers of hours. */
import type { Shown } from '@/lib/calculator';
import { Decimal } from '@/lib/decimal';

export const SIXTY = Decimal.from(60);
const MINUTES_IN_DAY = 24 * 60;

export interface Span {
  hours: Decimal;
  crossesMidnight: boolean;
}

const minuteOfDay = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

/** From one `HH:mm` forward to the next. They have no date, so no clock change counts. */
export function spanBetween(start: string, end: string): Span {
  const minutes = minuteOfDay(end) - minuteOfDay(start);
  const crossesMidnight = minutes < 0;
  return { hours: Decimal.from(crossesMidnight ? minutes + MINUTES_IN_DAY : minutes).divide(SIXTY), crossesMidnight };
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
