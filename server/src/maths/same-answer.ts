/** Whether two answers say the same, however each is written. */
import { areEqual, parse, Unsolvable } from './exact';

const NONE = /^no (real )?(solution|root)s?$/;
const ALL = /^(any|every|all) (real )?numbers?$|^infinitely many solutions$/;

export function isSameAnswer(first: string, second: string): boolean {
  const answers = [first, second].map((answer) => answer.trim().toLowerCase().replace(/\.$/, ''));
  if ([NONE, ALL].some((verdict) => answers.every((answer) => verdict.test(answer)))) return true;
  try {
    const [mine = [], theirs = []] = answers.map(valuesOf);
    return (
      mine.every((value) => theirs.some((other) => areEqual(value, other))) &&
      theirs.every((value) => mine.some((other) => areEqual(value, other)))
    );
  } catch (error) {
    if (error instanceof Unsolvable) return false;
    throw error;
  }
}

function valuesOf(answer: string) {
  return answer
    .split(/ or | and |[,;] /)
    .map((part) => part.replace(/^\s*[a-z]\s*=/, ''))
    .flatMap((value) => (value.includes('±') ? [value.replace('±', '+'), value.replace('±', '−')] : [value]))
    .map((value) => parse(value));
}
