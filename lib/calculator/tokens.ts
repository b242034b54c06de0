import type { KeptValue } from './kept-value';

export const FUNCTION_NAMES = ['sin', 'cos', 'tan', 'asin', 'acos', 'atan', 'ln', 'log'] as const;

export type FunctionName = (typeof FUNCTION_NAMES)[number];
export type RootSign = '√' | '∛';
export type Operator = '+' | '−' | '×' | '÷' | '^';
export type PostfixSign = '%' | '!' | '²' | '³';
export type ConstantName = 'π' | 'e';
export type Glyph = Operator | PostfixSign | RootSign | ConstantName | FunctionName | '(' | ')';

/** `at` is the token's position in its source. A number's `text` is plain ASCII: `1234.5E-3`. */
export type Token =
  | { kind: Glyph; at: number }
  | { kind: 'number'; at: number; text: string }
  | { kind: 'result'; at: number; value: KeptValue }
  | { kind: 'unknown'; at: number; name: string };
