import type { Key } from '@/lib/calculator/editor';

export type KeyTone = 'digit' | 'operator' | 'secondary' | 'equals' | 'clear';

/** The fill and the text colour of each tone, as names in the palette. */
export const KEY_COLORS = {
  digit: ['card', 'text'],
  operator: ['accentTint', 'accent'],
  secondary: ['bar', 'textSoft'],
  equals: ['accent', 'onAccent'],
  clear: ['errorWash', 'error'],
} as const satisfies Record<KeyTone, unknown>;

export interface KeyFace {
  key: Key | 'shift';
  label: string;
  spoken: string;
  tone: KeyTone;
  shifted?: KeyFace;
}

const toned =
  (tone: KeyTone) =>
  (key: KeyFace['key'], spoken: string = key, label: string = key, shifted?: KeyFace): KeyFace => ({
    key,
    spoken,
    label,
    tone,
    shifted,
  });

const digit = toned('digit');
const operator = toned('operator');
const extra = toned('secondary');

export const STANDARD_KEYS: KeyFace[][] = [
  [
    toned('clear')('clear', 'Clear', 'AC'),
    extra('(', 'Open bracket'),
    extra(')', 'Close bracket'),
    extra('%', 'Percent'),
    extra('backspace', 'Backspace'),
  ],
  [digit('7'), digit('8'), digit('9'), operator('÷', 'Divide')],
  [digit('4'), digit('5'), digit('6'), operator('×', 'Multiply')],
  [digit('1'), digit('2'), digit('3'), operator('−', 'Minus')],
  [digit('0'), digit('.', 'Decimal mark'), toned('equals')('=', 'Equals'), operator('+', 'Plus')],
];

export const SCIENTIFIC_KEYS: KeyFace[][] = [
  [
    extra('shift', 'Second functions', '2nd'),
    extra('sin(', 'Sine', 'sin', extra('asin(', 'Inverse sine', 'sin⁻¹')),
    extra('cos(', 'Cosine', 'cos', extra('acos(', 'Inverse cosine', 'cos⁻¹')),
    extra('tan(', 'Tangent', 'tan', extra('atan(', 'Inverse tangent', 'tan⁻¹')),
    extra('ln(', 'Natural logarithm', 'ln'),
    extra('log(', 'Logarithm', 'log'),
  ],
  [
    extra('²', 'Square', 'x²', extra('!', 'Factorial', 'x!')),
    extra('^', 'Power', 'xʸ', extra('root', 'Any root', 'ʸ√x')),
    extra('√(', 'Square root', '√', extra('∛(', 'Cube root', '³√x')),
    extra('π', 'Pi'),
    extra('e', 'The constant e'),
    extra('E', 'Times ten to the power', '×10ˣ'),
  ],
];
