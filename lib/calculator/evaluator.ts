/** Tree to value, in one pass at one precision. */
import { Decimal } from '@/lib/decimal/decimal';

import { CalcError } from './errors';
import { fromKept } from './kept-value';
import { Ball } from './real/ball';
import { pi } from './real/constants';
import { factorial } from './real/factorial';
import { exp, ln, log } from './real/logarithm';
import type { Pass } from './real/pass';
import { fractionPower, power } from './real/power';
import { checkStep, literal } from './real/range';
import { add, divide, multiply, subtract, type Real } from './real/real';
import { acos, asin, atan, cos, sin, tan } from './real/trigonometry';
import type { FunctionName, Operator, PostfixSign, RootSign } from './tokens';
import type { Tree } from './tree';

const HUNDREDTH = Decimal.from('0.01');
const { TWO, HALF, THIRD } = Decimal;
const THREE = Decimal.from(3);

const BINARY: Record<Operator, (left: Real, right: Real, pass: Pass) => Real> = {
  '+': add,
  '−': subtract,
  '×': multiply,
  '÷': divide,
  '^': power,
};

const UNARY: Record<FunctionName | RootSign | PostfixSign, (x: Real, pass: Pass) => Real> = {
  sin,
  cos,
  tan,
  asin,
  acos,
  atan,
  ln,
  log,
  '√': (x, pass) => fractionPower(x, HALF, pass),
  '∛': (x, pass) => fractionPower(x, THIRD, pass),
  '%': (x, pass) => multiply(x, HUNDREDTH, pass),
  '!': factorial,
  '²': (x, pass) => power(x, TWO, pass),
  '³': (x, pass) => power(x, THREE, pass),
};

const STEP_COST = 700;

/** Throws a CalcError, or DOUBT. */
export function evaluate(tree: Tree, pass: Pass): Real {
  pass.budget.spend(STEP_COST);
  return checkStep(step(tree, pass), pass);
}

/** Evaluates the last operand of `parent`, and points errors back at `parent`. */
function lastOperand(operand: Tree, parent: Tree, pass: Pass): Real {
  const value = evaluate(operand, pass);
  pass.at = parent.at;
  return value;
}

function step(tree: Tree, pass: Pass): Real {
  pass.at = tree.at;
  switch (tree.kind) {
    case 'number':
      return literal(tree.text, pass);
    case 'binary': {
      const { left, operator, right } = tree;
      if (operator === '^' && left.kind === 'constant' && left.name === 'e')
        return exp(lastOperand(right, tree, pass), pass);
      return BINARY[operator](evaluate(left, pass), lastOperand(right, tree, pass), pass);
    }
    case 'share': {
      const total = evaluate(tree.left, pass);
      // As one factor, so that −100% of anything leaves exactly 0.
      const factor = BINARY[tree.operator](Decimal.ONE, lastOperand(tree.right, tree, pass), pass);
      return multiply(total, factor, pass);
    }
    case 'negate':
      return evaluate(tree.operand, pass).negate();
    case 'postfix':
      return UNARY[tree.sign](lastOperand(tree.operand, tree, pass), pass);
    case 'call':
      return UNARY[tree.name](lastOperand(tree.operand, tree, pass), pass);
    case 'constant':
      return tree.name === 'π' ? pi(pass.bits, pass.budget) : exp(Decimal.ONE, pass);
    case 'result': {
      const value = fromKept(tree.value);
      return value instanceof Ball ? value.trim(pass.bits) : value;
    }
    case 'unknown':
      throw new CalcError('unreadable', tree.at, `“${tree.name}” has no value`);
  }
}
