/** An independent evaluator on decimal.js. Where it has no finite value, it returns NaN. */
import { Decimal as DecimalJs } from 'decimal.js';

export function referenceAt(precision) {
  const D = DecimalJs.clone({ precision });
  const pi = D.acos(-1);
  const inRange = (x) => (x.isFinite() && Math.abs(x.e) < 100 ? x : new D(NaN));

  function value(tree, angle) {
    const of = (child) => inRange(value(child, angle));
    const unit = angle === 'deg' ? pi.div(180) : new D(1);
    switch (tree.kind) {
      case 'number':
        return new D(tree.text);
      case 'constant':
        return tree.name === 'π' ? pi : D.exp(1);
      case 'negate':
        return of(tree.operand).neg();
      case 'share':
        return of(tree.left).times(
          of(tree.right)
            .times(tree.operator === '+' ? 1 : -1)
            .plus(1),
        );
      case 'binary': {
        const method = { '+': 'plus', '−': 'minus', '×': 'times', '÷': 'div', '^': 'pow' }[tree.operator];
        return of(tree.left)[method](of(tree.right));
      }
    }
    const x = of(tree.operand);
    const name = tree.sign ?? tree.name;
    if (x.isNaN()) return x;
    if (name === '!') {
      if (!x.isInteger() || x.gt(200)) return new D(NaN);
      return Array.from({ length: x.toNumber() }).reduce((product, _, i) => product.times(i + 1), new D(1));
    }
    if (name === 'sin' || name === 'cos') return x.times(unit)[name]();
    if (name === 'tan') return x.times(unit).sin().div(x.times(unit).cos());
    if (name === 'asin' || name === 'acos' || name === 'atan') return x[name]().div(unit);
    const [method, ...args] = {
      '%': ['div', 100],
      '²': ['pow', 2],
      '³': ['pow', 3],
      '√': ['sqrt'],
      '∛': ['cbrt'],
      '∜': ['pow', 0.25],
      '°': ['times', pi.div(180).div(unit)],
      abs: ['abs'],
      ln: ['ln'],
      log: ['log'],
    }[name];
    return x[method](...args);
  }

  return { D, value: (tree, angle) => inRange(value(tree, angle)) };
}
