import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';

import { Decimal } from '@/lib/decimal';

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
export const rateRule = allOf(zeroToHundred, placesAtMost(MAX_RATE_PLACES));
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
  /** Shorter than the term if the rounded payment clears the loan early. */
  instalments: Instalment[];
}

function exactPayment({ principal, months }: Loan, monthlyRate: Decimal): Decimal {
  if (monthlyRate.sign === 0) return principal.divide(Decimal.from(months));
  return principal.multiply(monthlyRate).divide(Decimal.ONE.subtract(Decimal.ONE.add(monthlyRate).pow(-months)));
}

/** The payment and each month's interest are rounded half up, and the last payment clears the balance. */
export function planRepayment(loan: Loan): Repayment {
  const { months, places } = loan;
  const monthlyRate = loan.annualRate.divide(Decimal.from(1200)).reduced();
  const level = exactPayment(loan, monthlyRate).round(places);

  const instalments: Instalment[] = [];
  let balance = loan.principal.round(places);
  let payment = level;
  for (let number = 1; balance.sign > 0; number++) {
    const interest = balance.multiply(monthlyRate).round(places);
    const owed = balance.add(interest);
    if (number === months || owed.compare(level) < 0) payment = owed;
    balance = owed.subtract(payment);
    instalments.push({ number, payment, interest, repaid: payment.subtract(interest), balance });
  }
  return {
    payment: level,
    lastPayment: payment,
    totalPaid: Decimal.sum(instalments.map((row) => row.payment)),
    totalInterest: Decimal.sum(instalments.map((row) => row.interest)),
    instalments,
  };
}

/** Counted from the start each time, so a short February does not move the later dates. */
export const dueDate = (startDay: string, number: number) => addMonths(parseISO(startDay), number);
