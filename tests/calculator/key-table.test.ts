/**
 * Every key in every state. A cell is the sum as it is then drawn, where k is the key and | is a cursor that is not at
 * the end. The letters after it say which open-source calculators come to the same sum, as read from their source:
 *   A  Android's ExactCalculator: Calculator.java and CalculatorExpr.java, in LineageOS at 7f55495
 *   W  Windows Calculator: scicomm.cpp at 00dff6e, and StandardCalculatorViewModel.cpp for keys after an error
 * Neither has a cursor. docs/calculator.md gives the reason wherever this one follows neither.
 */
import { SCIENTIFIC_KEYS, STANDARD_KEYS } from '@/constants/keypads';
import { drawWords } from '@/lib/calculator/sum/drawing';
import { PLAIN_STYLE } from '@/lib/decimal';

import { keyIn, step } from './keying';

/** Empty, in a number, after an operator, after =, after Error, after a reused result (R), and mid-sum. */
const STATES = ['', '12', '12×', '2+3=', '5÷0=', '1+[1÷3]', '12+34←'];

// prettier-ignore
const TABLE = {
  '0 1 2 3 4 5 6 7 8 9':
               ['k AW',    '12k AW',    '12×k AW',   'k AW',     'k W',      '1+k W',      '12+3k|4'],
  '.':         ['0. AW',   '12. AW',    '12×0. AW',  '0. AW',    '0. W',     '1+0. W',     '12+3.|4'],
  'E':         ['1E',      '12E W',     '12×1E',     '5E',       '1E',       '1+R×1E',     '12+3E|4'],
  '+ × ÷ ^':   ['0k W',    '12k AW',    '12k AW',    '5k AW',    '5÷0k A',   '1+Rk AW',    '12+3k|4'],
  'root':      ['0^(1÷ W', '12^(1÷ W',  '12^(1÷ W',  '5^(1÷ W',  '5÷0^(1÷',  '1+R^(1÷ W',  '12+3^(1÷|4)'],
  '−':         ['− A',     '12− AW',    '12×− A',    '5− AW',    '−',        '1+R− AW',    '12+3−|4'],
  '² !':       ['0k W',    '12k AW',    '12k',       '5k AW',    '5÷0k A',   '1+Rk AW',    '12+3k|×4'],
  '%':         ['0% W',    '12% A',     '12%',       '5% A',     '5÷0% A',   '1+R% AW',    '12+3%|×4'],
  'sin( cos( tan( asin( acos( atan( ln( log( √( ∛(':
               ['k A',     '12×k A',    '12×k A',    'k5) W',    'k',        '1+R×k A',    '12+3×k|4'],
  'π e':       ['k AW',    '12×k A',    '12×k AW',   'k AW',     'k',        '1+R×k A',    '12+3×k|×4'],
  '(':         ['( AW',    '12×( A',    '12×( AW',   '( AW',     '(',        '1+R×( A',    '12+3×(|4'],
  ')':         [' W',      '(12) W',    '(12)',      '2+3=5 W',  '(5÷0)',    '(1+R)',      '(12+3)|×4'],
  '=':         [' A',      '12=12 W',   '12=12',     '2+3=5 A',  '5÷0=Error A', '1+R=1.3333333333 AW', '12+34=46'],
  'backspace': [' AW',     '1 AW',      '12 A',      '2+ A',     '5÷ A',     '1+ A',       '12+|4'],
  'clear':     [' AW',     ' AW',       ' AW',       ' AW',      ' AW',      ' AW',        ''],
};

const ROWS = Object.entries(TABLE).flatMap(([keys, cells]) => keys.split(' ').map((key) => [key, cells]));

function show({ pieces, tail, result, error }) {
  const texts = drawWords(pieces, PLAIN_STYLE).flatMap((word) => word.texts);
  if (tail) texts.splice(-tail, 0, '|');
  return texts.join('').replace('≈0.333333', 'R') + (error ? '=Error' : result ? `=${result.text}` : '');
}

test.each(ROWS)('the %s key', (key, cells) => {
  const expected = cells.map((cell) => cell.split(' ')[0].replace('k', key));
  expect(STATES.map((state) => show(step(keyIn(state), key)))).toEqual(expected);
});

test('the table holds every key', () => {
  const keys = [...STANDARD_KEYS, ...SCIENTIFIC_KEYS].flat().flatMap(({ key, shifted }) => [key, shifted?.key ?? key]);
  expect(new Set(['shift', ...ROWS.map(([key]) => key)])).toEqual(new Set(keys));
});
