/** Evaluates a tree with more and more bits until a question about its value is settled. */
import { CalcError, type Outcome } from './errors';
import { evaluate } from './evaluator';
import { Budget } from './real/budget';
import { ASSUMING_BITS, DOUBT, MAX_BITS, Pass, type AngleUnit } from './real/pass';
import type { Real } from './real/real';
import type { Tree } from './tree';

const PRECISIONS = [96, 256, ASSUMING_BITS, 1792, 3584, 7168, 14_336, MAX_BITS];

/**
 * `conclude` answers the question or throws DOUBT. An answer that rests on two values counting as
 * equal is checked at higher precisions while they might differ, and stands if the budget ends first.
 */
export function refine<T>(
  tree: Tree,
  angle: AngleUnit,
  conclude: (value: Real, pass: Pass) => T,
  budget = new Budget(),
): Outcome<T> {
  let outcome: Outcome<T> | undefined;
  for (const bits of PRECISIONS) {
    const pass = new Pass(bits, angle, budget);
    try {
      outcome = { ok: true, value: conclude(evaluate(tree, pass), pass) };
    } catch (thrown) {
      if (thrown === DOUBT) {
        outcome = undefined;
        continue;
      }
      if (!(thrown instanceof CalcError)) throw thrown;
      if (thrown.cause === 'too-complex') break;
      outcome = { ok: false, error: thrown };
    }
    if (!pass.needsConfirming) break;
  }
  return outcome ?? { ok: false, error: new CalcError('too-complex', 0) };
}
