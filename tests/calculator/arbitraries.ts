import * as fc from 'fast-check';

import { FUNCTIONS, POSTFIXES, ROOTS } from '@/lib/calculator/operations';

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
    node('postfix', { sign: fc.constantFrom(...Object.keys(POSTFIXES)), operand: tie('tree') }),
    {
      weight: 4,
      arbitrary: node('call', {
        name: fc.constantFrom(...Object.keys({ ...FUNCTIONS, ...ROOTS })),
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

/** (x + tiny) − x, whose ball often holds zero. */
export const cancelling = fc.tuple(anyTree, fc.integer({ min: 20, max: 99 })).map(([tree, places]) => ({
  kind: 'binary',
  operator: '−',
  left: { kind: 'binary', operator: '+', left: tree, right: { kind: 'number', text: `1E-${places}` } },
  right: tree,
}));

const PAIRINGS =
  'asin(sin(_)) acos(cos(_)) atan(tan(_)) acos(sin(_)) atan(1÷tan(_)) cos(asin(_)) sin(atan(_)) tan(acos(_)) ln(e^_) (10^log(_)) √(_²) ln(_²) (_^(2÷3)) (_^−3) (−_)'.split(
    ' ',
  );

/** Text on which algebra has much to do: small numbers, school angles, and functions beside their inverses. */
export const schoolText = fc.letrec((tie) => ({
  text: fc.oneof(
    { maxDepth: 4 },
    fc.constantFrom(
      '1',
      '2',
      '3',
      '5',
      '6',
      '8',
      '10',
      '12',
      '0.5',
      '(2÷3)',
      '(−2)',
      'π',
      'e',
      '√2',
      '√3',
      '(1−√2)',
      '(3+2√2)',
    ),
    fc.integer({ min: -130, max: 130 }).map((n) => `(${3 * n}°)`),
    {
      weight: 5,
      arbitrary: fc.tuple(tie('text'), fc.constantFrom(...'+−×÷^'), tie('text')).map((parts) => `(${parts.join('')})`),
    },
    {
      weight: 6,
      arbitrary: fc
        .tuple(
          fc.constantFrom(...Object.keys({ ...FUNCTIONS, ...ROOTS }).map((name) => `${name}(_)`), ...PAIRINGS),
          tie('text'),
        )
        .map(([shape, inner]) => shape.replaceAll('_', inner)),
    },
  ),
})).text;
