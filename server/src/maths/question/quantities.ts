/** What percentages, angles and money mean on paper. */
import type { Tree } from '@/lib/calculator';
import { Decimal } from '@/lib/decimal';

import { angleUnitOf, isTrigonometry, requireFraction } from '../exact';
import {
  contains,
  hasLetter,
  hasSign,
  isOperation,
  join,
  mapOperands,
  operandsOf,
  postfix,
  signOf,
  isFraction,
  summandsOf,
  unsigned,
} from '../trees';
import { Unsolvable } from '../working';

/** A smaller angle with no unit may well be in radians. */
const LEAST_BARE_DEGREES = Decimal.from(10);
const INVERSES = ['asin', 'acos', 'atan'];

/** 80 + 25% takes its percentage of the 80, but beside a fraction or another percentage it is a plain number. */
function settleShares(node: Tree, isMoney: boolean): Tree {
  const tree = mapOperands(node, (operand) => settleShares(operand, isMoney));
  if (tree.kind !== 'share') return tree;
  const { left, operator, right } = tree;
  const parts = summandsOf(left).map((summand) => unsigned(summand.tree));
  if (!isMoney && parts.some((part) => isFraction(part) || signOf(part) === '%')) return join(left, operator, right);
  const isAmount = () => !contains(left, isFraction) && requireFraction(left).abs().compare(Decimal.ONE) >= 0;
  if (hasLetter(tree) || !(isMoney || isAmount())) throw new Unsolvable('a percentage of what?');
  return tree;
}

/** Leaves ° on the angles of sin, cos and tan, and nowhere else. */
function settleAngles(tree: Tree): Tree {
  if (tree.kind === 'postfix' && tree.sign === '°') return settleAngles(tree.operand);
  if (!isTrigonometry(tree)) return mapOperands(tree, settleAngles);
  return mapOperands(tree, (angle) => {
    if (hasSign(angle, '°', 'constant', ...INVERSES)) return angle;
    const size = requireFraction(angle).abs();
    if (size.sign > 0 && size.compare(LEAST_BARE_DEGREES) < 0) throw new Unsolvable('degrees or radians?');
    return postfix(angle, '°');
  });
}

/** The power of the unit in the value: 1 for $6 ÷ 2, 0 for $6 ÷ $2, NaN for nonsense, and undefined for plain numbers. */
function unitPower(tree: Tree, powerOfLeaf: (node: Tree) => number | undefined): number | undefined {
  const own = powerOfLeaf(tree);
  if (own !== undefined || isTrigonometry(tree)) return own;
  const [left, right] = operandsOf(tree).map((operand) => unitPower(operand, powerOfLeaf));
  const either = left ?? right;
  if (either === undefined) return undefined;
  if (isOperation(tree, '×', '÷')) return (left ?? 0) + (tree.operator === '×' ? 1 : -1) * (right ?? 0);
  const keepsUnit = either === 0 || ['+', '−', 'negate', 'abs'].includes(signOf(tree));
  return keepsUnit && either === (right ?? left) ? either : NaN;
}

/** `°`, a currency's symbol or nothing: the unit of a sum's value, or of an equation's letter. */
function unitOf(sides: readonly Tree[], text: string): string {
  const all = sides.reduce((left, right) => join(left, '−', right));
  const isAngle = (node: Tree) => ['°', ...INVERSES].includes(signOf(node));
  const hasAngle = (node: Tree): boolean => isAngle(node) || (!isTrigonometry(node) && operandsOf(node).some(hasAngle));
  const [unit, ...others] = new Set([...(text.match(/\p{Sc}/gu) ?? []), ...(hasAngle(all) ? ['°'] : [])]);
  if (!unit) return '';
  if (others.length > 0 || angleUnitOf(all) === 'rad') throw new Unsolvable('two units');

  const isAmount = ({ kind, at }: Tree) =>
    kind === 'number' && (/\p{Sc}[ (−-]*$/u.test(text.slice(0, at)) || /^[\d.,]+ ?\p{Sc}/u.test(text.slice(at)));
  const powerWith = (ofLetter: number) =>
    unitPower(all, (node) => (node.kind === 'unknown' ? ofLetter : isAngle(node) || isAmount(node) ? 1 : undefined));
  const power = sides.length > 1 ? [0, 1].find((ofLetter) => powerWith(ofLetter) === 1) : powerWith(NaN);
  if (power !== 0 && power !== 1) throw new Unsolvable('the units do not agree');
  return power === 1 ? unit : '';
}

/** The sides as plain numbers, and the unit that the answer takes. */
export function settleQuantities(sides: readonly Tree[], text: string): { sides: Tree[]; unit: string } {
  const isMoney = /\p{Sc}/u.test(text);
  return { unit: unitOf(sides, text), sides: sides.map((side) => settleShares(settleAngles(side), isMoney)) };
}
