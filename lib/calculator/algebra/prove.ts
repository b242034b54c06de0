/** Where algebra meets the digits: one step of a sum, taken on forms. */
import { Decimal } from '@/lib/decimal/decimal';

import { CalcError } from '../errors';
import { Ball } from '../real/ball';
import { DOUBT } from '../real/pass';
import type { Real } from '../real/real';
import { tidy } from './coefficients';
import { rational, type Form } from './form';
import type { Proof } from './proof';
import { valueOf } from './value';

/** A ball whose exact value is known. */
export class Proved extends Ball {
  constructor(
    { mid, radius, exponent }: Ball,
    readonly form: Form,
  ) {
    super(mid, radius, exponent);
  }
}

/** Gives up on a plain ball, whose exact value is lost. */
export function toForm(x: Real, proof: Proof): Form {
  if (x instanceof Decimal) return rational(tidy(x, proof));
  if (x instanceof Proved) return x.form;
  throw DOUBT;
}

export function fromForm(form: Form, proof: Proof): Decimal | Proved {
  const value = valueOf(form, proof);
  return value instanceof Decimal ? value : new Proved(value, form);
}

/**
 * Undefined where algebra gives up, so that the step is left to the digits. Of its errors only
 * "Not defined" stands: a part of a form may be out of range where the whole is not.
 */
export function tryAlgebra(work: () => Real): Real | undefined {
  try {
    return work();
  } catch (thrown) {
    if (thrown === DOUBT || (thrown instanceof CalcError && thrown.cause !== 'not-defined')) return undefined;
    throw thrown;
  }
}
