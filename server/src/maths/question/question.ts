/** A line of text to what it asks. A line that could mean two things is refused. */
import type { Tree } from '@/lib/calculator';

import { Unsolvable } from '../working';
import { doubtAbout, isHeading } from './doubts';
import { readInstruction, type Instruction } from './instruction';
import { LONE_LETTER, readSides } from './paper';
import { settleQuantities } from './quantities';

export interface Question {
  instruction: Instruction;
  /** One for a sum or an expression, and two for an equation. */
  sides: Tree[];
  /** Empty if the maths has none. */
  letter: string;
  /** Whether the letter stands for a gap, as in 7 + □ = 12. */
  isGap: boolean;
  /** The answer's unit: °, a currency's symbol or nothing. */
  unit: string;
}

const GAP_LETTER = 'n';
const BLANK = String.raw`(?:_[_ ]*|[.…](?: ?[.…]){2,}|…+|[□☐▢◻⬜?]|\[ ?\]|\( ?\))`;
const GAP = new RegExp(String.raw`(?<![\d)a-z.] ?)${BLANK}(?! ?[\d.])`, 'giu');
/** The ends that only make room for the answer: “= ___”, “x = ……” after an equation, and a ruled line. */
const ROOM_FOR_ANSWER = new RegExp(
  String.raw`(?:(?<==.*[^-−+×÷*/=, ])[,;.]? ([a-z])(?<=\1.*=.*) ?=|(?<!=.*)=)(?: ?\p{Sc}? ?${BLANK}°?)?$| (?:_{2,}|\.{5,}|…{2,})$`,
  'iu',
);
const QUESTION_NUMBER =
  /^(?:q(?:uestion)? ?\d+[.:)]? |(?:example|problem) \d+[.:] |\d{1,3}[a-h]?[.)] )?(?:\(?[a-h]\) |[a-h]\. )?/i;
const SENTENCE_END = /(?<=[^-−+×÷*/=. ]) ?[.?]$/;
const MATHS_WORDS = /^(?:(?:a|arc)?(?:sin|cos|tan)|ln|log|abs|sqrt|cbrt|pi|of|[a-z])$/i;

/** An x between two numbers, as in 3x4, 3 x (4 + 5), (−3)x(−4) and 3 x −4. */
const X_FOR_TIMES =
  /(?<=[\p{N}\p{Sc})\]%°π]) ?x ?(?=[\d.¼-¾⅐-⅞\p{Sc}])|(?<=[\p{N}\p{Sc})\]%°πa-z_□?]) x (?<!of x )(?=[\d([√πa-z_□?]|[-−]\d)|(?<=\))x(?=\()/giu;

/** The one letter of `maths`. A phone's keyboard makes the first one a capital, so the small one wins. */
function letterOf(maths: string): string {
  if (!(maths.match(/[a-z]+/gi) ?? []).every((word) => MATHS_WORDS.test(word))) throw new Unsolvable('an unknown word');
  const letters = [...new Set(maths.match(LONE_LETTER))].sort();
  if (new Set(letters.map((letter) => letter.toLowerCase())).size > 1) throw new Unsolvable('two letters');
  const letter = letters.at(-1) ?? '';
  if (/[io]/i.test(letter)) throw new Unsolvable('√−1, or a misread digit');
  return letter;
}

/** The signs that a keyboard lacks. */
function withSigns(maths: string): string {
  const signed = maths
    .replace(/(?<=\d) ?deg(?:rees?)?\b/gi, '°')
    .replace(
      /(?<![\p{N})a-z])([⁵-⁹])√(\([^()]*\)|[\d.]+)/giu,
      (_, index: string, radicand) => `(${radicand}^(1/${index.normalize('NFKC')}))`,
    )
    .replace(/(?<=\d) ?per ?cent\b/gi, '%')
    .replace(/(?<=\d\/\d+) \/ | \/ (?=\d+\/\d)/g, ' ÷ ');
  const withTimes = signed.replace(X_FOR_TIMES, ' × ');
  const letters = withTimes.match(LONE_LETTER)?.join('') ?? '';
  const needsLetter = letters === '' && signed.includes('=') && !signed.match(GAP);
  return /x/i.test(letters) || needsLetter ? signed : withTimes;
}

/** `line` has single spaces. */
export function readQuestion(line: string): Question {
  if (isHeading(line)) throw new Unsolvable('a heading');
  if (/[a-z]{3} [-–—] /i.test(line)) throw new Unsolvable('a dash or a minus');
  const withoutRoom = (text: string) => text.replace(ROOM_FOR_ANSWER, '').trim();
  const { instruction, maths: written } = readInstruction(withoutRoom(line.replace(QUESTION_NUMBER, '')));
  const asked = withoutRoom(written).replace(SENTENCE_END, '');

  const gaps = asked.match(GAP)?.length ?? 0;
  const isGap = gaps > 0;
  const signed = withSigns(asked);
  if (isGap && (gaps > 1 || letterOf(signed) || !signed.includes('='))) throw new Unsolvable('not one missing number');
  const maths = signed.replace(GAP, GAP_LETTER);

  const doubt = doubtAbout(maths);
  if (doubt) throw new Unsolvable(doubt);
  const letter = letterOf(maths);
  if (letter && instruction.letter && instruction.letter !== letter.toLowerCase())
    throw new Unsolvable('another letter');
  return { instruction, letter, isGap, ...settleQuantities(readSides(maths, letter), maths) };
}
