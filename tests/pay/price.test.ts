import { currentRate, priceShift } from '@/lib/pay/price';

import { at, interval, inZone, OVERTIME, priced, rulesWith, times } from './support';

inZone('Europe/Berlin');

const work = (start, end, rules = {}, breaks = []) => ({ ...times(start, end, breaks), rules: rulesWith(rules) });
const earned = (shift, others = [], now = 0) => priceShift(shift, others, now).earnings.toFixed(2);
const bands = (shift) => priceShift(shift, [], 0).bands.map((b) => [b.band, b.seconds / 3600, b.amount.toString()]);

test.each([
  ['Tuesday evening', '03-11 20:00', '03-12 00:00', '50.00'],
  ['Friday into Saturday', '03-14 22:00', '03-15 06:00', '150.00'],
  ['Sunday into Monday', '03-16 22:00', '03-17 06:00', '130.00'],
  ['the clocks going forward', '03-29 22:00', '03-30 06:00', '140.00'],
  ['the clocks going back', '10-25 22:00', '10-26 06:00', '180.00'],
])('%s', (_, start, end, pay) => expect(earned(work(start, end))).toBe(pay));

test('overtime counts the earlier shifts of the day', () => {
  const [morning, afternoon] = [work('03-11 08:00', '03-11 12:00'), work('03-11 14:00', '03-11 20:00', OVERTIME)];
  expect(earned(afternoon)).toBe('60.00');
  expect(earned(afternoon, [morning])).toBe('75.00');
  expect(earned({ ...morning, rules: afternoon.rules }, [afternoon])).toBe('40.00');
});

test('overtime starts again at midnight', () => {
  const nights = [work('03-11 18:00', '03-12 06:00', OVERTIME), work('03-12 18:00', '03-13 06:00', OVERTIME)];
  expect(priced(nights).map(({ pay }) => pay.earnings.toFixed(2))).toEqual(['160.00', '180.00']);
});

test('breaks are unpaid and do not count towards overtime', () => {
  expect(bands(work('03-11 08:00', '03-11 18:00', OVERTIME, [interval('03-11 12:00', '03-11 13:00')]))).toEqual([
    ['base', 8, '80'],
    ['overtime', 1, '17.5'],
  ]);
});

test('the highest multiplier is used, never a product', () => {
  expect(bands(work('03-15 12:00', '03-16 00:00', OVERTIME))).toEqual([['weekend', 12, '240']]);
  expect(bands(work('03-15 20:00', '03-16 00:00', { nightMultiplier: '3' }))).toEqual([
    ['night', 2, '60'],
    ['weekend', 2, '40'],
  ]);
});

test('a night window may lie within one day, and equal ends mean none', () => {
  expect(earned(work('03-11 00:00', '03-11 08:00', { nightStart: '01:00', nightEnd: '05:00' }))).toBe('100.00');
  expect(earned(work('03-11 20:00', '03-12 04:00', { nightEnd: '22:00' }))).toBe('80.00');
});

test('part minutes are paid, and the total is rounded once, half up, to the minor unit', () => {
  const total = (end, rules) => priceShift(work('03-11 09:00', end, rules), [], 0).earnings.toString();
  expect(total('03-11 09:00:09')).toBe('0.03');
  expect(total('03-11 09:00:08')).toBe('0.02');
  expect(total('03-11 09:30', { baseRate: '1001', currency: 'JPY' })).toBe('501');
  expect(total('03-11 09:20', { currency: 'KWD' })).toBe('3.333');
});

test('the bands add up to the total where each alone would round up', () => {
  expect(bands(work('03-11 21:30', '03-11 22:20', { baseRate: '10.01' })).map((band) => band[2])).toEqual([
    '5',
    '5.01',
  ]);
});

describe('a running shift', () => {
  test('earns what it will be paid if it ends now', () => {
    const running = work('03-11 20:00', null, {}, [interval('03-11 23:00', null)]);
    const finished = work('03-11 20:00', '03-11 23:20:07', {}, [interval('03-11 23:00', '03-11 23:20:07')]);
    expect(priceShift(running, [], at('03-11 23:20:07.900'))).toEqual(priceShift(finished, [], 0));
    expect(earned(finished)).toBe('35.00');
  });

  test('keeps earning through the hour that the clocks repeat', () => {
    expect(earned(work('10-26 00:00', null), [], Date.parse('2025-10-26T01:30:00.500Z'))).toBe('70.00');
  });

  test('earns nothing, and no less, when the clock is set back', () => {
    expect(earned(work('03-11 20:00', null, {}, [interval('03-11 21:00', null)]), [], at('03-11 19:00'))).toBe('0.00');
  });

  test.each([
    ['03-14 14:00', 'base'],
    ['03-14 19:59:59', 'base'],
    ['03-14 20:00', 'overtime'],
    ['03-15 00:00', 'weekend'],
    ['03-17 07:59:59', 'base'],
    ['03-17 08:00', 'overtime'],
    ['03-17 05:59:59', 'night'],
  ])('at %s is in the %s band', (now, band) => {
    const earlier = work('03-14 08:00', '03-14 10:00');
    expect(currentRate(work('03-14 14:00', null, OVERTIME), [earlier], at(now)).band).toBe(band);
  });
});
