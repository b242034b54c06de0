import { Decimal } from '@/lib/decimal';

import { notNegative, type Rule } from './rules';

/** A reading in this unit is (reading + offset) × size in its category's base unit. */
export interface Unit {
  symbol: string;
  name: string;
  size: Decimal;
  /** Only temperature scales have one: how far their zero lies above absolute zero. */
  offset?: Decimal;
}

export function convertUnit(value: Decimal, from: Unit, to: Unit): Decimal {
  const base = value.add(from.offset ?? Decimal.ZERO).multiply(from.size);
  return base.divide(to.size).subtract(to.offset ?? Decimal.ZERO);
}

/** A name as people search for it: in the plural, and in American spelling. */
export function otherSpellings({ name }: Unit): string {
  const plural = `${name}s`.replace(/foots$/i, 'feet').replace(/inchs$/i, 'inches');
  return `${plural} ${plural.replace('tres', 'ters')}`;
}

export function readingRule({ offset }: Unit): Rule {
  if (!offset) return notNegative;
  return (value) => (value.add(offset).sign < 0 ? 'Below absolute zero' : undefined);
}
