/** Tells the formulas in a sentence from its words. */

/** Two letters or more that name no function, with any punctuation around them. */
const WORD = /^[(“"]?(?!(a?(sin|cos|tan)|log|ln)$)[a-z][a-z’'-]*[a-z][)”"]?[.,:;?!]?$/i;
const CLAUSE_END = /[.,:;]$/;

/** The words of a sentence one by one, and each formula whole. Joined by spaces, they are the sentence again. */
export function wordsAndFormulas(sentence: string): string[] {
  const pieces: string[] = [];
  let isInFormula = false;
  for (const token of sentence.split(' ')) {
    const isMaths = !WORD.test(token);
    pieces.push(isMaths && isInFormula ? `${pieces.pop()} ${token}` : token);
    isInFormula = isMaths && !CLAUSE_END.test(token);
  }
  return pieces;
}
