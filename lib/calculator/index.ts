export { calculate, calculateDigits, calculateText, parseText, type CalcSettings, type Shown } from './calculate';
export { CalcError, describeError, type Cause, type Outcome } from './errors';
export { keep } from './keep';
export type { KeptValue } from './kept-value';
export { printTree } from './printer';
export { readNumber, type NumberReading } from './read-number';
export type { ReadOptions } from './reader';
export type { AngleUnit } from './real/pass';
export type { Tree } from './tree';
