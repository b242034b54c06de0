/** What can be proved about a value: its exact form, and whether it equals another. */
import { Decimal } from '@/lib/decimal/decimal';

import { rational, type Form } from './algebra/form';
import { Proved } from './algebra/prove';
import { nameForm } from './algebra/write';
import type { ValueOrError } from './errors';
import { Ball } from './real/ball';
import type { AngleUnit } from './real/pass';
import { decideSign, type Real } from './real/real';
import { refine, type Effort } from './refine';
import { isNearlyZero } from './shown';
import type { Tree } from './tree';

/** A fraction if the value is proved to be one, else its form, or null where algebra does not reach. */
type ExactValue = Decimal | Form | null;

export const provedPart = (value: Real): ExactValue =>
  value instanceof Decimal ? value : value instanceof Proved ? value.form : null;

export function exactValue(tree: Tree, angle: AngleUnit, effort: Effort = 'full'): ValueOrError<ExactValue> {
  return refine<ExactValue>(tree, angle, effort, {
    answer(value, pass) {
      // A rule may have given up only for want of digits.
      const isFinal = value instanceof Ball && pass.triesAlgebra && value.goodBits > pass.bits / 2;
      return provedPart(value) ?? (isFinal ? null : undefined);
    },
    lastWord: () => null,
  });
}

/** `7/12`, `2√(2)`, `π/6` or `14`, in ASCII digits, if the value has a short form of such a kind. */
export function nameValue(exact: ExactValue): string | undefined {
  return exact ? nameForm(exact instanceof Decimal ? rational(exact.reduced()) : exact) : undefined;
}

export function exactForm(tree: Tree, angle: AngleUnit, effort: Effort = 'full'): string | undefined {
  const exact = exactValue(tree, angle, effort);
  return exact.ok ? nameValue(exact.value) : undefined;
}

/** `unproved` values agree to 200 decimal places. That is no proof, and must not be taken for one. */
export type Equality = 'equal' | 'different' | 'unproved';

export function compareValues(left: Tree, right: Tree, angle: AngleUnit): ValueOrError<Equality> {
  return refine<Equality>({ kind: 'binary', at: 0, operator: '−', left, right }, angle, 'full', {
    answer: (difference) => (decideSign(difference) === 0 ? 'equal' : 'different'),
    lastWord: (difference) => (isNearlyZero(difference) ? 'unproved' : undefined),
  });
}
