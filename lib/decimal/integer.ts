/**
 * Whole numbers: big-integer, plus the few operations that it lacks or does slowly.
 *
 * big-integer wraps the engine's BigInt, but shifts by repeated division and converts through
 * strings. This is the only file that reaches for the wrapped value to avoid that.
 */
import bigInt, { type BigInteger } from 'big-integer';

export type Integer = BigInteger;
export type Sign = -1 | 0 | 1;

/**
 * The longest integer that may be kept. Hermes throws on any BigInt over 65,536 bits; the gap
 * leaves room for the digits that rounding appends.
 */
export const MAX_INTEGER_BITS = 64_000;

type Wrapped = Integer & { value: bigint };

/** A double holds every whole number of this many digits exactly. */
const SAFE_DIGITS = 15;

/**
 * `value` is a safe integer or a string of ASCII digits with an optional minus. Hermes reads a short one faster as a
 * double, and a long one in halves.
 */
export function integer(value: number | string): Integer {
  if (typeof value === 'number' || value.length <= SAFE_DIGITS) return bigInt(BigInt(+value));
  if (value.length < 300) return bigInt(BigInt(value));
  const half = value.length >> 1;
  const [high, low] = [integer(value.slice(0, -half)).multiply(powerOfTen(half)), integer(value.slice(-half))];
  return value.startsWith('-') ? high.subtract(low) : high.add(low);
}

export const INT_0 = integer(0);
export const INT_1 = integer(1);
export const INT_2 = integer(2);
export const INT_3 = integer(3);
const INT_10 = integer(10);

export function signOf(n: Integer): Sign {
  const value = (n as Wrapped).value;
  return value > 0n ? 1 : value < 0n ? -1 : 0;
}

export const areEqual = (a: Integer, b: Integer) => (a as Wrapped).value === (b as Wrapped).value;
export const isOne = (n: Integer) => (n as Wrapped).value === 1n;

/** A double close to n, and equal to it if n is safe. For counts, estimates and seeds; never for a result. */
export const toDouble = (n: Integer) => Number((n as Wrapped).value);

/** Most denominators are this very 1. */
export const product = (a: Integer, b: Integer): Integer => (a === INT_1 ? b : b === INT_1 ? a : a.multiply(b));

/** a × b + c × d */
export const crossSum = (a: Integer, b: Integer, c: Integer, d: Integer): Integer =>
  bigInt((a as Wrapped).value * (b as Wrapped).value + (c as Wrapped).value * (d as Wrapped).value);

const SMALL: bigint[] = [];

/** A count of 0 or more. Converting one costs more than a short shift or product does, so small ones are kept. */
const counted = (count: number) => (count < 1024 ? (SMALL[count] ??= BigInt(count)) : BigInt(count));

/** n × 2^by, rounded toward −∞. */
export function shift(n: Integer, by: number): Integer {
  if (by === 0) return n;
  return bigInt(by > 0 ? (n as Wrapped).value << counted(by) : (n as Wrapped).value >> counted(-by));
}

/**
 * 1 + x·a₁/b₁ × (1 + x·a₂/b₂ × (…)) to `count` levels, where x and the result have `bits` binary places.
 * The bs are multiplied up, so that there is one division and not one a term.
 */
export function nestedSeries(
  x: Integer,
  bits: number,
  count: number,
  a: (k: number) => number,
  b: (k: number) => number,
): Integer {
  const { value } = x as Wrapped;
  const by = counted(bits);
  let below = 1n << by;
  let above = below;
  for (let k = count; k > 0; k--) {
    const factor = a(k);
    below *= counted(b(k));
    above = below + (((factor === 1 ? above : above * counted(factor)) * value) >> by);
  }
  return bigInt(divided(above, below >> by));
}

const HALVINGS = [32_768, 16_384, 8192, 4096, 2048, 1024, 512].map((bits) => ({
  bits,
  count: BigInt(bits),
  power: 1n << BigInt(bits),
}));

/** The number of bits in |n|; 0 for 0. */
export const bitLength = (n: Integer) => lengthOf((n as Wrapped).value);

const size = (value: bigint) => (value < 0n ? -value : value);

function lengthOf(value: bigint): number {
  const estimate = Math.log2(Math.abs(Number(value)));
  if (estimate < 0) return 0;
  if (estimate === Infinity) {
    const whole = size(value);
    const { bits, count } = HALVINGS.find(({ power }) => whole >= power) as (typeof HALVINGS)[number];
    return bits + lengthOf(whole >> count);
  }
  // Only next to a power of two can the double be on the wrong side of it.
  const nearest = Math.round(estimate);
  if (Math.abs(estimate - nearest) > 1e-9) return Math.ceil(estimate);
  return size(value) < 1n << counted(nearest) ? nearest : nearest + 1;
}

/** Hermes finds a quotient one bit at a time, so past this size a division is made of products instead. */
const PLAIN_DIVIDEND = 1n << 400n;

/** 2^(length + bits) / b to within a few units, for b > 0 of `length` bits, by Newton's method. */
function inverse(b: bigint, length: number, bits: number): bigint {
  const kept = Math.min(length, bits + 8);
  const top = b >> BigInt(length - kept);
  if (bits <= 120) return (1n << BigInt(kept + bits)) / top;
  const half = (bits >> 1) + 4;
  const rough = inverse(top, kept, half);
  const miss = (1n << BigInt(kept + half)) - top * rough;
  return (rough << BigInt(bits - half)) + ((rough * miss) >> BigInt(kept + 2 * half - bits));
}

/** a / b for a ≥ 0 and b > 0. The inverse only guesses each part: what is left of a is always exact. */
function longDivision(a: bigint, b: bigint): bigint {
  const length = lengthOf(b);
  let excess = lengthOf(a) - length;
  const bits = Math.min(Math.max(0, excess), Math.max(length >> 1, 1024)) + 8;
  const factor = inverse(b, length, bits);
  let result = 0n;
  for (; excess > 2; excess = lengthOf(a) - length) {
    const later = Math.max(0, excess + 8 - bits);
    const part = ((a >> BigInt(length + later - 8)) * factor) >> BigInt(bits + 8);
    a -= (part * b) << BigInt(later);
    result += part << BigInt(later);
  }
  for (; a < 0n; result--) a += b;
  for (; a >= b; result++) a -= b;
  return result;
}

const isPlain = (a: bigint, b: bigint) => size(a) < PLAIN_DIVIDEND || b === 0n;

function divided(a: bigint, b: bigint): bigint {
  if (isPlain(a, b)) return a / b;
  const result = longDivision(size(a), size(b));
  return a < 0n === b < 0n ? result : -result;
}

/** a / b, rounded toward 0. */
export const quotient = (a: Integer, b: Integer): Integer =>
  bigInt(divided((a as Wrapped).value, (b as Wrapped).value));

/** |a| / b for b > 0, rounded half up, and whether that made it larger (1) or smaller (−1). */
export function roundedQuotient(a: Integer, b: Integer): { units: Integer; rounding: Sign } {
  const dividend = size((a as Wrapped).value);
  const divisor = (b as Wrapped).value;
  const units = divided(dividend, divisor);
  const rest = dividend - units * divisor;
  if (rest + rest >= divisor) return { units: bigInt(units + 1n), rounding: 1 };
  return { units: bigInt(units), rounding: rest === 0n ? 0 : -1 };
}

const leftOver = (a: bigint, b: bigint) => (isPlain(a, b) ? a % b : a - divided(a, b) * b);

/** What `quotient` leaves, with the sign of a. */
export const remainder = (a: Integer, b: Integer): Integer =>
  bigInt(leftOver((a as Wrapped).value, (b as Wrapped).value));

/** An estimate of log₂|n|, good to about 15 digits. */
export function log2(n: Integer): number {
  const dropped = Math.max(0, bitLength(n) - 60);
  return Math.log2(Math.abs(toDouble(shift(n, -dropped)))) + dropped;
}

/** n modulo 2^bits, never negative, for up to 52 bits. */
export const lowBits = (n: Integer, bits: number) => Number(BigInt.asUintN(bits, (n as Wrapped).value));

/** How many times 2 divides n, which is not 0. */
export function twosIn(n: Integer): number {
  const value = (n as Wrapped).value;
  return bitLength(bigInt(value & -value)) - 1;
}

const smallPowersOfTen: Integer[] = [];

export function powerOfTen(exponent: number): Integer {
  if (exponent > 100) return INT_10.pow(exponent);
  return (smallPowersOfTen[exponent] ??= INT_10.pow(exponent));
}

/** In decimal. Hermes writes one digit at a time, each with a division of the whole number, so a long one is halved first. */
export function digitsOf(n: Integer): string {
  const half = Math.floor(bitLength(n) * 0.15);
  if (half < 300) return n.toString();
  const unit = powerOfTen(half);
  const high = quotient(n, unit);
  return digitsOf(high) + digitsOf(n.subtract(high.multiply(unit)).abs()).padStart(half, '0');
}

/**
 * The greatest common divisor, or 1 if Euclid's algorithm has not found it within `maxSteps`.
 * The number of steps depends on how long a/b is in lowest terms, not on how long a and b are, so
 * giving up only leaves fractions that would have stayed long anyway.
 */
export function commonFactor(
  a: Integer,
  b: Integer,
  maxSteps: number,
  beforeStep?: (dividendBits: number, divisorBits: number) => void,
): Integer {
  let dividend = size((a as Wrapped).value);
  let divisor = size((b as Wrapped).value);
  for (let step = 0, length; divisor !== 0n; step++) {
    if (step === maxSteps || divisor === 1n) return INT_1;
    beforeStep?.(length ?? lengthOf(dividend), (length = lengthOf(divisor)));
    const rest = leftOver(dividend, divisor);
    dividend = divisor;
    divisor = rest;
  }
  return bigInt(dividend);
}

/** The largest r with r^degree ≤ n, for n ≥ 0. */
export function floorRoot(n: Integer, degree: number): Integer {
  if (signOf(n) === 0) return n;
  const rootBits = Math.ceil(bitLength(n) / degree);
  const half = rootBits >> 1;
  // Newton's method falls to the root from any start above it, and stops falling there.
  let root =
    rootBits <= 52
      ? integer(Math.ceil(Math.pow(2, log2(n) / degree) * (1 + 1e-12)))
      : shift(floorRoot(shift(n, -half * degree), degree).add(INT_1), half);
  for (;;) {
    const other = quotient(n, degree === 2 ? root : root.pow(degree - 1));
    if (other.geq(root)) return root;
    root = quotient(root.multiply(degree - 1).add(other), integer(degree));
  }
}
