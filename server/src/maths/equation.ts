/** Steps for a linear or quadratic equation in one unknown, checked by substitution. */
import type { Tree } from '@/lib/calculator';

import { Balance } from './balance';
import { areEqual, mapOperands, parse, Unsolvable, writeAsDecimal, writeNumber } from './exact';
import { MAX_DEGREE, Polynomial } from './polynomial';
import { solveQuadratic } from './quadratic';
import { ANY_NUMBER, NO_REAL_SOLUTION, NO_SOLUTION, type Working } from './working';

export function workEquation(leftText: string, rightText: string, unknown: string): Working {
  const left = parse(leftText, unknown);
  const right = parse(rightText, unknown);
  const text = `${leftText}=${rightText}`;
  const notation = text.includes('.') ? 'decimal' : 'fraction';
  const balance = new Balance(Polynomial.of(left), Polynomial.of(right), unknown, notation);
  checkExpansion(left, balance.left, balance);
  checkExpansion(right, balance.right, balance);

  const { steps } = balance;
  if (`${balance}`.replaceAll(' ', '') !== text.replaceAll(' ', '')) {
    const action = /[(]/.test(text) ? 'Expand and collect like terms' : 'Collect like terms, highest power first';
    steps.push(`${action}: ${balance}`);
  }
  if (`${balance}`.includes('/') && balance.write(balance.left) !== unknown) balance.clearFractions();
  if (balance.right.degree > balance.left.degree) balance.move('Swap the sides', balance.right, balance.left);

  const { degree } = balance.left.subtract(balance.right);
  if (degree > 2) throw new Unsolvable('degree too high');
  if (degree < 1) return withoutUnknown(balance);
  const roots = degree === 2 ? solveQuadratic(balance) : [solveLinear(balance)];
  if (roots.length === 0) return { steps, answer: NO_REAL_SOLUTION };

  for (const root of roots) {
    const value = parse(root);
    if (!areEqual(substitute(left, value), substitute(right, value))) throw new Unsolvable('the check failed');
  }
  if (steps.length === 0) throw new Unsolvable('nothing to work out');
  const answer = roots.map((root) => `${unknown} = ${root}`).join(' or ');
  if (/[/√]/.test(answer))
    steps.push(`As a decimal: ${roots.map((root) => `${unknown} ${writeAsDecimal(root)}`).join(' or ')}`);
  return { steps, answer };
}

function solveLinear(balance: Balance): string {
  for (let power = balance.right.degree; power > 0; power--) balance.cancel('right', power);
  balance.cancel('left', 0);
  balance.divide(balance.left.coefficient(1));
  return writeNumber(balance.right.coefficient(0), balance.notation);
}

function withoutUnknown(balance: Balance): Working {
  for (let power = balance.right.degree; power > 0; power--) balance.cancel('right', power);
  const holds = balance.left.coefficient(0).equals(balance.right.coefficient(0));
  const verdict = `${balance} is ${holds ? 'true' : 'false'} whatever ${balance.unknown} is`;
  return { steps: [...balance.steps, verdict], answer: holds ? ANY_NUMBER : NO_SOLUTION };
}

/** The check for answers that have no root to put back: polynomials that agree at this many points are the same. */
function checkExpansion(side: Tree, expanded: Polynomial, balance: Balance): void {
  const written = parse(balance.write(expanded), balance.unknown);
  for (let point = 0; point <= MAX_DEGREE; point++) {
    const value = parse(String(point));
    if (!areEqual(substitute(side, value), substitute(written, value))) throw new Unsolvable('the check failed');
  }
}

function substitute(tree: Tree, value: Tree): Tree {
  return tree.kind === 'unknown' ? value : mapOperands(tree, (operand) => substitute(operand, value));
}
