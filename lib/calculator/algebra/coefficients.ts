/** The fractions inside a form. They are kept in lowest terms, and algebra gives up on one that grows too long. */
import type { Decimal } from '@/lib/decimal/decimal';

import { exactPower, exactProduct, exactSum, lowestTerms } from '../real/fraction';
import { DOUBT } from '../real/pass';
import type { Proof } from './proof';

export function tidy(x: Decimal | undefined, { algebraBudget }: Proof): Decimal {
  if (!x) throw DOUBT;
  return lowestTerms(x, algebraBudget);
}

export const plus = (a: Decimal, b: Decimal, proof: Proof) => tidy(exactSum(a, b, proof.algebraBudget), proof);
export const times = (a: Decimal, b: Decimal, proof: Proof) => tidy(exactProduct(a, b, proof.algebraBudget), proof);
export const raised = (a: Decimal, count: number, proof: Proof) =>
  tidy(exactPower(a, count, proof.algebraBudget), proof);
