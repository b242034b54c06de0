/** A duration as people type it, in hours: `1:30`, `26:15:30`, `1h 30m`, `1h30`, `90 min`, `1,5`. */
import { readNumber, type NumberReading, type ReadOptions } from '@/lib/calculator';
import { Decimal } from '@/lib/decimal';

import { SIXTY } from './time';

const MAX_DURATION_LENGTH = 100;

const SIGN = /^[+\-−–]/;
const FULL_WIDTH = /[\uff01-\uff5e]/g;
/** The scripts that `readNumber` reads: ASCII, Arabic-Indic and Persian. */
const DIGITS = '0-9\u0660-\u0669\u06f0-\u06f9';
const AMOUNT = String.raw`([${DIGITS}.,٫][${DIGITS}.,٫٬'’\s]*)`;
const CLOCK = new RegExp(String.raw`^${AMOUNT}?:\s*([${DIGITS}]{1,2})(?:\s*:\s*([${DIGITS}]{1,2}))?\s*h?$`, 'u');
const WORDED = new RegExp(
  String.raw`^(?:${AMOUNT}(?:h|hrs?|hours?)[\s,]*)?(?:${AMOUNT}(?:m|mins?|minutes?)[\s,]*)?(?:${AMOUNT}(?:s|secs?|seconds?))?$`,
  'u',
);
const HOURS_THEN_MINUTES = new RegExp(String.raw`^${AMOUNT}h\s*([${DIGITS}]{1,2})$`, 'u');
const HOURS_ALONE = new RegExp(`^${AMOUNT}$`, 'u');

const refuse = (message: string): NumberReading => ({ ok: false, message });

export function readDuration(typed: string, options: ReadOptions): NumberReading {
  if (typed.length > MAX_DURATION_LENGTH) return refuse(`Too long: over ${MAX_DURATION_LENGTH} characters`);
  const signed = typed
    .replace(FULL_WIDTH, (char) => char.normalize('NFKC'))
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase();
  const text = signed.replace(SIGN, '').trim();

  const clock = CLOCK.exec(text) ?? HOURS_THEN_MINUTES.exec(text);
  const parts = (clock ?? HOURS_ALONE.exec(text) ?? WORDED.exec(text))?.slice(1);
  if (!parts?.some(Boolean)) return refuse('Enter a duration, such as 1:30 or 1h 30m');

  let hours = Decimal.ZERO;
  for (const [index, part] of parts.entries()) {
    if (!part) continue;
    const read = readNumber(part, options);
    if (!read.ok) return refuse(`“${part.trim()}” is not a number that can be used`);
    if (clock && !read.value.isWhole()) return refuse('Hours must be whole when minutes follow');
    if (clock && index > 0 && read.value.compare(SIXTY) >= 0)
      return refuse(`${index === 1 ? 'Minutes' : 'Seconds'} must be below 60`);
    hours = hours.add(read.value.divide(SIXTY.pow(index)));
  }
  const isNegative = SIGN.test(signed) && !signed.startsWith('+');
  return { ok: true, value: isNegative ? hours.negate() : hours };
}
