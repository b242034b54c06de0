import bigInt from 'big-integer';
import * as fc from 'fast-check';

import { calculateText, CalcError, printTree } from '@/lib/calculator';
import { Proof } from '@/lib/calculator/algebra/proof';
import { evaluate } from '@/lib/calculator/evaluator';
import { Ball } from '@/lib/calculator/real/ball';
import { Budget } from '@/lib/calculator/real/budget';
import { DOUBT, Pass } from '@/lib/calculator/real/pass';
import { localizeAll, styleOfLocale } from '@/lib/decimal';
import { SLOW_INPUTS } from '@/scripts/bench/slow-inputs';

import { anyTree, cancelling, numberText } from './arbitraries';
import { calc, DEFAULTS, treeOf } from './helpers';
import { referenceAt } from './reference';

const anyAngle = fc.constantFrom('deg', 'rad');
const withoutPositions = (tree) => JSON.parse(JSON.stringify(tree, (key, value) => (key === 'at' ? undefined : value)));

test.each(['en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'sv-SE', 'pt-BR', 'ar-EG', 'fa-IR'])(
  'the text of any tree reads back as that tree in %s',
  (tag) => {
    const style = styleOfLocale(tag);
    fc.assert(
      fc.property(anyTree, fc.constantFrom(style.groupMark, ''), (tree, groupMark) => {
        const text = localizeAll(printTree(tree), { ...style, groupMark });
        expect(withoutPositions(treeOf(text, style))).toEqual(tree);
      }),
    );
  },
);

test('the laws of arithmetic hold to the last digit, for roots and logs too', () => {
  const operand = fc
    .tuple(fc.constantFrom('', '−', '√', 'sin', 'atan'), numberText)
    .map(([prefix, text]) => `(${prefix}(${text}))`);
  fc.assert(
    fc.property(operand, operand, operand, anyAngle, (a, b, c, angle) => {
      for (const law of [
        `${a}+${b}−(${b}+${a})`,
        `(${a}+${b})+${c}−(${a}+(${b}+${c}))`,
        `(${a}×${b})×${c}−${a}×(${b}×${c})`,
        `${a}×(${b}+${c})−${a}${b}−${a}${c}`,
        `${a}+${b}%−${a}×(1+${b}÷100)`,
        `${a}÷(1+${b}²)×(1+${b}²)−${a}`,
        `e^ln(1+${a}²)−1−${a}²`,
        `∛${a}³−${a}`,
      ]) {
        expect([law, calc(law, { angle })]).toEqual([law, '0']);
      }
    }),
    { numRuns: fc.readConfigureGlobal().numRuns / 2 },
  );
});

describe.each([
  [96, 200],
  [256, 260],
  [896, 450],
])('at %i bits, beside decimal.js at %i digits', (bits, digits) => {
  const { D, value } = referenceAt(digits);
  const toReference = ({ num, den }) => new D(num.toString()).div(den.toString());

  test('the error bound holds the true value', () => {
    const numRuns = Math.ceil((fc.readConfigureGlobal().numRuns * 96) / bits);
    fc.assert(
      fc.property(fc.oneof(anyTree, cancelling), anyAngle, fc.constantFrom(Pass, Proof), (tree, angle, Kind) => {
        let ours;
        try {
          ours = evaluate(tree, new Kind(bits, angle, new Budget(1e9), new Budget(1e8)));
        } catch (thrown) {
          if (thrown !== DOUBT && !(thrown instanceof CalcError)) throw thrown;
        }
        fc.pre(ours instanceof Ball);
        const truth = value(tree, angle);
        fc.pre(!truth.isNaN());
        const ends = [toReference(ours.point(-1)), toReference(ours.point(1))];
        expect([printTree(tree), truth.gte(D.min(...ends)) && truth.lte(D.max(...ends))]).toEqual([
          printTree(tree),
          true,
        ]);
      }),
      { numRuns },
    );
  });
});

test('any string gives a result or a typed error', () => {
  const fragments = [
    ...'0123456789.,+−×÷^%!²³()√∛πeE =/|[]½⁻¹°$\n',
    'sin',
    'sin(',
    'cos(',
    'tan(',
    'asin(',
    'acos(',
    'atan(',
    'ln(',
    'log(',
    'E9999',
    'E−9999',
  ];
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...fragments) }),
    anyTree.map(printTree),
  );
  fc.assert(
    fc.property(text, anyAngle, fc.integer({ min: 0, max: 10 }), (input, angle, decimals) => {
      const outcome = calculateText(input, { ...DEFAULTS, angle, decimals });
      if (outcome.ok) expect(outcome.value.text).toMatch(/^(0|-?(0\.\d*[1-9]|[1-9]\d*(\.\d*[1-9])?)(E-?[1-9]\d*)?)$/);
      else expect(outcome.error).toBeInstanceOf(CalcError);
    }),
    { numRuns: fc.readConfigureGlobal().numRuns * 10 },
  );
});

test('the heaviest inputs end, and no integer passes the 65,536 bits that Hermes allows', () => {
  const limit = 1n << 65_400n;
  const prototype = Object.getPrototypeOf(bigInt(1));
  const originals = { ...prototype };
  const overLimit = new Set();
  let current;
  for (const method of ['add', 'multiply', 'square', 'divide', 'mod', 'pow']) {
    prototype[method] = function watched(operand) {
      const result = originals[method].call(this, operand);
      if ([this.value, result.value].some((n) => n > limit || (n < 0n && -n > limit))) overLimit.add(current);
      return result;
    };
  }
  try {
    for (const { name, text } of SLOW_INPUTS) {
      current = name;
      expect([name, calc(text, { angle: 'rad' })]).not.toEqual([name, expect.stringMatching(/unreadable|too-long/)]);
    }
  } finally {
    Object.assign(prototype, originals);
  }
  expect([...overLimit]).toEqual([]);
});
