/**
 * Everything that the calculator can do to a value, each declared once. The reader, the parser and
 * the keys take their names from these tables. An operation has a rule on digits, which always
 * applies, and a rule on exact forms, which is tried first in a pass that proves.
 */
import { Decimal } from '@/lib/decimal/decimal';

import * as algebra from './algebra';
import type { Form } from './algebra/form';
import { Proof } from './algebra/proof';
import { fromForm, toForm, tryAlgebra } from './algebra/prove';
import { pi } from './real/constants';
import { factorial } from './real/factorial';
import { exp, ln, log } from './real/logarithm';
import type { Pass } from './real/pass';
import { power } from './real/power';
import { abs, add, divide, multiply, subtract, type Real } from './real/real';
import { acos, asin, atan, cos, fromDegrees, sin, tan } from './real/trigonometry';

type Unary = (x: Real, pass: Pass) => Real;
type Binary = (a: Real, b: Real, pass: Pass) => Real;

function unary(onDigits: Unary, onForms: (x: Form, proof: Proof) => Form): Unary {
  const prove = (x: Real, proof: Proof) => tryAlgebra(() => fromForm(onForms(toForm(x, proof), proof), proof));
  return (x, pass) => (pass instanceof Proof && prove(x, pass)) || onDigits(x, pass);
}

function binary(onDigits: Binary, onForms: (a: Form, b: Form, proof: Proof) => Form): Binary {
  const prove = (a: Real, b: Real, proof: Proof) =>
    tryAlgebra(() => fromForm(onForms(toForm(a, proof), toForm(b, proof), proof), proof));
  return (a, b, pass) => (pass instanceof Proof && prove(a, b, pass)) || onDigits(a, b, pass);
}

/** An operation that takes two fractions to a fraction, and so needs no algebra for them. Short ones need no checks either. */
function arithmetic(
  onShort: (a: Decimal, b: Decimal) => Decimal,
  ...[onDigits, onForms]: Parameters<typeof binary>
): Binary {
  const general = binary(onDigits, onForms);
  return (a, b, pass) => {
    if (!(a instanceof Decimal && b instanceof Decimal)) return general(a, b, pass);
    return a.isShort && b.isShort && b.sign !== 0 ? onShort(a, b) : onDigits(a, b, pass);
  };
}

export const OPERATORS = {
  '+': arithmetic((a, b) => a.add(b), add, algebra.add),
  '−': arithmetic((a, b) => a.subtract(b), subtract, algebra.subtract),
  '×': arithmetic((a, b) => a.multiply(b), multiply, algebra.multiply),
  '÷': arithmetic((a, b) => a.divide(b), divide, algebra.divide),
  '^': binary(power, algebra.power),
};

function withRight(operator: keyof typeof OPERATORS, right: string): Unary {
  const [operation, operand] = [OPERATORS[operator], Decimal.from(right)];
  return (x, pass) => operation(x, operand, pass);
}

/** A name that starts with `a` and then another's is that function's inverse, also written `arcsin` or `sin⁻¹`. */
export const FUNCTIONS = {
  sin: unary(sin, algebra.sin),
  cos: unary(cos, algebra.cos),
  tan: unary(tan, algebra.tan),
  asin: unary(asin, algebra.asin),
  acos: unary(acos, algebra.acos),
  atan: unary(atan, algebra.atan),
  ln: unary(ln, algebra.ln),
  log: unary(log, algebra.log),
  abs: unary(abs, algebra.abs),
};

export const ROOTS = { '√': withRight('^', '1/2'), '∛': withRight('^', '1/3'), '∜': withRight('^', '1/4') };

export const POSTFIXES = {
  '%': withRight('×', '1/100'),
  '!': factorial,
  '²': withRight('^', '2'),
  '³': withRight('^', '3'),
  '°': unary(fromDegrees, algebra.fromDegrees),
};

export const exponential = unary(exp, algebra.exp);

const negateBall = unary((x) => x.negate(), algebra.negate);
export const negate: Unary = (x, pass) => (x instanceof Decimal ? x.negate() : negateBall(x, pass));

export const CONSTANTS = {
  π: (pass: Pass) => (pass instanceof Proof ? fromForm(algebra.PI, pass) : pi(pass.bits, pass.budget)),
  e: (pass: Pass) => exponential(Decimal.ONE, pass),
};
