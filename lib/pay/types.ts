import type { Decimal } from '@/lib/decimal';

/** Milliseconds since 1970 UTC. A stored instant is always a whole second. */
export type Instant = number;

export interface Span {
  start: Instant;
  end: Instant;
}

/** `end` is null while it lasts. */
export interface OpenSpan {
  start: Instant;
  end: Instant | null;
}

export interface PayRules {
  baseRate: Decimal;
  currency: string;
  /** Local time as `HH:mm`. There is no night when it equals `nightEnd`. */
  nightStart: string;
  nightEnd: string;
  nightMultiplier: Decimal;
  weekendMultiplier: Decimal;
  overtimeAfterHours: Decimal | null;
  overtimeMultiplier: Decimal;
}

export interface Job {
  id: string;
  name: string;
  colour: string;
  createdAt: string;
  rules: PayRules;
}

/** The breaks are in order, lie inside the span and do not overlap. Only the last can be open. */
export interface ShiftTimes extends OpenSpan {
  breaks: OpenSpan[];
}

/** All that a shift's pay depends on, apart from the job's earlier shifts that day. */
export interface Work extends ShiftTimes {
  rules: PayRules;
}

export interface Shift extends Work {
  id: string;
  jobId: string;
  note: string;
  /** Cached once the shift has ended. */
  pay: Pay | null;
}

export type Band = 'base' | 'night' | 'weekend' | 'overtime';

export interface Rate {
  band: Band;
  multiplier: Decimal;
}

export interface BandPay extends Rate {
  seconds: number;
  amount: Decimal;
}

/** `earnings` is rounded to the currency's minor unit, and the bands' amounts add up to it. */
export interface Pay {
  earnings: Decimal;
  bands: BandPay[];
}

export interface Refusal {
  ok: false;
  message: string;
}

export type Verdict = { ok: true } | Refusal;

export const refuse = (message: string): Refusal => ({ ok: false, message });
