import * as fc from 'fast-check';

import { printTree } from '@/lib/calculator';
import { EMPTY_EDITOR } from '@/lib/calculator/editor';
import { applyKey, typeCharacter } from '@/lib/calculator/typed-text';

import { anyTree } from './arbitraries';
import { calc, DEFAULTS } from './helpers';

const KEYS = { '=': '=', '⌫': 'backspace' };

function typeIn(text, groupMark = ',') {
  const options = { ...DEFAULTS, groupMark };
  const { editor } = [...text].reduce(
    (input, char) => (KEYS[char] ? applyKey(input, KEYS[char], options) : typeCharacter(input, char, options)),
    { editor: EMPTY_EDITOR },
  );
  return editor.error?.cause ?? editor.result?.text ?? (editor.note && 'unreadable');
}

test.each([
  ['sqrt(9)=', '3'],
  ['SIN(30) + 2 x 3=', '6.5'],
  ['1,234+1=', '1235'],
  ['1,234,567.5*2=', '2469135'],
  ['3,14=', '3.14'],
  ['1 234,5=', '1234.5'],
  ['2e3=', '2000'],
  ['2e-3=', '0.002'],
  ['2E+3+1=', '2001'],
  ['2e+(1)=', '6.4365636569'],
  ['2**10=', '1024'],
  ['.5*.5=', '0.25'],
  ['$5 + $3=', '8'],
  ['1/3=*3=', '1'],
  ['7=sqrt(4)=', '2'],
  ['7=sq⌫⌫+1=', '8'],
  ['5+*3=', '15'],
  ['7=sqrt(-4+20)=', '4'],
  ['2sin(+30)=', '1'],
  ['2+3)*4=', '20'],
  ['5/0=2+2=', '4'],
  ['5/0=sqrt(4)=', '2'],
  ['5/0=1,234=', '1234'],
  ['5/0=⌫2=', '2.5'],
  ['|3-7=|=', '4'],
  ['12 apples=', 'unreadable'],
  ['sin 30=', '0.5'],
  ['sin 30/2=', 'unreadable'],
  ['2 1/2+1 1/4=', '3.75'],
  ['1 15/16*16=', '31'],
  ['15% of 80=', '12'],
  ['|3-7|*2=', '8'],
  ['$1+2 eur=', 'unreadable'],
  ['2$3=', 'unreadable'],
  ['1.2.3=', 'unreadable'],
  ['2+q=⌫3=', '5'],
])('typing %s gives %s', (text, expected) => expect(typeIn(text)).toBe(expected));

test('the locale decides 1,234 and 1.234', () => {
  expect(['1,234=', '1.234=', '1.375+0.125='].map((text) => typeIn(text, '.'))).toEqual(['1.234', '1234', '1.5']);
});

test('typed text gives what the same text gives in the terminal', () => {
  fc.assert(
    fc.property(anyTree.map(printTree), (text) => expect([text, typeIn(`${text}=`)]).toEqual([text, calc(text)])),
  );
});
