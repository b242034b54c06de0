import { quote, unreadable } from '../errors';
import { fold } from './characters';
import { unitAt } from './money';

/**
 * A field's text, less the field's own unit if that ends it. Throws a CalcError if the text names money other than that
 * unit, because the reader would pass over it and take $100 for 100 euros.
 */
export function withoutUnit(source: string, unit: string): string {
  const [text, own] = [fold(source).trimEnd(), fold(unit)];
  const rest = text.slice(0, -own.length);
  const sum = text.endsWith(own) && !/\p{L}$/u.test(rest) ? rest : text;
  for (const { index } of sum.matchAll(/\p{L}*\p{Sc}|\p{L}+/gu)) {
    const money = unitAt(sum, index);
    if (!money || money.currencies.includes(own)) continue;
    const written = source.slice(index, index + money.length);
    if (fold(written) !== own) throw unreadable(`This field is in ${unit}, not ${quote(written)}.`, index);
  }
  return source.slice(0, sum.length);
}
