/** Tree to value, in one pass at one precision. */
import { Decimal } from '@/lib/decimal/decimal';

import { Proof } from './algebra/proof';
import { Proved, tryAlgebra } from './algebra/prove';
import { unreadable } from './errors';
import { fromKept, type KeptValue } from './kept-value';
import { CONSTANTS, exponential, FUNCTIONS, negate, OPERATORS, POSTFIXES, ROOTS } from './operations';
import { parse } from './parser';
import type { Pass } from './real/pass';
import { checkStep, literal } from './real/range';
import type { Real } from './real/real';
import { readTokens } from './text/reader';
import type { Tree } from './tree';

const CALLS = { ...FUNCTIONS, ...ROOTS };
const STEP_COST = 1500;

/** Throws a CalcError, or DOUBT. */
export function evaluate(tree: Tree, pass: Pass): Real {
  pass.budget.spend(STEP_COST);
  const value = step(tree, pass);
  return value instanceof Decimal && value.isShort ? value : checkStep(value, pass);
}

/** An earlier result. Its digits are limited, but its form gives as many as the pass asks for. */
function recall(kept: KeptValue, pass: Pass): Real {
  const value = fromKept(kept);
  if (value instanceof Decimal) return value;
  if ('form' in kept && kept.form && pass instanceof Proof) {
    const { form } = kept;
    const proved = tryAlgebra(() => evaluate(parse(readTokens(form, { groupMark: '' }), 0), pass.inRadians()));
    if (proved instanceof Proved || proved instanceof Decimal) return proved;
  }
  return value.trim(pass.bits);
}

/** Evaluates the last operand of the step at `at`, and points errors back at that step. */
function lastOperand(operand: Tree, at: number, pass: Pass): Real {
  const value = evaluate(operand, pass);
  pass.at = at;
  return value;
}

function step(tree: Tree, pass: Pass): Real {
  switch (tree.kind) {
    case 'number':
      pass.at = tree.at;
      return literal(tree.text, pass);
    case 'binary': {
      const { at, left, operator, right } = tree;
      if (operator === '^' && left.kind === 'constant' && left.name === 'e')
        return exponential(lastOperand(right, at, pass), pass);
      return OPERATORS[operator](evaluate(left, pass), lastOperand(right, at, pass), pass);
    }
    case 'share': {
      const total = evaluate(tree.left, pass);
      // As one factor, so that −100% of anything leaves exactly 0.
      const factor = OPERATORS[tree.operator](Decimal.ONE, lastOperand(tree.right, tree.at, pass), pass);
      return OPERATORS['×'](total, factor, pass);
    }
    case 'negate':
      return negate(evaluate(tree.operand, pass), pass);
    case 'postfix':
      return POSTFIXES[tree.sign](lastOperand(tree.operand, tree.at, pass), pass);
    case 'call':
      return CALLS[tree.name](lastOperand(tree.operand, tree.at, pass), pass);
    case 'constant':
      return CONSTANTS[tree.name](pass);
    case 'result':
      return recall(tree.value, pass);
    case 'unknown':
      throw unreadable(`“${tree.name}” has no value.`, tree.at);
  }
}
