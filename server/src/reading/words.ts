/** Gathers the glyphs of a line that spell words. */
import { boxAround, quantile } from './box';
import { typeSizeOf, type Glyph, type Item } from './items';
import { joinMarks } from './mark';
import type { Character } from './recogniser';

const LETTERS = /(?:d\.p|s\.f|[a-z]{2,}(?:['-][a-z]{2,})*)(?:[:;?]|[.,](?!\d))?/gi;
/** Any other two letters are a product, and l, o and x are as likely to be 1, 0 and ×. */
const SHORT_WORD = /^(a[nst]|all|by|do|d\.?p|i[fnst]|ln|log|no|o[fnr]|s\.?f|to)\W?$/i;
const isWord = (text: string) =>
  SHORT_WORD.test(text) || (/[a-z]{3}/i.test(text) && new Set(text.match(/[^\WlIoOxX]/g)).size > 1);

export function gatherWords(line: Item[], charactersOf: (glyph: Glyph) => Character[]): Item[] {
  const spellings = line.map((item) => {
    if (item.kind !== 'glyph') return '#';
    const read = charactersOf(item).map(({ form }) => form);
    // A sign is never lost in a word, though the recogniser may pass over it.
    return /[−=÷]/.test(item.text) ? item.text.replace('−', '-') : read.join('');
  });
  const gaps = line.map((item, index) => item.left - (line[index - 1]?.right ?? -Infinity));
  const isLetter = (index: number) => /[a-z]/i.test(spellings[index] ?? '');
  const betweenLetters = gaps.filter((_, index) => isLetter(index) && isLetter(index - 1));
  const space = 1.5 * quantile(betweenLetters, 0.4) + 0.19 * typeSizeOf(line);

  const spelt = spellings.map((spelling, index) => (gaps[index]! > space ? ` ${spelling}` : spelling));
  const owners = spelt.flatMap((spelling, index) => Array.from(spelling, () => index));
  const row = [...line];
  for (const { 0: text, index } of [...spelt.join('').matchAll(LETTERS)].reverse()) {
    const [first, last] = [owners[index]!, owners[index + text.length - 1]!];
    if (!isWord(text) || spellings.slice(first, last + 1).join('') !== text) continue;
    const mark = joinMarks(line.slice(first, last + 1).map((item) => item.mark));
    row.splice(first, last + 1 - first, { ...boxAround([mark]), kind: 'word', mark, text });
  }
  return row;
}
