import {
  areEqual,
  commonFactor,
  crossSum,
  digitsOf,
  INT_0,
  INT_1,
  integer,
  isOne,
  powerOfTen,
  product,
  quotient,
  remainder,
  roundedQuotient,
  signOf,
  toDouble,
  type Integer,
  type Sign,
} from './integer';

/** Euclid steps that `reduced` spends: enough for any fraction of up to 80 digits, and most of 200. */
export const REDUCING_STEPS = 400;
/** Euclid steps spent looking for a common denominator. */
export const ALIGNING_STEPS = 24;

const SHORT = 2 ** 256;
const LITERAL = /^-?(\d+(\.\d*)?|\.\d+)(E[+-]?\d+)?$/;
const FRACTION = /^(-?\d+)\/([1-9]\d*)$/;

/** Splits a plain literal such as `-12.5E3` into its digits and their power of ten. */
export function splitLiteral(text: string): { digits: string; exponent: number } {
  const mark = text.indexOf('E');
  const mantissa = mark < 0 ? text : text.slice(0, mark);
  const exponent = mark < 0 ? 0 : Number(text.slice(mark + 1));
  const point = mantissa.indexOf('.');
  if (point < 0) return { digits: mantissa, exponent };
  const decimals = mantissa.slice(point + 1);
  return { digits: mantissa.slice(0, point) + decimals, exponent: exponent - decimals.length };
}

/**
 * A fraction, `num / den` with `den` > 0, so that 1/3 is as exact as 0.1. Nothing rounds unless asked to.
 *
 * The fraction need not be in lowest terms, because reducing costs more than most sums do.
 * Compare with `equals` or `compare`, never by the parts.
 */
export class Decimal {
  static readonly ZERO = new Decimal(INT_0, INT_1);
  static readonly ONE = new Decimal(INT_1, INT_1);
  static readonly TWO = Decimal.from(2);
  static readonly HALF = Decimal.from('1/2');

  readonly sign: Sign;
  /** A short fraction is far from every limit, and quick to work with. */
  readonly isShort: boolean;

  constructor(
    readonly num: Integer,
    readonly den: Integer,
  ) {
    const above = toDouble(num);
    this.sign = above > 0 ? 1 : above < 0 ? -1 : 0;
    this.isShort = above < SHORT && above > -SHORT && (den === INT_1 || toDouble(den) < SHORT);
  }

  /**
   * From a whole number, or from text that the app itself wrote: `12`, `-0.5`, `1.5E-9`, `1/3`.
   * Throws on anything else. Text that people type goes through `readNumber`.
   */
  static from(value: Integer | number | string): Decimal {
    if (typeof value !== 'string') return new Decimal(typeof value === 'number' ? integer(value) : value, INT_1);
    if (LITERAL.test(value)) {
      const { digits, exponent } = splitLiteral(value);
      return Decimal.scaled(integer(digits), exponent);
    }
    const [, num, den] = FRACTION.exec(value) ?? [];
    if (!num || !den) throw new RangeError(`Not a decimal: ${value}`);
    return new Decimal(integer(num), integer(den));
  }

  /** digits × 10^exponent */
  static scaled(digits: Integer, exponent: number): Decimal {
    if (exponent > 0) return new Decimal(digits.multiply(powerOfTen(exponent)), INT_1);
    return new Decimal(digits, exponent < 0 ? powerOfTen(-exponent) : INT_1);
  }

  static sum(values: readonly Decimal[]): Decimal {
    return values.reduce((total, value) => total.add(value), Decimal.ZERO);
  }

  add(other: Decimal): Decimal {
    const { num, den } = this;
    if (areEqual(den, other.den)) return new Decimal(num.add(other.num), den);
    if (this.isShort && other.isShort)
      return new Decimal(crossSum(num, other.den, other.num, den), product(den, other.den));
    return this.addSharing(other, commonFactor(den, other.den, ALIGNING_STEPS));
  }

  /** Adds, given a factor that both denominators have. It keeps a long sum from growing. */
  addSharing(other: Decimal, shared: Integer): Decimal {
    const mine = isOne(shared) ? this.den : quotient(this.den, shared);
    const theirs = isOne(shared) ? other.den : quotient(other.den, shared);
    return new Decimal(crossSum(this.num, theirs, other.num, mine), this.den.multiply(theirs));
  }

  subtract(other: Decimal): Decimal {
    return this.add(other.negate());
  }

  multiply(other: Decimal): Decimal {
    return new Decimal(product(this.num, other.num), product(this.den, other.den));
  }

  /** Throws if `other` is zero. */
  divide(other: Decimal): Decimal {
    if (other.sign <= 0) return this.multiply(other.reciprocal());
    return new Decimal(product(this.num, other.den), product(this.den, other.num));
  }

  reciprocal(): Decimal {
    const { sign } = this;
    if (sign === 0) throw new RangeError('Division by zero');
    return sign > 0 ? new Decimal(this.den, this.num) : new Decimal(this.den.negate(), this.num.negate());
  }

  negate(): Decimal {
    return new Decimal(this.num.negate(), this.den);
  }

  abs(): Decimal {
    return this.sign < 0 ? this.negate() : this;
  }

  /** `exponent` is whole. The caller keeps both parts of the result within `MAX_INTEGER_BITS`. */
  pow(exponent: number): Decimal {
    if (exponent < 0) return this.reciprocal().pow(-exponent);
    return new Decimal(this.num.pow(exponent), this.den.pow(exponent));
  }

  compare(other: Decimal): Sign {
    return this.num.multiply(other.den).compare(other.num.multiply(this.den)) as Sign;
  }

  equals(other: Decimal): boolean {
    return this.compare(other) === 0;
  }

  isWhole(): boolean {
    return isOne(this.den) || signOf(remainder(this.num, this.den)) === 0;
  }

  /** The nearest whole number, with halves going away from zero. */
  nearestInteger(): Integer {
    if (isOne(this.den)) return this.num;
    const { units } = roundedQuotient(this.num, this.den);
    return this.sign < 0 ? units.negate() : units;
  }

  floor(): Decimal {
    const whole = new Decimal(quotient(this.num, this.den), INT_1);
    return this.sign < 0 && !this.isWhole() ? whole.subtract(Decimal.ONE) : whole;
  }

  /** Rounds half away from zero. */
  round(places = 0): Decimal {
    const scale = powerOfTen(places);
    return new Decimal(new Decimal(this.num.multiply(scale), this.den).nearestInteger(), scale);
  }

  /** The nearest whole number as a JavaScript number, for counts such as months or seconds. */
  toCount(): number {
    return toDouble(this.nearestInteger());
  }

  /** In lowest terms, unless those would be long too (see `REDUCING_STEPS`). */
  reduced(): Decimal {
    return this.cancel(commonFactor(this.num, this.den, REDUCING_STEPS));
  }

  /** The same number, without a factor that both parts have. */
  cancel(factor: Integer): Decimal {
    return isOne(factor) ? this : new Decimal(quotient(this.num, factor), quotient(this.den, factor));
  }

  /** Plain ASCII with exactly `places` decimals, rounded half away from zero. Never `-0`. */
  toFixed(places: number): string {
    const { num, sign } = this.round(places);
    const digits = num
      .abs()
      .toString()
      .padStart(places + 1, '0');
    const text = places === 0 ? digits : `${digits.slice(0, -places)}.${digits.slice(-places)}`;
    return sign < 0 ? `-${text}` : text;
  }

  /** The exact value, which `from` reads back: `12.5` if it ends within 40 places, else `1/3`. */
  toString(): string {
    const { num, den } = this.reduced();
    if (isOne(den)) return digitsOf(num);
    return signOf(powerOfTen(40).mod(den)) === 0
      ? this.toFixed(40).replace(/0+$/, '')
      : `${digitsOf(num)}/${digitsOf(den)}`;
  }

  toJSON(): string {
    return this.toString();
  }
}
