/** A row of named glyphs to its likeliest line of text. Whatever is not where print would put it is a doubt. */
import { follow, raisedRun, type Baseline } from './baseline';
import { centreX, heightOf, widthOf } from './box';
import { isTimes } from './crosses';
import type { Doubt } from './doubt';
import { isStack, spell, symbolOf, typeSizeOf, type Glyph, type Item } from './items';
import { boxOfPoints, isClipped } from './mark';
import { withDigitsTold } from './near-digits';
import { pointToken } from './points';
import { hasCloggedRoof } from './shapes';
import { endsOperand, fraction, power, root, write, type Token } from './tokens';

const KINDS: [RegExp, Token['kind']][] = [
  [/\d/, 'number'],
  [/[+−÷=/^<>±≤≥≠≈]/, 'operator'],
  [/[√$£€]/, 'open'],
  [/[%!°]/, 'postfix'],
  [/[:;]/, 'stop'],
];

export function transcribe(items: Item[], doubt: Doubt): string {
  const rowSize = typeSizeOf(items) || Math.max(...items.map(heightOf));
  const row = withDigitsTold(items, rowSize);
  const tokens: Token[] = [];
  const opened: string[] = [];
  let baseline: Baseline | undefined;

  function tokenOf(item: Item): Token | undefined {
    if (item.kind === 'word') return { kind: 'word', text: item.text };
    if (isStack(item)) {
      const [first = '', second] = item.rows.map((inner) => transcribe(inner, doubt));
      return item.kind === 'root' ? root(first, second) : fraction(first, second ?? '');
    }
    const { text } = item;
    if (/[.,]/.test(text)) {
      const point = pointToken(row, item, baseline ?? { y: item.bottom, size: rowSize }, doubt);
      return point?.kind === 'operator' && !endsOperand(tokens.at(-1)) ? void doubt('a stray dot') : point;
    }
    if (/[:;]/.test(text) && !spell(row).includes('¶')) doubt('a ratio or a speck');
    if (/[()|]/.test(text)) return bracketToken(item, opened, endsOperand(tokens.at(-1)), doubt);
    if (text === '*' || (text === 'x' && baseline && isTimes(row, item, baseline, doubt)))
      return { kind: 'operator', text: '×' };
    return { kind: KINDS.find(([pattern]) => pattern.test(text))?.[1] ?? 'letter', text: text || '?' };
  }

  for (let index = 0; index < row.length; index++) {
    const [item, before, last] = [row[index]!, row[index - 1], tokens.at(-1)];
    const size = baseline?.size ?? rowSize;
    const gap = before ? (item.left - before.right) / size : 0;
    checkInk(item, size, doubt);

    const takesPower = endsOperand(last) || (last?.kind === 'word' && gap < 0.25);
    const raised = baseline && takesPower ? raisedRun(row.slice(index), baseline) : [];
    if (raised.length > 0) {
      if (/\d/.test(symbolOf(item)) && heightOf(item) > 1.1 * size && baseline?.digit) doubt('a subscript');
      if (gap > 0.6 || last?.kind === 'fraction') doubt('a superscript on nothing');
      if (symbolOf(item) === '0' && widthOf(item) > 0.8 * heightOf(item)) doubt('a degree sign or a power of 0');
      tokens.push(power(transcribe(raised, doubt)));
      index += raised.length - 1;
      continue;
    }

    const token = tokenOf(item);
    if (!token) continue;
    if (token.kind !== 'operator') baseline = follow(baseline, item, size, doubt);
    else if (gap > 0.6 + (1.5 * ((row[index + 1]?.left ?? Infinity) - item.right)) / size && endsOperand(last))
      doubt('two problems side by side');

    if (last?.kind === 'number' && token.kind === 'number') {
      const areDigits = /\d\d/.test(symbolOf(before) + symbolOf(item));
      if (areDigits && centreX(item) - centreX(before!) > 1.05 * size) doubt('a gap inside a number');
      if (last.text.includes('.') && mayRecur(item, size)) doubt('a recurring decimal');
      last.text += token.text;
      if (/^0\d/.test(last.text)) doubt('a number that starts with 0');
    } else if (last?.kind === 'number' && token.kind === 'fraction') {
      const [, above, below] = /^\d+ (\d+)\/(\d+)$/.exec(`${last.text} ${token.text}`) ?? [];
      if (!(Number(above) < Number(below)) || gap > 0.7) doubt('a mixed number or a product');
      if (above) tokens.splice(-1, 1, { kind: 'fraction', text: `${last.text} ${token.text}` });
      else tokens.push(token);
    } else {
      const followsFunction = last?.kind === 'postfix' && tokens.at(-2)?.kind === 'word';
      if (endsOperand(last) && !followsFunction) checkProduct(token, gap, last!, doubt);
      tokens.push(token);
    }
  }
  if (opened.length > 0) doubt('a bracket is missing');
  return write(tokens);
}

/** Keeps `opened`, the brackets that are still to be closed. */
function bracketToken({ text, forms }: Glyph, opened: string[], isAfterOperand: boolean, doubt: Doubt): Token {
  if (text === '(' || (text === '|' && !(isAfterOperand && opened.at(-1) === '|'))) {
    opened.push(forms.includes('[') && !forms.includes('(') ? '[' : text);
    return { kind: 'open', text: opened.at(-1)! };
  }
  const opener = opened.pop();
  if (!opener || (opener === '|') !== (text === '|')) doubt('a bracket is missing');
  return { kind: 'close', text: opener === '[' ? ']' : text };
}

/** The recognisers pass over a dot or a bar on top of a digit, but it makes the digit taller. */
const mayRecur = (digit: Item, size: number) => heightOf(digit) > Math.max(1.08 * size, size + 2.5);

function checkInk(item: Item, size: number, doubt: Doubt): void {
  // A bracket or a tail that the frame shaves is still what it was.
  if (isClipped(item.mark) && !/[()gpqy¶]/.test(symbolOf(item))) doubt('cut off by the edge');
  if (item.kind === 'root' && hasCloggedRoof(item.mark)) doubt('something touches a radical');
  if (item.kind !== 'glyph') return;
  if (item.isDoubtful) doubt('a glyph was not read');
  const soft = boxOfPoints(item.mark.points);
  if (Math.max(item.left - soft.left, soft.right - item.right) > 0.45 * size) doubt('faint ink beside a glyph');
}

/** `token` follows an operand, `gap` digit heights away. If it starts another, the two must look like one term. */
function checkProduct({ kind }: Token, gap: number, last: Token, doubt: Doubt): void {
  if (kind === 'number' || kind === 'fraction') doubt('a sign is missing');
  // Brackets and fractions bring room of their own.
  const widest = 0.6 + 0.3 * [kind, last.kind].filter((each) => /open|close|fraction/.test(each)).length;
  if (['letter', 'root', 'open'].includes(kind) && gap > widest) doubt('a gap inside a term');
}
