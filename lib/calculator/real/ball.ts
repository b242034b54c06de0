import { Decimal } from '@/lib/decimal/decimal';
import {
  bitLength,
  INT_0,
  INT_1,
  INT_2,
  INT_3,
  integer,
  isOne,
  quotient,
  shift,
  signOf,
  toDouble,
  type Integer,
} from '@/lib/decimal/integer';

/**
 * An approximation with its error bound: the true value lies within (mid ± radius) × 2^exponent.
 *
 * Every operation returns a ball that holds the true result for all values in its operands.
 * Dropping bits costs the radius 2: one for the midpoint's lost part, one for its own.
 */
export class Ball {
  /** Every value in the ball is below 2^magnitude in size. */
  readonly magnitude: number;
  readonly holdsZero: boolean;

  constructor(
    readonly mid: Integer,
    readonly radius: Integer,
    readonly exponent: number,
  ) {
    const size = signOf(mid) < 0 ? mid.negate() : mid;
    this.magnitude = bitLength(size.add(radius)) + exponent;
    this.holdsZero = size.leq(radius);
  }

  /** Everything below 2^magnitude in size. */
  static aroundZero(magnitude: number): Ball {
    return new Ball(INT_0, INT_1, magnitude);
  }

  static fromDecimal({ num, den }: Decimal, bits: number): Ball {
    if (isOne(den)) {
      const spare = bits - bitLength(num);
      return new Ball(shift(num, spare), INT_1, -spare);
    }
    // A long denominator is cut first, which moves the quotient by far less than one unit.
    const denBits = bitLength(den);
    const cut = Math.max(0, denBits - bits - 8);
    const scale = bits - bitLength(num) + denBits;
    return new Ball(quotient(shift(num, scale - cut), cut > 0 ? shift(den, -cut) : den), INT_3, -scale);
  }

  /** A point close to `guess`, to start from. How close it is affects speed alone. */
  static seed(guess: number, bits: number): Ball {
    return new Ball(shift(integer(Math.round(guess * 2 ** 64)), bits - 44), INT_0, -bits - 20);
  }

  /** No value in the ball is below 2^leastMagnitude in size. Only for a ball clear of zero. */
  get leastMagnitude(): number {
    return bitLength(this.mid.abs().subtract(this.radius)) - 1 + this.exponent;
  }

  /** The radius is below 2^errorMagnitude. */
  get errorMagnitude(): number {
    return bitLength(this.radius) + this.exponent;
  }

  /** About how many leading bits are certain. */
  get goodBits(): number {
    return this.magnitude - this.errorMagnitude;
  }

  /** The midpoint divided by 2^scale, as a double, for seeds. */
  estimate(scale = 0): number {
    return toDouble(shift(this.mid, this.exponent - this.magnitude + 60)) * 2 ** (this.magnitude - 60 - scale);
  }

  /** The end nearer to zero (−1) or farther from it (1). */
  point(side: -1 | 1): Decimal {
    const units = (signOf(this.mid) || 1) !== side ? this.mid.subtract(this.radius) : this.mid.add(this.radius);
    return this.exponent >= 0
      ? new Decimal(shift(units, this.exponent), INT_1)
      : new Decimal(units, shift(INT_1, -this.exponent));
  }

  nearestInteger(): Integer {
    return shift(shift(this.mid, this.exponent + 1).add(INT_1), -1);
  }

  /** The same ball in units of 2^exponent. */
  rescale(exponent: number): Ball {
    const by = this.exponent - exponent;
    return by === 0 ? this : new Ball(shift(this.mid, by), shiftRadius(this.radius, by), exponent);
  }

  /** At most `bits` long. */
  trim(bits: number): Ball {
    return this.magnitude - this.exponent > bits ? this.rescale(this.magnitude - bits) : this;
  }

  timesPowerOfTwo(power: number): Ball {
    return new Ball(this.mid, this.radius, this.exponent + power);
  }

  negate(): Ball {
    return new Ball(this.mid.negate(), this.radius, this.exponent);
  }

  add(other: Ball, bits: number): Ball {
    const exponent = Math.max(this.magnitude, other.magnitude) - bits;
    const mine = this.exponent - exponent;
    const theirs = other.exponent - exponent;
    const radius = shiftRadius(this.radius, mine).add(shiftRadius(other.radius, theirs));
    return new Ball(shift(this.mid, mine).add(shift(other.mid, theirs)), radius, exponent);
  }

  multiply(other: Ball, bits: number): Ball {
    const radius = this.mid.abs().multiply(other.radius).add(other.mid.abs().add(other.radius).multiply(this.radius));
    const exponent = this.exponent + other.exponent;
    const by = Math.min(0, exponent + bits - this.magnitude - other.magnitude);
    return new Ball(shift(this.mid.multiply(other.mid), by), shiftRadius(radius, by), exponent - by);
  }

  /** `other` is clear of zero. */
  divide(other: Ball, bits: number): Ball {
    const by = Math.max(0, bits + other.magnitude - other.exponent - this.magnitude + this.exponent);
    const mid = quotient(shift(this.mid, by), other.mid);
    const spread = shift(this.radius, by).add(mid.abs().add(INT_1).multiply(other.radius));
    const radius = quotient(spread, other.mid.abs().subtract(other.radius)).add(INT_2);
    return new Ball(mid, radius, this.exponent - other.exponent - by);
  }
}

function shiftRadius(radius: Integer, by: number): Integer {
  return by >= 0 ? shift(radius, by) : shift(radius, by).add(INT_2);
}
