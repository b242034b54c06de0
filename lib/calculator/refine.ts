/** Evaluates a tree again and again, with algebra and more bits, until a question about its value is settled. */
import { Proof } from './algebra/proof';
import { CalcError, type ValueOrError } from './errors';
import { evaluate } from './evaluator';
import { Ball } from './real/ball';
import { Budget } from './real/budget';
import { DOUBT, MAX_BITS, Pass, type AngleUnit } from './real/pass';
import type { Real } from './real/real';
import type { Tree } from './tree';

/** A `quick` answer fits between two key presses. It is the `full` one or "Too complex", never another. */
export type Effort = 'quick' | 'full';

const ALLOWANCES: Record<Effort, { digits: number; algebra: number }> = {
  quick: { digits: 5_000_000, algebra: 2_500_000 },
  full: { digits: 125_000_000, algebra: 25_000_000 },
};

/** The first pass is on digits alone, which settles nearly every sum. */
const FIRST_BITS = 96;
const PRECISIONS = [FIRST_BITS, 192, 896, 1792, 3584, 7168, 12_000, 20_000, MAX_BITS];

export interface Question<T> {
  /** Undefined asks for another pass. */
  answer: (value: Real, pass: Pass) => T | undefined;
  /** What can still be said, from the narrowest ball, when the budget ends with no answer. */
  lastWord?: (narrowest: Ball) => T | undefined;
}

export function refine<T>(tree: Tree, angle: AngleUnit, effort: Effort, question: Question<T>): ValueOrError<T> {
  const allowance = ALLOWANCES[effort];
  const budget = new Budget(allowance.digits);
  let algebraBudget: Budget | undefined;
  let narrowest: Ball | undefined;
  for (let round = 0; round < PRECISIONS.length; round++) {
    const bits = PRECISIONS[round] as number;
    const pass =
      bits === FIRST_BITS
        ? new Pass(bits, angle, budget)
        : new Proof(bits, angle, budget, (algebraBudget ??= new Budget(allowance.algebra)));
    try {
      const value = evaluate(tree, pass);
      if (effort === 'quick' && algebraBudget?.isSpent) break;
      if (value instanceof Ball && !(narrowest && narrowest.errorMagnitude < value.errorMagnitude)) narrowest = value;
      const answer = question.answer(value, pass);
      if (answer !== undefined) return { ok: true, value: answer };
    } catch (thrown) {
      if (thrown === DOUBT) continue;
      if (!(thrown instanceof CalcError)) throw thrown;
      if (thrown.cause === 'too-complex') break;
      return { ok: false, error: thrown };
    }
  }
  const value = effort === 'full' && narrowest ? question.lastWord?.(narrowest) : undefined;
  return value === undefined ? { ok: false, error: new CalcError('too-complex', 0) } : { ok: true, value };
}
