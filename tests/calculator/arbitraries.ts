import * as fc from 'fast-check';

const digits = (max) => fc.bigInt({ min: 0n, max: 10n ** BigInt(max) }).map(String);

export const numberText = fc.oneof(
  fc.integer({ min: 0, max: 12 }).map(String),
  fc.tuple(digits(4), digits(4)).map(([whole, fraction]) => `${whole}.${fraction}`),
  digits(6).map((fraction) => `0.${fraction}`),
  fc.tuple(digits(25), fc.integer({ min: -60, max: 20 })).map(([mantissa, exponent]) => `${mantissa}E${exponent}`),
);

const node = (kind, fields) => fc.record({ kind: fc.constant(kind), ...fields }, { noNullPrototype: true });

/** Any tree that the parser can build, without positions. */
export const anyTree = fc.letrec((tie) => ({
  tree: fc.oneof(
    { maxDepth: 4 },
    node('number', { text: numberText }),
    node('constant', { name: fc.constantFrom('π', 'e') }),
    node('negate', { operand: tie('tree') }),
    node('postfix', { sign: fc.constantFrom('%', '!', '²', '³'), operand: tie('tree') }),
    {
      weight: 4,
      arbitrary: node('call', {
        name: fc.constantFrom('sin', 'cos', 'tan', 'asin', 'acos', 'atan', 'ln', 'log', '√', '∛'),
        operand: tie('tree'),
      }),
    },
    {
      weight: 4,
      arbitrary: node('binary', {
        operator: fc.constantFrom('+', '−', '×', '÷', '^'),
        left: tie('tree'),
        right: tie('tree'),
      }),
    },
    node('share', { operator: fc.constantFrom('+', '−'), left: tie('tree'), right: tie('percentage') }),
  ),
  percentage: fc
    .tuple(node('postfix', { sign: fc.constant('%'), operand: tie('tree') }), fc.boolean())
    .map(([operand, negative]) => (negative ? { kind: 'negate', operand } : operand)),
})).tree;
