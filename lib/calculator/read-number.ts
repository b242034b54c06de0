/** One number from a field, read as the calculator reads it. */
import { Decimal, splitLiteral } from '@/lib/decimal/decimal';
import { integer } from '@/lib/decimal/integer';

import { attempt, describeError } from './errors';
import { readTokens, type ReadOptions } from './reader';

/** A field takes this many digits before the decimal mark, and as many after it. */
const MAX_FIELD_DIGITS = 30;

export type NumberReading = { ok: true; value: Decimal } | { ok: false; message: string };

const refuse = (message: string): NumberReading => ({ ok: false, message });

/** With `percent`, a trailing % is taken as the field's own unit: `12.5%` reads as 12.5. */
export function readNumber(text: string, options: ReadOptions & { percent?: boolean }): NumberReading {
  const read = attempt(() => readTokens(text, options));
  if (!read.ok) return refuse(describeError(read.error));

  const tokens = read.value;
  if (tokens.length === 0) return refuse('Enter a number');
  if (options.percent && tokens[tokens.length - 1]?.kind === '%') tokens.pop();
  const sign = tokens[0]?.kind === '−' || tokens[0]?.kind === '+' ? tokens.shift()?.kind : undefined;
  const [token, ...rest] = tokens;
  if (token?.kind !== 'number' || rest.length > 0) return refuse('Enter one number, with no other signs');

  const { digits, exponent } = splitLiteral(token.text);
  const significant = digits.replace(/^0+/, '');
  if (significant === '') return { ok: true, value: Decimal.ZERO };
  const core = significant.replace(/0+$/, '');
  const scale = exponent + significant.length - core.length;
  if (core.length + scale > MAX_FIELD_DIGITS) return refuse(`Too large: over ${MAX_FIELD_DIGITS} digits`);
  if (-scale > MAX_FIELD_DIGITS) return refuse(`Over ${MAX_FIELD_DIGITS} decimal places`);
  const value = Decimal.scaled(integer(core), scale);
  return { ok: true, value: sign === '−' ? value.negate() : value };
}
