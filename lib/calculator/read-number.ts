/** A field's text, which may be any sum, read and worked out as the calculator does it. */
import { Decimal } from '@/lib/decimal/decimal';
import { refuse, type Verdict } from '@/lib/verdict';

import { calculate } from './calculate';
import { attempt, describeError, unreadable } from './errors';
import { exactValue } from './exact';
import { FUNCTIONS } from './operations';
import { parse } from './parser';
import type { AngleUnit } from './real/pass';
import { withoutUnit } from './text/own-unit';
import { readTokens, type ReadOptions } from './text/reader';
import { namesIn } from './tokens';
import type { Tree } from './tree';

/** A field takes this many digits before the decimal mark, and as many after it. */
const MAX_FIELD_DIGITS = 30;
const FIELD_LIMIT = Decimal.from(`1E${MAX_FIELD_DIGITS}`);
/** A value whose digits do not end is shown to this many decimals. */
export const FIELD_DECIMALS = 10;

/** What could finish a half-typed sum: an operand, the rest of a group of digits, a denominator, a closing bar. */
const ENDINGS = ['9', '99', '999', '/99', '9|'];
const WORDS = ['sqrt', 'cbrt', 'pi', 'of', ...namesIn(FUNCTIONS)].map((word) => `${word}(9)`);

/** Whether one of `endings`, or the rest of one of `words` that `text` has begun, makes it readable. */
export function canFinish(text: string, endings: string[], words: string[], read: (text: string) => { ok: boolean }) {
  const lower = text.toLowerCase();
  const rests = words.flatMap((word) =>
    [...word].flatMap((_, at) => (at && lower.endsWith(word.slice(0, at)) ? word.slice(at) : [])),
  );
  return [...endings, ...rests].some((ending) => read(text + ending).ok);
}

export interface FieldOptions extends ReadOptions {
  /** A % at the end is then the field's own unit: `12.5%` reads as 12.5. */
  percent?: boolean;
  /** The field's own unit or currency, which may follow the number. */
  unit?: string;
  angle?: AngleUnit;
}

export type NumberReading = Verdict<{ value: Decimal }>;

/** A sum whose value need not be a fraction. */
export interface Quantity {
  /** Results are worked out from this, so that their digits are certain. */
  tree: Tree;
  /** Rounded to `FIELD_DECIMALS` unless `isExact`, and then fit only for showing and for checking a range. */
  value: Decimal;
  isExact: boolean;
}

const parseField = (text: string, options: FieldOptions) =>
  attempt(() => {
    const tokens = readTokens(options.unit ? withoutUnit(text, options.unit) : text, options);
    if (options.percent) {
      if (tokens[tokens.length - 1]?.kind === '%') tokens.pop();
      // 10% × 2 would come to 0.2, and be taken for 0.2%.
      const inner = tokens.find(({ kind }) => kind === '%');
      if (inner) throw unreadable('This field is in percent already. Leave out the “%”.', inner.at);
    }
    if (tokens.length === 0) throw unreadable('Enter a number', 0);
    return parse(tokens, text.length);
  });

export function readQuantity(text: string, options: FieldOptions): Verdict<Quantity> {
  const parsed = parseField(text, options);
  if (!parsed.ok) {
    const isUnfinished = canFinish(text, ENDINGS, [...WORDS, options.unit?.toLowerCase() ?? ''], (longer) =>
      parseField(longer, options),
    );
    return { ...refuse(describeError(parsed.error)), isUnfinished };
  }
  const tree = parsed.value;
  const { angle = 'deg' } = options;
  const accept = (value: Decimal, isExact: boolean) => {
    if (value.abs().compare(FIELD_LIMIT) >= 0) return refuse(`Too large: over ${MAX_FIELD_DIGITS} digits`);
    if (isExact && value.reduced().den.greater(FIELD_LIMIT.num))
      return refuse(`Over ${MAX_FIELD_DIGITS} decimal places`);
    return { ok: true as const, tree, value, isExact };
  };

  const exact = exactValue(tree, angle, 'quick');
  if (!exact.ok) return refuse(describeError(exact.error));
  if (exact.value instanceof Decimal) return accept(exact.value, true);
  const rounded = calculate(tree, { angle, decimals: FIELD_DECIMALS }, 'quick');
  return rounded.ok ? accept(Decimal.from(rounded.value.text), false) : refuse(describeError(rounded.error));
}

/** For money and time, which are reckoned in fractions. Rounding √2 unasked would make the result's digits wrong. */
export function readNumber(text: string, options: FieldOptions): NumberReading {
  const read = readQuantity(text, options);
  if (!read.ok) return read;
  return read.isExact
    ? { ok: true, value: read.value }
    : refuse('This cannot be worked out exactly. Type it rounded to the digits that you need.');
}
