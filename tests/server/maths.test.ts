import { isSameAnswer } from '@/server/src/maths/same-answer';
import { solveText } from '@/server/src/maths/solve-text';

/** Rows of `problem → answer`. */
function answers(table: string) {
  const rows = table.trim().split('\n');
  test.each(rows.map((row) => row.trim().split(' → ')))('%s gives %s', (problem, answer) => {
    expect(solveText(problem)).toMatchObject({ problemText: problem, answer });
  });
}

function refuses(...problems: string[]) {
  test.each(problems)('“%s” gets no answer', (problem) => expect(solveText(problem)).toBeUndefined());
}

describe('arithmetic as printed', () => {
  answers(`
    2 + 3 × 4 → 14
    1/7 + 7/8 → 57/56
    59 × 51 ÷ 2 → 1504.5
    0.1 + 0.2 → 0.3
    829 ÷ 42 − 8 → 493/42
    √(49) + 2^10 → 1031
    3/4 ÷ 1/2 → 3/2
    3/4 / 1/2 → 3/2
    ½ + ¼ → 3/4
    4 − 2 1/2 → 3/2
    275·6 → 1650
    348(705) → 245340
    2[1+3(10−2)] → 50
    6 ÷ 2(1 + 2) → 9
    |−4| → 4
    −(−4) → 4
    5⁻² → 1/25
    1,375 × 0,2 → 0.275
    1,375 × 2 → 2750
    1,375x = 0,275 → x = 0.2
    2000-75 → 1925
    2024 − 2023 → 1
    2023 − 2024 = → −1
    5 ÷ (2 − 2) → Undefined
  `);
  refuses(
    '9^9^9',
    '42',
    '50%',
    '$4.5',
    '(2 + 3',
    '3 + 4 = 7',
    '',
    '2 +',
    '√(−4)',
    '1 + 2 + 3 + ...',
    '1+'.repeat(125) + '1',
  );
  refuses('2023-2024', '2023 − 2024', '2023/24', '1939–45', '12/5/2024', '25-12-2024', '555-123-4567', '2 of 5');
  refuses('Exercise 3-4', 'Questions: 1 − 10', 'Answers 1-5', 'Subtraction 1-20', '3 points + 4 + 5', '6 ÷ 1/2 of 4');
});

describe('percentages, angles and money', () => {
  answers(`
    20% + 30% → 50%
    100% − 35% → 65%
    1/2 + 25% → 0.75
    25% + 1/2 → 0.75
    1 1/2 − 25% − 5% → 1.2
    80 + 25% → 100
    15% of 240 → 36
    33 1/3% of 90 → 30
    20% of x = 15 → x = 75
    x + 40° = 180° → x = 140°
    (2x + 10)° + 50° = 180° → x = 60
    360°/n = 40° → n = 9
    180° − 35° − 90° → 55°
    3/5 of £45 → £27
    £4.50 × 3 → £13.50
    −$3 + $1.5 → −$1.50
    $10 ÷ 3 → ≈ $3.33
    $12 ÷ $3 → 4
  `);
  refuses('x + 10% = 11', '0.5 + 25%', '1/2% of 80', '£1.20 + 50p', '$1 + €2', '$3 × $4', '20°C + 5°C');
});

describe('roots and functions', () => {
  answers(`
    16^(1/2) → 4
    27^(−2/3) → 1/9
    √48 + √75 → 9√(3)
    6/√5 → 6√(5)/5
    3/(2 + √3) → 6 − 3√(3)
    10√6 ÷ 2√3 → 5√(2)
    ∛54 + ∛16 → 5∛(2)
    ⁵√243 → 3
    √(2) + 1 → ≈ 2.414214
    π × 4.5² → ≈ 63.617251
    12 sin 40° → ≈ 7.713451
    sin 30 → 1/2
    cos(π/6) → √(3)/2
    tan^-1(1) → 45°
  `);
  refuses('sin(2)', '16^1/2', '6/2√3', 'Simplify 12 sin 40°');
});

describe('room for the answer', () => {
  answers(`
    7 × 8 = → 56
    7 × 8 = ? → 56
    8 + 7 = .......... → 15
    £4.50 + £2 = £____ → £6.50
    7 + 5 (2 marks) Answer: ______ → 12
    3x + 4 = 19 x = ........ → x = 5
    7 + □ = 12 → 5
    __ x 4 = 20 → 5
    3/4 = ?/12 → 9
    3/4 = ___% → 75
    2. (x + 1)(x − 3) = 5 → x = 4 or x = −2
    (a) 5 + 7 → 12
  `);
  refuses('17 ÷ 5 = __ r __', '2□ + 5 = 30', '□ + □ = 8', '3x + 4 = 19 (2)', '(2) x + 1 = 5', '3x + 4 = 19, y = ____');
});

describe('expressions', () => {
  answers(`
    (p − 4)(p² − 6p + 9) → p³ − 10p² + 33p − 36
    3(x + 2)² − 2(x − 1) → 3x² + 10x + 14
    3(2 − x) → 6 − 3x
    3m³ − 21m² + 30m → 3m(m − 5)(m − 2)
    8 − 343t³ → (2 − 7t)(4 + 14t + 49t²)
    Factor x⁴ − 16 → (x − 2)(x + 2)(x² + 4)
    Factor x⁴ + 4 → (x² − 2x + 2)(x² + 2x + 2)
    Factor x³ − 7x − 6 → (x + 1)(x − 3)(x + 2)
    Factor x² + 4 → Does not factorise
    12x² ÷ 3x → 4x
    6x^2/3x → 2x
    (x² − 9)/(x² + 5x + 6) → (x − 3)/(x + 2)
    (x + 1)/2 + (x − 3)/5 → (7x − 1)/10
    (x² + 3x + 5) ÷ (x + 1) → x + 2 + 3/(x + 1)
  `);
  refuses(
    '3x − 4',
    '2a + 3b − a',
    '(1 + i)(1 − i)',
    'P(5,2)',
    'f(3) + f(1)',
    '(1,2) + (3,4)',
    '2x(3+4)',
    '√4x',
    'Factor x⁸ + x + 7',
  );
});

describe('equations', () => {
  answers(`
    9x − 7 = 30 → x = 37/9
    0.4x + 1 = 2 → x = 2.5
    21 − 4y = 2 → y = 19/4
    (x + 7)/2 = −3 → x = −13
    x ÷ 1/2 = 6 → x = 3
    1/2x + 3 = 7 → x = 8
    2e+3=5 → e = 1
    6(x + 1) = 6(x − 3) → No solution
    2(x + 1) = 2x + 2 → Any number
    (x + 1)² = x² + 5 → x = 2
    x² − 2x − 1 = 0 → x = 1 + √(2) or x = 1 − √(2)
    6x² + 6x − 9 = 0 → x = (−1 + √(7))/2 or x = (−1 − √(7))/2
    9x² − 75 = 0 → x = 5√(3)/3 or x = −5√(3)/3
    4x² = 12x − 9 → x = 3/2
    x² = 3x → x = 3 or x = 0
    x² − 2x + 5 = 0 → No real solution
    x² = −4 → No real solution
    x³ = 8 → x = 2
    12/x = 4 → x = 3
    x/(x − 2) = 2/(x − 2) → No solution
  `);
  refuses(
    'x = 3',
    'x = 1 = 2',
    'x + y = 3',
    '2x + 3 < 11',
    '2^x = 8',
    'x^0 = 1',
    'x/0 = 1',
    '(x + 1)/0 = 1',
    '√(x) = 2',
    'x³ = 2',
  );
  refuses('x2 − 4 = 0', '(x + 1)2 = 4', '2^2x = 16', 'x/2(x + 1) = 3', '2 x (x + 1) = 6', '5/2x + 3/x = 1');
});

describe('typed on a phone', () => {
  answers(`
    X^2-5x+6=0 → x = 3 or x = 2
    SOLVE 2X+3=11 → X = 4
    factorise 8-343t^3 → (2 − 7t)(4 + 14t + 49t²)
    sqrt(48)+sqrt(75) → 9√(3)
    7x8 → 56
    3 x -4 → −12
    (-3)x(-4) → 12
    4 x n = 20 → n = 5
    2 x - 3 = 5 → x = 4
    what is 15 percent of 80? → 12
  `);
  test('spaces and line breaks are tidied', () => {
    expect(solveText('  Solve\n2x  +\t3 = 11 ')).toMatchObject({ problemText: 'Solve 2x + 3 = 11', answer: 'x = 4' });
  });
});

describe('instructions', () => {
  answers(`
    Write as a percentage 3/4 → 75%
    Write 2/3 as a percentage to 1 d.p. → 66.7%
    Express 7/8 as a decimal → 0.875
    Convert 1/3 to a decimal. → ≈ 0.333333
    Change 45% into a fraction in its lowest terms → 9/20
    Work out 2 1/3 × 1 1/2. Give your answer as a mixed number in its simplest form. → 3 1/2
    Write 45000 in standard form → 4.5 × 10⁴
    Round to 1 decimal place 2.46 + 1.32 → 3.8
    Round 4,567 to the nearest hundred → 4600
    Round to the nearest hundredth: −0.125 → −0.13
    Round to the nearest 1000: 45,678 → 46000
    Round 9.996 to 2dp → 10.00
    0.09996 (3 s.f.) → 0.100
    Solve 3x² − 5x − 1 = 0. Give your solutions correct to 2 decimal places. → x ≈ 1.85 or x ≈ −0.18
    Solve 6x = 4, giving your answer as a fraction in its simplest form → x = 2/3
    If 3x + 2 = 11, what is the value of x? → x = 3
    Find the roots of x² = 4 → x = 2 or x = −2
    Evaluate 3x² + x when x = −4 → 44
    Rationalise the denominator of 10/√2 → 5√(2)
    Write √75 in the form k√3 → 5√(3)
    Expand and simplify (x + 1)(x + 2)(x − 3) → x³ − 7x − 6
    Factorise fully (x + 1)² − 4 → (x − 1)(x + 3)
    Factor out the GCF: 2x² − 8 → 2(x² − 4)
    Factor the common factor out of each expression. 12 + 8b² → 4(3 + 2b²)
    Resolve into factors x² − 25 → (x − 5)(x + 5)
    Write as a product x² − 4 → (x − 2)(x + 2)
    Simplify. Your answer should contain only positive exponents. 2m² ÷ m³ → 2/m
    Simplify as much as possible 3a + 2a − a → 4a
    Calculate mentally 25 × 4 → 100
    What value of x makes the equation true? 2x + 3 = 11 → x = 4
    Find the value of y that satisfies 2y + 3 = 11 → y = 4
    Find all values of x for which x² = 9 → x = 3 or x = −3
    Find the solution set: x² = 9 → x = 3 or x = −3
    Make t the subject of 3t + 2 = 8 → t = 2
    Example 2: Solve the two-step equation 2x + 3 = 9 → x = 3
    (b) Hence, or otherwise, solve x² − x − 6 = 0 → x = 3 or x = −2
    Put in simplest form: 18/24 → 3/4
    Simplify by removing parentheses: 3(x − 2) − (x + 1) → 2x − 7
    Use the distributive property to rewrite 3(x + 4) → 3x + 12
    Factor the sum of cubes: x³ + 27 → (x + 3)(x² − 3x + 9)
    Simplify. Assume that no denominator is zero. (x² − 1)/(x − 1) → x + 1
    Substitute x = 4 into 3x + 2 → 14
    Simplify 6x − 3 → 6x − 3
    Solve for x −2x + 3 = 7 → x = −2
    Solve for x: 12 + 4 × 9 → 48
    Perform each indicated operation. 1/3 · 4/3 → 4/9
  `);
  refuses(
    ...[
      'Find the reciprocal of 2/3',
      'Estimate 19 × 21',
      'Write as a product 4 + 4 + 4',
      'Solve x² = 9. Assume all variables are positive.',
      'Find the difference of squares: x² − 49',
      'Example 2 − 3 + 4',
      'Make y the subject of 3x + 2 = 8',
      'Substitute x = 4 into 3x + 2 = 8',
      'Differentiate x² + 3x',
      'Round 2.46 + 1.32',
      'Round up 2.41 to 1 dp',
    ],
    ...[
      'Write 20 as a percentage of 80',
      'Write 0.333... as a fraction',
      'Write 3/4 as a decimal and as a percentage',
      '3/4 decimal',
    ],
    ...[
      'If 3x + 2 = 11, find 2x',
      'Find the positive solution of x² = 9',
      'Find the sum of the solutions of x² + x = 2',
    ],
    ...[
      'Solve for y: 3x = 6',
      'Solve x² − 5x + 6',
      'Factorise x² − 4 = 0',
      'Solve x² − 2x − 1 = 0 by factorising',
      'Expand 2³',
    ],
    ...[
      'Find x (x + 1)/2 = 3',
      'Solve - 2x = 6',
      'Solve for x + 3 = 2x',
      'Solve for x(x + 1) = 6',
      '7/2 mixed number',
      'Write 3.2 × 10³ in standard form',
      'Write √2 as a fraction',
    ],
  );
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
    ['2/3 × 3/2', ['Multiply: 2/3 × 3/2 = (2 × 3)/(3 × 2) = 1']],
    ['80 − 10%', ['Subtract 10% of 80: 80 − 10% = 80 − 8 = 72']],
    ['√48', ['Simplify the root: √(48) = √(16 × 3) = 4√(3)', 'As a decimal: 4√(3) ≈ 6.928203']],
    ['(x + 2)(x − 3)', ['Expand the brackets: x² − 3x + 2x − 6', 'Collect like terms: x² − x − 6']],
    [
      '6x² + 7x − 3',
      [
        'Split the middle term, as −2 and 9 have the product −18 and the sum 7: 6x² − 2x + 9x − 3',
        'Factorise in pairs: 2x(3x − 1) + 3(3x − 1)',
        'Take out the common bracket: (3x − 1)(2x + 3)',
      ],
    ],
    ['(x + 2)(x − 3) = 0', ['One of the factors must be 0: x + 2 = 0 or x − 3 = 0', 'Solve: x = −2 or x = 3']],
    [
      '(x + 5)² = 4',
      [
        'Take the square root of both sides: x + 5 = ±√(4) = ±2',
        'Subtract 5 from both sides: x = −5 ± 2',
        'Take each sign in turn: x = −3 or x = −7',
      ],
    ],
    ['Solve and check 3x = 12', ['Divide by 3: x = 4', 'Check x = 4: 3(4) = 12']],
  ])('of %s', (problem, steps) => {
    expect(solveText(problem)?.steps).toEqual(steps);
  });

  test.each([
    ['by factorising', /^Factorise/],
    ['using the quadratic formula', /^Use the formula/],
    ['by completing the square', /to complete the square/],
  ])('a quadratic is solved %s when that is asked', (method, step) => {
    expect(solveText(`Solve x² − 6x + 8 = 0 ${method}`)).toMatchObject({
      answer: 'x = 4 or x = 2',
      steps: expect.arrayContaining([expect.stringMatching(step)]),
    });
  });
});

test.each([
  ['x = 5/2', '2.5', true],
  ['x = 1 + √(2) or x = 1 − √(2)', 'x = 1 ± sqrt(2)', true],
  ['x = 3 or x = 2', 'x = 2, x = 3', true],
  ['No real solution', 'No solutions.', true],
  ['3m(m − 5)(m − 2)', '3m(m-2)(m-5)', true],
  ['(x + 1)²', '(x+1)(x+1)', true],
  ['x² − x − 6', '-6 - x + x^2', true],
  ['x = 140°', '140°', true],
  ['£13.50', '£13.5', true],
  ['3.8', '≈ 3.8', true],
  ['17/4', '4 1/4', true],
  ['Does not factorise', 'Prime', true],
  ['(x − 1)(x + 1)', 'x² − 1', false],
  ['4(x + 2)', '2(2x + 4)', false],
  ['(x − 1)(x + 2)', '(x + 1)(x − 2)', false],
  ['75%', '0.75', false],
  ['x = 37/9', 'x = 4.11', false],
  ['x = 3 or x = 2', 'x = 3', false],
  ['Any number', 'No solution', false],
  ['14', 'fourteen', false],
])('“%s” is the same as “%s”: %s', (first, second, isSame) => {
  expect(isSameAnswer(first, second)).toBe(isSame);
});
