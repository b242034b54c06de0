/** Text, as people type and paste it, cut into tokens. Nothing is dropped but spaces, one currency and an = at either end. */
import { quote, sideBySide, unreadable, type CalcError } from '../errors';
import { CONSTANTS, FUNCTIONS, OPERATORS, POSTFIXES, ROOTS } from '../operations';
import { endsValue, isFunction, isOperator, isSuperscript, namesIn, type Glyph, type Token } from '../tokens';
import { fold, matchAt, SUPERSCRIPT_DIGITS } from './characters';
import { fractionAt, type WrittenFraction } from './fractions';
import { unitAt } from './money';

/** What is written on paper but not on the keypad. `spellOut` turns these into plain tokens. */
export type Notation =
  | { kind: 'bracket'; at: number; char: string }
  | { kind: 'raised'; at: number; text: string }
  | ({ kind: 'fraction'; at: number } & WrittenFraction);

const SIGNS = new Map<number, Glyph>(
  [...namesIn(OPERATORS), ...namesIn(POSTFIXES), ...namesIn(ROOTS), ...(['(', ')', 'π'] as const)]
    .filter((sign) => !isSuperscript(sign))
    .map((sign) => [sign.charCodeAt(0), sign]),
).set('-'.charCodeAt(0), '−');

/** Longest first, since words may run together, as in `2xpi`. */
const WORDS = [
  ...[...namesIn(FUNCTIONS), ...namesIn(CONSTANTS)].map((name): [string, Glyph] => [name, name]),
  ...namesIn(FUNCTIONS)
    .filter((name) => isFunction(name.slice(1)))
    .map((inverse): [string, Glyph] => [`arc${inverse.slice(1)}`, inverse]),
  ...Object.entries<Glyph>({ sqrt: '√', cbrt: '∛', pi: 'π', x: '×' }),
].sort(([a], [b]) => b.length - a.length);

/** Text without any of these needs no folding and holds no written fraction. */
const UNUSUAL = /[^(-.\d×÷−%^!a-z√π²]/;
const EXPONENT = /e[+\-−]?\d+/y;
const RAISED = new RegExp(`[${SUPERSCRIPT_DIGITS}⁺⁻]+`, 'y');
const SPACES = /\s+/y;
/** The dash of “5,- + 3,-” stands for no cents. */
const NO_CENTS = /-(?= +[-+×÷*/x]| *\p{Sc}| +kr)/uy;

const isDigit = (code: number) => code >= 0x30 && code <= 0x39;
const isPoint = (code: number) => code === 0x2e || code === 0x2c || code === 0x66b;
const isLetter = (char: string) => char !== 'π' && /\p{L}/u.test(char);

export class Scanner {
  readonly tokens: (Token | Notation)[] = [];
  /** Whether any number has a mark other than one decimal point. */
  hasMarks = false;
  /** Whether `spellOut` has anything to do. */
  hasNotation = false;

  private readonly text: string;
  private readonly isUnusual: boolean;
  private money: { currencies: string[]; written: string } | undefined = undefined;

  constructor(
    private readonly source: string,
    private readonly groupMark: string,
    private readonly unknown: string | undefined,
  ) {
    this.isUnusual = UNUSUAL.test(source);
    this.text = this.isUnusual ? fold(source) : source;
  }

  /** Throws a CalcError. */
  scan(): void {
    const { length } = this.text;
    for (let at = 0; at < length;) at = this.read(at);
  }

  /** This and the methods below read from `at`, and return where they stopped. */
  private read(at: number): number {
    const { text } = this;
    const code = text.charCodeAt(at);
    if (isDigit(code)) return (this.isUnusual && this.fraction(at)) || this.number(at);
    const sign = SIGNS.get(code);
    if (sign) return this.take(sign, at, 1);
    if (isPoint(code)) return this.number(at);
    const char = text.charAt(at);
    if (char >= 'a' && char <= 'z') return this.word(at);
    if (char === '*') return text.charAt(at + 1) === '*' ? this.take('^', at, 2) : this.take('×', at, 1);
    if (char === '/') return this.take(text.includes('÷') ? '/' : '÷', at, 1);
    if ('[]{}|'.includes(char)) return this.note({ kind: 'bracket', at, char }, at + 1);
    return this.spaces(at) ?? this.fraction(at) ?? this.raised(at) ?? this.unit(at) ?? this.stray(at);
  }

  private take(kind: Glyph, at: number, length: number): number {
    this.tokens.push({ kind, at });
    return at + length;
  }

  private note(notation: Notation, end: number): number {
    this.hasNotation = true;
    this.tokens.push(notation);
    return end;
  }

  private get lastKind() {
    return this.tokens[this.tokens.length - 1]?.kind;
  }

  /** A space ends a number here: log2 256 is not log 2256, and sin^2 135 has the power 2. */
  private get followsFunction(): boolean {
    return isFunction(this.tokens.findLast(({ kind }) => kind !== '^' && kind !== '−')?.kind);
  }

  private number(at: number): number {
    const { text } = this;
    let end = at;
    let code: number;
    for (let marks = 0; ; end++) {
      code = text.charCodeAt(end);
      if (code >= 0x30 && code <= 0x39) continue;
      const isGap =
        (code === 0x20 || code === 0x27) && isDigit(text.charCodeAt(end - 1)) && isDigit(text.charCodeAt(end + 1));
      if (isGap ? this.followsFunction : !isPoint(code)) break;
      if (++marks > 1 || code !== 0x2e || end === at || this.groupMark === '.') this.hasMarks = true;
    }
    const written = text.slice(at, end);
    const exponent = code === 0x65 ? this.exponentAt(end) : '';
    const second = exponent && this.exponentAt(end + exponent.length);
    end += exponent.length;
    if (second) throw this.refusal(at, end + second.length, 'is not one number.');
    this.tokens.push({
      kind: 'number',
      at,
      text: exponent ? `${written}E${exponent.slice(1).replace('−', '-')}` : written,
    });
    return this.isUnusual && isPoint(text.charCodeAt(end - 1)) && matchAt(NO_CENTS, text, end) ? end + 1 : end;
  }

  private exponentAt(index: number): string {
    return matchAt(EXPONENT, this.text, index)?.[0] ?? '';
  }

  private fraction(at: number): number | undefined {
    const fraction = fractionAt(this.text, at, this.groupMark);
    return fraction && this.note({ kind: 'fraction', at, ...fraction }, fraction.end);
  }

  private raised(at: number): number | undefined {
    const run = matchAt(RAISED, this.text, at)?.[0];
    return run ? this.note({ kind: 'raised', at, text: run.normalize('NFKC') }, at + run.length) : undefined;
  }

  private word(at: number): number {
    const { text, unknown } = this;
    const [spelling, kind] = WORDS.find(([word]) => word !== unknown && text.startsWith(word, at)) ?? [];
    // EUR and XAF start like shorter words.
    const afterUnit = spelling && spelling.length > 2 ? undefined : this.unit(at);
    if (afterUnit) return afterUnit;
    if (spelling && kind) {
      if (isFunction(kind) && text.charAt(at + spelling.length) !== '(') this.hasNotation = true;
      return this.take(kind, at, spelling.length);
    }
    if (text.startsWith('of', at) && this.lastKind === '%') return this.take('×', at, 2);
    if (text.charAt(at) !== unknown) return this.stray(at);
    this.tokens.push({ kind: 'unknown', at, name: unknown });
    return at + 1;
  }

  private unit(at: number): number | undefined {
    const { text, money } = this;
    const unit = unitAt(text, at);
    if (!unit || text.slice(at, at + unit.length) === this.unknown) return undefined;
    const end = at + unit.length;
    const followsAmount = this.lastKind === 'number' || this.lastKind === 'fraction' || this.lastKind === ')';
    if (!followsAmount && !matchAt(/[\s(+\-−]*[\d.,¼-¾⅐-⅞]/y, text, end))
      throw this.refusal(at, end, 'has no amount beside it.');
    const written = quote(this.source.slice(at, end));
    const currencies = unit.currencies.filter((code) => money?.currencies.includes(code) ?? true);
    if (money && currencies.length === 0)
      throw unreadable(`This mixes ${money.written} and ${written}. Put every amount in one unit.`, at, end);
    this.money = { currencies, written };
    return end;
  }

  /** A line break is no operator, and neither is the tab between two cells of a table. */
  private spaces(at: number): number | undefined {
    const { text, tokens, lastKind } = this;
    const run = matchAt(SPACES, text, at)?.[0];
    if (!run) return undefined;
    const count = tokens.length;
    let end = at + run.length;
    if (!lastKind || isOperator(lastKind) || !/[\n\t]/.test(run)) return end;
    while (end < text.length && tokens.length === count) end = this.read(end);
    const next = tokens[count];
    if (!next || isOperator(next.kind)) return end;
    if (run.includes('\n')) {
      const lines = text.trim().split(/\s*\n\s*/).length;
      throw unreadable(`This has ${lines === 2 ? 'two' : lines} lines. Paste one at a time.`, next.at);
    }
    if (endsValue(lastKind) && next.kind !== ')' && next.kind !== '%') throw sideBySide(next.at);
    return end;
  }

  private stray(at: number): number {
    const { text } = this;
    const char = String.fromCodePoint(text.codePointAt(at) ?? 0);
    if (char === '=') {
      if (text.slice(0, at).trim() === '' || text.slice(at + 1).trim() === '') return at + 1;
      throw unreadable('“=” can only start or end the sum.', at);
    }
    let [start, end] = [at, at + char.length];
    if (!isLetter(char)) throw this.refusal(start, end, 'has no meaning in a sum.');
    while (isLetter(text.charAt(start - 1))) start--;
    while (isLetter(text.charAt(end))) end++;
    throw this.refusal(start, end, 'is not a word that the calculator knows.');
  }

  private refusal(start: number, end: number, why: string): CalcError {
    return unreadable(`${quote(this.source.slice(start, end))} ${why}`, start, end);
  }
}
