import { runInThisContext } from 'node:vm';

import { rulesFromText } from '@/lib/pay/rules';

// Jest hands tests a copy of `process`, and only the real one changes the time zone.
const { env } = runInThisContext('process');

/** Runs the enclosing block's tests in a time zone. */
export function inZone(zone) {
  let before;
  beforeEach(() => {
    before = env.TZ;
    env.TZ = zone;
  });
  afterEach(() => {
    if (before === undefined) delete env.TZ;
    else env.TZ = before;
  });
}

/** `03-11 20:00` is local time in 2025. */
export const at = (text) => new Date(`2025-${text.replace(' ', 'T')}`).getTime();

export const span = (start, end) => ({ start: at(start), end: end ? at(end) : null });

export const rulesWith = (changes = {}) =>
  rulesFromText({
    baseRate: '10',
    currency: 'EUR',
    nightStart: '22:00',
    nightEnd: '06:00',
    nightMultiplier: '1.5',
    weekendMultiplier: '2',
    overtimeAfterHours: null,
    overtimeMultiplier: '1',
    ...changes,
  });

export const OVERTIME = { overtimeAfterHours: '8', overtimeMultiplier: '1.75' };
