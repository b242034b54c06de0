/** Text, as people type and paste it, to tokens. Nothing is dropped but spaces and currency symbols. */
import { CalcError } from './errors';
import { MAX_LENGTH, tooLong } from './limits';
import { DECIMAL_ONLY, resolveMarks } from './number-marks';
import { FUNCTION_NAMES, type Glyph, type Token } from './tokens';

export interface ReadOptions {
  /** The locale's decimal mark. It decides only what is ambiguous, such as `1,234`. */
  decimalMark: string;
  /** A lower-case letter to read as an unknown. The calculator has none. */
  unknown?: string;
}

const SIGNS = new Map<string, Glyph>([
  ...(['+', '−', '×', '÷', '^', '%', '!', '²', '³', '(', ')', '√', '∛', 'π'] as const).map(
    (sign) => [sign, sign] as const,
  ),
  ['-', '−'],
  ['*', '×'],
  ['/', '÷'],
]);

const WORDS: readonly (readonly [string, Glyph])[] = [
  ...FUNCTION_NAMES.map((name) => [name, name] as const),
  ['sqrt', '√'],
  ['pi', 'π'],
  ['e', 'e'],
  ['x', '×'],
];

const LOOKALIKES: Record<string, string> = { '–': '-', '‐': '-', '‑': '-', '’': "'", '٬': "'", '٪': '%', Π: 'π' };
const NEEDS_FOLDING = /[^ -@[-~−×÷²³√∛π]/g;
const SPACE = /\p{Zs}/u;
// Direction marks and zero-width spaces come along unseen with copied numbers.
const IGNORED = /[\s\p{Sc}\u0085\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/u;
const EXPONENT = /e[+\-−]?\d+/y;

/** The one spelling of a character. It is always one code unit, so positions hold. */
function fold(char: string): string {
  let code = char.charCodeAt(0);
  if (code >= 0xff01 && code <= 0xff5e) code -= 0xfee0; // full-width ASCII
  if (code >= 0x41 && code <= 0x5a) return String.fromCharCode(code + 0x20);
  if (code >= 0x660 && code <= 0x669) return String(code - 0x660); // Arabic-Indic
  if (code >= 0x6f0 && code <= 0x6f9) return String(code - 0x6f0); // Persian
  return SPACE.test(char) ? ' ' : (LOOKALIKES[char] ?? String.fromCharCode(code));
}

const isDigit = (char: string) => char >= '0' && char <= '9';
const isLetter = (char: string) => char >= 'a' && char <= 'z';
const isPoint = (char: string) => char === '.' || char === ',' || char === DECIMAL_ONLY;

/** Throws a CalcError. */
export function readTokens(source: string, options: ReadOptions): Token[] {
  if (source.length > MAX_LENGTH) throw tooLong();
  return new Reader(source, options).all();
}

class Reader {
  private readonly text: string;
  private index = 0;

  constructor(
    private readonly source: string,
    private readonly options: ReadOptions,
  ) {
    this.text = source.replace(NEEDS_FOLDING, fold);
  }

  all(): Token[] {
    const { text } = this;
    const tokens: Token[] = [];
    while (this.index < text.length) {
      const at = this.index;
      const char = text.charAt(at);
      const isDoubleStar = char === '*' && text.charAt(at + 1) === '*';
      const kind = isDoubleStar ? '^' : SIGNS.get(char);
      if (kind) {
        tokens.push({ kind, at });
        this.index += isDoubleStar ? 2 : 1;
      } else if (isDigit(char) || isPoint(char)) {
        tokens.push(this.number());
      } else if (isLetter(char)) {
        tokens.push(this.word());
      } else {
        this.skip();
      }
    }
    return tokens;
  }

  private number(): Token {
    const { text, index: at } = this;
    let end = at;
    let markCount = 0;
    let lastMark = 0;
    for (; end < text.length; end++) {
      const code = text.charCodeAt(end);
      if (code >= 0x30 && code <= 0x39) continue;
      const char = text.charAt(end);
      const isGap = (char === ' ' || char === "'") && isDigit(text.charAt(end - 1)) && isDigit(text.charAt(end + 1));
      if (!isGap && !isPoint(char)) break;
      markCount++;
      lastMark = end - at;
    }
    const written = text.slice(at, end);
    const mantissa = markCount === 0 ? written : resolveMarks(written, markCount, lastMark, this.options.decimalMark);
    const exponent = this.exponentAt(end);
    this.index = end + exponent.length;
    const second = exponent && this.exponentAt(this.index);
    if (mantissa === undefined || second) {
      throw new CalcError('unreadable', at, `${this.quote(at, this.index + second.length)} is not one number`);
    }
    return { kind: 'number', at, text: exponent ? `${mantissa}E${exponent.slice(1).replace('−', '-')}` : mantissa };
  }

  private exponentAt(index: number): string {
    if (this.text.charAt(index) !== 'e') return '';
    EXPONENT.lastIndex = index;
    return EXPONENT.exec(this.text)?.[0] ?? '';
  }

  /** Words may run together, as in `2xpi`. */
  private word(): Token {
    const { text, index: at } = this;
    const { unknown } = this.options;
    const [spelling, kind] = WORDS.find(([word]) => word !== unknown && text.startsWith(word, at)) ?? [];
    if (spelling && kind) {
      this.index += spelling.length;
      return { kind, at };
    }
    if (text.charAt(at) === unknown) {
      this.index++;
      return { kind: 'unknown', at, name: unknown };
    }
    let start = at;
    let end = at;
    while (isLetter(text.charAt(start - 1))) start--;
    while (isLetter(text.charAt(end))) end++;
    throw new CalcError('unreadable', start, `unknown word ${this.quote(start, end)}`);
  }

  private skip(): void {
    const { text, index: at } = this;
    const char = String.fromCodePoint(text.codePointAt(at) ?? 0);
    const isTrailingEquals = char === '=' && [...text.slice(at + 1)].every((rest) => IGNORED.test(rest));
    if (!isTrailingEquals && !IGNORED.test(char)) {
      throw new CalcError('unreadable', at, `unexpected ${this.quote(at, at + char.length)}`);
    }
    this.index += char.length;
  }

  private quote(start: number, end: number): string {
    return end - start > 24 ? `“${this.source.slice(start, start + 23)}…”` : `“${this.source.slice(start, end)}”`;
  }
}
