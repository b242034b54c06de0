/** The solver's own text, read back by mathjs. */
import * as fc from 'fast-check';
import { all, create } from 'mathjs';

import { solveText } from '@/server/src/maths/solve-text';

// A case here is a whole solution, so fewer are run than elsewhere.
const { seed, numRuns } = fc.readConfigureGlobal();
fc.configureGlobal({ seed, numRuns: Math.ceil(numRuns! / 4) });

const fractions = create(all, { number: 'Fraction' });
const doubles = create(all);
const ascii = (text: string) =>
  text
    .replace(/(\d+) (\d+\/\d+)/g, '($1 + $2)')
    .replace(/÷ (\d+\/\d+|\d+√\(\d+\))/g, '÷ ($1)')
    .replace(/[⁰¹²³⁴-⁹]+/g, (power) => `^${power.normalize('NFKC')}`)
    .replace(/(?<=[\dx)])(?=[x(√])/g, '*')
    .replace(/[−×÷√]/g, (sign) => ({ '−': '-', '×': '*', '÷': '/', '√': 'sqrt' })[sign]!);
const exactly = (text: string, x = 0) => fractions.evaluate(ascii(text), { x: fractions.fraction(x, 11) }).toFraction();
const roughly = (text: string, x = 0) => doubles.evaluate(ascii(text), { x });
const mathsOf = (step: string) => step.split(': ')[1];

const between = (min: number, max: number) => fc.integer({ min, max });
const small = between(-9, 9);
const nonZero = small.filter((value) => value !== 0);

/** Sums, products, quotients, signs and squares of `leaf`. */
function sumsOf(leaf: fc.Arbitrary<string>, signs: string) {
  return fc.letrec<{ sum: string }>((tie) => ({
    sum: fc.oneof(
      { maxDepth: 3 },
      leaf,
      fc.tuple(tie('sum'), fc.constantFrom(...signs), tie('sum')).map((parts) => parts.join(' ')),
      fc.tuple(fc.constantFrom('', '−'), tie('sum'), fc.constantFrom('', '²')).map(([a, b, c]) => `${a}(${b} + 1)${c}`),
    ),
  })).sum;
}

test('every equality in the steps of a sum holds, and what is left keeps its value', () => {
  const number = fc.oneof(
    between(1, 99).map(String),
    between(1, 999).map((tenths) => (tenths / 10).toFixed(1)),
    fc.tuple(between(1, 9), between(2, 9)).map((parts) => parts.join('/')),
    fc.tuple(between(1, 9), between(1, 4), between(5, 9)).map(([units, above, below]) => `${units} ${above}/${below}`),
  );
  fc.assert(
    fc.property(sumsOf(number, '+−×÷'), number, (left, right) => {
      const problem = `${left} + ${right}`;
      const { answer, steps } = solveText(problem)!;
      if (answer === 'Undefined') return void expect(() => exactly(problem)).toThrow(/zero/i);
      expect(exactly(answer)).toBe(exactly(problem));
      for (const step of steps.filter((each) => !each.includes('≈'))) {
        const [equality, rest] = mathsOf(step).split(', which leaves ');
        expect(new Set(equality.split(' = ').map((side) => exactly(side))).size).toBe(1);
        if (rest) expect(exactly(rest)).toBe(exactly(problem));
      }
    }),
  );
});

test('roots keep their value in every step, and end with no square factor and none below the line', () => {
  const term = fc.tuple(between(2, 5), between(2, 50)).map(([count, radicand]) => `${count}√(${radicand})`);
  const factor = fc.oneof(
    term,
    fc.tuple(term, between(1, 3)).map(([root, number]) => `(${root} − ${number})`),
  );
  fc.assert(
    fc.property(factor, fc.constantFrom(...'+−×÷'), factor, (left, sign, right) => {
      const problem = `${left} ${sign} ${right}`;
      const { answer, steps } = solveText(`Simplify ${problem}`)!;
      expect(roughly(answer)).toBeCloseTo(roughly(problem), 6);
      expect(answer).not.toMatch(/[/÷].*√/);
      for (const [, radicand] of answer.matchAll(/√\((\d+)\)/g))
        expect([4, 9, 25, 49].filter((square) => Number(radicand) % square === 0)).toEqual([]);
      for (const step of steps.filter((each) => each.includes(' = '))) {
        const [first, ...others] = mathsOf(step).split(', which leaves ')[0].split(' = ');
        for (const other of others) expect(roughly(other)).toBeCloseTo(roughly(first), 6);
      }
    }),
  );
});

test.each([
  ['Expand and simplify', '+−×', /^[^(]*$/],
  ['Simplify', '+−×÷', /^[^×÷]*$/],
])('%s keeps the value in every step', (instruction, signs, finished) => {
  const term = fc
    .tuple(between(2, 9), fc.constantFrom('', 'x', 'x²'))
    .map(([count, power]) => (power ? `(${count}${power})` : `${count}`));
  fc.assert(
    fc.property(sumsOf(term, signs), between(1, 10), (sum, x) => {
      const problem = `x − ${sum}`;
      const solution = solveText(`${instruction} ${problem}`);
      // A long fraction may pass the limit on terms.
      fc.pre(!!solution || !problem.includes('÷'));
      const { answer, steps } = solution!;
      expect(answer).toMatch(finished);
      for (const line of [answer, ...steps.map(mathsOf).filter(Boolean)])
        expect(exactly(line, x)).toBe(exactly(problem, x));
    }),
  );
});

test('a product of linear factors is found again from its expansion', () => {
  fc.assert(
    fc.property(nonZero, fc.array(fc.tuple(between(1, 4), small), { minLength: 2, maxLength: 4 }), (count, factors) => {
      const product = count + factors.map(([a, b]) => `(${a}x + ${b})`).join('');
      fc.pre(factors.some(([, b]) => b !== 0));
      const { answer, steps } = solveText(`Factorise ${solveText(product)!.answer}`)!;
      for (const line of [answer, ...steps.map(mathsOf)]) expect(exactly(line, 7)).toBe(exactly(product, 7));
      for (const [, bracket] of answer.matchAll(/\((.*?)\)/g)) {
        const [, a, b] = /^(\d*)x [+−] (\d+)$/.exec(bracket)!;
        expect(doubles.gcd(Number(a || 1), Number(b))).toBe(1);
      }
    }),
  );
});

/** `problem` comes to ax² + bx + c = 0. */
function expectAllRoots(problem: string, [a, b, c]: number[]) {
  const { answer, steps } = solveText(problem)!;
  if (a === 0 && b === 0) return void expect(answer).toBe(c === 0 ? 'Any number' : 'No solution');
  if (b * b < 4 * a * c) return void expect(answer).toBe('No real solution');

  const roots = answer.split(' or ').map((root) => roughly(root.slice(4)));
  expect(new Set(roots).size).toBe(a === 0 || b * b === 4 * a * c ? 1 : 2);
  const equations = steps.map(mathsOf).filter((each) => /^[^=±≈a]+=[^=±≈]+$/.test(each));
  for (const x of roots) {
    expect(a * x * x + b * x + c).toBeCloseTo(0, 6);
    for (const [left, right] of equations.map((equation) => equation.split('=')))
      expect(roughly(left, x)).toBeCloseTo(roughly(right, x), 6);
  }
}

describe('an equation gets all of its roots, and they solve it in every step', () => {
  test('with a fraction on each side', () => {
    const side = fc.tuple(fc.oneof(fc.constant(0), small), small, small, between(1, 4));
    const write = ([a, b, c, below]: number[]) => `(${a}x² + ${b}x + ${c})/${below}`;
    fc.assert(
      fc.property(side, side, (left, right) => {
        const coefficients = [0, 1, 2].map((index) => left[index] * right[3] - right[index] * left[3]);
        expectAllRoots(`${write(left)} = ${write(right)}`, coefficients);
      }),
    );
  });

  test('as a square, as a product, and by a method that is asked for', () => {
    fc.assert(
      fc.property(nonZero, nonZero, small, small, (k, a, b, c) => {
        expectAllRoots(`${c} = ${k}(${a}x + ${b})²`, [k * a * a, 2 * k * a * b, k * b * b - c]);
        expectAllRoots(`(${k}x + ${c})(${a}x + ${b}) = 0`, [k * a, k * b + a * c, b * c]);
        for (const method of ['completing the square', 'the formula'])
          expectAllRoots(`Solve by ${method}: ${a}x² + ${b}x = ${c}`, [a, b, -c]);
      }),
    );
  });
});

test('a word that is not known is never passed over', () => {
  const word = fc.constantFrom(
    ...'double halve estimate negate invert square cube opposite not up down twice inverse'.split(' '),
  );
  const line = fc.constantFrom(
    'Work out 3 + 4',
    'Solve 2x = 6 for x',
    'Round 2.46 to 1 decimal place',
    'Factorise x² − 1 fully',
  );
  fc.assert(
    fc.property(word, line, between(0, 6), (extra, text, place) => {
      expect(solveText(text.split(' ').toSpliced(place, 0, extra).join(' '))).toBeUndefined();
    }),
  );
});

test('any text gives a solution or nothing, never a throw', () => {
  const pieces = [
    ...'0123456789.,xx+−×÷/^²³()|%°$!√=□ ',
    '(x+1)',
    'sin',
    ' of ',
    'solve ',
    'factor ',
    ' to 2 sf',
    ' as a fraction',
  ];
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...pieces), maxLength: 9 }), (problem) => {
      expect(solveText(problem)?.steps.length ?? 1).toBeGreaterThan(0);
    }),
    { numRuns: 3000 },
  );
});
