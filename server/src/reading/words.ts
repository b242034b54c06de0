/** Tells words from maths, by reading a line as the ordinary text that the recogniser was trained on. */
import { boxAround, heightOf, widthOf } from './box';
import { marksOf, type Item } from './layout';
import type { Line } from './lines';
import type { Recogniser } from './recogniser';
import { Strip, STRIP_HEIGHT } from './strip';

const MARGIN = 8;
const LONGEST_STRIP = 1400;

const QUESTION = /(q|question|problem|exercise|no\.)\d{1,3}[.:)]/;
const ITEM = /\(?(\d{1,3}|[a-h])[.)]/;
const VERB = /solve|calculate|evaluate|simplify|workout|compute|whatis|find/;
const OBJECT = /theequation|thevalueof|for[a-z][:,]|[a-z](if|when|:)/;
/** Words before a problem on its own line, with the spaces gone. Others could change what is asked. */
const LEAD_IN = new RegExp(
  `^(((${QUESTION.source})|${ITEM.source})?(${VERB.source})(${OBJECT.source}){0,2}:?|${QUESTION.source})`,
  'i',
);

const TAIL = /(for[a-z]\.?|[([]\d{1,2}marks?[)\]])$/i;

export interface Wording {
  /** The line without the words round a problem, up to the first stacked fraction. Empty if the line cannot hold words. */
  text: string;
  /** Its items, without those words. */
  row: Item[];
}

export async function readWording({ row, size }: Line, recogniser: Recogniser): Promise<Wording> {
  const firstStack = row.findIndex((item) => item.kind !== 'glyph');
  const flat = firstStack < 0 ? row : row.slice(0, firstStack);
  if (flat.length === 0 || isPlainlyMaths(row, size)) return { text: '', row };

  const box = boxAround(flat);
  const scale = Math.min(28 / size, (STRIP_HEIGHT - 4) / heightOf(box));
  const strip = new Strip(Math.min(LONGEST_STRIP, scale * widthOf(box) + 2 * MARGIN));
  const top = (STRIP_HEIGHT - scale * heightOf(box)) / 2;
  for (const mark of flat.flatMap(marksOf))
    strip.draw(mark, MARGIN + scale * (mark.left - box.left), top + scale * (mark.top - box.top), scale);
  const characters = await recogniser.read(strip, (text) => text.normalize('NFKC').charAt(0));
  const text = characters.map((character) => character.text).join('');

  const placeOf = (index: number) => box.left + (characters[index]!.x - MARGIN) / scale;

  const leadIn = LEAD_IN.exec(text)?.[0].length ?? 0;
  const tail = flat === row ? (TAIL.exec(text.slice(leadIn))?.[0].length ?? 0) : 0;
  // Each cut must fall in a space right beside the words, or a glyph that the recogniser skipped would go with them.
  const start = leadIn ? row.findLastIndex((item) => item.left < placeOf(leadIn - 1) + 0.35 * size) + 1 : 0;
  const end = tail ? row.findIndex((item) => item.right > placeOf(text.length - tail) - 0.2 * size) : row.length;
  const isSpace = (index: number) =>
    index === 0 || !row[index] || row[index].left - row[index - 1]!.right > 0.25 * size;
  if (end < start || !isSpace(start) || !isSpace(end)) return { text, row };
  return { text: text.slice(leadIn, text.length - tail), row: row.slice(start, end) };
}

/** It has a sign that words do not, and no three glyphs in a run that could be a word. Not reading it saves time. */
function isPlainlyMaths(row: Item[], size: number): boolean {
  const outline = row.map((item) => (item.kind === 'glyph' && item.text) || (widthOf(item) > 1.3 * size ? 'www' : 'w'));
  return /[+=÷]/.test(outline.join('')) && !/[w.]{3}/.test(outline.join(''));
}

/** A run of letters that a product of unknowns or a misread sign would not make. */
export const hasWords = (text: string) => /(?![xX]{2})\p{L}{3}/u.test(text);

/** A question's number or its marks, alone: `3.`, `(b)`, `Q12`, `[2]`. */
export const isLabel = (text: string) => /^(q\d{1,3}[.:)]?|[([]?(\d{1,3}[a-h]?|[a-h])[.:)\]]{1,2})$/i.test(text);

/** Among words, − and / join dates and phone numbers far more often than they subtract and divide. */
export const mentionsMaths = (text: string) =>
  /[\w)]=[-\w(]|\d[a-z)]?[+×÷*^<>≤≥≠±]\(?\w|[a-z]\+\d|[√∫∑]|\d%of\d|(sin|cos|tan|log)\(?\d/i.test(text) ||
  (/\d/.test(text) && /how(many|much|far|long|old)|what(is|number)|calculate|solve|workout|simplify/i.test(text));

/** Digits joined by − or / that are a date or a phone number. */
export const isDateOrPhone = (text: string) =>
  /^\d{1,2}([/.-])\d{1,2}\1(19|20)\d\d$|^(19|20)\d\d([/.-])\d\d\4\d\d$|^(\(\d{3}\)|\d{3}-)?\d{3}-\d{4}$|(^|[/-])0\d+($|[/-])/.test(
    text,
  );
