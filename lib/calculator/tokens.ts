import type { KeptValue } from './kept-value';
import { CONSTANTS, FUNCTIONS, OPERATORS, POSTFIXES, ROOTS } from './operations';

export type FunctionName = keyof typeof FUNCTIONS;
export type RootSign = keyof typeof ROOTS;
export type Operator = keyof typeof OPERATORS;
export type PostfixSign = keyof typeof POSTFIXES;
export type ConstantName = keyof typeof CONSTANTS;
/** `/` is a fraction bar: it divides, and binds tighter than ÷. */
export type Glyph = Operator | '/' | PostfixSign | RootSign | ConstantName | FunctionName | '(' | ')';

/** `at` is the token's position in its source. A number's `text` is plain ASCII: `1234.5E-3`. */
export type Token =
  | { kind: Glyph; at: number }
  | { kind: 'number'; at: number; text: string }
  | { kind: 'result'; at: number; value: KeptValue }
  | { kind: 'unknown'; at: number; name: string };

export const namesIn = <Name extends string>(table: Record<Name, unknown>) => Object.keys(table) as Name[];

function memberOf<Name extends string>(names: readonly Name[]) {
  const members = new Set<unknown>(names);
  return (kind: unknown): kind is Name => members.has(kind);
}

export const isFunction = memberOf(namesIn(FUNCTIONS));
export const isRoot = memberOf(namesIn(ROOTS));
export const isOperator = memberOf([...namesIn(OPERATORS), '/']);
export const isPostfix = memberOf(namesIn(POSTFIXES));
export const isSuperscript = memberOf(['²', '³']);
export const isConstant = memberOf(namesIn(CONSTANTS));
/** Whether a token of this kind is the last of a value. */
export const endsValue = memberOf(['number', 'result', 'unknown', ')', ...namesIn(CONSTANTS), ...namesIn(POSTFIXES)]);
