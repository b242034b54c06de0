import * as fc from 'fast-check';

import { CalcError, calculate, calculateText, compareValues, exactForm, keep } from '@/lib/calculator';
import { Proof } from '@/lib/calculator/algebra/proof';
import { evaluate } from '@/lib/calculator/evaluator';
import { Ball } from '@/lib/calculator/real/ball';
import { Budget } from '@/lib/calculator/real/budget';
import { DOUBT, Pass } from '@/lib/calculator/real/pass';
import { subtract } from '@/lib/calculator/real/real';

import { anyTree, schoolText } from './arbitraries';
import { DEFAULTS, treeOf } from './helpers';

const anyAngle = fc.constantFrom('deg', 'rad');
/** Is 1, which algebra does not prove. */
const ONE = '(sin(1)²+cos(1)²)';

function marked(text, options = {}) {
  const outcome = calculateText(text, { ...DEFAULTS, angle: 'rad', ...options });
  return outcome.ok ? (outcome.value.rounded ? '≈' : '') + outcome.value.text : outcome.error.cause;
}

describe.each([
  [
    'deg',
    `0.75 3/4; √0.5 √(2)/2; √(7÷12) √(21)/6; √6×√10 2√(15); 1÷(√2+√3) -√(2)+√(3); (2−√3)^−2 7+4√(3); 8^1.5 16√(2);
     1÷(1+√2+√3) (2+√(2)-√(6))/4; √(3−2√2) -1+√(2); √((1−√3)²) -1+√(3); ∜4 √(2); ∛2×∛4 2; ∛16−2∛2 0; 2^(1÷6)×∛2 √(2);
     √1000003×√1000033−√1000036000099 0; √(2×1000003²) 1000003√(2); |1−√2| -1+√(2); √2+10% 11√(2)/10; √(2E600)÷1E300 √(2);
     (((1+√5)÷2)^50−((1−√5)÷2)^50)÷√5 12586269025; cos(15) (√(2)+√(6))/4; sin(−234) (1+√(5))/4; tan(75) 2+√(3);
     tan(22.5) -1+√(2); atan(1−√2) -45/2; atan(1÷tan(36)) 54; ∛(2−√2)^−6 (3+2√(2))/2;
     cos(1E20+35) √(2)/2; sin(20)−cos(70) 0; tan(20)×tan(70) 1; sin(160)÷sin(20) 1; acos(−√3÷2) 150; atan(2−√3) 15;
     asin(sin(160)) 20; acos(cos(200)) 160; atan(tan(100)) -80; acos(sin(20)) 70; sin(asin(0.3)) 3/10; tan(acos(0.6)) 4/3;
     cos(atan(2)) √(5)/5; asin(0.3)+acos(0.3) 90; atan(2)+atan(0.5) 90; log(2)+log(5) 1; log(125)÷log(5) 3; 10^log(6) 6;
     log(√10) 1/2; ln(6)−ln(2)−ln(3) 0; ln(1296)÷ln(6) 4; 5^(ln(7)÷ln(5)) 7; e^(ln(8)÷2) 2√(2); (2^√2)^√2 4; e²×e^−2 1;
     ln(3^200)÷ln(3) 200; log(1E−9999) -9999; √(π²)÷3 π/3; (π+1)÷(2π+2) 1/2; √(1+π)²−1 π; −4÷3×π×2³ -32π/3`,
  ],
  [
    'rad',
    'acos(−1) π; atan(−1) -π/4; cos(5π÷4) -√(2)/2; sin(30°) 1/2; asin(sin(3))+3 π; sin(1+2π)−sin(1) 0; cos(−2)÷cos(2) 1; asin(cos(1E−90))+1E−90 π/2; asin(−cos(1E−90))−1E−90 -π/2; atan(1÷tan(1E−90))+1E−90 π/2; atan(−1÷tan(1E−90))−1E−90 -π/2',
  ],
])('exact forms in %s', (angle, table) => {
  test.each(table.split(';').map((row) => row.trim().split(' ')))('%s is %s', (text, form) => {
    expect(exactForm(treeOf(text), angle)).toBe(form);
  });
});

test.each(['∛2', 'e', 'ln(2)', 'sin(20)', 'π²', '1+π', '√(1+√2)', '2^100÷3', ONE])('%s has no short form', (text) => {
  expect(exactForm(treeOf(text), 'deg')).toBeUndefined();
});

describe('what is neither proved nor told apart', () => {
  test.each([
    [ONE, '≈1'],
    [`${ONE}−1`, '≈0'],
    [`∛(${ONE}−1)+|${ONE}−1|+2`, '≈2'],
    [`(${ONE}−1)×1E9999`, 'too-complex'],
    [`(${ONE}−1)^(1÷99)`, 'too-complex'],
    [`1÷(${ONE}−1)`, 'too-complex'],
    [`√(${ONE}−1)`, 'too-complex'],
    [`ln(${ONE}−1)`, 'too-complex'],
    [`(${ONE}−1)÷(${ONE}−1)`, 'too-complex'],
    [`(${ONE}−1)^0`, 'too-complex'],
    [`asin${ONE}`, 'too-complex'],
    [`tan(π÷2×${ONE})`, 'too-complex'],
    [`${ONE}!`, 'too-complex'],
    [`(−2)^${ONE}`, 'too-complex'],
    [`−${ONE}×1.00000000005`, '≈-1.0000000001'],
    [`1.00000000005+(${ONE}−1)^(1÷99)`, 'too-complex'],
    [`(1.00000000005+(${ONE}−1)^(1÷99))×1E−300`, 'too-complex'],
    [`${ONE}×1.00000000005E9000`, 'too-complex'],
  ])('%s is %s', (text, expected) => expect(marked(text)).toBe(expected));

  test.each([
    ['√2×√3', '√6', 'equal'],
    ['π+1E−9000', 'π', 'different'],
    [ONE, '1', 'unproved'],
    [`(${ONE}−1)×1E9999`, '0', undefined],
  ])('%s and %s are %s', (left, right, verdict) => {
    expect(compareValues(treeOf(left), treeOf(right), 'rad').value).toBe(verdict);
  });
});

test.each(['ln(1−π)−ln(1−π)', '0×√(1−π)', '√(sin(4))²', 'e^ln(sin(4))', 'sin(asin(π))', '(1−π)^π÷(1−π)^π'])(
  'algebra does not cancel away that %s is not defined',
  (text) => expect(marked(text)).toBe('not-defined'),
);

test('each exact shortcut agrees with the digits alone, at far higher precision', () => {
  function valueIn(tree, pass) {
    try {
      return evaluate(tree, pass);
    } catch (thrown) {
      if (thrown === DOUBT || thrown instanceof CalcError) return thrown.cause;
      throw thrown;
    }
  }
  fc.assert(
    fc.property(schoolText, anyAngle, (text, angle) => {
      const digits = new Pass(1200, angle, new Budget(Infinity));
      const expected = valueIn(treeOf(text), digits);
      const proved = valueIn(treeOf(text), new Proof(400, angle, new Budget(Infinity), new Budget(1e8)));
      fc.pre(expected !== undefined && proved !== undefined);
      if (typeof expected === 'string' || typeof proved === 'string') return proved === expected;
      const difference = subtract(proved, expected, digits);
      return difference instanceof Ball ? difference.holdsZero : difference.sign === 0;
    }),
    { numRuns: fc.readConfigureGlobal().numRuns * 15 },
  );
});

test('an identity is exact, and with a tiny term added it never is', () => {
  const identity = fc.constantFrom(
    '√(A)×√(b)−√(a×b)',
    '∛(A)³−a',
    'ln(A×b)−ln(a)−ln(b)',
    'e^ln(A)−a',
    'log(10^A)−a',
    'e^A×e^b÷e^(a+b)−1',
    'sin(A°)−cos((90−a)°)',
    'sin(A×π)',
    'atan(tan(A°))−a°',
    'tan(atan(A))−a',
    '1÷(√(A+1)−√(a))−√(a+1)−√(a)',
  );
  const small = fc.integer({ min: 2, max: 89 });
  fc.assert(
    fc.property(identity, small, small, fc.integer({ min: 11, max: 4000 }), (shape, a, b, places) => {
      const text = (first) => shape.replace(/\b[Aab]\b/g, (name) => ({ A: first, a, b })[name]);
      expect(marked(`${text(a)}+7`)).toBe('7');
      expect(marked(`${text(`(${a}+1E−${places})`)}+7`)).toMatch(/^≈[67]/);
    }),
  );
});

test('a kept result has the form and the value of its sum, whatever the angle unit is by then', () => {
  fc.assert(
    fc.property(schoolText, anyAngle, (text, angle) => {
      const tree = treeOf(text);
      const kept = keep(tree, { angle, decimals: 10 });
      fc.pre(kept.ok);
      const result = { kind: 'result', at: 0, value: JSON.parse(JSON.stringify(kept.value.value)) };
      expect(exactForm(result, angle === 'deg' ? 'rad' : 'deg')).toBe(exactForm(tree, angle));
      expect(compareValues(result, tree, angle).value).not.toBe('different');
    }),
  );
});

test('a quick answer is the full one, or none', () => {
  const heavy = fc.constantFrom(`${ONE}−1`, '1−cos(1E−900)', `${'sin(30)+'.repeat(40)}0`).map((text) => treeOf(text));
  fc.assert(
    fc.property(fc.oneof({ weight: 20, arbitrary: anyTree }, heavy), (tree) => {
      const quick = calculate(tree, DEFAULTS, 'quick');
      if (quick.ok || quick.error.cause !== 'too-complex') expect(quick).toEqual(calculate(tree, DEFAULTS));
    }),
  );
});
