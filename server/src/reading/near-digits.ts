/** Glyphs that may be digits, or signs before digits, which only their neighbours can tell. */
import { centreX, heightOf, widthOf } from './box';
import { glyphsOf, spell, symbolOf, type Glyph, type Item } from './items';
import { currencyOf, isTick } from './shapes';

/** What the recognisers call a handwritten digit, such as an open 4 or a crossed 7. */
const MISTAKEN_FOR = { 0: 'D', 2: 'zQ', 3: 'J', 4: 'yhHAL#', 5: 's', 6: 'bG', 7: 'FT≠', 8: 'B&', 9: 'gq' };

export function withDigitsTold(row: Item[], size: number): Item[] {
  const isStroke = (item: Item) =>
    symbolOf(item) === '|' || (symbolOf(item) === '1' && widthOf(item) < 0.2 * heightOf(item));
  const bars = row.filter((item) => isStroke(item) && heightOf(item) > (symbolOf(item) === '|' ? 1.03 : 1.25) * size);
  const digits = row.filter((item) => /\d/.test(symbolOf(item)) && !isStroke(item) && heightOf(item) > 0.75 * size);
  const unknown = row.flatMap(glyphsOf).find((glyph) => /^[a-z]$/.test(glyph.text) && !glyph.isDoubtful)?.text;
  const isEquation = /=./.test(spell(row));

  const standsLikeDigit = (glyph: Glyph) => {
    if (glyph.isDoubtful && unknown && /[bgqsz]/.test(glyph.text)) return true;
    const distance = (digit: Item) => Math.abs(centreX(digit) - centreX(glyph));
    const [nearest] = [...digits].sort((a, b) => distance(a) - distance(b));
    if (!nearest || heightOf(glyph) < 0.85 * heightOf(nearest)) return false;
    const hasNoTail = /[gq]/.test(glyph.text) && glyph.top < nearest.top + 0.12 * size;
    return hasNoTail || ((glyph.isDoubtful || /[sz]/.test(glyph.text)) && !isEquation);
  };

  return row.map((item, index) => {
    if (item.kind !== 'glyph') return item;
    if (bars.includes(item) && bars.length % 2 === 0)
      return { ...item, text: '|', isDoubtful: heightOf(item) < 1.1 * size };
    if (isStroke(item)) return { ...item, text: '1', isDoubtful: true };
    const sign = signOf(item, symbolOf(row[index - 1]), symbolOf(row[index + 1]), size);
    if (sign) return { ...item, text: sign, isDoubtful: false };
    if (item.isDoubtful && unknown && item.forms.includes(unknown)) return { ...item, text: unknown };
    const [digit] = Object.entries(MISTAKEN_FOR).find(([, others]) => others.includes(symbolOf(item))) ?? [];
    return digit && standsLikeDigit(item) ? { ...item, text: digit, isDoubtful: true } : item;
  });
}

/** The recognisers pass over √, £ and €, or call them letters. No tall letter stands right before a number. */
function signOf({ mark, text, forms }: Glyph, before: string, after: string, size: number): string | undefined {
  if (heightOf(mark) < 0.8 * size || forms.some((form) => /\d/.test(form))) return undefined;
  if (/^[v√]$/.test(text)) return isTick(mark) ? '√' : undefined;
  const mayBeMoney = /\d/.test(after) && !/[\d).]/.test(before) && (/^[fEecL£]$/.test(text) || forms.length === 0);
  return mayBeMoney ? currencyOf(mark) : undefined;
}
