/** Rounds an exact number to the digits that are shown, as plain ASCII: `-1234.5`, `1.5E-9`. */
import type { Decimal } from './decimal';
import { bitLength, powerOfTen, roundedQuotient, toDouble, type Sign } from './integer';

export interface Digits {
  text: string;
  /** Whether rounding made the size larger (1), smaller (−1) or left it as it was (0). */
  rounding: Sign;
}

const ZERO: Digits = { text: '0', rounding: 0 };
const MAX_PLAIN_DIGITS = 21;
const MIN_PLAIN_EXPONENT = -6;
const MIN_MANTISSA_PLACES = 2;

/** |value| × 10^places, rounded half up to a whole number. */
function scaleAndRound({ num, den }: Decimal, places: number) {
  return places >= 0
    ? roundedQuotient(num.multiply(powerOfTen(places)), den)
    : roundedQuotient(num, den.multiply(powerOfTen(-places)));
}

/** Puts the point `places` from the right, and drops trailing zeros. */
function withPoint(value: Decimal, digits: string, places: number): string {
  const padded = digits.padStart(places + 1, '0');
  const point = padded.length - places;
  let end = padded.length;
  while (end > point && padded[end - 1] === '0') end--;
  const text = end > point ? `${padded.slice(0, point)}.${padded.slice(point, end)}` : padded.slice(0, point);
  return value.sign < 0 ? `-${text}` : text;
}

function significand(value: Decimal, count: number): { digits: string; exponent: number; rounding: Sign } {
  // The lengths give the exponent or one less. Rounding up to 10…0 adds another.
  let exponent = Math.floor((bitLength(value.num) - bitLength(value.den) - 1) * Math.log10(2) - 1e-9);
  for (; ; exponent++) {
    const { units, rounding } = scaleAndRound(value, count - 1 - exponent);
    const digits = units.toString();
    if (digits.length === count) return { digits, exponent, rounding };
  }
}

/** The calculator's display: `decimals` places, or as many significant digits where those would not serve. */
export function toDisplayDigits(value: Decimal, decimals: number): Digits {
  if (value.sign === 0) return ZERO;
  const { units, rounding } = scaleAndRound(value, decimals);
  // Writing out a huge number would take longer than all the rest.
  const digits = toDouble(units) < Infinity ? units.toString() : '0';
  const fits = digits.length > decimals + MIN_PLAIN_EXPONENT && digits.length <= decimals + MAX_PLAIN_DIGITS;
  if (fits && digits !== '0') return { text: withPoint(value, digits, decimals), rounding };
  return toSignificantDigits(value, Math.max(decimals, MIN_MANTISSA_PLACES) + 1);
}

/** `count` significant digits, in E notation only if the point falls outside them. */
export function toSignificantDigits(value: Decimal, count: number): Digits {
  if (value.sign === 0) return ZERO;
  const { digits, exponent, rounding } = significand(value, count);
  const isPlain = exponent >= MIN_PLAIN_EXPONENT && exponent < count;
  const text = isPlain
    ? withPoint(value, digits, count - 1 - exponent)
    : `${withPoint(value, digits, count - 1)}E${exponent}`;
  return { text, rounding };
}
