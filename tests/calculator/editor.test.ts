import * as fc from 'fast-check';

import { SCIENTIFIC_KEYS, STANDARD_KEYS } from '@/constants/keypads';
import { printTree } from '@/lib/calculator';
import { EMPTY_EDITOR, pressKey, preview } from '@/lib/calculator/editor';
import { writePieces } from '@/lib/calculator/pieces';
import { pasteText } from '@/lib/calculator/typed-text';
import { PLAIN_STYLE } from '@/lib/decimal';

import { anyTree } from './arbitraries';
import { calc, DEFAULTS } from './helpers';

const pressAll = (keys, from = EMPTY_EDITOR) => keys.reduce((editor, key) => pressKey(editor, key, DEFAULTS), from);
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
  const anyKey = fc.constantFrom(...faces.map(({ key }) => key).filter((key) => key !== 'shift'));
  fc.assert(
    fc.property(fc.array(anyKey, { maxLength: 30, size: 'max' }), (keys) => {
      const editor = pressAll(keys);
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
