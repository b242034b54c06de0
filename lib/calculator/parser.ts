/** Tokens to tree, with one method for each level of precedence. The grammar is in docs/evaluator.md. */
import { CalcError, sideBySide, unreadable } from './errors';
import { MAX_NESTING } from './limits';
import { isConstant, isFunction, isPostfix, isRoot, type Token } from './tokens';
import { isPercentage, type Tree } from './tree';

/** `end` is the position just past the last token. Throws a CalcError. */
export function parse(tokens: readonly Token[], end: number): Tree {
  if (tokens.length === 0) throw unreadable('There is no sum here.', 0);
  return new Parser(tokens, end).whole();
}

class Parser {
  private index = 0;
  private depth = 0;
  /** The kind of the token at `index`. */
  private next: Token['kind'] | undefined;
  /** What the latest pair of brackets held: 100+(10%) is not 100+10%. */
  private bracketed: Tree | undefined = undefined;

  constructor(
    private readonly tokens: readonly Token[],
    private readonly end: number,
  ) {
    this.next = tokens[0]?.kind;
  }

  whole(): Tree {
    const tree = this.sum();
    if (this.next) throw unreadable('This “)” closes no bracket.', this.take().at);
    return tree;
  }

  private sum(): Tree {
    let left = this.term();
    for (let operator = this.next; operator === '+' || operator === '−'; operator = this.next) {
      const { at } = this.take();
      const right = this.term();
      left = { kind: isPercentage(right, this.bracketed) ? 'share' : 'binary', at, operator, left, right };
    }
    return left;
  }

  private term(): Tree {
    let left = this.fraction();
    for (let kind = this.next; kind && kind !== '+' && kind !== '−' && kind !== ')'; kind = this.next) {
      const { at } = this.tokens[this.index] as Token;
      if (kind === '×' || kind === '÷') this.take();
      else if (kind === 'number' && this.tokens[this.index - 1]?.kind === 'number') throw sideBySide(at);
      left = { kind: 'binary', at, operator: kind === '÷' ? kind : '×', left, right: this.fraction() };
    }
    return left;
  }

  private fraction(): Tree {
    let left = this.signed();
    while (this.next === '/') left = { kind: 'binary', at: this.take().at, operator: '÷', left, right: this.signed() };
    return left;
  }

  private signed(): Tree {
    const sign = this.next;
    if (sign !== '+' && sign !== '−') return this.power();
    const { at } = this.take();
    const operand = this.signed();
    return sign === '+' ? operand : { kind: 'negate', at, operand };
  }

  private power(): Tree {
    const left = this.postfix();
    return this.next === '^' ? { kind: 'binary', at: this.take().at, operator: '^', left, right: this.signed() } : left;
  }

  private postfix(): Tree {
    let operand = this.atom();
    for (let sign = this.next; isPostfix(sign); sign = this.next) {
      operand = { kind: 'postfix', at: this.take().at, sign, operand };
    }
    return operand;
  }

  private atom(): Tree {
    const name = this.next;
    if (!name) throw unreadable('A number is missing at the end.', this.end);
    if (name === 'number' || name === 'result' || name === 'unknown') return this.take() as Tree;
    const { at } = this.take();
    if (name === '(') return this.brackets(at);
    if (isConstant(name)) return { kind: 'constant', at, name };
    // The reader and the keys put a bracket after a function's name.
    if (isFunction(name) || isRoot(name)) return { kind: 'call', at, name, operand: this.atom() };
    throw unreadable(`A number is missing before “${name}”.`, at);
  }

  private brackets(at: number): Tree {
    if (++this.depth > MAX_NESTING) throw new CalcError('too-complex', at, `over ${MAX_NESTING} nested brackets`);
    const inner = this.sum();
    // A sum stops only at ")" or at the end, where brackets close themselves.
    if (this.next) this.take();
    this.depth--;
    return (this.bracketed = inner);
  }

  /** Only while there is a next token. */
  private take(): Token {
    const token = this.tokens[this.index++] as Token;
    this.next = this.tokens[this.index]?.kind;
    return token;
  }
}
