/** The digits of a tree's value, every one of them certain. */
import { Decimal } from '@/lib/decimal/decimal';
import { toDisplayDigits, toSignificantDigits, type Digits } from '@/lib/decimal/digits';

import { attempt, type Outcome } from './errors';
import { parse } from './parser';
import { readTokens, type ReadOptions } from './reader';
import { Budget, productCost } from './real/budget';
import { DOUBT, type AngleUnit, type Pass } from './real/pass';
import { decideOrder, decideSign, type Real } from './real/real';
import { refine } from './refine';
import type { Tree } from './tree';

export interface CalcSettings {
  angle: AngleUnit;
  decimals: number;
}

export interface Shown {
  /** Plain ASCII with no grouping: `-1234.5`, `1.5E-9`. */
  text: string;
  /** False only if the text is the whole value. */
  rounded: boolean;
}

type Rounder = (value: Decimal) => Digits;

/** Any point where the shown digits change has fewer significant digits than this. */
const BOUNDARY_DIGITS = 60;

/** `rounded` is undefined if the digits are certain but may or may not be all there is. */
function certainDigits(value: Real, round: Rounder, pass: Pass): { text: string; rounded: boolean | undefined } {
  if (value instanceof Decimal) {
    const { text, rounding } = round(value);
    return { text, rounded: rounding !== 0 };
  }
  if (decideSign(value, pass) === 0) return { text: '0', rounded: false };

  pass.budget.spend(4 * productCost(pass.bits + Math.abs(value.magnitude)));
  const inner = round(value.point(-1));
  const outer = round(value.point(1));
  if (inner.text === outer.text)
    return { text: inner.text, rounded: inner.rounding < 0 || outer.rounding > 0 || undefined };

  // The ball lies across a rounding tie or a change of notation, so it may be that very point.
  const boundary = Decimal.from(toSignificantDigits(value.point(0), BOUNDARY_DIGITS).text);
  if (decideOrder(value, boundary, pass) !== 0) throw DOUBT;
  return certainDigits(boundary, round, pass);
}

function show(tree: Tree, angle: AngleUnit, round: Rounder): Outcome<Shown> {
  const budget = new Budget();
  const digits = refine(tree, angle, (value, pass) => certainDigits(value, round, pass), budget);
  if (!digits.ok) return digits;

  const { text, rounded } = digits.value;
  if (rounded !== undefined) return { ok: true, value: { text, rounded } };
  const shown = Decimal.from(text);
  const order = refine(tree, angle, (value, pass) => decideOrder(value, shown, pass), budget);
  return { ok: true, value: { text, rounded: !order.ok || order.value !== 0 } };
}

/** The result as the display rounds it. */
export function calculate(tree: Tree, { angle, decimals }: CalcSettings): Outcome<Shown> {
  return show(tree, angle, (value) => toDisplayDigits(value, decimals));
}

/** The result to `count` significant digits, where `count` is below `BOUNDARY_DIGITS`. */
export function calculateDigits(tree: Tree, angle: AngleUnit, count: number): Outcome<Shown> {
  return show(tree, angle, (value) => toSignificantDigits(value, count));
}

export function parseText(text: string, options: ReadOptions): Outcome<Tree> {
  return attempt(() => parse(readTokens(text, options), text.length));
}

/** Reads, evaluates and formats. Any string gives a result or a typed error. */
export function calculateText(text: string, options: CalcSettings & ReadOptions): Outcome<Shown> {
  const tree = parseText(text, options);
  return tree.ok ? calculate(tree.value, options) : tree;
}
