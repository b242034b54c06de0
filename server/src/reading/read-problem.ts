/** A picture to the one problem in it, as a line of text: any instruction in the words printed, then the maths. */
import type { Picture } from '../picture';
import { centreY, overlapX, overlapY, widthOf } from './box';
import { findMarks } from './find-marks';
import { inkOf } from './ink';
import { asksAboutNumber, hasOperation, hasWords, isDateOrPhone } from './is-maths';
import { glyphsOf, isStack, marksOf, symbolOf, type Item } from './items';
import { findLines, type Line } from './lines';
import type { Models } from './models';
import { nameGlyphs } from './name-glyphs';
import { TIGHT_DOT } from './points';
import { withoutRuling } from './ruling';
import { isCross } from './shapes';
import { transcribe } from './transcribe';
import { trimRow } from './trim';

/** With any doubts, the text is only the best guess, for the student to confirm. They never leave the server. */
export interface Reading {
  text: string;
  doubts: string[];
}

interface ReadLine extends Line, Reading {
  isMaths: boolean;
}

/** These bound the work. A picture with more is a page, not one problem. */
const MOST_LINES = 8;
const MOST_GLYPHS = 200;

/** Undefined if the picture holds no maths. */
export async function readProblem(picture: Picture, models: Models): Promise<Reading | undefined> {
  const { ink, rules } = withoutRuling(await inkOf(picture));
  const found = findLines(findMarks(ink), rules, picture);

  const lines: ReadLine[] = [];
  let glyphs = 0;
  for (const [index, line] of found.sort((a, b) => Number(hasSign(b)) - Number(hasSign(a))).entries()) {
    glyphs += line.row.flatMap(glyphsOf).length;
    if (index >= MOST_LINES || glyphs > MOST_GLYPHS) return compose(lines, ['more than one problem']);
    const read = await readLine(line, models);
    if (read.text) lines.push(read);
  }
  return compose(lines, []);
}

/** The first line of maths, after the words of the other lines. */
function compose(lines: ReadLine[], doubts: string[]): Reading | undefined {
  const worded = lines.filter((line) => !line.isMaths && hasWords(line.text)).sort(inReadingOrder);
  const isQuestion = asksAboutNumber(lines.map((line) => line.text).join(' '));
  const subject = isQuestion ? (lines.find((line) => !worded.includes(line)) ?? worded.at(-1)) : undefined;
  const problem = lines.find((line) => line.isMaths) ?? subject;
  if (!problem) return undefined;

  const instruction = worded.filter((line) => line !== problem);
  const others = lines.filter((line) => line !== problem && !worded.includes(line));
  if (others.some((other) => other.isMaths)) doubts.push('more than one problem');
  const loose = others.filter((other) => mayBelong(other, problem));
  if (loose.length > 0) doubts.push('a loose part');
  // A sum that is set in a column, or runs on to a second line, goes on with a sign.
  const parts = [problem, ...loose].sort(inReadingOrder).map((line) => line.text);
  const runsOn = parts.slice(1).every((part, index) => /^[+−×÷x=]/.test(part) || /[+−×÷=]$/.test(parts[index]!));
  const legible = instruction.filter(
    (line) => line.doubts.length === 0 || asksAboutNumber(`${line.text} ${problem.text}`),
  );
  const words = legible.map((line) => line.text).join(' ');
  const lead = !words || hasWords(problem.text.split(' ')[0]!) ? words : words.replace(/[.,:]?$/, ':');
  const text = `${lead} ${runsOn ? parts.join(' ') : problem.text}`.trim();
  doubts.push(...[problem, ...instruction].flatMap((line) => line.doubts));
  // Alone in the picture, 275·6 is a product: a decimal would be no problem at all.
  return { text, doubts: /^\d+( × \d+)+$/.test(text) ? doubts.filter((doubt) => doubt !== TIGHT_DOT) : doubts };
}

/** Such lines are read first, so that a page of prose or a grainy table cannot hide the maths. */
const hasSign = ({ row }: Line) => row.some((item) => /[#=÷]/.test(symbolOf(item)) || isCross(item.mark));

const inReadingOrder = (a: Line, b: Line) => (overlapY(a, b) > a.size / 2 ? a.left - b.left : centreY(a) - centreY(b));

async function readLine(line: Line, models: Models): Promise<ReadLine> {
  const doubts = line.isSoiled ? ['stray ink'] : [];
  const doubt = (reason: string) => void doubts.push(reason);
  const row = trimRow(await nameGlyphs(line.row, models), line.size, doubt);
  const text = transcribe(row, doubt);

  const figures = row.flatMap(glyphsOf).filter((glyph) => !/[−.,|]/.test(glyph.text));
  const isLegible = figures.filter((glyph) => !glyph.isDoubtful).length > figures.length / 4;
  const isDated = !row.some(isStack) && isDateOrPhone(text);
  if (isDated) doubt('a date or a sum');
  const mayHideSign = /\d/.test(text) && !hasWords(text) && figures.some((glyph) => glyph.isDoubtful);
  // Badly read prose is full of crosses and digits.
  const isGarbled = hasWords(text) && doubts.length > 3 && !hasSign(line);
  const looksLikeMaths = row.some(isStack) || hasOperation(text) || mayHideSign;
  const isMaths = looksLikeMaths && isLegible && !isGarbled && !(isDated && isTight(row, line.size));
  return { ...line, text, doubts, isMaths };
}

/** Its dashes are hyphens, or have no spaces round them. */
const isTight = (row: Item[], size: number) =>
  row.every(
    (item, index) =>
      symbolOf(item) !== '−' || (row[index + 1]?.left ?? 0) - (row[index - 1]?.right ?? 0) - widthOf(item) < 0.7 * size,
  );

/** Whether a line that is neither maths nor words could be a part of the problem. */
function mayBelong(other: ReadLine, problem: ReadLine): boolean {
  const { size } = problem;
  const goesOn = /^[+−×÷]/.test(problem.text);
  // A bare number far to the left numbers the question, unless the problem could go on from it.
  if (overlapY(other, problem) > 0.3 * size) return other.right > problem.left - size || /^[+×÷]/.test(problem.text);
  const gap = -overlapY(other, problem);
  // The frame cuts a neighbour's fraction off at its bar, and leaves a whole number at the picture's edge.
  const isAtEdge = /^\w+$/.test(other.text) && other.row.flatMap(marksOf).every((mark) => mark.margin < 0.4 * size);
  return overlapX(other, problem) > -size && gap < 1.5 * size && (goesOn || !isAtEdge || gap < 0.2 * size);
}
