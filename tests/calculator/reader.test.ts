import { calculateText, describeError } from '@/lib/calculator';
import { styleOfLocale } from '@/lib/decimal';

import { calc, DEFAULTS, treeOf } from './helpers';

const REFUSED = 'unreadable';

/** Each kind of writing: the text, its value, and the locale if it is not en-US. */
const KINDS = {
  marks: [
    ['1,234,567.5', '1234567.5', 'de-DE'],
    ['1.234.567', '1234567'],
    ['1234,567', '1234.567'],
    ['0,123', '0.123'],
    [',5', '0.5'],
    ['1\u202f234\u00a0567,5', '1234567.5'],
    ['1 234,567', '1234.567'],
    ['١٬٢٣٤٫٥', '1234.5'],
    ['۱٫۲۳۴', '1.234', 'de-DE'],
    ['9.125', '9.125', 'sv-SE'],
    ['1,234', '1.234', 'de-CH'],
    ['1.375+0.125', '1.5', 'de-DE'],
    ['1.000.000+2.500', '1002500'],
    ['1,000,000+2,500', '1002500', 'fr-FR'],
    ['1.500+2,250', '1502.25', 'de-DE'],
    ['1.500+5.', '1505', 'de-DE'],
    ['$1,299 + $4.99', REFUSED, 'de-DE'],
    ['1.500+2,250', REFUSED, 'fr-FR'],
    ['1,234.50+1,23', REFUSED],
    ...['12 34', '1,23,4', '1.234,567.8', '1.2.3', '1.5 000', '1e3e2', '.', ''].map((text) => [text, REFUSED]),
  ],
  signs: [
    ['（１．５＊２）＝', '3'],
    ['2XPI−2Π', '0'],
    ['2E', '5.4365636569'],
    ['2e−3', '0.002'],
    ['2 e−3', '2.4365636569'],
    [' = 2⋅3 = ', '6'],
    ['100 + 15% OF 80', '112'],
    ['{2+[3×(1+1)]}×2', '16'],
    ['||−3|−5|+2|−3|', '8'],
    ['ABS(−2)+abs −3', '5'],
    ['∜81+⁴√16+cbrt(8)', '7'],
    ...['1=2', '2==', '(2+3]', '2|3', '15 of 80', '15% off 80', '12:4'].map((text) => [text, REFUSED]),
  ],
  superscripts: [
    ['2²²', '4194304'],
    ['−2⁴', '-16'],
    ['2³⁺¹×2', '32'],
    ['(1+1)¹⁰(2)', '2048'],
    ['3²√4', '18'],
    ...['2³√8', '⁵√32', '2⁻', '2⁴!', '2⁴^2', '2⁴5', '²'].map((text) => [text, REFUSED]),
  ],
  fractions: [
    ['1 ½ × ⅔', '1'],
    ['1,000⅛', '1000.125'],
    ['1¹⁄₁₆+1 1⁄2', '2.5625'],
    ['6/½', '12'],
    ['16^½', '4'],
    ['1½²', '2.25'],
    ['1 1/2 / 2 1/4', '0.6666666667'],
    ['100+½%', '100.5'],
    ['6 ÷ (1+1)/3²', '27'],
    ['1 200/3', '400'],
    ['12 500/1000', '12.5', 'fr-FR'],
    ...['12 500/1000', '2 3/2', '3/4 1/2', '½½', '½3', '1.5½', '2 1/2.5'].map((text) => [text, REFUSED]),
  ],
  functions: [
    ['ln e + sin −30', '0.5'],
    ['2 sin 30 cos 60', '0.5'],
    ['sin 30° × 4', '2'],
    ['(sin 30)×4+|cos 180|', '3'],
    ['ArcCos ½ + tan^-1(1)', '105'],
    ['cos²(60)+sin^2 30', '0.5'],
    ['sin⁴(45', '0.25'],
    ['log100', '2'],
    ...['sin 2π', 'log 2^3', 'sin ½π', 'sin 30×2', 'ln 2²', 'log2(8)', 'log2 256', 'ln⁻¹ 2', 'sin⁻²30', 'sin'].map(
      (text) => [text, REFUSED],
    ),
  ],
  money: [
    ['\u200f-₹1,23,456\u200e', '-123456'],
    ['€5 + 2 EUR + 1eur', '8'],
    ['US$5 + $2 USD', '7'],
    ['Rs.500 + Rs. 20', '520'],
    ['12,50 zł x 2', '25'],
    ['5 KRx2', '10'],
    ['XAF 500 + 5 xaf', '505'],
    ['kr 5,- + kr 3', '8'],
    ...['2$3', '$5+€5', '5 kr + 5 zł', '5 SEK + 5 NOK', '2πr', '5+$', '$5k'].map((text) => [text, REFUSED]),
  ],
  lines: [
    ['\n12 +\r\n3\n× 2\n=\n', '18'],
    ['5 €\n+ 3 €', '8'],
    ['2\t+\t3', '5'],
    ...['12\n345', '1,200.00\n(300.00)', '50%\n20', '2\nπ', '$5\n$(3)', '2\u2028(3)', '2\n³', '2\t(3)'].map((text) => [
      text,
      REFUSED,
    ]),
  ],
};

describe.each(Object.entries(KINDS))('%s', (_, rows) => {
  test.each(rows.map(([text, expected, tag = 'en-US']) => [text, tag, expected]))(
    '%j in %s is %s',
    (text, tag, expected) => expect(calc(text, styleOfLocale(tag))).toBe(expected),
  );
});

test('° is degrees in either mode', () => expect(calc('sin 30°+cos(60°)', { angle: 'rad' })).toBe('1'));

test.each([
  ['2+×3', '×', 'A number is missing before “×”.'],
  ['2+3)', ')', 'This “)” closes no bracket.'],
  ['7+1.2.3', '1.2.3', '“1.2.3” is not one number.'],
  ['2 Sinh(1)', 'Sinh', '“Sinh” is not a word that the calculator knows.'],
  ['1+sin π/2', 'sin', 'Put brackets around what “sin” applies to.'],
  ['1+😀', '😀', '“😀” has no meaning in a sum.'],
  ['1,200.00\n(300.00)', '(', 'This has two lines. Paste one at a time.'],
  ['$1.50+75¢', '¢', 'This mixes “$” and “¢”. Put every amount in one unit.'],
])('%j is refused at %s', (text, place, message) => {
  const { error } = calculateText(text, DEFAULTS);
  expect([text.slice(error.position, error.end), describeError(error)]).toEqual([place, message]);
});

test('an unknown is read only when asked for', () => {
  expect(treeOf('2x', { unknown: 'x' })).toMatchObject({ operator: '×', right: { kind: 'unknown', name: 'x' } });
  expect(calc('2y')).toBe(REFUSED);
});
