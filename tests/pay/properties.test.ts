import * as fc from 'fast-check';

import { Decimal } from '@/lib/decimal';
import { shiftFormOf } from '@/lib/pay/shift-form';
import { readShiftForm } from '@/lib/pay/shift-reading';

import { referencePay } from './reference';
import { inZone, priced, rulesWith } from './support';

const MINUTE = 60_000;
const two = (n) => String(n).padStart(2, '0');
const hundredths = (min, max) => fc.integer({ min, max }).map((n) => `${n}E-2`);
// The small hours, when clocks change, come up more often.
const time = fc
  .tuple(fc.oneof(fc.constantFrom(23, 0, 1, 2, 3), fc.nat(23)), fc.constantFrom(0, 0, 15, 30, 59))
  .map(([hours, minutes]) => `${two(hours)}:${two(minutes)}`);
const rules = fc
  .record({
    baseRate: hundredths(0, 1_000_000),
    nightStart: time,
    nightEnd: time,
    nightMultiplier: hundredths(100, 500),
    weekendMultiplier: hundredths(100, 300),
    overtimeAfterHours: fc.option(fc.integer({ min: 1, max: 56 }).map((quarters) => `${quarters / 4}`)),
    overtimeMultiplier: hundredths(100, 500),
  })
  .map(rulesWith);
const minutes = (min, max) => fc.noBias(fc.integer({ min, max })).map((count) => count * MINUTE);

/** Up to three shifts in a row, from the two days before one of `dates`. */
const rota = (dates, zone) =>
  fc
    .tuple(
      fc.constantFrom(...dates),
      minutes(0, 2880),
      fc.array(
        fc.record({
          rules,
          gap: minutes(0, 400),
          stints: fc.array(fc.tuple(minutes(1, 90), minutes(1, 600)), { minLength: 1, maxLength: 3 }),
        }),
        { minLength: 1, maxLength: 3 },
      ),
    )
    .map(([date, lead, plans]) => {
      let clock = Date.parse(`${date}T12:00Z`) - lead;
      return plans.map(({ rules, gap, stints }) => {
        const start = (clock += gap);
        const breaks = [];
        stints.forEach(([rest, worked], i) => {
          if (i > 0) breaks.push({ start: clock, end: (clock += rest) });
          clock += worked;
        });
        return { start, end: clock, breaks, rules, zone };
      });
    });

describe.each([
  ['Europe/Berlin', ['2025-03-30', '2025-10-26']],
  ['America/New_York', ['2025-03-09', '2025-11-02']],
  ['America/Santiago', ['2025-04-06', '2025-09-07']], // changes at midnight
  ['America/Havana', ['2025-03-09', '2025-11-02']], // has midnight twice
  ['Africa/Cairo', ['2025-04-25', '2025-10-31']], // changes on a weekday
  ['Australia/Lord_Howe', ['2025-04-06', '2025-10-05']], // changes by half an hour
  ['Asia/Kathmandu', ['2024-02-29', '2026-01-01']],
])('worked in %s and seen from Los Angeles', (zone, dates) => {
  inZone('America/Los_Angeles');

  test('pay equals the minute-by-minute reference, and its bands add up', () => {
    fc.assert(
      fc.property(rota([...dates, '2025-06-11'], zone), (shifts) => {
        const pays = priced(shifts).map(({ pay }) => pay);
        expect(pays.map((pay) => pay.earnings.toFixed(2))).toEqual(referencePay(shifts));
        for (const { earnings, bands } of pays)
          expect(`${Decimal.sum(bands.map((band) => band.amount))}`).toBe(`${earnings}`);
      }),
      { numRuns: Math.ceil(fc.readConfigureGlobal().numRuns / 2) },
    );
  });

  test('a shift comes out of the editor as it went in', () => {
    fc.assert(
      fc.property(rota(dates, zone), fc.nat(59), ([{ start, end, breaks }], seconds) => {
        const times = { start: start + seconds * 1000, end, breaks, zone };
        expect(readShiftForm(shiftFormOf(times), 0).times).toEqual(times);
      }),
    );
  });
});
