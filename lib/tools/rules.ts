/** What the tools' fields accept. A rule returns its complaint, or nothing if the value is fine. */
import { Decimal } from '@/lib/decimal';

export type Rule = (value: Decimal) => string | undefined;

export const HUNDRED = Decimal.from(100);

export const allOf =
  (...rules: Rule[]): Rule =>
  (value) =>
    rules.map((rule) => rule(value)).find(Boolean);

export const notNegative: Rule = (value) => (value.sign < 0 ? 'Cannot be negative' : undefined);

export const aboveZero: Rule = (value) => (value.sign > 0 ? undefined : 'Must be greater than 0');

export const zeroToHundred: Rule = (value) =>
  value.sign < 0 || value.compare(HUNDRED) > 0 ? 'Must be between 0 and 100' : undefined;

export const placesAtMost =
  (places: number): Rule =>
  (value) => {
    if (value.round(places).equals(value)) return undefined;
    return places === 0 ? 'Must be a whole number' : `At most ${places} decimal places`;
  };
