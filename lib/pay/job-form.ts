/** A job as the editor holds it, in the user's own text, and the rules for reading that. */
import { z } from 'zod';

import { readNumber } from '@/lib/calculator/read-number';
import { Decimal } from '@/lib/decimal';

import { rulesToText, type RulesText } from './rules';
import type { Job } from './types';

const MAX_NAME_LENGTH = 40;

export type JobForm = Record<keyof RulesText | 'name' | 'colour', string>;
export type JobErrors = Partial<Record<keyof JobForm, string>>;
export type JobFields = Pick<Job, 'name' | 'colour' | 'rules'>;

export const blankJobForm = (currency: string, colour: string): JobForm => ({
  name: '',
  colour,
  baseRate: '',
  currency,
  nightStart: '22:00',
  nightEnd: '06:00',
  nightMultiplier: '',
  weekendMultiplier: '',
  overtimeAfterHours: '',
  overtimeMultiplier: '',
});

export function jobFormOf({ name, colour, rules }: JobFields, decimalMark: string): JobForm {
  const text = rulesToText(rules);
  const typed = (number: string | null) => number?.replace('.', decimalMark) ?? '';
  return {
    ...text,
    name,
    colour,
    baseRate: typed(text.baseRate),
    nightMultiplier: typed(text.nightMultiplier),
    weekendMultiplier: typed(text.weekendMultiplier),
    overtimeAfterHours: typed(text.overtimeAfterHours),
    overtimeMultiplier: typed(text.overtimeMultiplier),
  };
}

const between = (min: number, max: number) => (value: Decimal) =>
  value.compare(Decimal.from(min)) >= 0 && value.compare(Decimal.from(max)) <= 0;

function jobSchema(decimalMark: string) {
  const number = z.string().transform((text, context) => {
    const read = readNumber(text, { decimalMark });
    if (read.ok) return read.value;
    context.addIssue({ code: 'custom', message: read.message });
    return z.NEVER;
  });
  const multiplier = z
    .string()
    .transform((text) => text.trim().replace(/^[x×]|[x×]$/i, '') || '1')
    .pipe(number.refine(between(1, 5), 'Enter a multiplier from 1 to 5'));
  const hours = number.refine(
    (value) => value.sign > 0 && between(0, 24)(value),
    'Enter more than 0 and up to 24 hours, or leave it empty for no overtime',
  );
  const time = z.iso.time({ precision: -1, error: 'Choose a time' });

  return z.object({
    name: z
      .string()
      .trim()
      .min(1, 'Enter a name')
      .refine((name) => [...name].length <= MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters`),
    colour: z.string(),
    baseRate: number.refine(between(0, 10_000), 'Enter a rate from 0 to 10\u00a0000'),
    currency: z.string().regex(/^[A-Z]{3}$/, 'Choose a currency'),
    nightStart: time,
    nightEnd: time,
    nightMultiplier: multiplier,
    weekendMultiplier: multiplier,
    overtimeAfterHours: z
      .string()
      .transform((text) => text.trim() || null)
      .pipe(hours.nullable()),
    overtimeMultiplier: multiplier,
  });
}

export type JobReading = { ok: true; job: JobFields } | { ok: false; errors: JobErrors };

/** An empty multiplier is 1, and an empty overtime threshold is none. */
export function readJobForm(form: JobForm, decimalMark: string): JobReading {
  const read = jobSchema(decimalMark).safeParse(form);
  if (!read.success)
    return { ok: false, errors: Object.fromEntries(read.error.issues.map(({ path, message }) => [path[0], message])) };
  const { name, colour, ...rules } = read.data;
  return { ok: true, job: { name, colour, rules } };
}
