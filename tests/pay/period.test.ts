import * as fc from 'fast-check';

import { PAY_CYCLES } from '@/constants/pay';
import { plusDays } from '@/lib/pay/days';
import { isWithin, periodAround, usualCycle } from '@/lib/pay/period';

import { inZone } from './support';

// Its clocks change at midnight.
inZone('America/Santiago');

test.each([
  ['week', '2025-01-02', '2025-09-07', '2025-09-04', '2025-09-10'],
  ['twoWeeks', '2025-03-10', '2025-03-23', '2025-03-10', '2025-03-23'],
  ['twoWeeks', '2025-03-10', '2024-12-31', '2024-12-30', '2025-01-12'],
  ['fourWeeks', '2025-03-10', '2025-04-07', '2025-04-07', '2025-05-04'],
  ['halfMonth', '2025-03-01', '2024-02-15', '2024-02-01', '2024-02-15'],
  ['halfMonth', '2025-03-16', '2024-02-16', '2024-02-16', '2024-02-29'],
  ['halfMonth', '2025-03-25', '2026-01-09', '2025-12-25', '2026-01-09'],
  ['month', '2025-03-21', '2025-01-20', '2024-12-21', '2025-01-20'],
  ['month', '2025-01-31', '2025-03-01', '2025-02-28', '2025-03-30'],
])('%s from %s puts %s in %s to %s', (length, from, day, first, last) => {
  expect(periodAround(day, { length, from })).toEqual({ first, last });
});

test('a week starts on the given weekday, and a month on its first', () => {
  const starts = [
    usualCycle('week', '2025-03-30', 1),
    usualCycle('week', '2025-03-30', 0),
    usualCycle('month', '2025-03-31', 1),
  ];
  expect(starts.map(({ from }) => from)).toEqual(['2025-03-24', '2025-03-30', '2025-03-01']);
});

test('periods leave no gap and do not overlap, and one starts on the date given', () => {
  const day = fc.noBias(fc.nat(3000)).map((days) => plusDays('2020-01-01', days));
  const cycle = fc.record({ length: fc.constantFrom(...PAY_CYCLES.map(({ value }) => value)), from: day });
  fc.assert(
    fc.property(cycle, day, (one, within) => {
      const period = periodAround(within, one);
      expect(isWithin(within, period)).toBe(true);
      expect([periodAround(period.first, one), periodAround(period.last, one)]).toEqual([period, period]);
      for (const first of [plusDays(period.last, 1), one.from]) expect(periodAround(first, one).first).toBe(first);
    }),
  );
});
