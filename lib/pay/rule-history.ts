/** A job's rules through time: the rules it began with, then the fields that changed on each later day. */
import { namesIn, UNSET_RULES, type PayRules } from './rules';
import type { Day, RuleChange } from './types';

/** The date of a job's first rules, before any shift. */
export const THE_BEGINNING: Day = '1900-01-01';

export const rulesOn = (history: readonly RuleChange[], day: Day): PayRules =>
  Object.assign({ ...UNSET_RULES }, ...history.filter(({ from }) => from <= day).map(({ rules }) => rules));

export const changedFields = (before: PayRules, after: PayRules): Partial<PayRules> =>
  Object.fromEntries(namesIn(after).flatMap((name) => (before[name] === after[name] ? [] : [[name, after[name]]])));

export const hasFields = (rules: Partial<PayRules>) => namesIn(rules).length > 0;

/** What the editor changed. A rate takes its currency along, so that it means the same on any day it is dated back to. */
export function editedFields(shown: PayRules, entered: PayRules): Partial<PayRules> {
  const fields = changedFields(shown, entered);
  return fields.baseRate === undefined ? fields : { ...fields, currency: entered.currency };
}

/** Each field holds until its next change, or over any others up to the day `through`. */
export function withRuleChange(
  history: readonly RuleChange[],
  change: RuleChange,
  through = change.from,
): RuleChange[] {
  const covers = (day: Day) => day === change.from || (day > change.from && day <= through);
  const merged = [...new Set([...history, change].map(({ from }) => from))].sort().map((from) => ({
    from,
    rules: { ...history.find((one) => one.from === from)?.rules, ...(covers(from) && change.rules) },
  }));
  return merged
    .map(({ from, rules }, index) => ({
      from,
      rules: index === 0 ? rules : changedFields(rulesOn(merged.slice(0, index), from), rulesOn(merged, from)),
    }))
    .filter(({ rules }) => hasFields(rules));
}

/** The changes to the same fields that `change` reaches back past. It may be meant to precede them or to correct them. */
export const changesPassed = (history: readonly RuleChange[], change: RuleChange, today: Day) =>
  history.filter(
    ({ from, rules }) => from > change.from && from <= today && namesIn(rules).some((name) => name in change.rules),
  );

/** How the rules of one history differ from those of another, from each date on which either of them changes. */
export function differencesBetween(before: readonly RuleChange[], after: readonly RuleChange[]): RuleChange[] {
  const days = [...new Set([...before, ...after].map(({ from }) => from))].sort();
  return days.map((from) => ({ from, rules: changedFields(rulesOn(before, from), rulesOn(after, from)) }));
}

export const firstDifference = (before: readonly RuleChange[], after: readonly RuleChange[]) =>
  differencesBetween(before, after).find(({ rules }) => hasFields(rules))?.from;
