/** A row of named glyphs to one line of text. Whatever is not where print would put it makes the row unreadable. */
import { centreX, centreY, heightOf, widthOf } from './box';
import { isTimes } from './crosses';
import { typeSizeOf, type Glyph, type Item, type Stack } from './layout';
import { boxOfPoints } from './mark';
import { Unreadable } from './unreadable';

interface Token {
  kind: 'number' | 'letter' | 'operator' | 'open' | 'close' | 'postfix' | 'fraction' | 'root';
  text: string;
}

/** The line that the latest digit, letter or fraction stood on. Only a digit gives it exactly. */
interface Baseline {
  y: number;
  size: number;
  digit?: Glyph;
}

const SIGNS: Record<string, Token> = {
  ...Object.fromEntries([...'+−÷=/^'].map((text) => [text, { kind: 'operator', text }])),
  '*': { kind: 'operator', text: '×' },
  '(': { kind: 'open', text: '(' },
  '[': { kind: 'open', text: '(' },
  ')': { kind: 'close', text: ')' },
  ']': { kind: 'close', text: ')' },
  '%': { kind: 'postfix', text: '%' },
  '!': { kind: 'postfix', text: '!' },
  '√': { kind: 'open', text: '√' },
};
const TIMES = SIGNS['*']!;
const POWERS: Record<string, string> = { '2': '²', '3': '³' };
const PLAIN = /^(\d+(\.\d+)?|[a-z])$/;
const ONE_TERM = /^[\d.]*[a-z]?[²³]?$/;

const endsOperand = (token: Token | undefined) => !!token && token.kind !== 'operator' && token.kind !== 'open';
const bracket = (text: string, bare: RegExp) => (bare.test(text) ? text : `(${text})`);

/** Throws Unreadable. */
export function transcribe(row: Item[], isEquation: boolean): string {
  const tokens: Token[] = [];
  const rowSize = typeSizeOf(row);
  let baseline: Baseline | undefined;

  for (let index = 0; index < row.length; index++) {
    const item = row[index]!;
    const last = tokens.at(-1);
    const size = baseline?.size ?? rowSize;
    const gap = index > 0 ? (item.left - row[index - 1]!.right) / size : 0;

    const raised = baseline && endsOperand(last) ? raisedRun(row.slice(index), baseline) : [];
    if (raised.length > 0) {
      if (gap > 0.5 || last?.kind === 'fraction') throw new Unreadable('a superscript on nothing');
      const exponent = transcribe(raised, isEquation);
      tokens.push({ kind: 'postfix', text: POWERS[exponent] ?? `^${bracket(exponent, PLAIN)}` });
      index += raised.length - 1;
      continue;
    }

    let token: Token;
    if (item.kind !== 'glyph') {
      token = stackToken(item, isEquation);
      if (item.kind === 'fraction') baseline = { y: centreY(item.mark) + 0.38 * size, size };
      if (last?.kind === 'number' && item.kind === 'fraction' && gap < 0.7) {
        tokens.push(mixedNumber(tokens.pop()!, token));
        continue;
      }
    } else {
      const text = checkedText(item, size);
      if (/\d/.test(text)) {
        checkDigit(item, baseline, last?.kind === 'number' && /\d$/.test(last.text));
        baseline = { y: item.bottom, size: heightOf(item), digit: item };
        token = { kind: 'number', text };
      } else if (text === '.' || text === ',') {
        token = pointToken(item, row[index - 1], row[index + 1], size);
      } else if (text === 'x' && isCrossTimes(row, index, baseline, isEquation)) {
        token = TIMES;
      } else if (/[a-z]/.test(text)) {
        baseline = letterBaseline(item, baseline);
        token = { kind: 'letter', text };
      } else {
        token = SIGNS[text] ?? unreadable('a sign that is not handled');
      }
    }

    if (token.kind === 'number' && last?.kind === 'number') {
      tokens[tokens.length - 1] = { kind: 'number', text: last.text + token.text };
      continue;
    }
    if (endsOperand(last) && !['operator', 'close', 'postfix'].includes(token.kind)) {
      if (token.kind === 'number' || token.kind === 'fraction') throw new Unreadable('a sign is missing');
      if (gap > 0.6 && token.kind !== 'open') throw new Unreadable('a gap inside a term');
      if (gap > 0.9) throw new Unreadable('a gap inside a term');
    }
    tokens.push(token);
  }
  return tokens.map((token, index) => writeToken(token, tokens[index - 1], tokens[index + 1])).join('');
}

function unreadable(doubt: string): never {
  throw new Unreadable(doubt);
}

function checkedText(glyph: Glyph, size: number): string {
  if (glyph.mark.isClipped) throw new Unreadable('cut off by the edge');
  const soft = boxOfPoints(glyph.mark.points);
  if (Math.max(glyph.left - soft.left, soft.right - glyph.right) > 0.45 * size)
    throw new Unreadable('faint ink beside a glyph');
  return glyph.text ?? unreadable('a glyph was not read');
}

/** The leading items that are a superscript. */
function raisedRun(items: Item[], { y, size }: Baseline): Item[] {
  const isRaised = (item: Item) => {
    if (item.kind === 'glyph' && (item.text === '*' || item.text === '^')) return false;
    const isDigit = item.kind === 'glyph' && /\d/.test(item.text ?? '');
    return item.bottom < y - 0.25 * size && (isDigit || centreY(item) < y - 0.66 * size);
  };
  const end = items.findIndex((item) => !isRaised(item));
  return end < 0 ? items : items.slice(0, end);
}

function isCrossTimes(row: Item[], index: number, baseline: Baseline | undefined, isEquation: boolean): boolean {
  if (!baseline || raisedRun(row.slice(index + 1), baseline).length > 0) return false;
  return isTimes(row, index, baseline.size, isEquation);
}

/** Digits on one line match in height and foot, and those of one number are evenly spaced. */
function checkDigit(digit: Glyph, baseline: Baseline | undefined, continuesNumber: boolean): void {
  if (widthOf(digit) < 0.2 * heightOf(digit)) throw new Unreadable('a stroke that may not be a 1');
  if (!baseline?.digit) return;
  const { y, size } = baseline;
  const distance = (centreX(digit) - centreX(baseline.digit)) / size;
  if (Math.abs(heightOf(digit) / size - 1) > 0.14 || Math.abs(digit.bottom - y) / size > 0.12 + 0.02 * distance)
    throw new Unreadable('a digit out of line');
  if (continuesNumber && distance > 1.05) throw new Unreadable('a gap inside a number');
}

function letterBaseline(letter: Glyph, baseline: Baseline | undefined): Baseline {
  const height = heightOf(letter);
  const own = /[gpqy]/.test(letter.text ?? '')
    ? { y: letter.bottom - 0.3 * height, size: height }
    : { y: letter.bottom, size: /[bdfhkt]/.test(letter.text ?? '') ? height : height / 0.72 };
  if (!baseline?.digit) return own;
  if (Math.abs(own.y - baseline.y) > 0.36 * baseline.size) throw new Unreadable('a letter out of line');
  return baseline;
}

/** A dot or a comma at the foot of a digit belongs to a number. A dot at half height multiplies. */
function pointToken(point: Glyph, before: Item | undefined, after: Item | undefined, size: number): Token {
  if (!after) throw new Unreadable('a stray dot');
  const lift = (after.bottom - point.bottom) / size;
  const gap = (after.left - point.right) / size;
  const isDigitNext = after.kind === 'glyph' && /\d/.test(after.text ?? '');
  if (isDigitNext && lift < 0.12 && gap < 0.55) {
    const text = lift < -0.11 ? ',' : '.';
    if (text !== point.text && (text === ',' ? lift > -0.15 : lift < -0.06)) throw new Unreadable('a dot or a comma');
    return { kind: 'number', text };
  }
  // Set tight between digits, a raised dot is also the British decimal point.
  const isOperandNext = after.kind !== 'glyph' || /[\da-z([]/.test(after.text ?? '');
  const isMidway = !!before && point.left - before.right > 0.6 * gap * size && gap > (isDigitNext ? 0.35 : 0.2);
  if (point.text === '.' && lift > 0.2 && isOperandNext && isMidway) return TIMES;
  throw new Unreadable('a stray dot');
}

function stackToken(stack: Stack, isEquation: boolean): Token {
  if (stack.mark.isClipped) throw new Unreadable('cut off by the edge');
  const [above = '', below = ''] = stack.rows.map((row) => transcribe(row, isEquation));
  if (stack.kind === 'root') return { kind: 'root', text: `√(${above})` };
  return { kind: 'fraction', text: `${bracket(above, ONE_TERM)}/${bracket(below, PLAIN)}` };
}

function mixedNumber(whole: Token, fraction: Token): Token {
  const [, above, below] = /^\d+ (\d+)\/(\d+)$/.exec(`${whole.text} ${fraction.text}`) ?? [];
  if (!(Number(above) < Number(below))) throw new Unreadable('a mixed number or a product');
  return { kind: 'close', text: `(${whole.text} + ${fraction.text})` };
}

function writeToken(token: Token, before: Token | undefined, after: Token | undefined): string {
  if (token.kind === 'operator')
    return endsOperand(before) && !'/^'.includes(token.text) ? ` ${token.text} ` : token.text;
  if (token.kind === 'number' && /^0\d/.test(token.text)) throw new Unreadable('a number that starts with 0');
  if (token.kind !== 'fraction') return token.text;
  const isLoose = (other: Token | undefined) => !other || (other.kind === 'operator' && '+−×='.includes(other.text));
  const isBare = (isLoose(before) || before?.text === '(') && (isLoose(after) || after?.text === ')');
  return isBare ? token.text : `(${token.text})`;
}
