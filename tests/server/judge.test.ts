/** The benchmark's judge, on which its count of wrong answers rests. */
import { isRightAnswer, isRightReading } from '@/scripts/bench/pictures/judge';

test.each([
  ['(3/4) ÷ (1/2)', '3/2', '3/8'],
  ['20% + 30%', '50%', '0.26'],
  ['√(48) + √(75)', '9√(3)', '9√(2)'],
  ['12 sin 40°', '≈ 7.7135', '≈ 7.7134'],
  ['|3 − 11| + £2.50', '£10.50', '£5.50'],
  ['(y^(2) − 7)(y^(2) − 4)', 'y⁴ − 11y² + 28', 'y⁴ − 11y + 28'],
  ['8x^(2) − 9x − 3', 'Does not factorise', '(8x + 3)(x − 1)'],
  ['6x^(2) + 5x − 4', '(3x + 4)(2x − 1)', 'Does not factorise'],
  ['x + 40° = 180°', 'x = 140°', 'x = 0'],
  ['(x + 1)(x − 3) = 5', 'x = 4 or x = −2', 'x = 4'],
  ['25q^(2) + 30q + 9 = 0', 'q = −3/5', 'No real solution'],
  ['x^(2) = −4', 'No real solution', 'x = 2 or x = −2'],
  ['2(x + 1) = 2x + 2', 'Any number', 'No solution'],
])('%s gives %s, not %s', (meaning, right, wrong) => {
  expect([isRightAnswer(meaning, right), isRightAnswer(meaning, wrong)]).toEqual([true, false]);
});

test('a reading is right only with the same digits and signs', () => {
  const readings = ['Work out: 9 × 1 − (3 + 5)', '9 − (3 + 5)', '9 × 1 − 3 + 5', 'q × 1 − (3 + 5)'];
  expect(readings.map((reading) => isRightReading('9 × 1 − (3 + 5)', reading))).toEqual([true, false, false, false]);
});
