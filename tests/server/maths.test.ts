import * as fc from 'fast-check';
import { all, create } from 'mathjs';

import { isSameAnswer } from '@/server/src/maths/same-answer';
import { solveText } from '@/server/src/maths/solve-text';

const fractions = create(all, { number: 'Fraction' });
const doubles = create(all);
const ascii = (text: string) =>
  text.replace(/[−×÷²√]/g, (sign) => ({ '−': '-', '×': '*', '÷': '/', '²': '^2', '√': ' sqrt' })[sign]!);

describe('answers', () => {
  test.each([
    ['2 + 3 × 4', '14'],
    ['1/7 + 7/8', '57/56'],
    ['1/2 + 1/4', '3/4'],
    ['59 × 51 ÷ 2', '1504.5'],
    ['0.1 + 0.2', '0.3'],
    ['829 ÷ 42 − 8', '493/42'],
    ['−2² + 50 + 10%', '50.6'],
    ['√(49) + 2^10', '1031'],
    ['9x − 7 = 30', 'x = 37/9'],
    ['0.4x + 1 = 2', 'x = 2.5'],
    ['21 − 4y = 2', 'y = 19/4'],
    ['(x + 7)/2 = −3', 'x = −13'],
    ['6(x + 1) = 6(x − 3)', 'No solution'],
    ['2(x + 1) = 2x + 2', 'Any number'],
    ['(x + 1)² = x² + 5', 'x = 2'],
    ['x² − 2x − 1 = 0', 'x = 1 + √(2) or x = 1 − √(2)'],
    ['6x² + 6x − 9 = 0', 'x = (−1 + √(7))/2 or x = (−1 − √(7))/2'],
    ['9x² − 75 = 0', 'x = 5√(3)/3 or x = −5√(3)/3'],
    ['4x² = 12x − 9', 'x = 3/2'],
    ['x² = 3x', 'x = 3 or x = 0'],
    ['x² − 2x + 5 = 0', 'No real solution'],
    ['x² = −4', 'No real solution'],
  ])('%s gives %s', (problem, answer) => {
    expect(solveText(problem)).toMatchObject({ problemText: problem, answer });
  });

  test.each([
    ...['5 ÷ 0', '9^9^9', '√(2) + 1', '2π', '42', '(2 + 3', '3 + 4 = 7', '6x − 3', 'x = 3', '', '2 +', 'x = 1 = 2'],
    ...['x + y = 3', 'x³ = 8', '12/x = 4', '2^x = 8', 'x^0 = 1', 'x/0 = 1', 'x + 10% = 11', '2e + 3 = 5', '√(x) = 2'],
  ])('“%s” is beyond the rules', (problem) => {
    expect(solveText(problem)).toBeUndefined();
  });
});

describe('steps', () => {
  test.each([
    ['2x + 3 = 11', ['Subtract 3 from both sides: 2x = 8', 'Divide by 2: x = 4']],
    [
      '1 + 2 + 4 × (5 − 8)',
      [
        'Subtract: 5 − 8 = −3, which leaves 1 + 2 + 4 × (−3)',
        'Multiply: 4 × (−3) = −12, which leaves 1 + 2 + (−12)',
        'Add: 1 + 2 = 3, which leaves 3 + (−12)',
        'Add: 3 + (−12) = −9',
      ],
    ],
    ['2/3 × 3/2', ['Multiply: 2/3 × (3/2) = 1']],
    ['80 − 10%', ['Subtract 10% of 80: 80 − 10% = 72']],
    ['x² − 5x + 6 = 0', ['Factorise: (x − 3)(x − 2) = 0', 'One of the factors must be 0: x = 3 or x = 2']],
  ])('of %s', (problem, steps) => {
    expect(solveText(problem)?.steps).toEqual(steps);
  });
});

describe('against mathjs', () => {
  const number = fc.oneof(
    fc.integer({ min: 1, max: 99 }).map(String),
    fc.integer({ min: 1, max: 999 }).map((tenths) => (tenths / 10).toFixed(1)),
    fc.tuple(fc.integer({ min: 1, max: 9 }), fc.integer({ min: 2, max: 9 })).map((parts) => parts.join('/')),
  );
  const { sum } = fc.letrec<{ sum: string }>((tie) => ({
    sum: fc.oneof(
      { maxDepth: 3 },
      number,
      fc.tuple(tie('sum'), fc.constantFrom('+', '−', '×', '÷'), tie('sum')).map((parts) => parts.join(' ')),
      fc.tuple(fc.constantFrom('', '−'), tie('sum'), fc.constantFrom('', '²')).map(([a, b, c]) => `${a}(${b})${c}`),
    ),
  }));
  const valueOf = (text: string) => fractions.evaluate(ascii(text)).toFraction();

  test('every equality in the steps of a sum holds, and what is left keeps its value', () => {
    fc.assert(
      fc.property(sum, number, (left, right) => {
        const problem = `${left} + ${right}`;
        const solution = solveText(problem);
        if (!solution) return void expect(() => valueOf(problem)).toThrow(/zero/i);
        expect(valueOf(solution.answer)).toBe(valueOf(problem));
        for (const step of solution.steps.filter((each) => !each.includes('≈'))) {
          const [equality, rest] = step.split(': ')[1].split(', which leaves ');
          expect(new Set(equality.split(' = ').map(valueOf)).size).toBe(1);
          if (rest) expect(valueOf(rest)).toBe(valueOf(problem));
        }
      }),
    );
  });

  test('an equation gets all of its roots, and they solve the equation in every step', () => {
    const small = fc.integer({ min: -9, max: 9 });
    const side = fc.tuple(fc.oneof(fc.constant(0), small), small, small, fc.integer({ min: 1, max: 4 }));
    const write = ([a, b, c, below]: number[]) => `(${a}x² + ${b}x + ${c})/${below}`;
    fc.assert(
      fc.property(side, side, (left, right) => {
        const [a, b, c] = [0, 1, 2].map((index) => left[index] * right[3] - right[index] * left[3]);
        const { answer, steps } = solveText(`${write(left)} = ${write(right)}`)!;
        if (a === 0 && b === 0) return void expect(answer).toBe(c === 0 ? 'Any number' : 'No solution');
        if (b * b < 4 * a * c) return void expect(answer).toBe('No real solution');

        const roots = answer.split(' or ').map((root) => doubles.evaluate(ascii(root.slice(4))));
        expect(new Set(roots).size).toBe(a === 0 || b * b === 4 * a * c ? 1 : 2);
        const equations = steps.map((step) => step.split(': ')[1]).filter((each) => /^[^=±≈a]+=[^=±≈]+$/.test(each));
        for (const x of roots) {
          expect(a * x * x + b * x + c).toBeCloseTo(0, 6);
          for (const equation of equations) {
            const [mine, theirs] = equation
              .split('=')
              .map((each) => doubles.evaluate(ascii(each).replace('x(', 'x*('), { x }));
            expect(mine).toBeCloseTo(theirs, 6);
          }
        }
      }),
    );
  });

  test('any text gives a solution or nothing, never a throw', () => {
    const text = fc.string({ unit: fc.constantFrom(...'0123456789.,x+−×÷/^²³()%!√= '), maxLength: 9 });
    fc.assert(
      fc.property(text, (problem) => {
        expect(solveText(problem)?.steps.length ?? 1).toBeGreaterThan(0);
      }),
      { numRuns: 3000 },
    );
  });
});

test.each([
  ['x = 5/2', '2.5', true],
  ['x = 1 + √(2) or x = 1 − √(2)', 'x = 1 ± sqrt(2)', true],
  ['x = 3 or x = 2', 'x = 2, x = 3', true],
  ['No real solution', 'No solutions.', true],
  ['x = 37/9', 'x = 4.11', false],
  ['x = 3 or x = 2', 'x = 3', false],
  ['Any number', 'No solution', false],
  ['14', 'fourteen', false],
])('“%s” is the same as “%s”: %s', (first, second, isSame) => {
  expect(isSameAnswer(first, second)).toBe(isSame);
});
