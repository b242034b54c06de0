/** Tokens to tree, with one method for each level of precedence. The grammar is in docs/evaluator.md. */
import { CalcError } from './errors';
import { MAX_NESTING } from './limits';
import type { Token } from './tokens';
import { isPercentage, type Tree } from './tree';

/** `end` is the position just past the last token. Throws a CalcError. */
export function parse(tokens: readonly Token[], end: number): Tree {
  return new Parser(tokens, end).whole();
}

class Parser {
  private index = 0;
  private depth = 0;
  private next: Token | undefined;
  /** What the latest pair of brackets held: 100+(10%) is not 100+10%. */
  private bracketed: Tree | undefined = undefined;

  constructor(
    private readonly tokens: readonly Token[],
    private readonly end: number,
  ) {
    this.next = tokens[0];
  }

  whole(): Tree {
    const tree = this.sum();
    if (this.next) throw this.unreadable('“)” closes no bracket');
    return tree;
  }

  private sum(): Tree {
    let left = this.term();
    for (let token = this.next; token?.kind === '+' || token?.kind === '−'; token = this.next) {
      this.advance();
      const right = this.term();
      const kind = isPercentage(right, this.bracketed) ? 'share' : 'binary';
      left = { kind, at: token.at, operator: token.kind, left, right };
    }
    return left;
  }

  private term(): Tree {
    let left = this.signed();
    for (
      let token = this.next;
      token && token.kind !== '+' && token.kind !== '−' && token.kind !== ')';
      token = this.next
    ) {
      if (token.kind === '×' || token.kind === '÷') {
        this.advance();
        left = { kind: 'binary', at: token.at, operator: token.kind, left, right: this.signed() };
      } else if (token.kind === 'number' && this.tokens[this.index - 1]?.kind === 'number') {
        throw this.unreadable('two numbers side by side');
      } else {
        left = { kind: 'binary', at: token.at, operator: '×', left, right: this.power() };
      }
    }
    return left;
  }

  private signed(): Tree {
    const token = this.next;
    if (token?.kind !== '+' && token?.kind !== '−') return this.power();
    this.advance();
    const operand = this.signed();
    return token.kind === '+' ? operand : { kind: 'negate', at: token.at, operand };
  }

  private power(): Tree {
    const left = this.postfix();
    const token = this.next;
    if (token?.kind !== '^') return left;
    this.advance();
    return { kind: 'binary', at: token.at, operator: '^', left, right: this.signed() };
  }

  private postfix(): Tree {
    let operand = this.atom();
    for (let token = this.next; token; token = this.next) {
      const { kind, at } = token;
      if (kind !== '%' && kind !== '!' && kind !== '²' && kind !== '³') break;
      this.advance();
      operand = { kind: 'postfix', at, sign: kind, operand };
    }
    return operand;
  }

  private atom(): Tree {
    const token = this.next;
    switch (token?.kind) {
      case 'number':
      case 'result':
      case 'unknown':
        this.advance();
        return token;
      case '(':
        return this.brackets(token.at);
      case 'π':
      case 'e':
        this.advance();
        return { kind: 'constant', at: token.at, name: token.kind };
      case '√':
      case '∛':
        this.advance();
        return { kind: 'call', at: token.at, name: token.kind, operand: this.atom() };
      case 'sin':
      case 'cos':
      case 'tan':
      case 'asin':
      case 'acos':
      case 'atan':
      case 'ln':
      case 'log':
        this.advance();
        if (this.next?.kind !== '(') throw this.unreadable(`“(” must follow “${token.kind}”`);
        return { kind: 'call', at: token.at, name: token.kind, operand: this.brackets(token.at) };
      default:
        throw this.unreadable(token ? `a number is missing before “${token.kind}”` : 'a number is missing');
    }
  }

  private brackets(at: number): Tree {
    if (++this.depth > MAX_NESTING) throw new CalcError('too-complex', at, `over ${MAX_NESTING} nested brackets`);
    this.advance();
    const inner = this.sum();
    // A sum stops only at ")" or at the end, where brackets close themselves.
    if (this.next) this.advance();
    this.depth--;
    return (this.bracketed = inner);
  }

  private advance(): void {
    this.next = this.tokens[++this.index];
  }

  private unreadable(detail: string): CalcError {
    return new CalcError('unreadable', this.next?.at ?? this.end, detail);
  }
}
