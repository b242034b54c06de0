/** The pay rules. Pricing, the job form, storage and the breakdowns all follow from `PAY_RULES`. */
import { secondsInHour } from 'date-fns/constants';

import { Decimal } from '@/lib/decimal';
import { secondOfDay } from '@/lib/time-of-day';

/** One value that the job form asks for. Its kind decides how it is entered and checked. */
export interface RuleField {
  kind: 'rate' | 'currency' | 'time' | 'hours' | 'multiplier';
  label: string;
  /** Its value until it is set, also in jobs and shifts that were stored before the field existed. */
  unset: string;
  hint?: string;
}

/** A paid second, on the clocks of the shift's time zone. */
export interface Moment {
  /** Sunday is 0. */
  weekday: number;
  /** Since midnight. */
  second: number;
  /** The seconds that the job has paid for since midnight. */
  paidToday: number;
}

export interface RuleTest {
  applies: (moment: Moment) => boolean;
  /** The seconds from `moment` to each point at which `applies` may change. Midnight always is one. */
  changesIn?: (moment: Moment) => number[];
}

interface PayRule<Name extends string> {
  name: string;
  fields: Record<Name, RuleField>;
  /** The field that holds its multiplier. */
  paidAt: NoInfer<Name>;
  test: (values: Record<Name, string>) => RuleTest;
  /** Why a multiplier has to be entered, given its other fields. */
  needsMultiplier?: (values: Record<Name, string>) => string | false;
  /** Why its multiplier would never be paid. */
  isIdle?: (values: Record<Name, string>) => string | false;
}

const payRule = <Name extends string>(rule: PayRule<Name>) => rule;

const multiplier = (label: string, hint?: string): RuleField => ({ kind: 'multiplier', label, unset: '1', hint });

/** In the order in which they are shown. Of two with equal multipliers, the later names the time. */
export const PAY_RULES = {
  night: payRule({
    name: 'Night',
    fields: {
      nightStart: { kind: 'time', label: 'Night starts', unset: '22:00' },
      nightEnd: { kind: 'time', label: 'Night ends', unset: '06:00' },
      nightMultiplier: multiplier('Night multiplier'),
    },
    paidAt: 'nightMultiplier',
    test({ nightStart, nightEnd }) {
      const [dusk, dawn] = [secondOfDay(nightStart), secondOfDay(nightEnd)];
      return {
        applies: ({ second }) => (dusk <= dawn ? second >= dusk && second < dawn : second >= dusk || second < dawn),
        changesIn: ({ second }) => [dusk - second, dawn - second],
      };
    },
    isIdle: ({ nightStart, nightEnd }) =>
      nightStart === nightEnd && 'Not used: the night starts and ends at the same time.',
  }),
  weekend: payRule({
    name: 'Weekend',
    fields: { weekendMultiplier: multiplier('Weekend multiplier', 'All of Saturday and Sunday.') },
    paidAt: 'weekendMultiplier',
    test: () => ({ applies: ({ weekday }) => weekday === 6 || weekday === 0 }),
  }),
  overtime: payRule({
    name: 'Overtime',
    fields: {
      overtimeAfterHours: {
        kind: 'hours',
        label: 'Overtime after',
        unset: '',
        hint: 'Such as 8 or 7:30. Counts this job’s paid time in one calendar day, and starts again at midnight.',
      },
      overtimeMultiplier: multiplier('Overtime multiplier'),
    },
    paidAt: 'overtimeMultiplier',
    test({ overtimeAfterHours }) {
      const threshold = overtimeAfterHours ? secondsOf(Decimal.from(overtimeAfterHours)) : Infinity;
      return {
        applies: ({ paidToday }) => paidToday >= threshold,
        changesIn: ({ paidToday }) => [threshold - paidToday],
      };
    },
    needsMultiplier: ({ overtimeAfterHours }) =>
      !!overtimeAfterHours.trim() && 'Enter what overtime pays, such as 1.5, or clear “Overtime after”',
    isIdle: ({ overtimeAfterHours }) => !overtimeAfterHours.trim() && 'Not used until the hours above are set.',
  }),
};

const BASE_FIELDS = {
  baseRate: { kind: 'rate', label: 'Base hourly rate', unset: '' },
  currency: { kind: 'currency', label: 'Currency', unset: '' },
} satisfies Record<string, RuleField>;

type RuleName = keyof typeof PAY_RULES;

/** The line of a payslip on which a second is paid. */
export type Band = 'base' | RuleName;

export type FieldName =
  keyof typeof BASE_FIELDS | { [Name in RuleName]: keyof (typeof PAY_RULES)[Name]['fields'] }[RuleName];

/** Every field's value as exact text. Equal numbers are equal text. */
export type PayRules = Record<FieldName, string>;

export const RULE_NAMES = Object.keys(PAY_RULES) as RuleName[];

export const BANDS: Band[] = ['base', ...RULE_NAMES];

export const nameOfBand = (band: Band) => (band === 'base' ? 'Base' : PAY_RULES[band].name);

export const multiplierOf = (band: Band, rules: PayRules) => (band === 'base' ? '1' : rules[PAY_RULES[band].paidAt]);

export const RULE_FIELDS: Record<FieldName, RuleField> = Object.assign(
  { ...BASE_FIELDS },
  ...RULE_NAMES.map((name) => PAY_RULES[name].fields),
);

export const namesIn = (fields: Partial<Record<FieldName, unknown>>) => Object.keys(fields) as FieldName[];

/** A value for each field. */
export const mapFields = <Value>(valueOf: (field: RuleField, name: FieldName) => Value) =>
  Object.fromEntries(namesIn(RULE_FIELDS).map((name) => [name, valueOf(RULE_FIELDS[name], name)])) as Record<
    FieldName,
    Value
  >;

export const UNSET_RULES: PayRules = mapFields(({ unset }) => unset);

export const HOUR = Decimal.from(secondsInHour);

/** To the nearest second. */
export const secondsOf = (hours: Decimal) => hours.multiply(HOUR).toCount();
