/**
 * What a stroke does to the pieces before the cursor. One that does not fit goes in all the same, and = then marks it:
 * leaving it out would join what stands on either side into another sum.
 */
import { unreadable } from '../errors';
import {
  awaitsExponent,
  completesValue,
  dangles,
  dropTrailing,
  isCall,
  isNumeric,
  lastOf,
  leadingNumber,
  needsValue,
  openBrackets,
  trailingNumber,
  valueStart,
  type Piece,
  type Pieces,
  type Stroke,
} from '../pieces';

export const enclose = (inner: Pieces, opening: Piece = '('): Pieces => [opening, ...inner, ')'];

/** Whether the sum ends as 25√ does, which may yet become either 25×√(4) or √(25). */
export const endsInLateCall = (pieces: Pieces) =>
  isCall(lastOf(pieces)) && completesValue(lastOf(dropTrailing(pieces, isCall)));

/** The sum, once it is known that no number follows. Functions that were keyed after their value now take it. */
export function settle(pieces: Pieces): Pieces {
  if (!endsInLateCall(pieces)) return dropTrailing(pieces, dangles);
  const keyed = dropTrailing(pieces, isCall);
  const start = valueStart(keyed);
  const calls = pieces.slice(keyed.length);
  return [...keyed.slice(0, start), ...calls.reduce(enclose, keyed.slice(start))];
}

function addToNumber(before: Pieces, stroke: Stroke, rest: Pieces): Pieces {
  const number = trailingNumber(before);
  if (stroke === 'E') {
    if (awaitsExponent(number)) return before;
    return before.concat(number.includes('E') ? ['×', '1', 'E'] : number ? ['E'] : ['1', 'E']);
  }
  if (stroke !== '.') return (number === '0' ? before.slice(0, -1) : before).concat(stroke);
  if (!number.includes('E') && (number + leadingNumber(rest)).includes('.'))
    throw unreadable('A number has one decimal mark.', 0);
  return before.concat(number ? ['.'] : ['0', '.']);
}

/** `rest` is what stands after the cursor. Throws a CalcError if the stroke is refused. */
export function addStroke(before: Pieces, stroke: Stroke, rest: Pieces): Pieces {
  if (isNumeric(stroke)) return addToNumber(before, stroke, rest);
  if (stroke === '−' || !needsValue(stroke)) return before.concat(stroke);
  // 2E+3 is written 2E3.
  if (stroke === '+' && awaitsExponent(trailingNumber(before))) return dropTrailing(before, (piece) => piece === '−');

  const settled = settle(before);
  // An empty display shows 0, so that is what the operator works on.
  if (stroke !== ')') return settled.length + rest.length === 0 ? ['0', stroke] : settled.concat(stroke);
  if (settled.length === 0) throw unreadable('There is nothing to put in brackets.', 0);
  return openBrackets(settled) > 0 ? settled.concat(stroke) : enclose(settled);
}
