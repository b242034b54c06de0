import { calculateDigits, calculateText, describeError, readNumber } from '@/lib/calculator';

import { calc, DEFAULTS, treeOf } from './helpers';

const rad = { angle: 'rad' };

describe('nothing is taken for zero that more digits would show', () => {
  test.each([
    ['1−cos(1E−150)', '5E-301'],
    ['1÷(1−cos(1E−150))', '2E300'],
    ['√(1−cos(1E−150))×1E150', '0.7071067812'],
    ['sin(1E−300)−1E−300', '-1.6666666667E-901'],
    ['e^(1E−500)−1', '1E-500'],
    ['ln(1+1E−9999)', '1E-9999'],
    ['√(10^500+1)−√(10^500)', '5E-251'],
    ['(10^300+√(2)−10^300−1)×1E−600', '4.1421356237E-601'],
    ['√(2)+1E−400−√(2)', '1E-400'],
    ['sin(π)+1E−300', '1E-300'],
    ['e^−1000+1−1', '5.0759588975E-435'],
    ['∛(cos(1E−150)−1)', '-7.9370052598E-101'],
    ['10^5000+√(2)−10^5000', '1.4142135624'],
    ['10^9999+1−10^9999', '1'],
    ['1E−9999+1E−9998−11E−9999', '0'],
    ['1E9999×1E−9999×1E9999×1E−9999−1', '0'],
    ['√(2)²×1.00000000005÷2−1E−300', '1'],
    ['asin(1+1E−400+sin(π))', 'not-defined'],
  ])('%s is %s', (text, expected) => expect(calc(text, rad)).toBe(expected));
});

describe('values that agree count as equal', () => {
  test.each([
    ['∛(√(2)²−2)', '0'],
    ['sin(π)²', '0'],
    ['sin(π)^100000', '0'],
    ['sin(π)×1E500', '0'],
    ['sin(1E300×π)', '0'],
    ['sin(π)^0', 'not-defined'],
    ['sin(π)^−1', 'division-by-zero'],
    ['0^sin(π)', 'not-defined'],
    ['ln(sin(π))', 'not-defined'],
    ['(−2)^(√(3)²)', '-8'],
    ['(−2)^√(3)', 'not-defined'],
    ['(√(5)²)!', '120'],
    ['acos(√(2)²÷2)', '0'],
    ['√(2E−6)²÷2', '0.000001'],
    ['π−100%', '0'],
  ])('%s is %s', (text, expected) => expect(calc(text, rad)).toBe(expected));
});

describe('powers and limits', () => {
  test.each([
    ['(−8)^(2÷6)', '-2'],
    ['(−32)^0.2', '-2'],
    ['(−32)^−0.4', '0.25'],
    ['(−1)^(1E9999+1)', '-1'],
    ['1^1E9999', '1'],
    ['0^0.5', '0'],
    ['0^−0.5', 'division-by-zero'],
    ['0E999999999', '0'],
    ['1E−10000', '1E-10000'],
    ['1E−6−1E−6143', '1E-6'],
    ['0.9E−10000', 'too-small'],
    ['9.99999999999E9999', '1E10000'],
    ['1E9999×10', 'too-large'],
    ['1E9999×10÷100', 'too-large'],
    ['2^33219', '8.2304951208E9999'],
    ['2^33220', 'too-large'],
    ['e^23025', '4.2701764627E9999'],
    ['e^23026', 'too-large'],
    ['e^−23026', 'too-small'],
    ['e^1E9999', 'too-large'],
    ['0.5^1E20', 'too-small'],
    ['3248!÷3247!', '3248'],
    ['(1E20)!', 'too-large'],
    ['atan(1E9999)', '90'],
    ['100+(10%', '100.1'],
    ['100+−(10%)', '99.9'],
    ['100+(10%)%', '100.1'],
    ['100++10%', '110'],
    ['100+√4%', '102'],
  ])('%s is %s', (text, expected) => expect(calc(text)).toBe(expected));

  test('length and nesting are refused just past their limits', () => {
    expect(calc(`${'1+'.repeat(999)}11`)).toBe('1010');
    expect(calc(`${'1+'.repeat(1000)}1`)).toBe('too-long');
    expect(calc(`${'('.repeat(100)}1`)).toBe('1');
    expect(calc(`${'('.repeat(101)}1`)).toBe('too-complex');
    expect(calc(`${'−'.repeat(1999)}1`)).toBe('-1');
    expect(calc(`${'√'.repeat(1999)}2`)).toBe('1');
  });
});

describe('typed text', () => {
  test.each([
    ['1,234,567.5', ',', '1234567.5'],
    ['1.234.567', '.', '1234567'],
    ['1234,567', '.', '1234.567'],
    ['0,123', '.', '0.123'],
    [',5', '.', '0.5'],
    ['1\u202f234\u00a0567,5', '.', '1234567.5'],
    ['1 234,567', '.', '1234.567'],
    ['١٬٢٣٤٫٥', '.', '1234.5'],
    ['۱٫۲۳۴', ',', '1.234'],
    ['\u200f-₹1,23,456\u200e', '.', '-123456'],
    ['（１．５＊２）＝', '.', '3'],
    ['2XPI−2Π', '.', '0'],
    ['2E', '.', '5.4365636569'],
    ['2e−3', '.', '0.002'],
    ['2 e−3', '.', '2.4365636569'],
    ['12\n345', '.', 'unreadable'],
    ['12 34', '.', 'unreadable'],
    ['1,23,4', '.', 'unreadable'],
    ['1.234,567.8', '.', 'unreadable'],
    ['1e3e2', '.', 'unreadable'],
    ['2$3', '.', 'unreadable'],
    ['1=2', '.', 'unreadable'],
    ['2==', '.', 'unreadable'],
    ['.', '.', 'unreadable'],
    ['', '.', 'unreadable'],
  ])('%j with decimal mark %s is %s', (text, decimalMark, expected) =>
    expect(calc(text, { decimalMark })).toBe(expected),
  );

  test.each([
    ['2+×3', 'Cannot be read at position 3: a number is missing before “×”'],
    ['2+3)', 'Cannot be read at position 4: “)” closes no bracket'],
    ['7+1.2.3', 'Cannot be read at position 3: “1.2.3” is not one number'],
    ['2 Sinh(1)', 'Cannot be read at position 3: unknown word “Sinh”'],
    ['sin 30', 'Cannot be read at position 5: “(” must follow “sin”'],
    ['1+😀', 'Cannot be read at position 3: unexpected “😀”'],
    ['5÷0', 'Division by zero'],
  ])('%s says why', (text, message) => expect(describeError(calculateText(text, DEFAULTS).error)).toBe(message));

  test('an error in evaluating points at its operator', () => {
    expect(calculateText('1+2÷(3−3)', DEFAULTS).error).toMatchObject({ cause: 'division-by-zero', position: 3 });
  });

  test('an unknown is read only when asked for', () => {
    expect(treeOf('2x', { unknown: 'x' })).toMatchObject({ operator: '×', right: { kind: 'unknown', name: 'x' } });
    expect(calc('2y')).toBe('unreadable');
  });

  test.each([
    ['1,200', '1200'],
    ['12,5', '12.5'],
    [' − 40 ', '-40'],
    ['€1.299,99', '1299.99'],
    ['12.5 %', '12.5'],
    ['', 'Enter a number'],
    ['1+2', 'Enter one number, with no other signs'],
    ['1E999999', 'Too large: over 30 digits'],
    ['1E−31', 'Over 30 decimal places'],
  ])('a field reads %j as %s', (text, expected) => {
    const reading = readNumber(text, { decimalMark: '.', percent: true });
    expect(reading.ok ? reading.value.toString() : reading.message).toBe(expected);
  });
});

describe('what is shown', () => {
  test.each([
    ['1÷4', false],
    ['1÷3', true],
    ['√(2)', true],
    ['√(2)²', false],
    ['25!', true],
    ['10^30', false],
    ['cos(1E−150)', true],
    ['1+e^−100', true],
  ])('%s is rounded: %s', (text, rounded) => expect(calculateText(text, DEFAULTS).value.rounded).toBe(rounded));

  test.each([
    ['π', '3.1415926535897932384626433832795028841971693993751'],
    ['2÷3', '0.66666666666666666666666666666666666666666666666667'],
    ['25!', '15511210043330985984000000'],
    ['√(2)÷1E9', '1.4142135623730950488016887242096980785696718753769E-9'],
  ])('%s to 50 digits', (text, expected) => expect(calculateDigits(treeOf(text), 'deg', 50).value.text).toBe(expected));
});
