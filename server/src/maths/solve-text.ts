/** One line, read from a picture or typed, to its worked solution. docs/solver.md says what it takes. */
import type { Solution } from '@/lib/solve/reply';

import { workEquation } from './algebra/equation';
import { workExpression } from './algebra/expression';
import type { Style } from './algebra/polynomial';
import { workArithmetic } from './numbers/arithmetic';
import { obeyOnly } from './question/instruction';
import { readExpression } from './question/paper';
import { readQuestion, type Question } from './question/question';
import { hasDecimal, hasSign, substitute, unknown, write } from './trees';
import { MAX_LENGTH, unlessUnsolvable, Unsolvable, type Working } from './working';

/** A plain sum has one value, whatever letter the heading gives it. */
const FOR_NUMBERS = ['evaluate', 'simplify', 'solve', 'letter', 'form', 'rounding'] as const;
const FOR_EQUATIONS = ['solve', 'letter', 'method', 'form', 'rounding', 'showsCheck'] as const;
const FOR_EXPRESSIONS = ['evaluate', 'simplify', 'expand', 'factorise', 'common factor', 'form'] as const;

function work(question: Question): Working {
  const { instruction, sides, letter, isGap, unit } = question;
  const [first, second, third] = sides;
  if (!first || third || (second && !letter)) throw new Unsolvable('not one question');
  const isDecimal = sides.some((side) => hasDecimal(side) || hasSign(side, '%')) || unit !== '';
  const style: Style = { base: unknown(letter), notation: isDecimal ? 'decimal' : 'fraction' };

  if (second) {
    // Alone, “work out” may be about part of the line: work out x (x + 1)/2 = 3.
    const isToBeSolved = isGap || instruction.tasks.has('solve');
    obeyOnly(instruction, isToBeSolved ? [...FOR_EQUATIONS, 'evaluate', 'simplify'] : FOR_EQUATIONS);
    return workEquation(question, style);
  }
  if (!letter) {
    // To expand 345 or 2³ is another exercise.
    obeyOnly(instruction, hasSign(first, '√') ? [...FOR_NUMBERS, 'expand'] : FOR_NUMBERS);
    return workArithmetic(first, instruction, unit);
  }
  if (!instruction.given) {
    obeyOnly(instruction, FOR_EXPRESSIONS);
    return workExpression(first, instruction, style);
  }
  obeyOnly(instruction, [...FOR_NUMBERS, 'given']);
  const value = readExpression(instruction.given);
  const sum = substitute(first, value);
  const { steps, answer } = workArithmetic(sum, instruction, unit);
  return { steps: [`Put ${write(value)} in place of ${letter}: ${write(sum)}`, ...steps], answer };
}

/** Undefined if the line is beyond the rules, has words that they cannot obey, or could mean two things. */
export function solveText(line: string): Solution | undefined {
  const problemText = line.replace(/\s+/g, ' ').trim();
  if (problemText.length > MAX_LENGTH) return undefined;
  const working = unlessUnsolvable(() => work(readQuestion(problemText)));
  return working && working.steps.length > 0 ? { problemText, ...working } : undefined;
}
