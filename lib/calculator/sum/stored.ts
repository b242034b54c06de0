/** Checks a sum that comes from storage or from a widget. It runs before the first key, where zod would slow the launch. */
import { EMPTY_EDITOR, type Editor } from '../editor';
import { CalcError, describeError, type Cause } from '../errors';
import type { KeptResult } from '../keep';
import { MAX_LENGTH, MAX_NESTING } from '../limits';
import { isResult, type Pieces } from '../pieces';
import { isConstant, isFunction, isOperator, isPostfix, isRoot } from '../tokens';

/** Beyond these the evaluator makes no value: 64,000 bits in decimal, and a ball's power of two. */
const MAX_DIGITS = 19_300;
const MAX_BINARY_EXPONENT = 100_000;

const fieldsOf = (stored: unknown): Record<string, unknown> => Object(stored);
const matches = (text: unknown, pattern: RegExp) =>
  typeof text === 'string' && pattern.test(text) && text.split('/').every(({ length }) => length <= MAX_DIGITS);
const isWithin = (count: unknown, least: number, most: number): count is number =>
  typeof count === 'number' && Number.isInteger(count) && count >= least && count <= most;

function isStroke(stored: unknown): boolean {
  if (typeof stored !== 'string') return false;
  if (/^([\d.E()]|root)$/.test(stored)) return true;
  if (stored.endsWith('(')) return [isFunction, isRoot].some((isKind) => isKind(stored.slice(0, -1)));
  return [isOperator, isPostfix, isRoot, isConstant].some((isKind) => isKind(stored));
}

function isKeptValue(stored: unknown): boolean {
  const { exact, mid, radius, exponent, form = '' } = fieldsOf(stored);
  if (exact !== undefined) return matches(exact, /^-?\d+(\.\d+|\/[1-9]\d*)?$/);
  const isInRange = isWithin(exponent, -MAX_BINARY_EXPONENT, MAX_BINARY_EXPONENT);
  return matches(mid, /^-?\d+$/) && matches(radius, /^\d+$/) && isInRange && typeof form === 'string';
}

export function isKeptResult(stored: unknown): stored is KeptResult {
  const { text, rounded, value } = fieldsOf(stored);
  return matches(text, /^-?\d+(\.\d+)?(E-?\d+)?$/) && typeof rounded === 'boolean' && isKeptValue(value);
}

/** = may add closing brackets to a sum that is already at the length limit. */
export const isSum = (stored: unknown): stored is Pieces =>
  Array.isArray(stored) &&
  stored.length <= MAX_LENGTH + MAX_NESTING &&
  stored.every((piece) => (isResult(piece) ? isKeptResult(piece) : isStroke(piece)));

function readError(stored: unknown): CalcError | undefined {
  const { cause, position, detail, end } = fieldsOf(stored);
  if (typeof cause !== 'string' || typeof position !== 'number' || typeof detail !== 'string') return undefined;
  const error = new CalcError(cause as Cause, position, detail, typeof end === 'number' ? end : undefined);
  return typeof describeError({ ...error, detail: '' }) === 'string' ? error : undefined;
}

/** An unreadable sum is dropped. An unreadable cursor, result or error costs only itself. */
export function readEditor(stored: unknown): Editor {
  const { pieces, tail, result, error } = fieldsOf(stored);
  if (!isSum(pieces) || pieces.length === 0) return EMPTY_EDITOR;
  if (isKeptResult(result)) return { pieces, result };
  return { pieces, tail: isWithin(tail, 0, pieces.length) ? tail : undefined, error: readError(error) };
}
