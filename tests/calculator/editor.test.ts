import * as fc from 'fast-check';

import { printTree } from '@/lib/calculator';
import { formBeside, formOfResult, longDigits, withDecimals } from '@/lib/calculator/details';
import { EMPTY_EDITOR, withSettings } from '@/lib/calculator/editor';
import { drawWords } from '@/lib/calculator/sum/drawing';
import { preview } from '@/lib/calculator/sum/preview';
import { pasteText } from '@/lib/calculator/typed-text';
import { PLAIN_STYLE, styleOfLocale } from '@/lib/decimal';

import { anyTree } from './arbitraries';
import { calc, DEFAULTS } from './helpers';
import { drawn, keyIn } from './keying';

const answer = ({ result, error }) => result?.text ?? error.cause;

test.each([
  ['100÷3= ×3=', '100'],
  ['√(2)= ²= −2=', '0'],
  ['1−5= ²=', '16'],
  ['5−−3=', '8'],
  ['5+×3=', '15'],
  ['.5.2+=', '0.52'],
  ['2= 7=', '7'],
  ['2e−3=', '2.4365636569'],
  ['2 sin( ⌫ 3=', '23'],
  ['cos(1E−150)= −1= ×1E300=', '-0.0001523087'],
  ['e^(1E−300)= −1=', '1E-300'],
  ['√(2)= ²= −2= ×1E70=', '0'],
  // At the cursor
  ['12+3 ←←← 0=', '105'],
  ['12+3 ←← ⌫=', '4'],
  ['1+2= ← 4=', '43'],
  ['1.5 ←← .=', '1.5'],
  ['1.2+3.4 ←←← ⌫=', 'unreadable'],
  ['2E3+3 ←← ⌫=', 'unreadable'],
  ['(1+2)×3 ←←←←←← ⌫=', 'unreadable'],
  ['5 ←← ⌫=', '5'],
  ['12 ←← ×2=', 'unreadable'],
  // After Error
  ['5÷0= 2+2=', '4'],
  ['5÷0= −3+5=', '2'],
  ['5÷0= ⌫ 2=', '2.5'],
  ['5÷0= ← 1=', '0.5'],
  ['5÷0= ×2=', 'division-by-zero'],
  ['√(−4= +8=', 'not-defined'],
  ['5÷0= [7×2]=', '14'],
  // Entries from History
  ['12+30 [100÷3] ×3=', '112'],
  ['12+345+1 ←←← [7×2]=', '27'],
  ['12+30 ←← [7×2]=', '26'],
  ['[7×2] 0=', '140'],
  ['[7×2] .5=', '14.5'],
  ['[1−5] 0=', '-40'],
  ['(2) [1−5] 0=', '-80'],
  ['[1−5] ²=', '16'],
  ['6÷ [2÷3]=', '9'],
  ['[1÷3] [7×2]=', '14'],
  ['1+ [1÷3] 5=', '6'],
  ['[1÷3] ← 2 [7×2] =', '4.6666666667'],
  ['(1+2) [7×2]=', '42'],
  ['9= √( [4×4]=', '4'],
  // Functions after = and after their value
  ['9+16= √( =', '5'],
  ['9+16= √( +1=', '6'],
  ['9+16= √( −1=', '4'],
  ['1−9= ∛( =', '-2'],
  ['10000= log( √( =', '2'],
  ['7= sin( 30=', '0.5'],
  ['7= sin( −30)=', '-0.5'],
  ['7= log( √( 100=', '1'],
  ['25 √( =', '5'],
  ['9+16 √( ×2=', '17'],
  ['(9+16) √( =', '5'],
  ['10000 log( √( =', '2'],
  ['2 √( 9=', '6'],
  // Roots
  ['32 root 5=', '2'],
  ['27 root 3+1=', '4'],
  ['27 root 3×2=', '6'],
  ['27 root 3(2=', '6'],
  ['27 root (1+2)+1=', '4'],
  ['27 root −3×6=', '2'],
  ['27 root 3^2=', '9'],
  ['2^6 root 3=', '4'],
  ['64 root 2 root 3=', '2'],
  ['(1+27 root 3)×2=', '8'],
  ['27+1 ←← root 3=', '4'],
  ['27 root ⌫ +1=', '28'],
  ['27 root =', '27'],
  // Brackets
  ['2+3)×4=', '20'],
  ['1+2)×3+1)×2=', '20'],
  ['2+3×4 ←← )=', '20'],
  ['(1+2+)×3=', '9'],
  ['5(÷2=', 'unreadable'],
  ['2×()+3=', 'unreadable'],
  // Exponents
  ['2E−3=', '0.002'],
  ['2E+3=', '2000'],
  ['(2E−=', '2'],
  ['2E×3=', '6'],
  ['2E3E2=', '200000'],
  ['2+3= E3=', '5000'],
  ['1÷3= E3=', '333.3333333333'],
  ['2E1.5=', 'unreadable'],
  ['2E(3+1)=', 'unreadable'],
])('%s gives %s', (keys, expected) => expect(answer(keyIn(keys))).toBe(expected));

test.each([
  ['2π(3)4', '2×π×(3)×4'],
  ['2²²', '(2²)²'],
  ['1+3 sin(12²²)!²²²', '1+3×((sin((12²)²)!²)²)²'],
  ['2^6 root 3^2+1', '((2^6)^(1÷3))^2+1'],
  ['74.57÷3= ×', '≈24.8567×'],
  ['3703703÷3= ×', '≈1234567.67×'],
  ['−1÷3= ²', '(≈−0.333333)²'],
  ['2^100= +', '≈1.26765E30+'],
  ['10^30= +', '1E30+'],
])('%s is drawn as %s', (keys, text) => expect(drawn(keyIn(keys))).toBe(text));

test('each piece is drawn with its own marks', () => {
  const [{ texts }] = drawWords(keyIn('1234.5E−3π').pieces, styleOfLocale('de-DE'));
  expect(texts).toEqual(['1.', '2', '3', '4', ',', '5', 'E', '−', '3', '×π']);
});

test.each([
  ['−12.5+3×−4.99−2E−3', '−12.5 +3×−4.99 −2E−3'],
  ['1234.56×1234.56×1234.56÷7', '1234.56×1234.56 ×1234.56÷7'],
])('a line may break in %s as in %s', (keys, expected) => {
  const words = drawWords(keyIn(keys).pieces, PLAIN_STYLE);
  expect(words.map(({ texts }) => texts.join('')).join(' ')).toBe(expected);
});

test.each([
  ['1+5÷0+2=', '÷0'],
  ['1+2×3÷(4−4)+5=', '÷(4−4)'],
  ['1+2√(3−12)+5=', '√(3−12)'],
  ['1+tan(90=', 'tan(90'],
  ['1+(1−1)^(2−2)+3=', '(1−1)^(2−2)'],
  ['3×2.5!+1=', '2.5!'],
  ['1+1E99999+2=', '1E99999'],
  ['1+(−4) root 2+1=', '(−4)root2'],
  ['1+8 root 0+1=', 'root0'],
  ['5+1.2+3.4 ←←← ⌫=', '1.23.4'],
  ['5(÷2=', '÷'],
  ['5+(=', '('],
])('the error of %s marks %s', (keys, part) => {
  const { pieces, error } = keyIn(keys);
  expect(pieces.slice(error.position, error.end).join('')).toBe(part);
});

test('a chain of 1,000 results keeps its digits', () => {
  expect(keyIn(`√(2= ${'×π= ÷π= '.repeat(500)} ²=`).result).toMatchObject({ text: '2', rounded: false });
});

test('a key past the length limit is refused, and the sum stays', () => {
  const full = pasteText(EMPTY_EDITOR, `${'1+'.repeat(999)}11`, DEFAULTS);
  expect(keyIn('7', full).note).toBe('Too long: over 2,000 characters');
  expect(answer(keyIn('77=', full))).toBe('1010');
});

test('an entry is no exponent', () => {
  expect(keyIn('2E [1÷3]')).toEqual({ pieces: ['2', 'E'], note: 'The exponent needs its digits.' });
});

test('pasted text gives what the same text gives in the terminal', () => {
  fc.assert(
    fc.property(anyTree.map(printTree), (text) => {
      expect([text, answer(keyIn('=', pasteText(EMPTY_EDITOR, text, DEFAULTS)))]).toEqual([text, calc(text)]);
    }),
  );
});

test('a pasted sum keeps its value inside another', () => {
  fc.assert(
    fc.property(anyTree.map(printTree), (text) => {
      const editor = pasteText(keyIn('6÷1² ← ⌫'), text, DEFAULTS);
      expect([text, answer(keyIn('=', editor))]).toEqual([text, calc(`6÷(${text})²`)]);
    }),
  );
});

test.each([
  ['12', '12 apples'],
  ['12', '34'],
  ['6×1←', '5'],
  ['[1÷3]', '5'],
  ['1+2=', '12 apples'],
  ['1+2', ' '],
])('after %s, pasting %j changes nothing and says why', (keys, text) => {
  expect(pasteText(keyIn(keys), text, DEFAULTS)).toEqual({ ...keyIn(keys), note: expect.any(String) });
});

test.each([
  ['3×', '(1+2)', '3×(1+2)'],
  ['3×', '1+2', '3×(1+2)'],
  ['6÷', '1/2', '6÷(1÷2)'],
  ['3×', '-5', '3×−5'],
  ['100+', '10%', '100+10%'],
  ['100+', '(10%)', '100+(10%)'],
  ['2', '+5', '2+5'],
  ['sin(', '10+20', 'sin(10+20'],
  ['6+1←←×', '1,000', '6×1000+1'],
  ['6+1←←×', 'sqrt(9', '6×√(9)+1'],
  ['5÷0=', '2+2', '2+2'],
  ['1+', '|-3|', '1+abs(−3)'],
  ['1+', '∜16', '1+∜16'],
])('%s, then pasting %s, is %s', (keys, text, expected) => {
  expect(drawn(pasteText(keyIn(keys), text, DEFAULTS))).toBe(expected);
});

test.each([
  ['−100÷3=', '-33.333333333333333333333333333333333333333333333333', '-100/3'],
  ['√(2=', '1.4142135623730950488016887242096980785696718753769', '√(2)'],
  ['0.1+0.2=', '0.3', '3/10'],
  ['6÷3=', '2', undefined],
  ['√(2)×√(2)−2=', '0', undefined],
])('%s in full is %s, the form %s', (keys, digits, fraction) => {
  const { value } = keyIn(keys).result;
  expect([longDigits(value).value.text, formOfResult(value)]).toEqual([digits, fraction]);
});

test.each([
  ['1÷3+1÷4', '7/12'],
  ['√(8', '2√2'],
  ['π÷6', 'π/6'],
  ['−sin(60', '−√3/2'],
  ['1÷4', undefined],
  ['ln(2', undefined],
  ['0.123456789012', undefined],
])('beside the digits of %s stands %s, before = and after', (keys, expected) => {
  const { shown, form } = preview(keyIn(keys).pieces, DEFAULTS);
  const { result } = keyIn(`${keys}=`);
  expect(formBeside(shown, form, PLAIN_STYLE)).toBe(expected);
  expect(formBeside(result, formOfResult(result.value), PLAIN_STYLE)).toBe(expected);
});

test('a result follows the decimals setting from its full value', () => {
  const coarse = withDecimals(keyIn('1÷8=').result, 2);
  expect(coarse).toMatchObject({ text: '0.13', rounded: true });
  expect(withDecimals(coarse, 10)).toMatchObject({ text: '0.125', rounded: false });
});

test.each([
  ['sin(30)=', '-0.9880316241'],
  ['tan(90=', '-1.9952004122'],
  ['tan(π÷2=', 'not-defined'],
  ['sin(30)= ×2=', '1'],
])('%s in degrees becomes %s in radians', (keys, expected) => {
  expect(answer(withSettings(keyIn(keys), { ...DEFAULTS, angle: 'rad' }))).toBe(expected);
});

test.each([
  ['46+10%', ['10', '46', '4.6']],
  ['100+10%−5%+', ['5', '110', '5.5']],
  ['2×(80−25%)+1', ['25', '80', '20']],
  ['√(2)²+50%', ['50', '2', '1']],
  ['100×10%', undefined],
  ['100+(10%)', undefined],
])('the percentage in %s is explained as %j', (keys, expected) => {
  const { share } = preview(keyIn(keys).pieces, DEFAULTS);
  expect(share && [share.percent.text, share.total.text, share.amount.text]).toEqual(expected);
});

test('a heavy sum has no preview, and = still answers it', () => {
  const editor = keyIn('(√(1+√(2)×1E−9200)−1)×1E9200');
  expect(preview(editor.pieces, DEFAULTS).shown).toBeUndefined();
  expect(answer(keyIn('=', editor))).toBe('0.7071067812');
});

test('a stored ball that was taken for exactly 0 is shown as rounded', () => {
  const stored = { text: '0', rounded: false, value: { mid: '0', radius: '9', exponent: -890 } };
  expect(withDecimals(stored, 10)).toMatchObject({ text: '0', rounded: true });
});
