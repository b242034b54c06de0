import * as fc from 'fast-check';

import { SCIENTIFIC_KEYS, STANDARD_KEYS } from '@/constants/keypads';
import { parseText, printTree } from '@/lib/calculator';
import { EMPTY_EDITOR } from '@/lib/calculator/editor';
import { isInfix, isResult, needsValue } from '@/lib/calculator/pieces';
import { drawWords } from '@/lib/calculator/sum/drawing';
import { preview } from '@/lib/calculator/sum/preview';
import { parsePieces } from '@/lib/calculator/sum/reading';
import { readEditor } from '@/lib/calculator/sum/stored';
import { pasteText } from '@/lib/calculator/typed-text';
import { styleOfLocale } from '@/lib/decimal';

import { calc, DEFAULTS } from './helpers';
import { drawn, keyIn, step } from './keying';

const KEYS = [...STANDARD_KEYS, ...SCIENTIFIC_KEYS]
  .flat()
  .flatMap(({ key, shifted }) => (shifted ? [key, shifted.key] : [key]))
  .filter((key) => key !== 'shift');
const STROKES = KEYS.filter((key) => !['clear', 'backspace', '='].includes(key));
const PASTED = ['3/4 ÷ 1/2', '40°', '|−3|', '∜16', '√9', '2³'];

const act = (editor, action) => (PASTED.includes(action) ? pasteText(editor, action, DEFAULTS) : step(editor, action));
const anyOf = (...actions) =>
  fc
    .array(fc.constantFrom(...KEYS, ...actions, 'root', '^', '²', ')', '←'), { maxLength: 20, size: 'max' })
    .map((actions) => actions.reduce(act, EMPTY_EDITOR));
const anyEditor = anyOf(...PASTED, '[1÷3]', '[1−5]', '[7×2]');

test('what is evaluated is the sum that is drawn, as the reader of typed text reads it', () => {
  fc.assert(
    fc.property(anyEditor, (editor) => {
      // The drawing of a long result is rounded, so a constant stands in for it.
      const pieces = editor.pieces.map((piece) => (isResult(piece) ? 'π' : piece));
      const tree = parsePieces(pieces);
      fc.pre(tree.ok);
      const text = drawn({ pieces });
      const read = parseText(text, DEFAULTS);
      // Without a ÷ beside it, / is read as ÷, which groups otherwise to the same value.
      if (!pieces.includes('/')) expect([text, printTree(read.value)]).toEqual([text, printTree(tree.value)]);
      const { result, error } = step({ pieces }, '=');
      expect([text, result?.text ?? error.cause]).toEqual([text, calc(text)]);
    }),
  );
});

test('any keys leave a sum that can be drawn and stored, and = gives what the preview showed', () => {
  fc.assert(
    fc.property(anyEditor, (editor) => {
      const { pieces } = editor;
      expect(drawWords(pieces, styleOfLocale('de-DE')).flatMap(({ texts }) => texts)).toHaveLength(pieces.length);
      expect(readEditor(JSON.parse(JSON.stringify(editor))).pieces).toEqual(pieces);
      expect(keyIn('C7=', editor).result.text).toBe('7');
      const [{ shown }, { result }] = [preview(pieces, DEFAULTS), step(editor, '=')];
      if (shown && result) expect(shown).toEqual({ text: result.text, rounded: result.rounded });
    }),
  );
});

test('a key goes into the sum or says why not, and takes out only what it replaces', () => {
  const count = (pieces, piece) => pieces.filter((other) => other === piece).length;
  fc.assert(
    fc.property(anyOf(), ({ pieces, tail = 0 }) => {
      fc.pre(!pieces.some(isResult));
      const before = pieces.slice(0, pieces.length - tail);
      const text = before.join('');
      for (const key of STROKES) {
        const after = step({ pieces, tail }, key);
        const isImplied = /E−?$/.test(text) && (key === 'E' || key === '+');
        if (after.note) expect(after.pieces).toEqual(pieces);
        if (after.note || isImplied) continue;

        const kept = [...before];
        if (/\d/.test(key) && /(?<![\d.E]|E−)0$/.test(text)) kept.pop();
        while (needsValue(key) && key !== '−' && (isInfix(kept.at(-1)) || kept.at(-1) === 'E')) kept.pop();
        const wanted = [...kept, key, ...pieces.slice(before.length)];
        const lost = wanted.filter((piece) => count(after.pieces, piece) < count(wanted, piece));
        expect([text, key, lost]).toEqual([text, key, []]);
      }
    }),
  );
});
