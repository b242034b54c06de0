import { runInThisContext } from 'node:vm';

import { deviceZone } from '@/lib/pay/device-zone';
import { THE_BEGINNING } from '@/lib/pay/rule-history';
import { UNSET_RULES } from '@/lib/pay/rules';
import { repriced } from '@/lib/pay/shift-changes';

// Jest hands tests a copy of `process`, and only the real one changes the time zone.
const { env } = runInThisContext('process');

/** Moves the device, and returns the way back. */
export function travelTo(zone) {
  const before = env.TZ;
  env.TZ = zone;
  return () => void (before === undefined ? delete env.TZ : (env.TZ = before));
}

/** Runs the enclosing block's tests in a time zone. */
export function inZone(zone) {
  let goBack;
  beforeEach(() => void (goBack = travelTo(zone)));
  afterEach(() => goBack());
}

/** `03-11 20:00` is local time in 2025. */
export const at = (text) => new Date(`2025-${text.replace(' ', 'T')}`).getTime();

export const interval = (start, end) => ({ start: at(start), end: end ? at(end) : null });

export const times = (start, end, breaks = []) => ({ ...interval(start, end), breaks, zone: deviceZone() });

export const rulesWith = (changes = {}) => ({
  ...UNSET_RULES,
  baseRate: '10',
  currency: 'EUR',
  nightMultiplier: '1.5',
  weekendMultiplier: '2',
  ...changes,
});

export const OVERTIME = { overtimeAfterHours: '8', overtimeMultiplier: '1.75' };

export const jobWith = (id, changes = {}, name = id) => ({
  id,
  name,
  colour: '#4F46E5',
  createdAt: new Date().toISOString(),
  history: [{ from: THE_BEGINNING, rules: rulesWith(changes) }],
  cycle: null,
});

/** Prices finished shifts as those of one job. */
export const priced = (shifts) =>
  repriced(
    [],
    shifts.map((shift, index) => ({ id: `${index}`, jobId: 'ward', pay: null, ...shift })),
  );
