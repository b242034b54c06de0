/** Sines, cosines, tangents and their inverses, of forms. */
import { Decimal } from '@/lib/decimal/decimal';
import { lowBits } from '@/lib/decimal/integer';

import { DOUBT } from '../real/pass';
import { nearestInteger, toBall } from '../real/real';
import { times } from './coefficients';
import {
  add,
  asFraction,
  atomForm,
  isSurd,
  isUnit,
  multipliedAtom,
  negate,
  ONE,
  onlyTerm,
  PI,
  provedEqual,
  rational,
  scale,
  subtract,
  sum,
  ZERO,
  type Form,
} from './form';
import { fractionPower } from './power';
import { divide, multiply, reciprocal } from './product';
import type { Proof } from './proof';
import { signOfForm, valueOf } from './value';

const { HALF, TWO } = Decimal;
const HALF_TURN = Decimal.from(180);

/** The sines that are sums of square roots, by degrees. [6, −2] stands for (√6 − √2)/4. */
const SINES: Record<number, number[]> = {
  0: [],
  15: [6, -2],
  18: [5, -1],
  30: [4],
  45: [8],
  54: [5, 1],
  60: [12],
  75: [6, 2],
  90: [16],
};

const rightAngle = (proof: Proof) => scale(PI, HALF, proof);
const toRadians = (degrees: Form, proof: Proof) => multiply(scale(degrees, HALF_TURN.reciprocal(), proof), PI, proof);
const toDegrees = (radians: Form, proof: Proof) => divide(scale(radians, HALF_TURN, proof), PI, proof);
const fromUnit = (angle: Form, proof: Proof) => (proof.angle === 'deg' ? toRadians(angle, proof) : angle);
const toUnit = (radians: Form, proof: Proof) => (proof.angle === 'deg' ? toDegrees(radians, proof) : radians);

export const fromDegrees = (angle: Form, proof: Proof) => (proof.angle === 'deg' ? angle : toRadians(angle, proof));

/** 1/√(1 + x²), or with `subtract`, 1/√(1 − x²). */
const overRoot = (join: typeof add, x: Form, proof: Proof) =>
  fractionPower(join(ONE, multiply(x, x, proof), proof), HALF.negate(), proof);

/** The sine or cosine of an angle that holds no whole right angle. */
function ofRest(kind: 'sin' | 'cos', angle: Form, proof: Proof): Form {
  const degrees = asFraction(toDegrees(angle, proof));
  const squares = degrees?.isWhole() && SINES[kind === 'sin' ? degrees.toCount() : 90 - degrees.toCount()];
  if (squares) {
    const root = (square: number) => fractionPower(rational(Decimal.from(Math.abs(square))), HALF, proof);
    const roots = squares.map((square) => scale(root(square), Decimal.from(`${Math.sign(square)}/4`), proof));
    return sum(roots, proof);
  }
  const term = onlyTerm(angle);
  const atom = term && isUnit(term.coefficient) ? multipliedAtom(term) : undefined;
  if (atom?.kind !== 'atan') return atomForm({ kind, of: angle });
  const cosine = overRoot(add, atom.of, proof);
  return kind === 'cos' ? cosine : multiply(atom.of, cosine, proof);
}

/** The sine of `radians` and `ahead` right angles more. */
function sine(radians: Form, proof: Proof, ahead = 0): Form {
  const halfTurns = radians.terms.find((term) => multipliedAtom(term)?.kind === 'π')?.coefficient ?? Decimal.ZERO;
  const rightAngles = nearestInteger(times(halfTurns, TWO, proof), proof);
  const rest = subtract(radians, scale(rightAngle(proof), Decimal.from(rightAngles), proof), proof);
  const quadrant = (lowBits(rightAngles, 2) + ahead) % 4;
  const kind = quadrant % 2 === 0 ? 'sin' : 'cos';
  // Of x and −x, only one is ever put in an atom.
  const isMirrored = rest.terms[0]?.coefficient.sign === -1;
  const value = ofRest(kind, isMirrored ? negate(rest) : rest, proof);
  const isBelow = quadrant >= 2;
  return isBelow !== (isMirrored && kind === 'sin') ? negate(value) : value;
}

const cosine = (radians: Form, proof: Proof) => sine(radians, proof, 1);

export const sin = (angle: Form, proof: Proof) => sine(fromUnit(angle, proof), proof);
export const cos = (angle: Form, proof: Proof) => cosine(fromUnit(angle, proof), proof);

function tangent(radians: Form, proof: Proof): Form | undefined {
  const below = cosine(radians, proof);
  if (provedEqual(below, ZERO)) return undefined;
  // Through twice the angle, tan 22.5° is √2 − 1, though its sine has no such form.
  const twice = scale(radians, TWO, proof);
  const [rise, run] = [sine(twice, proof), add(ONE, cosine(twice, proof), proof)];
  return isSurd(rise) && isSurd(run) ? divide(rise, run, proof) : divide(sine(radians, proof), below, proof);
}

export function tan(angle: Form, proof: Proof): Form {
  const value = tangent(fromUnit(angle, proof), proof);
  if (!value) throw proof.error('not-defined');
  return value;
}

/** Angles that `x` may have come from: the nearest half degree to a guess, and those in its sines and cosines. */
function likelyAngles(x: Form, inverse: (x: number) => number, proof: Proof): Form[] {
  const guess = Math.round((inverse(toBall(valueOf(x, proof), proof).estimate()) * 360) / Math.PI);
  const inside = (x.terms[0]?.factors ?? [])
    .filter(({ atom }) => atom.kind === 'sin' || atom.kind === 'cos')
    .flatMap(({ atom }) => [atom.of, subtract(rightAngle(proof), atom.of, proof)]);
  return [...inside, ...inside.map(negate), scale(PI, Decimal.from(`${guess || 0}/360`), proof)];
}

/** `radians` less the half turns that bring it within a right angle of zero. */
function withinRightAngle(radians: Form, proof: Proof): { rest: Form; isOpposite: boolean } {
  const halfTurns = nearestInteger(valueOf(divide(radians, PI, proof), proof), proof);
  const rest = subtract(radians, scale(PI, Decimal.from(halfTurns), proof), proof);
  if (signOfForm(cosine(rest, proof), proof) < 0) throw DOUBT;
  return { rest, isOpposite: halfTurns.isOdd() };
}

function arctangent(x: Form, proof: Proof): Form {
  const hasTangent = (angle: Form) => {
    const value = tangent(angle, proof);
    return value && provedEqual(value, x);
  };
  const known = likelyAngles(x, Math.atan, proof).find(hasTangent);
  if (known) return withinRightAngle(known, proof).rest;
  // Atoms hold only tangents between 0 and 1, so that each angle has one form.
  const isNegative = signOfForm(x, proof) < 0;
  const size = isNegative ? negate(x) : x;
  const angle =
    signOfForm(subtract(size, ONE, proof), proof) > 0
      ? subtract(rightAngle(proof), atomForm({ kind: 'atan', of: reciprocal(size, proof) }), proof)
      : atomForm({ kind: 'atan', of: size });
  return isNegative ? negate(angle) : angle;
}

function arcsine(x: Form, proof: Proof): Form {
  const known = likelyAngles(x, Math.asin, proof).find((angle) => provedEqual(sine(angle, proof), x));
  if (!known) return arctangent(multiply(x, overRoot(subtract, x, proof), proof), proof);
  const { rest, isOpposite } = withinRightAngle(known, proof);
  return isOpposite ? negate(rest) : rest;
}

export const atan = (x: Form, proof: Proof) => toUnit(arctangent(x, proof), proof);
export const asin = (x: Form, proof: Proof) => toUnit(arcsine(x, proof), proof);
export const acos = (x: Form, proof: Proof) => toUnit(subtract(rightAngle(proof), arcsine(x, proof), proof), proof);
