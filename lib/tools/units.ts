import {
  calculate,
  calculateDigits,
  type CalcSettings,
  type Shown,
  type Tree,
  type ValueOrError,
} from '@/lib/calculator';
import { Decimal } from '@/lib/decimal';

import { minus, over, plus, times } from './formula';
import { notNegative, type Rule } from './rules';

const SHORT_DIGITS = 6;

/** A reading in this unit is (reading + offset) × size in its category's base unit. */
export interface Unit {
  symbol: string;
  name: string;
  size: Decimal;
  /** Only temperature scales have one: how far their zero lies above absolute zero. */
  offset?: Decimal;
}

export function convertUnit(reading: Tree, from: Unit, to: Unit): Tree {
  const base = times(plus(reading, from.offset ?? Decimal.ZERO), from.size);
  return minus(over(base, to.size), to.offset ?? Decimal.ZERO);
}

/** Six significant digits, but every digit before the point, and never more than the decimals setting gives. */
export function calculateShort(tree: Tree, settings: CalcSettings): ValueOrError<Shown> {
  const [full, short] = [calculate(tree, settings), calculateDigits(tree, settings.angle, SHORT_DIGITS)];
  if (!full.ok || !short.ok) return full;
  const cutsWholeDigits = /E\d/.test(short.value.text) && !full.value.text.includes('E');
  if (cutsWholeDigits) return calculate(tree, { ...settings, decimals: 0 });
  return short.value.text.length < full.value.text.length ? short : full;
}

export function readingRule({ offset }: Unit): Rule {
  if (!offset) return notNegative;
  return (value) => (value.add(offset).sign < 0 ? 'Below absolute zero' : undefined);
}
