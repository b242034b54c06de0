/** A picture to the one printed problem in it, as a line of text. */
import type { Picture } from '../picture';
import { overlapX, overlapY, widthOf } from './box';
import { findMarks } from './find-marks';
import { inkOf } from './ink';
import { glyphsOf, marksOf, type Item } from './layout';
import { findLines, type Line } from './lines';
import type { Models } from './models';
import { nameGlyphs } from './name-glyphs';
import { transcribe } from './transcribe';
import { isAnswerBlank, trimRow } from './trim';
import { Unreadable } from './unreadable';
import { hasWords, isDateOrPhone, isLabel, mentionsMaths, readWording } from './words';

/** `doubt` is for the benchmark. It never leaves the server. */
export type Reading = { text: string } | { error: 'no_math' } | { error: 'unsupported'; doubt: string };

/** These bound the work. A picture with more is a page, not one problem. */
const MOST_LINES = 6;
const MOST_CANDIDATES = 3;
const MOST_GLYPHS = 60;

/** A line that is neither words nor a label, with its glyphs named. */
interface Candidate {
  line: Line;
  row: Item[];
  isMaths: boolean;
}

export async function readProblem(picture: Picture, models: Models): Promise<Reading> {
  const lines = findLines(findMarks(await inkOf(picture)), Math.max(picture.width, picture.height));
  const candidates: Candidate[] = [];
  const words: string[] = [];

  for (const line of lines.sort((a, b) => widthOf(b) - widthOf(a)).slice(0, MOST_LINES)) {
    // The crop frame cuts through the lines above and below the one that is wanted.
    const marks = line.row.flatMap(marksOf);
    if (marks.filter((mark) => mark.isClipped).length > marks.length / 2 && lines.length > 1) continue;

    const { text, row } = await readWording(line, models.wide);
    const isFlat = row.every((item) => item.kind === 'glyph');
    if (row.length === 0 || (isFlat && (isLabel(text) || (isDateOrPhone(text) && isTight(line))))) continue;
    if (hasWords(text) || row.flatMap(glyphsOf).length > MOST_GLYPHS) {
      words.push(isFlat ? text : `${text}1+1`);
    } else if (candidates.length < MOST_CANDIDATES) {
      const named = await nameGlyphs(row, models);
      if (!isAnswerBlank(named))
        candidates.push({ line, row: named, isMaths: mentionsMaths(text) || looksLikeMaths(named, line.size) });
    }
  }

  try {
    if (words.some(mentionsMaths)) throw new Unreadable('maths among words');
    const problem = candidates.find((candidate) => candidate.isMaths);
    if (!problem) {
      if (mentionsMaths(words.join(''))) throw new Unreadable('a word problem');
      return { error: 'no_math' };
    }
    const isCrowded = lines.length > MOST_LINES || candidates.length === MOST_CANDIDATES;
    if (isCrowded || candidates.some((other) => other !== problem && mayBelong(other, problem)))
      throw new Unreadable('more than one line of maths');
    if (problem.line.isSoiled) throw new Unreadable('stray ink');

    const row = trimRow(problem.row, problem.line.size);
    return {
      text: transcribe(
        row,
        row.some((item) => item.kind === 'glyph' && item.text === '='),
      ),
    };
  } catch (error) {
    if (error instanceof Unreadable) return { error: 'unsupported', doubt: error.message };
    throw error;
  }
}

/** Its dashes have no spaces round them. */
const isTight = ({ row, size }: Line) =>
  row.every((item, index) => item.kind !== 'glyph' || item.text !== '−' || widthOf(item) < 0.62 * size || index === 0);

/** A digit, and something that is done to it. */
function looksLikeMaths(row: Item[], size: number): boolean {
  const spelling = row.flatMap(glyphsOf).map((glyph) => glyph.text ?? ' ');
  const digits = row.filter((item) => item.kind === 'glyph' && /\d/.test(item.text ?? ''));
  const hasPower = digits.some((digit) => digit.bottom < row[0]!.bottom - 0.3 * size);
  const text = spelling.join('');
  return (
    /\d/.test(text) &&
    (hasPower || row.some((item) => item.kind !== 'glyph') || /[+÷=√^]|[\w)][−/*x]+[\w(]|\d!$/.test(text))
  );
}

/** Whether another line is a second problem, or could be a part of this one. */
function mayBelong({ line: other, isMaths }: Candidate, { line, row }: Candidate): boolean {
  if (isMaths) return true;
  if (overlapY(other, line) <= 0) return overlapX(other, line) > -line.size && -overlapY(other, line) < 1.5 * line.size;
  // A bare number far to the left numbers the question, unless the problem could go on from it.
  return other.left > line.left || (row[0]?.kind === 'glyph' && /[+−÷]/.test(row[0].text ?? ''));
}
