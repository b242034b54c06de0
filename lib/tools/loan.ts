import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';

import { Decimal } from '@/lib/decimal';
import { roundedQuotient, signOf, type Integer } from '@/lib/decimal/integer';

import { aboveZero, allOf, placesAtMost, zeroToHundred, type Rule } from './rules';

export const MAX_MONTHS = 600;
/** Keeps (1 + r)^600 near 26,000 bits, well inside `MAX_INTEGER_BITS`. */
export const MAX_RATE_PLACES = 10;

export type TermUnit = 'months' | 'years';

const MONTHS_IN: Record<TermUnit, Decimal> = { months: Decimal.ONE, years: Decimal.from(12) };
const TERM_RANGE: Record<TermUnit, string> = {
  months: `Must be between 1 and ${MAX_MONTHS} months`,
  years: `Must be between 1 month and ${MAX_MONTHS / 12} years`,
};

export const principalRule = (places: number) => allOf(aboveZero, placesAtMost(places));
/** It limits the denominator, so that 6⅓ passes. */
const shortRate: Rule = (rate) =>
  rate.reduced().den.greater(10 ** MAX_RATE_PLACES) ? `At most ${MAX_RATE_PLACES} decimal places` : undefined;
export const rateRule = allOf(zeroToHundred, shortRate);
export const termRule =
  (unit: TermUnit): Rule =>
  (term) => {
    const months = term.multiply(MONTHS_IN[unit]);
    if (months.compare(Decimal.ONE) < 0 || months.compare(Decimal.from(MAX_MONTHS)) > 0) return TERM_RANGE[unit];
    return months.isWhole() ? undefined : 'Must come to a whole number of months';
  };

export const monthsOf = (term: Decimal, unit: TermUnit) => term.multiply(MONTHS_IN[unit]).toCount();

/** Each value passes its rule above. */
export interface Loan {
  principal: Decimal;
  /** In percent. */
  annualRate: Decimal;
  months: number;
  /** The decimals of the currency's minor unit. */
  places: number;
}

export interface Instalment {
  /** Counted from 1. */
  number: number;
  payment: Decimal;
  interest: Decimal;
  repaid: Decimal;
  /** What is owed after it. */
  balance: Decimal;
}

export interface Repayment {
  payment: Decimal;
  lastPayment: Decimal;
  totalPaid: Decimal;
  totalInterest: Decimal;
  /** Of payments. Fewer than the term's months if the rounded payment clears the loan early. */
  count: number;
  /** The table, which is too long to make at each key. */
  listInstalments: () => Instalment[];
}

function exactPayment({ principal, months }: Loan, monthlyRate: Decimal): Decimal {
  if (monthlyRate.sign === 0) return principal.divide(Decimal.from(months));
  return principal.multiply(monthlyRate).divide(Decimal.ONE.subtract(Decimal.ONE.add(monthlyRate).pow(-months)));
}

/** The payment and each month's interest are rounded half up, and the last payment clears the balance. */
export function planRepayment(loan: Loan): Repayment {
  const { principal, months, places } = loan;
  const monthlyRate = loan.annualRate.divide(Decimal.from(1200)).reduced();
  // The months are reckoned in whole minor units, which is several times quicker than in fractions.
  const toUnits = (amount: Decimal) => amount.multiply(Decimal.from(10 ** places)).nearestInteger();
  const toAmount = (units: Integer) => Decimal.scaled(units, -places);
  const level = toUnits(exactPayment(loan, monthlyRate));

  const rows: Record<'payment' | 'interest' | 'balance', Integer>[] = [];
  let balance = toUnits(principal);
  let payment = level;
  while (signOf(balance) > 0) {
    const interest = roundedQuotient(balance.multiply(monthlyRate.num), monthlyRate.den).units;
    const owed = balance.add(interest);
    if (rows.length + 1 === months || owed.lesser(level)) payment = owed;
    balance = owed.subtract(payment);
    rows.push({ payment, interest, balance });
  }
  const totalPaid = toAmount(level.multiply(rows.length - 1).add(payment));
  return {
    payment: toAmount(level),
    lastPayment: toAmount(payment),
    totalPaid,
    totalInterest: totalPaid.subtract(principal),
    count: rows.length,
    listInstalments: () =>
      rows.map((row, index) => ({
        number: index + 1,
        payment: toAmount(row.payment),
        interest: toAmount(row.interest),
        repaid: toAmount(row.payment.subtract(row.interest)),
        balance: toAmount(row.balance),
      })),
  };
}

/** Counted from the start each time, so a short February does not move the later dates. */
export const dueDate = (startDay: string, number: number) => addMonths(parseISO(startDay), number);
