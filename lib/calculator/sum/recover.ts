/**
 * Finds the sum behind a History entry that holds only its drawing, as formats 1 to 5 do. The drawing is split into
 * strokes and not read as typed text, because there 2²² is x² pressed twice.
 */
import { treeOf } from '../details';
import type { KeptResult } from '../keep';
import { isResult, usesAngle, type Pieces } from '../pieces';
import { Ball } from '../real/ball';
import type { AngleUnit } from '../real/pass';
import { refine } from '../refine';
import type { Tree } from '../tree';
import { parsePieces } from './reading';
import { shorten } from './reuse';
import { isSum } from './stored';

const DRAWN_PIECE = /\(≈[^)]*\)|(?:a?(?:sin|cos|tan)|ln|log|√|∛)\(|./g;
const UNITS: AngleUnit[] = ['deg', 'rad'];
/** About 50 digits, far more than were drawn. */
const COMPARED_BITS = 170;

function gives(pieces: Pieces, angle: AngleUnit, { value }: KeptResult): boolean {
  const sum = parsePieces(pieces);
  if (!sum.ok) return false;
  const difference: Tree = { kind: 'binary', at: 0, operator: '−', left: sum.value, right: treeOf(value) };
  const isSame = refine(difference, angle, 'quick', {
    answer(gap, pass) {
      if (!(gap instanceof Ball)) return gap.sign === 0;
      return gap.holdsZero && pass.bits < COMPARED_BITS ? undefined : gap.holdsZero;
    },
  });
  return isSame.ok && isSame.value;
}

/** The sum once for each reused result in it, with that result cut to its drawn digits. */
const lookalikes = (pieces: Pieces): Pieces[] =>
  pieces
    .filter(isResult)
    .map((reused) => pieces.map((piece) => (piece === reused ? { ...reused, value: { exact: reused.text } } : piece)));

/**
 * The drawing leaves out the angle unit, and the full value of each rounded result in it, for which `earlier` holds the
 * results before this one by their text. They are taken only if the sum then gives `result` again, and a
 * lookalike does not.
 */
export function recoverSum(
  drawing: string,
  result: KeptResult,
  earlier: ReadonlyMap<string, KeptResult>,
): { pieces: Pieces; angle?: AngleUnit } | undefined {
  const pieces = drawing.match(DRAWN_PIECE)?.map((text) => {
    const reused = text.startsWith('(≈') && earlier.get(text.slice(2, -1).replace(/−/g, '-'));
    return reused ? shorten(reused) : text;
  });
  if (!isSum(pieces)) return undefined;
  if (!usesAngle(pieces) && !pieces.some(isResult)) return { pieces };
  const units = (usesAngle(pieces) ? UNITS : [undefined]).filter(
    (unit = 'deg') => gives(pieces, unit, result) && !lookalikes(pieces).some((other) => gives(other, unit, result)),
  );
  if (units.length === 0) return undefined;
  return { pieces, angle: units.length === 1 ? units[0] : undefined };
}
