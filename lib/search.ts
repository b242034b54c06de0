/** The pickers' search. It passes over letter case, accents, punctuation and plurals. */

export interface Choice<Value> {
  value: Value;
  label: string;
  /** A second line. */
  detail?: string;
  /** Other names, for the search alone. */
  keywords?: readonly string[];
}

/** NFKD also turns m² into m2. */
const wordsOf = (text: string): string[] =>
  text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .match(/[\p{L}\p{N}\p{Sc}]+/gu) ?? [];

/** The word, and what it may be the plural of. The s of “us” is no plural. */
const formsOf = (word: string) => [word, word.replace(/(..)s$/, '$1'), word.replace(/(ch)es$/, '$1')];

/** Returns the search of `choices`. Whole names come first, then the starts of words, then any part of one. */
export function searchOf<Value>(choices: readonly Choice<Value>[]): (query: string) => readonly Choice<Value>[] {
  const entries = choices.map((choice) => {
    const names = [choice.label, ...(choice.keywords ?? [])].map(wordsOf);
    const wholeNames = names.map((name) => name.join(''));
    return { choice, wholeNames, words: names.flat() };
  });

  return (query) => {
    if (query.trim() === '') return choices;
    const asked = wordsOf(query);
    if (asked.length === 0) return [];
    const [whole, parts] = [formsOf(asked.join('')), asked.map(formsOf)];
    const holdsAll = (words: string[], how: 'startsWith' | 'includes') =>
      parts.every((forms) => forms.some((form) => words.some((word) => word[how](form))));
    const ranked = [
      ...entries.filter(({ wholeNames }) => whole.some((form) => wholeNames.includes(form))),
      ...entries.filter(({ words, wholeNames }) => holdsAll([...words, ...wholeNames], 'startsWith')),
      ...entries.filter(({ words }) => holdsAll(words, 'includes')),
    ];
    return [...new Set(ranked)].map(({ choice }) => choice);
  };
}
