/** A duration as people type it, in hours: `1:30`, `26:15:30`, `1h 30m`, `1h30`, `90 min`, `1,5`, `1½`. */
import { canFinish, readNumber, type NumberReading } from '@/lib/calculator/read-number';
import { fold } from '@/lib/calculator/text/characters';
import type { ReadOptions } from '@/lib/calculator/text/reader';
import { Decimal } from '@/lib/decimal';
import { refuse } from '@/lib/verdict';

import { SIXTY } from './time';

const MAX_DURATION_LENGTH = 100;

// No other signs than a fraction's: 9-5 is not 4 hours, and 5×7:30 is not 35:30.
const AMOUNT = String.raw`([\d.,٫¼-¾⅐-⅞][\d.,٫¼-¾⅐-⅞/⁄'\s]*)`;
const HOURS = '(?:h|hrs?|hours?)';
const BETWEEN = String.raw`(?:\.(?!\d))?[\s,]*(?:and\s+(?=\S))?`;
const CLOCK = new RegExp(String.raw`^${AMOUNT}?:\s*(\d\d?)(?:\s*:\s*(\d\d?))?\s*${HOURS}?$`);
const WORDED = new RegExp(
  String.raw`^(?:${AMOUNT}${HOURS}${BETWEEN})?(?:${AMOUNT}(?:m|mins?|minutes?)${BETWEEN})?(?:${AMOUNT}(?:s|secs?|seconds?)\.?)?$`,
);
const HOURS_THEN_MINUTES = new RegExp(String.raw`^${AMOUNT}${HOURS}\s*(\d\d?)$`);
const HOURS_ALONE = new RegExp(`^${AMOUNT}$`);

/** What could finish a half-typed duration: digits, a denominator or a unit. */
const ENDINGS = ['9', '99', '/99', 's'];
const WORDS = ['hour', 'minute', 'second', 'and 9s'];

const tidied = (typed: string) =>
  fold(typed)
    .replace(/\p{Cf}/gu, '')
    .trim();

function hoursOf(signed: string, options: ReadOptions): NumberReading {
  const text = signed.replace(/^[+-]\s*/, '');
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
  return { ok: true, value: signed.startsWith('-') ? hours.negate() : hours };
}

export function readDuration(typed: string, options: ReadOptions): NumberReading {
  if (typed.length > MAX_DURATION_LENGTH) return refuse(`Too long: over ${MAX_DURATION_LENGTH} characters`);
  const text = tidied(typed);
  const read = hoursOf(text, options);
  return read.ok
    ? read
    : { ...read, isUnfinished: canFinish(text, ENDINGS, WORDS, (longer) => hoursOf(longer, options)) };
}

/** A bare number is hours. Where it may well have been meant otherwise, this says what to type instead. */
export function otherMeaning(typed: string): string | undefined {
  const text = tidied(typed);
  const [, hours, minutes] = /^(\d{1,3})[.,٫]([0-5]\d)$/.exec(text) ?? [];
  if (Number(minutes) > 0) return `For ${hours} h ${Number(minutes)} min, type ${hours}:${minutes}.`;
  return /^[1-9]\d\d?$/.test(text) ? `For minutes, type ${text}m.` : undefined;
}
