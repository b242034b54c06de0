import { calculateDigits, calculateText } from '@/lib/calculator';

import { calc, DEFAULTS, treeOf } from './helpers';

const HALF_PI = '1.5707963267948966192313216916397514420985846996875529104874722961539082031431044993';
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
    ['(asin(sin(π÷2×(sin(1)²+cos(1)²)+1E−90))−π÷2)×1E90', '-1'],
    ['(asin(sin(π÷2×(sin(1)²+cos(1)²)−1E−90))−π÷2)×1E90', '-1'],
    ['atan(tan(π÷2+1E−90))+π÷2', '1E-90'],
    [`asin(sin(${HALF_PI}+1E−65))−(${HALF_PI}+1E−65)`, '-2E-65'],
    [`asin(sin(${HALF_PI}−1E−65))+(${HALF_PI}−1E−65)−π`, '-2E-65'],
    ['√(e+1E−5000−e)×1E2500', '1'],
    ['(tan(sin(1E−100))−sin(tan(1E−100)))^0.001', '0.1988487562'],
    ['1÷(1+e^−20000−1)÷e^20000', '1'],
  ])('%s is %s', (text, expected) => expect(calc(text, rad)).toBe(expected));
});

describe('what algebra proves decides a step', () => {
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
    ['(−8)^(√(2)²÷6)', '-2'],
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
    ['1E−6−1E−6143', '0.000001'],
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

describe('what is shown', () => {
  test.each([
    ['1÷250', 2, '0.004'],
    ['−1÷300', 2, '-0.00333'],
    ['1÷3', 0, '0.333'],
    ['0.004999', 2, '0.005'],
    ['0.005', 2, '0.01'],
    ['0.0000012345', 2, '0.00000123'],
    ['0.0000009996', 2, '0.000001'],
    ['0.0000009994', 2, '9.99E-7'],
    ['0.0000009', 10, '9E-7'],
    ['1E21−0.4', 0, '1E21'],
    ['1E21−0.6', 0, '999999999999999999999'],
  ])('%s to %i decimals is %s', (text, decimals, expected) => expect(calc(text, { decimals })).toBe(expected));

  test('an error in evaluating points at its operator', () => {
    expect(calculateText('1+2÷(3−3)', DEFAULTS).error).toMatchObject({ cause: 'division-by-zero', position: 3 });
    expect(calculateText('1+tan(π÷2)', { ...DEFAULTS, ...rad }).error).toMatchObject({ position: 2 });
  });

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
