/** A job as the editor holds it, in the user's own text, and the rules for reading that. */
import { z } from 'zod';

import { readNumber } from '@/lib/calculator/read-number';
import { Decimal } from '@/lib/decimal';
import { readDuration } from '@/lib/tools/read-duration';
import { toDuration } from '@/lib/tools/time';

import { dayProblem } from './days';
import { nameProblem } from './job-name';
import { HOUR, mapFields, namesIn, PAY_RULES, RULE_FIELDS, secondsOf, type PayRules, type RuleField } from './rules';
import type { Day, Job, PayCycle } from './types';

export type JobForm = PayRules & { name: string; colour: string; cycleLength: PayCycle['length']; cycleFrom: Day };
export type JobErrors = Partial<Record<keyof JobForm, string>>;
export type JobFields = Pick<Job, 'name' | 'colour'> & { cycle: PayCycle; rules: PayRules };

const isFraction = (exact: string) => exact.includes('/');

/** A field's value as it would be typed. A multiplier of 1 is left empty. */
function typedValue({ kind, unset }: RuleField, value: string, decimalMark: string): string {
  if (kind === 'multiplier' && value === unset) return '';
  if (kind === 'hours' && isFraction(value)) return toDuration(Decimal.from(value)).text;
  return value.replace('.', decimalMark);
}

export const typedRules = <Rules extends Partial<PayRules>>(rules: Rules, decimalMark: string) =>
  Object.fromEntries(
    namesIn(rules).map((name) => [name, typedValue(RULE_FIELDS[name], rules[name] ?? '', decimalMark)]),
  ) as Rules;

export const jobFormOf = ({ name, colour, cycle, rules }: JobFields, decimalMark: string): JobForm => ({
  ...typedRules(rules, decimalMark),
  name,
  colour,
  cycleLength: cycle.length,
  cycleFrom: cycle.from,
});

const between = (min: number, max: number) => (value: Decimal) =>
  value.compare(Decimal.from(min)) >= 0 && value.compare(Decimal.from(max)) <= 0;

/** For each kind of field, from what was typed to its exact text. */
function fieldSchemas(groupMark: string): Record<RuleField['kind'], z.ZodType<string, string>> {
  const readWith = (reader: typeof readDuration) =>
    z.string().transform((text, context) => {
      const read = reader(text, { groupMark });
      if (read.ok) return read.value;
      context.addIssue({ code: 'custom', message: read.message });
      return z.NEVER;
    });
  const number = (min: number, max: number, message: string) =>
    readWith(readNumber)
      .refine(between(min, max), message)
      .transform(String)
      .refine((exact) => !isFraction(exact), 'Enter it as a decimal number');
  const hours = readWith(readDuration)
    .refine(
      (value) => between(0, 24)(value) && secondsOf(value) > 0,
      'Enter more than 0 and up to 24 hours, or leave it empty',
    )
    .transform((value) => Decimal.from(secondsOf(value)).divide(HOUR));

  return {
    rate: number(0, 10_000, 'Enter a rate from 0 to 10\u00a0000'),
    currency: z.string().regex(/^[A-Z]{3}$/, 'Choose a currency'),
    time: z.iso.time({ precision: -1, error: 'Choose a time' }),
    hours: z
      .string()
      .transform((text) => text.trim() || null)
      .pipe(hours.nullable())
      .transform((value) => value?.toString() ?? ''),
    multiplier: z
      .string()
      .transform((text) => text.trim().replace(/^[x×]|[x×]$/i, '') || '1')
      .pipe(number(1, 5, 'Enter a multiplier from 1 to 5')),
  };
}

export type JobReading = { ok: true; job: JobFields } | { ok: false; errors: JobErrors; summary: string };

const LABELS: Record<string, string> = { ...mapFields(({ label }) => label), name: 'Name', cycleFrom: 'Pay period' };

/** The `summary` names the first field with an error, which may be out of sight. */
export function readJobForm(form: JobForm, groupMark: string, takenNames: readonly string[]): JobReading {
  const schemas = fieldSchemas(groupMark);
  const read = z.object(mapFields(({ kind }) => schemas[kind])).safeParse(form);
  const problems = [
    ['name', nameProblem(form.name, takenNames)],
    ...(read.error?.issues.map(({ path, message }) => [path[0], message]) ?? []),
    ...Object.values(PAY_RULES).map(({ paidAt, needsMultiplier }) => [
      paidAt,
      schemas.multiplier.safeParse(form[paidAt]).data === '1' && needsMultiplier?.(form),
    ]),
    ['cycleFrom', dayProblem(form.cycleFrom)],
  ].filter(([, message]) => message);
  if (!read.success || problems.length > 0)
    return { ok: false, errors: Object.fromEntries(problems), summary: `Check “${LABELS[String(problems[0]?.[0])]}”` };

  const cycle = { length: form.cycleLength, from: form.cycleFrom };
  return { ok: true, job: { name: form.name.trim(), colour: form.colour, cycle, rules: read.data } };
}
