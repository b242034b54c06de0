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

/** `value` is a safe integer or a string of ASCII digits with an optional minus. */
export const integer = (value: number | string): Integer => bigInt(BigInt(value));

export const INT_0 = integer(0);
export const INT_1 = integer(1);
export const INT_2 = integer(2);
export const INT_3 = integer(3);
const INT_10 = integer(10);

export function signOf(n: Integer): Sign {
  const value = (n as Wrapped).value;
  return value > 0n ? 1 : value < 0n ? -1 : 0;
}

export const isOne = (n: Integer) => (n as Wrapped).value === 1n;

const WORD = 1n << 62n;
const MINUS_WORD = -WORD;

/** A double close to n, and equal to it if n is safe. For counts, estimates and seeds; never for a result. */
export function toDouble(n: Integer): number {
  const { value } = n as Wrapped;
  if (value < WORD && value > MINUS_WORD) return Number(value);
  // Hermes 0.12 converts longer integers wrongly, so only the leading bits are converted.
  const dropped = bitLength(n) - 60;
  return toDouble(shift(n, -dropped)) * 2 ** dropped;
}

/** Converting a count costs more than a short shift does. */
const COUNTS = Array.from({ length: 512 }, (_, count) => BigInt(count));

/** n × 2^by, rounded toward −∞. */
export function shift(n: Integer, by: number): Integer {
  return bigInt(
    by >= 0 ? (n as Wrapped).value << (COUNTS[by] ?? BigInt(by)) : (n as Wrapped).value >> (COUNTS[-by] ?? BigInt(-by)),
  );
}

/** The next term of a series: a × b / 2^bits, rounded down, then over `divisor` > 0, rounded toward 0. */
export function seriesTerm(a: Integer, b: Integer, bits: number, divisor: number): Integer {
  const product = ((a as Wrapped).value * (b as Wrapped).value) >> (COUNTS[bits] ?? BigInt(bits));
  return bigInt(divided(product, COUNTS[divisor] ?? BigInt(divisor)));
}

const POWERS_OF_TWO = COUNTS.map((count) => 1n << count);
const PAST_TABLE = 1n << 511n;
const HALVINGS = [32_768, 16_384, 8192, 4096, 2048, 1024, 512, 256].map((bits) => ({
  bits,
  count: BigInt(bits),
  power: 1n << BigInt(bits),
}));
const SHORT = 1n << 256n;
const MINUS_SHORT = -SHORT;

/** Whether both are within 256 bits; `positive` is above zero. Quicker than asking their lengths. */
export function areShort(signed: Integer, positive: Integer): boolean {
  const value = (signed as Wrapped).value;
  return value < SHORT && value > MINUS_SHORT && (positive as Wrapped).value < SHORT;
}

/** The number of bits in |n|; 0 for 0. */
export const bitLength = (n: Integer) => lengthOf((n as Wrapped).value);

function lengthOf(value: bigint): number {
  let top = value < 0n ? -value : value;
  let length = 0;
  // Cut a long number down to the table, then search the table.
  while (top >= PAST_TABLE) {
    for (const { bits, count, power } of HALVINGS) {
      if (top < power) continue;
      top >>= count;
      length += bits;
    }
  }
  let rest = 0;
  for (let step = 256; step > 0; step >>= 1) {
    if (top >= (POWERS_OF_TWO[rest + step - 1] as bigint)) rest += step;
  }
  return length + rest;
}

/** The engine divides a dividend of up to this many bits itself. */
const PLAIN_BITS = 1024;
const PLAIN = 1n << BigInt(PLAIN_BITS);
const MINUS_PLAIN = -PLAIN;

/**
 * a / b and its remainder, for 0 ≤ a < 2^aBits and b of `bBits` bits. Hermes divides bit by bit, at a cost that
 * grows with the square of the dividend's length, so a long division is cut into short ones and products.
 */
function longDivision(a: bigint, aBits: number, b: bigint, bBits: number): [bigint, bigint] {
  if (a < b) return [0n, a];
  const quotientBits = aBits - bBits + 1;
  const spare = bBits - quotientBits - 32;
  if (aBits > PLAIN_BITS && spare <= 0) {
    // Each half of the quotient in turn.
    const half = quotientBits >> 1;
    const by = BigInt(half);
    const top = a >> by;
    const [high, carried] = longDivision(top, aBits - half, b, bBits);
    const [low, rest] = longDivision(a - ((top - carried) << by), bBits + half, b, bBits);
    return [(high << by) + low, rest];
  }
  // The leading bits give the quotient, or one more.
  const by = BigInt(Math.max(0, spare));
  const guess = aBits > PLAIN_BITS ? longDivision(a >> by, aBits - spare, b >> by, bBits - spare)[0] : a / b;
  const rest = a - guess * b;
  return rest < 0n ? [guess - 1n, rest + b] : [guess, rest];
}

const isPlain = (value: bigint) => value < PLAIN && value > MINUS_PLAIN;
const size = (value: bigint) => (value < 0n ? -value : value);
const divideSizes = (a: bigint, b: bigint) => longDivision(size(a), lengthOf(a), size(b), lengthOf(b));

function divided(a: bigint, b: bigint): bigint {
  if (isPlain(a) || b === 0n) return a / b;
  const [result] = divideSizes(a, b);
  return a < 0n === b < 0n ? result : -result;
}

/** a / b, rounded toward 0. */
export const quotient = (a: Integer, b: Integer): Integer =>
  bigInt(divided((a as Wrapped).value, (b as Wrapped).value));

/** What `quotient` leaves, with the sign of a. */
export function remainder(a: Integer, b: Integer): Integer {
  const { value } = a as Wrapped;
  if (isPlain(value) || signOf(b) === 0) return a.mod(b);
  const [, rest] = divideSizes(value, (b as Wrapped).value);
  return bigInt(value < 0n ? -rest : rest);
}

/** An estimate of log₂|n|, good to about 15 digits. */
export function log2(n: Integer): number {
  const dropped = Math.max(0, bitLength(n) - 60);
  return Math.log2(Math.abs(toDouble(shift(n, -dropped)))) + dropped;
}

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

/**
 * The greatest common divisor, or 1 if Euclid's algorithm has not found it within `maxSteps`.
 * The number of steps depends on how long a/b is in lowest terms, not on how long a and b are, so
 * giving up only leaves fractions that would have stayed long anyway.
 */
export function commonFactor(a: Integer, b: Integer, maxSteps: number): Integer {
  for (let step = 0; signOf(b) !== 0; step++) {
    if (step === maxSteps || isOne(b)) return INT_1;
    const rest = remainder(a, b);
    a = b;
    b = rest;
  }
  return a.abs();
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
