/** Steps for an equation of degree two: by a square root, by factors or by the formula, whichever fits. */
import { Decimal } from '@/lib/decimal';

import type { Balance } from './balance';
import { greatestFactor, whole, writeNumber, writeOperand } from './exact';
import { Polynomial } from './polynomial';
import { splitRoot, writeSurd } from './surd';

/** Returns the real roots as exact text, the greater first. */
export function solveQuadratic(balance: Balance): string[] {
  balance.clearFractions();
  const difference = balance.left.subtract(balance.right);
  return difference.coefficient(1).sign === 0 && difference.coefficient(0).sign !== 0
    ? bySquareRoot(balance)
    : fromStandardForm(balance);
}

function bySquareRoot(balance: Balance): string[] {
  for (let power = balance.right.degree; power > 0; power--) balance.cancel('right', power);
  balance.cancel('left', 0);
  balance.divide(balance.left.coefficient(2));

  const square = balance.right.coefficient(0);
  if (square.sign < 0) {
    balance.steps.push('No real number has a negative square');
    return [];
  }
  // √(p/q) = √(pq)/q
  const { outside, inside } = splitRoot(whole(square.num.multiply(square.den)));
  const multiple = outside.divide(whole(square.den));
  const root = inside.equals(Decimal.ONE)
    ? writeNumber(multiple, balance.notation)
    : writeSurd(Decimal.ZERO, multiple, inside);
  balance.steps.push(`Take the square root of both sides: ${balance.unknown} = ±${root}`);
  return [root, `−${root}`];
}

function fromStandardForm(balance: Balance): string[] {
  if (balance.right.degree >= 0)
    balance.move('Move every term to the left', balance.left.subtract(balance.right), new Polynomial([]));
  const common = greatestFactor(balance.left.coefficients);
  balance.divide(balance.left.coefficient(2).sign < 0 ? common.negate() : common);

  const { left, steps, unknown, notation } = balance;
  const [a, b, c] = [left.coefficient(2), left.coefficient(1), left.coefficient(0)];
  const discriminant = b.multiply(b).subtract(Decimal.from(4).multiply(a).multiply(c));
  const discriminantStep =
    `Find the discriminant, with a = ${writeNumber(a)}, b = ${writeNumber(b)} and c = ${writeNumber(c)}: ` +
    `b² − 4ac = ${writeOperand(b)}² − 4 × ${writeOperand(a)} × ${writeOperand(c)} = ${writeNumber(discriminant)}`;
  if (discriminant.sign < 0) {
    steps.push(discriminantStep, 'The discriminant is negative, so no real number solves the equation');
    return [];
  }

  const twiceA = Decimal.TWO.multiply(a);
  const middle = b.negate().divide(twiceA);
  if (discriminant.sign === 0) {
    const root = writeNumber(middle, notation);
    if (middle.sign !== 0) steps.push(`Factorise: ${writeFactor(middle, balance)}² = 0`);
    steps.push(`Only 0 has the square 0: ${unknown} = ${root}`);
    return [root];
  }

  const { outside, inside } = splitRoot(discriminant);
  const spread = outside.divide(twiceA);
  const isRational = inside.equals(Decimal.ONE);
  const values = [middle.add(spread), middle.subtract(spread)];
  const roots = isRational
    ? values.map((value) => writeNumber(value, notation))
    : [writeSurd(middle, spread, inside), writeSurd(middle, spread.negate(), inside)];
  const either = roots.map((root) => `${unknown} = ${root}`).join(' or ');

  if (isRational) {
    const factors = values.map((value) => writeFactor(value, balance)).sort((p, q) => p.length - q.length);
    steps.push(`Factorise: ${factors.join('')} = 0`, `One of the factors must be 0: ${either}`);
  } else {
    const formula = `${unknown} = (${writeNumber(b.negate())} ± √(${discriminant}))/${twiceA}`;
    steps.push(discriminantStep, `Use the formula ${unknown} = (−b ± √(b² − 4ac))/(2a): ${formula}`);
    steps.push(`${outside.equals(Decimal.ONE) ? 'Take each sign in turn' : 'Simplify'}: ${either}`);
  }
  return roots;
}

/** The factor with whole coefficients that is 0 at `root`. */
function writeFactor(root: Decimal, balance: Balance): string {
  const { num, den } = root.reduced();
  const factor = balance.write(new Polynomial([whole(num).negate(), whole(den)]));
  return root.sign === 0 ? factor : `(${factor})`;
}
