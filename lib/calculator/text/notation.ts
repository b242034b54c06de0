/**
 * Spells out what paper leaves unsaid, in the keypad's own signs: 1½ is (1+1÷2), 10⁻³ is 10^−3, |x| is abs(x) and
 * sin²45 is (sin(45)²). So pasted text can be drawn, and edited, as the very sum that is evaluated.
 */
import { sideBySide, unreadable } from '../errors';
import {
  endsValue,
  isConstant,
  isFunction,
  isPostfix,
  isRoot,
  type FunctionName,
  type Glyph,
  type Token,
} from '../tokens';
import type { Notation } from './scanner';

type Written = Token | Notation;
type Kind<Name> = Extract<Written, { kind: Name }>;

const CLOSERS: Record<string, string> = { '(': ')', '[': ']', '{': '}', '|': '|' };
const ROOT_INDICES: Record<string, Glyph> = { 2: '√', 3: '∛', 4: '∜' };

const bracketOf = (token: Written | undefined) =>
  token?.kind === 'bracket' ? token.char : token?.kind === '(' || token?.kind === ')' ? token.kind : '';
const isNumber = (token: Written | undefined) => token?.kind === 'number' || token?.kind === 'fraction';

/** Throws a CalcError. */
export function spellOut(written: readonly Written[]): Token[] {
  return new Speller(written).all();
}

/** The tokens that raise a value to `exponent`, which holds digits, + and −. */
function powerTokens(exponent: string, at: number): Token[] {
  if (exponent === '2' || exponent === '3') return [{ kind: exponent === '2' ? '²' : '³', at }];
  if (!/\d$/.test(exponent)) throw unreadable('The raised sign has no number after it.', at, at + exponent.length);
  const parts = exponent.match(/\d+|\D/g) ?? [];
  const glyphs = /\d\D/.test(exponent) ? ['^', '(', ...parts, ')'] : ['^', ...parts];
  return glyphs.map((text) => (/\d/.test(text) ? { kind: 'number', at, text } : { kind: text as Glyph, at }));
}

class Speller {
  private readonly tokens: Token[] = [];
  private index = 0;
  /** Each open bracket, with the tokens that follow once it closes. */
  private readonly open: { opener: string; at: number; after: Token[] }[] = [];

  constructor(private readonly written: readonly Written[]) {}

  all(): Token[] {
    while (this.index < this.written.length) this.next();
    // The parser closes the rest, so that a bracket which is being typed stays open.
    while (this.open.some(({ opener, after }) => opener === '|' || after.length > 0)) {
      const { opener, at, after } = this.open.pop() as Speller['open'][number];
      if (opener === '|') throw unreadable('This “|” has no second one to close it.', at);
      this.tokens.push({ kind: ')', at }, ...after);
    }
    return this.tokens;
  }

  private peek(ahead = 0): Written | undefined {
    return this.written[this.index + ahead];
  }

  private get followsValue(): boolean {
    return endsValue(this.tokens[this.tokens.length - 1]?.kind);
  }

  private next(): void {
    const token = this.written[this.index++] as Written;
    if (isNumber(token) && isNumber(this.peek(-2)) && this.followsValue) throw sideBySide(token.at);
    if (token.kind === 'fraction') this.fraction(token);
    else if (token.kind === 'raised') this.raised(token);
    else if (token.kind === 'bracket' || bracketOf(token)) this.bracket(token);
    else if (isFunction(token.kind)) this.call(token.kind, token.at);
    else this.tokens.push(token);
  }

  private fraction({ at, whole, above, below }: Kind<'fraction'>): void {
    const number = (text: string): Token => ({ kind: 'number', at, text });
    const start: Token[] = whole ? [number(whole), { kind: '+', at }] : [];
    this.tokens.push({ kind: '(', at }, ...start, number(above), { kind: '÷', at }, number(below), { kind: ')', at });
  }

  private raised({ at, text }: Kind<'raised'>): void {
    const end = at + text.length;
    const next = this.peek();
    const isIndex = next?.kind === '√' && next.at === end;
    const root = ROOT_INDICES[text];
    if (isIndex && !this.followsValue) {
      if (!root) throw unreadable(`Write this root as a power: ^(1÷${text}).`, at, end + 1);
      this.tokens.push({ kind: root, at });
      this.index++;
      return;
    }
    const power = powerTokens(text, at);
    if (isIndex && text !== '2')
      throw unreadable(
        'The raised number could be a power or part of the root. Put a × before or after it.',
        at,
        end + 1,
      );
    // After ^, these would be taken into the exponent.
    if (power.length > 1 && (isPostfix(next?.kind) || next?.kind === '^' || next?.kind === 'raised'))
      throw unreadable('Put brackets around this power.', at, end + 1);
    this.tokens.push(...power);
  }

  private bracket(token: Written, after: Token[] = []): void {
    const { at } = token;
    const char = bracketOf(token);
    const inner = this.open[this.open.length - 1];
    if (char === '|' ? !(inner?.opener === '|' && this.followsValue) : char in CLOSERS) {
      this.open.push({ opener: char, at, after });
      if (char === '|') this.tokens.push({ kind: 'abs', at });
      this.tokens.push({ kind: '(', at });
    } else if (inner && CLOSERS[inner.opener] !== char) {
      throw unreadable(`“${char}” cannot close “${inner.opener}”.`, at);
    } else {
      this.tokens.push({ kind: ')', at }, ...(this.open.pop()?.after ?? []));
    }
  }

  /** The ² of sin²45 or the −1 of sin^-1(0.5). */
  private exponentOfName(): string {
    const first = this.peek();
    if (first?.kind === 'raised') {
      this.index++;
      return first.text;
    }
    const sign = this.peek(1)?.kind === '−' ? '−' : '';
    const number = this.peek(1 + sign.length);
    if (first?.kind !== '^' || number?.kind !== 'number') return '';
    this.index += 2 + sign.length;
    return sign + number.text;
  }

  private call(written: FunctionName, at: number): void {
    const end = at + written.length;
    const exponent = this.exponentOfName();
    const name = exponent === '−1' ? `a${written}` : written;
    if (!isFunction(name) || (name === written && /\D/.test(exponent)))
      throw unreadable(`Write the power after the brackets: ${written}(…)^${exponent}.`, at, end);
    const isRaised = exponent !== '' && name === written;
    const after: Token[] = isRaised ? [...powerTokens(exponent, end), { kind: ')', at }] : [];
    if (isRaised) this.tokens.push({ kind: '(', at });
    this.tokens.push({ kind: name, at });

    const opener = this.peek();
    if (opener && /[([{]/.test(bracketOf(opener))) {
      this.index++;
      return this.bracket(opener, after);
    }
    this.tokens.push({ kind: '(', at });
    if (!this.plainOperand()) throw unreadable(`Put brackets around what “${written}” applies to.`, at, end);
    this.tokens.push({ kind: ')', at }, ...after);
  }

  /** Takes the operand of a function without brackets. False if there is none, or if more could belong to it. */
  private plainOperand(): boolean {
    if (this.peek()?.kind === '−') this.next();
    const kind = this.peek()?.kind;
    if (!isNumber(this.peek()) && !isConstant(kind) && kind !== 'unknown') return false;
    this.next();
    const isAngle = this.peek()?.kind === '°';
    if (isAngle) this.next();

    const following = this.peek();
    if (!following || following.kind === '+' || following.kind === '−' || isFunction(following.kind)) return true;
    if (bracketOf(following) === CLOSERS[this.open[this.open.length - 1]?.opener ?? '(']) return true;
    const multiplies = following.kind === '×' || following.kind === '÷' || following.kind === '/';
    return multiplies ? isAngle || isFunction(this.peek(1)?.kind) : isAngle && isRoot(following.kind);
  }
}
