import * as fc from 'fast-check';

import { SCIENTIFIC_KEYS, STANDARD_KEYS } from '@/constants/keypads';
import { printTree } from '@/lib/calculator';
import { explainShare, longDigits, shortFraction, withDecimals } from '@/lib/calculator/details';
import {
  EMPTY_EDITOR,
  insertResult,
  moveCursor,
  placeCursor,
  pressKey,
  preview,
  treeSoFar,
} from '@/lib/calculator/editor';
import { drawPieces, writePieces } from '@/lib/calculator/pieces';
import { pasteText } from '@/lib/calculator/typed-text';
import { PLAIN_STYLE, styleOfLocale } from '@/lib/decimal';

import { anyTree } from './arbitraries';
import { calc, DEFAULTS } from './helpers';

const GERMAN = styleOfLocale('de-DE');
const pressAll = (keys, from = EMPTY_EDITOR) =>
  keys.reduce((editor, key) => (key === '←' ? moveCursor(editor, -1) : pressKey(editor, key, DEFAULTS)), from);
const keyIn = (keys) => pressAll(keys.match(/[a-z]+\(|[√∛]\(|root|backspace|\S/g));

test.each([
  ['100÷3= ×3=', '100'],
  ['√(2)= ²= −2=', '0'],
  ['1−5= ²=', '16'],
  ['5−−3=', '8'],
  ['5+×3=', '15'],
  ['.5.2+=', '0.52'],
  ['2= 7=', '7'],
  ['2E−3=', '0.002'],
  ['2e−3=', '2.4365636569'],
  ['2E−(3=', '0.002'],
  ['32 root 5=', '2'],
  ['2 sin( backspace 3=', '23'],
  ['12+3 ←←← 0=', '105'],
  ['12+3 ←← backspace=', '4'],
  ['1+2= ← 4=', '43'],
  ['1.5 ←← .=', '1.5'],
  ['1.2+3.4 ←←← backspace=', 'unreadable'],
  ['2E3+3 ←← backspace=', 'unreadable'],
  ['(1+2)×3 ←←←←←← backspace=', 'unreadable'],
  ['5 ←← backspace=', '5'],
  ['(2E−=', '2'],
  ['cos(1E−150)= −1= ×1E300=', 'too-complex'],
])('%s gives %s', (keys, expected) => {
  const { result, error } = keyIn(keys);
  expect(result?.text ?? error.cause).toBe(expected);
});

test('an implied × is drawn', () => expect(writePieces(keyIn('2π(3)4').pieces, PLAIN_STYLE)).toBe('2×π×(3)×4'));

test('a chain of 1,000 results keeps its digits', () => {
  const chain = Array.from({ length: 500 }, () => ['×', 'π', '=', '÷', 'π', '=']).flat();
  expect(pressAll([...chain, '²', '='], keyIn('√(2=')).result).toMatchObject({ text: '2', rounded: false });
});

test('random keys never throw, and = gives what the preview showed', () => {
  const faces = [...STANDARD_KEYS, ...SCIENTIFIC_KEYS].flat().flatMap((face) => [face, face.shifted ?? face]);
  const anyKey = fc.constantFrom('←', '←', '←', ...faces.map(({ key }) => key).filter((key) => key !== 'shift'));
  fc.assert(
    fc.property(fc.array(anyKey, { maxLength: 30, size: 'max' }), (keys) => {
      const editor = pressAll(keys);
      expect(drawPieces(editor.pieces, GERMAN)).toHaveLength(editor.pieces.length);
      expect(pressAll(['clear', '7', '='], editor).result.text).toBe('7');
      const { result } = pressAll(['='], editor);
      if (result) expect(preview(editor.pieces, DEFAULTS).text).toBe(result.text);
    }),
  );
});

test('pasted text gives what the same text gives in the terminal', () => {
  fc.assert(
    fc.property(anyTree.map(printTree), (text) => {
      const { result, error } = pressAll(['='], pasteText(EMPTY_EDITOR, text, DEFAULTS));
      expect([text, result?.text ?? error.cause]).toEqual([text, calc(text)]);
    }),
  );
});

test.each(['12 apples', '34'])('pasting %s after 12 changes nothing and says why', (text) => {
  expect(pasteText(keyIn('12'), text, DEFAULTS)).toMatchObject({ pieces: ['1', '2'], error: { cause: 'unreadable' } });
});

test.each([
  ['3×', '(1+2)', '9'],
  ['100+', '(10%)', '100.1'],
  ['2', '+5', '7'],
  ['2', '√9+1', '7'],
])('%s, then pasting %s, gives %s', (keys, text, expected) => {
  expect(pressAll(['='], pasteText(keyIn(keys), text, DEFAULTS)).result.text).toBe(expected);
});

test('each piece is drawn with its own marks', () => {
  expect(drawPieces(keyIn('1234.5E−3π').pieces, GERMAN)).toEqual(['1.', '2', '3', '4', ',', '5', 'E', '−', '3', '×π']);
});

test('a result and pasted text go in at the cursor', () => {
  const third = keyIn('1÷3=').result;
  expect(pressAll(['='], insertResult(placeCursor(keyIn('6+1'), 1), third)).result.text).toBe('3');
  expect(pressAll(['='], pasteText(keyIn('6+1←←×'), '1,000', DEFAULTS)).result.text).toBe('6001');
  expect(pasteText(keyIn('6×1←'), '5', DEFAULTS).error.detail).toBe('two numbers side by side');
  expect(insertResult(keyIn('2E'), third).error.detail).toBe('the exponent needs its digits');
});

test.each([
  ['−100÷3=', '-33.333333333333333333333333333333333333333333333333', '-100/3'],
  ['√(2=', '1.4142135623730950488016887242096980785696718753769', undefined],
  ['0.1+0.2=', '0.3', '3/10'],
  ['6÷3=', '2', undefined],
  ['√(2)×√(2)−2=', '0', undefined],
])('%s in full is %s, the fraction %s', (keys, digits, fraction) => {
  const { value } = keyIn(keys).result;
  expect([longDigits(value).value.text, shortFraction(value)]).toEqual([digits, fraction]);
});

test('a result follows the decimals setting from its full value', () => {
  const coarse = withDecimals(keyIn('1÷8=').result, 2);
  expect(coarse).toMatchObject({ text: '0.13', rounded: true });
  expect(withDecimals(coarse, 10)).toMatchObject({ text: '0.125', rounded: false });
});

test.each([
  ['46+10%', ['10', '46', '4.6']],
  ['100+10%−5%+', ['5', '110', '5.5']],
  ['2×(80−25%)+1', ['25', '80', '20']],
  ['100×10%', undefined],
  ['100+(10%)', undefined],
])('the percentage in %s is explained as %j', (keys, expected) => {
  const share = explainShare(treeSoFar(keyIn(keys).pieces), DEFAULTS);
  expect(share && [share.percent.text, share.total.text, share.amount.text]).toEqual(expected);
});
