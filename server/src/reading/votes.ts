/** What several readings of one glyph add up to. */
import { heightOf, widthOf } from './box';
import type { Glyph } from './items';
import type { Mark } from './mark';
import type { Models } from './models';
import type { Character } from './recogniser';
import { bracketOf, isCross, isLoop, isSlash, plusOrDivide } from './shapes';

/** What one recogniser saw in a glyph's slot, with each `x` as a share of the glyph's width. */
export interface Sighting {
  model: keyof Models;
  characters: Character[];
  /** Its best guess, where it saw nothing. */
  hunch?: Character;
}

/** Each text, with the forms that only size or place can tell from it. */
const LOOKALIKES = {
  ...Object.fromEntries([...'yzckpsuvw'].map((letter) => [letter, letter.toUpperCase()])),
  ...{
    x: 'X×χメ',
    a: 'α',
    0: 'Oo〇°。○Οθ',
    1: 'lI|∣│丨',
    3: 'З',
    '(': '[{〔【',
    ')': ']}〕】',
    '−': '-—一_─',
    '+': '十',
    '=': '二',
  },
};
const TEXTS = new Map(Object.entries(LOOKALIKES).flatMap(([text, forms]) => [...forms].map((form) => [form, text])));
export const fold = (form: string) => TEXTS.get(form) ?? form;

/** The Latin recogniser does not know these, so what it calls them does not count. */
const WIDE_SIGNS = /^[×π±≤≥≠≈£÷√∞∫∑]$/;
const WRITABLE = /^[!-~−π±≤≥≠≈£÷√∞∫∑]+$/;
/** How far the winner must lead: nearly two whole votes. One letter taken for another rarely leaves a solvable problem. */
const LEAD = 1.65;
const LETTER_LEAD = 1.2;

interface Vote {
  text: string;
  weight: number;
  characters: Character[];
}

function votesOf(glyph: Glyph, sightings: Sighting[]): Vote[] {
  const isWideSign = sightings.some(({ characters }) =>
    characters.some(({ form, confidence }) => WIDE_SIGNS.test(form) && confidence > 0.8),
  );
  const votes = sightings
    .filter(({ model }) => !isWideSign || model === 'wide')
    .map(({ characters, hunch }) => (characters.length === 0 && hunch ? [hunch] : characters))
    .filter((characters) => characters.length > 0)
    .map((characters) => ({
      text: characters.map(({ text }) => text).join(''),
      weight: Math.min(...characters.map(({ confidence }) => confidence)),
      characters,
    }));
  const shape = isCross(glyph.mark) ? '+' : (bracketOf(glyph.mark) ?? (isSlash(glyph.mark) && '/'));
  return shape ? [...votes, { text: shape, weight: 1, characters: [] }] : votes;
}

/** The glyph with its likeliest text, and the characters of one reading that gave it. */
export function elect(glyph: Glyph, sightings: Sighting[]): { named: Glyph; characters: Character[] } {
  const votes = votesOf(glyph, sightings);
  const total = (some: Vote[]) => some.reduce((sum, vote) => sum + vote.weight, 0);
  // Among poor readings, several faint ones that agree are worth more than one that is less faint.
  const support = (some: Vote[]) => some.reduce((sum, vote) => sum + Math.sqrt(vote.weight), 0);
  const [winners = []] = votes
    .filter(({ text }) => WRITABLE.test(text))
    .map(({ text }) => votes.filter((vote) => vote.text === text))
    .sort((a, b) => support(b) - support(a));
  const { text = '', characters = [] } = winners[0] ?? {};
  const rivals = votes.filter((vote) => vote.text !== text);
  const otherLetters = total(rivals.filter((vote) => /^[a-z]$/.test(vote.text)));
  const leads = /^[a-z()]$/.test(text)
    ? total(winners) - total(rivals) + otherLetters / 2 > LETTER_LEAD
    : total(winners) - 2 * total(rivals) > LEAD;
  const forms = votes.flatMap((vote) => (vote.weight > 0.3 ? vote.characters.map(({ form }) => form) : []));
  const guess = (text === '+' && plusOrDivide(glyph.mark)) || text;
  return { named: { ...glyph, text: guess, forms, isDoubtful: !leads || !fits(glyph, text) }, characters };
}

/** A glyph that its shape has named keeps that name. But blur can make one bar of an =, or of a whole number. */
export function confirm(glyph: Glyph, sightings: Sighting[]): Glyph {
  const seen = sightings.flatMap(({ characters }) => characters.filter(({ confidence }) => confidence > 0.5));
  const forms = seen.map(({ form }) => form);
  return { ...glyph, forms, isDoubtful: glyph.text === '−' && forms.some((form) => /[\d=+÷]/.test(form)) };
}

function fits(glyph: Glyph, text: string): boolean {
  if (text === '+') return plusOrDivide(glyph.mark) === '+';
  // Both recognisers take ⅝ for a %.
  const isFigure = (piece: Mark) =>
    Math.abs(heightOf(piece) / heightOf(glyph) - 0.57) < 0.15 && widthOf(piece) > 0.55 * heightOf(piece);
  if (text === '%') return (glyph.mark.pieces ?? []).filter(isFigure).every(isLoop);
  // A glyph that is too wide for its text has run into another, which they passed over.
  if (text === ')') return widthOf(glyph) < 0.46 * heightOf(glyph);
  if (!/^\w+$/.test(text)) return true;
  const widest = [...text].reduce((sum, each) => sum + (/\d/.test(each) ? 1 : /[mw]/i.test(each) ? 2.2 : 1.45), 0);
  return widthOf(glyph) < widest * heightOf(glyph);
}
