/** The one reader: for paste, the hardware keyboard, every number field and the solver. */
import { MAX_LENGTH, tooLong } from '../limits';
import type { Token } from '../tokens';
import { spellOut } from './notation';
import { resolveMarks } from './number-marks';
import { Scanner } from './scanner';

export interface ReadOptions {
  /** The locale's group mark. It decides only what the text leaves open, such as `1,234`. */
  groupMark: string;
  /** A lower-case letter to read as an unknown. The calculator has none. */
  unknown?: string;
}

/** Throws a CalcError. */
export function readTokens(source: string, { groupMark, unknown }: ReadOptions): Token[] {
  if (source.length > MAX_LENGTH) throw tooLong();
  const scanner = new Scanner(source, groupMark, unknown);
  scanner.scan();
  const { tokens } = scanner;
  if (scanner.hasMarks)
    resolveMarks(
      tokens.filter((token) => token.kind === 'number'),
      source,
      groupMark,
    );
  return scanner.hasNotation ? spellOut(tokens) : (tokens as Token[]);
}
