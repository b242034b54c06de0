/** Fractions that are written as one number: ½, ¹⁄₂, 1½ and 2 1/2. */
import { quote, unreadable } from '../errors';
import { fold, matchAt, SUPERSCRIPT_DIGITS } from './characters';
import { ungroup } from './number-marks';

const WHOLE = String.raw`(\d+(?:[.,' ]\d{3})*)`;
const END = String.raw`(?![\d.,٫']|e[+-]?\d)`;
const GLYPH = new RegExp(`(?:${WHOLE} *)?([¼-¾⅐-⅞]|[${SUPERSCRIPT_DIGITS}]+[⁄/][₀-₉]+)`, 'y');
const SLASHED = new RegExp(String.raw`(?:${WHOLE} +)?(\d+⁄\d+)${END}`, 'y');
const MIXED = new RegExp(String.raw`${WHOLE} +([1-9]\d* */ *\d+)${END}`, 'y');

export interface WrittenFraction {
  /** Empty if there is no whole part. */
  whole: string;
  above: string;
  below: string;
  end: number;
}

/** Throws a CalcError. */
export function fractionAt(text: string, at: number, groupMark: string): WrittenFraction | undefined {
  const drawn = matchAt(GLYPH, text, at) ?? matchAt(SLASHED, text, at);
  // In 3/4 1/2 the 4 is a denominator, and no whole part.
  const match = drawn ?? (text.charAt(at - 1) === '/' ? null : matchAt(MIXED, text, at));
  if (!match) return undefined;
  const [written, grouped = '', fraction = ''] = match;
  const [above = '', below = ''] = fraction.normalize('NFKC').split(/\D+/);
  const whole = ungroup(grouped);
  const end = at + written.length;
  if (whole === undefined || (!drawn && Number(above) >= Number(below))) return undefined;
  if (!drawn && ungroup(`${grouped} ${above}`)) {
    // 12 500/1000 may as well be 12500 ÷ 1000.
    if (fold(groupMark) === ' ') return undefined;
    throw unreadable(`${quote(written)} can be read two ways. Take the space out, or put a + there.`, at, end);
  }
  return { whole, above, below, end };
}
