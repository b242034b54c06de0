/** The digits of a tree's value, every one of them certain. */
import { toDisplayDigits, toSignificantDigits } from '@/lib/decimal/digits';

import { attempt, type ValueOrError } from './errors';
import { parse } from './parser';
import type { AngleUnit } from './real/pass';
import { refine, type Effort } from './refine';
import { certainDigits, nearestDigits, type Rounder, type Shown } from './shown';
import { readTokens, type ReadOptions } from './text/reader';
import type { Tree } from './tree';

export interface CalcSettings {
  angle: AngleUnit;
  decimals: number;
}

function show(tree: Tree, angle: AngleUnit, effort: Effort, round: Rounder): ValueOrError<Shown> {
  return refine(tree, angle, effort, {
    answer: (value, pass) => certainDigits(value, round, pass),
    lastWord: (ball) => nearestDigits(ball, round),
  });
}

/** The result as the display rounds it. */
export function calculate(tree: Tree, { angle, decimals }: CalcSettings, effort: Effort = 'full'): ValueOrError<Shown> {
  return show(tree, angle, effort, (value) => toDisplayDigits(value, decimals));
}

/** The result to `count` significant digits, which is 150 at most. */
export function calculateDigits(tree: Tree, angle: AngleUnit, count: number): ValueOrError<Shown> {
  return show(tree, angle, 'full', (value) => toSignificantDigits(value, count));
}

export function parseText(text: string, options: ReadOptions): ValueOrError<Tree> {
  return attempt(() => parse(readTokens(text, options), text.length));
}

/** Reads, evaluates and formats. Any string gives a result or a typed error. */
export function calculateText(text: string, options: CalcSettings & ReadOptions): ValueOrError<Shown> {
  const tree = parseText(text, options);
  return tree.ok ? calculate(tree.value, options) : tree;
}
