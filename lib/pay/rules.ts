import { Decimal } from '@/lib/decimal';

import type { PayRules } from './types';

/** The rules with every number as exact text, for storage and for comparing. */
export type RulesText = { [K in keyof PayRules]: null extends PayRules[K] ? string | null : string };

export const rulesToText = (rules: PayRules): RulesText => ({
  baseRate: rules.baseRate.toString(),
  currency: rules.currency,
  nightStart: rules.nightStart,
  nightEnd: rules.nightEnd,
  nightMultiplier: rules.nightMultiplier.toString(),
  weekendMultiplier: rules.weekendMultiplier.toString(),
  overtimeAfterHours: rules.overtimeAfterHours?.toString() ?? null,
  overtimeMultiplier: rules.overtimeMultiplier.toString(),
});

export const rulesFromText = (text: RulesText): PayRules => ({
  baseRate: Decimal.from(text.baseRate),
  currency: text.currency,
  nightStart: text.nightStart,
  nightEnd: text.nightEnd,
  nightMultiplier: Decimal.from(text.nightMultiplier),
  weekendMultiplier: Decimal.from(text.weekendMultiplier),
  overtimeAfterHours: text.overtimeAfterHours === null ? null : Decimal.from(text.overtimeAfterHours),
  overtimeMultiplier: Decimal.from(text.overtimeMultiplier),
});

export const sameRules = (a: PayRules, b: PayRules) =>
  JSON.stringify(rulesToText(a)) === JSON.stringify(rulesToText(b));
