import { PLAIN_STYLE } from '@/lib/decimal/number-style';

import type { KeptResult } from '../keep';
import { usesAngle, type Pieces } from '../pieces';
import type { AngleUnit } from '../real/pass';
import { writePieces } from './drawing';

/** A finished sum, as History keeps it. */
export interface Calculation {
  /** As it was drawn, with plain numbers. */
  expression: string;
  /** The sum itself. An entry without it cannot be edited. */
  pieces?: Pieces;
  /** Only where the result depends on it. */
  angle?: AngleUnit;
  result: KeptResult;
}

export function toCalculation(pieces: Pieces, result: KeptResult, angle: AngleUnit): Calculation {
  return { expression: writePieces(pieces, PLAIN_STYLE), pieces, result, ...(usesAngle(pieces) && { angle }) };
}
