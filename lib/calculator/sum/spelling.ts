/** Adds the signs and brackets that the keys leave unsaid. A sum is both drawn and evaluated from this one spelling. */
import {
  completesValue,
  isInfix,
  isNumeric,
  isOpening,
  needsValue,
  numberEnd,
  type Piece,
  type Pieces,
} from '../pieces';
import { isPostfix, isRoot, isSuperscript } from '../tokens';

/** A whole number, or any other piece. It covers the pieces from `from` up to `to`. */
export interface Part {
  from: number;
  to: number;
  first: Piece;
  /** Whether it is, or implies, an operator between two values. */
  joins: boolean;
  /** The glyphs that are implied before it and after it. */
  lead: string;
  trail: string;
}

/** How the `root` stroke is written. Its bracket closes after one value, so 27, root, 3+1 is 27^(1÷3)+1. */
export const ROOT_GLYPHS = '^(1÷';

/** What is known inside one pair of brackets. */
interface Level {
  /** The first part of the latest value, and of the run of powers and roots that it belongs to. */
  value?: Part;
  base?: Part;
  /** The operator before that value. */
  operator?: Piece;
}

function bracket(first: Part | undefined, last: Part): void {
  if (!first) return;
  first.lead += '(';
  last.trail += ')';
}

export function spell(pieces: Pieces): Part[] {
  const parts: Part[] = [];
  const outer: Level[] = [];
  let level: Level = {};
  /** The part before, if it completes a value. */
  let ended: Part | undefined;

  for (let from = 0; from < pieces.length;) {
    const first = pieces[from] as Piece;
    const to = isNumeric(first) ? numberEnd(pieces, from) : from + 1;
    const part: Part = { from, to, first, joins: false, lead: '', trail: '' };
    const startsValue = !needsValue(first);

    if (ended && !isPostfix(first)) {
      const wasRoot = level.operator === 'root';
      if (wasRoot) ended.trail += ')';
      // Powers group from the right, but a root is taken of all the power before it, and is raised as a whole.
      if (first === 'root' ? level.base !== level.value : first === '^' && wasRoot) bracket(level.base, ended);
      if (startsValue) part.lead = '×';
      part.joins = startsValue || isInfix(first);
      level.operator = startsValue ? '×' : first;
    }
    // 2²² would read as 2 to the 22nd.
    if (ended && isSuperscript(first) && isSuperscript(ended.first)) bracket(level.value, ended);
    if (startsValue && !isRoot(pieces[from - 1])) {
      level.value = part;
      if (level.operator !== '^' && level.operator !== 'root') level.base = part;
    }
    if (isOpening(first)) {
      outer.push(level);
      level = {};
    } else if (first === ')') level = outer.pop() ?? {};

    parts.push(part);
    ended = completesValue(first) ? part : undefined;
    from = to;
  }
  if (ended && level.operator === 'root') ended.trail += ')';
  return parts;
}
