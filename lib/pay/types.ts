import type { Decimal } from '@/lib/decimal';

import type { Band, PayRules } from './rules';

/** Milliseconds since 1970 UTC. A stored instant is always a whole second. */
export type Instant = number;

/** A date on the calendar, in no time zone, as `yyyy-MM-dd`. Days compare as text. */
export type Day = string;

/** The IANA name of a time zone, such as `Europe/Berlin`. */
export type Zone = string;

export interface Interval {
  start: Instant;
  end: Instant;
}

/** `end` is null while it lasts. */
export interface OpenInterval {
  start: Instant;
  end: Instant | null;
}

/** The fields that take a new value on a day. */
export interface RuleChange {
  from: Day;
  rules: Partial<PayRules>;
}

/** How a job's pay periods repeat. */
export interface PayCycle {
  length: 'week' | 'twoWeeks' | 'fourWeeks' | 'halfMonth' | 'month';
  /** The first day of any one period. */
  from: Day;
}

export interface Job {
  id: string;
  name: string;
  colour: string;
  createdAt: string;
  /** In order of date. The first holds the rules that the job began with. */
  history: RuleChange[];
  /** Null for the device's calendar week. */
  cycle: PayCycle | null;
}

/** The breaks are in order, lie inside the shift and do not overlap. Only the last can be open. */
export interface ShiftTimes extends OpenInterval {
  breaks: OpenInterval[];
  /** Where it was worked. Its times are shown and priced in this zone, wherever the device is. */
  zone: Zone;
}

/** All that a shift's pay depends on, apart from the job's earlier shifts that day. */
export interface Work extends ShiftTimes {
  rules: PayRules;
}

/** What a person, or the clock, says about a shift. */
export interface ShiftEntry extends ShiftTimes {
  id: string;
  jobId: string;
  note: string;
}

export interface Shift extends ShiftEntry, Work {
  /** True if its times were entered before it had ended, so that they are a plan and not a record. */
  isEnteredAhead: boolean;
  /** The plans that have given way to it, as they were, so that correcting it can give them back. */
  displaced: ShiftEntry[];
  /** Stored once the shift has an end. */
  pay: Pay | null;
}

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
