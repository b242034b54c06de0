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
const MOST_GLYPHS = 60;

/** A line that is neither words nor a label, with its glyphs named. */
interface Candidate {
  line: Line;
  row: Item[];
}

export async function readProblem(picture: Picture, models: Models): Promise<Reading> {
  const lines = findLines(findMarks(await inkOf(picture)), Math.max(picture.width, picture.height));
  try {
    const problem = await findProblem(withoutCutLines(lines), models);
    if (!problem) return { error: 'no_math' };
    if (problem.line.isSoiled) throw new Unreadable('stray ink');
    const row = trimRow(problem.row, problem.line.size);
    const isEquation = row.some((item) => item.kind === 'glyph' && item.text === '=');
    return { text: transcribe(row, isEquation) };
  } catch (error) {
    if (error instanceof Unreadable) return { error: 'unsupported', doubt: error.message };
    throw error;
  }
}

/** A crop frame cuts through the lines above and below the one that is wanted. */
function withoutCutLines(lines: Line[]): Line[] {
  const whole = lines.filter((line) => {
    const marks = line.row.flatMap(marksOf);
    return marks.filter((mark) => mark.isClipped).length <= marks.length / 2;
  });
  return whole.length > 0 ? whole : lines;
}

/** Undefined if no line is maths. Throws Unreadable as soon as there is more than one plain problem. */
async function findProblem(lines: Line[], models: Models): Promise<Candidate | undefined> {
  let problem: Candidate | undefined;
  const others: Line[] = [];
  let words = '';

  for (const line of lines.sort((a, b) => widthOf(b) - widthOf(a)).slice(0, MOST_LINES)) {
    const { text, row } = await readWording(line, models.wide);
    const isFlat = row.every((item) => item.kind === 'glyph');
    if (row.length === 0 || (isFlat && (isLabel(text) || (isDateOrPhone(text) && isTight(line))))) continue;
    if (hasWords(text) || row.flatMap(glyphsOf).length > MOST_GLYPHS) {
      if (!isFlat || mentionsMaths(text)) throw new Unreadable('maths among words');
      words += text;
      continue;
    }
    const candidate = { line, row: await nameGlyphs(row, models) };
    if (isAnswerBlank(candidate.row)) continue;
    if (mentionsMaths(text) || looksLikeMaths(candidate.row, line.size)) {
      if (problem || lines.length > MOST_LINES) throw new Unreadable('more than one problem');
      problem = candidate;
    } else {
      others.push(line);
    }
  }

  if (!problem && mentionsMaths(words)) throw new Unreadable('a word problem');
  if (others.some((other) => problem && mayBelong(other, problem))) throw new Unreadable('a loose part');
  return problem;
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

/** Whether another line could be a part of the problem. */
function mayBelong(other: Line, { line, row }: Candidate): boolean {
  if (overlapY(other, line) <= 0) return overlapX(other, line) > -line.size && -overlapY(other, line) < 1.5 * line.size;
  // A bare number far to the left numbers the question, unless the problem could go on from it.
  return other.left > line.left || (row[0]?.kind === 'glyph' && /[+−÷]/.test(row[0].text ?? ''));
}
