/** One spelling for each character that people write in several ways. */

/** Direction marks and zero-width spaces come along unseen with copied numbers. They all fold to this, which `\s` matches. */
const UNSEEN = '\ufeff';

const SPELLINGS: Record<string, string> = {
  '-': '−–‐‑‒',
  '×': '·⋅∙∗✕',
  '/': '∕',
  "'": '’٬',
  '%': '٪',
  '°': 'º˚',
  '\n': '\r\v\f\u0085\u2028\u2029',
  [UNSEEN]: '\u061c\u200b\u200e\u200f\u202a\u202b\u202c\u202d\u202e\u2060\u2066\u2067\u2068\u2069',
};
const LOOKALIKES = new Map(
  Object.entries(SPELLINGS).flatMap(([one, others]) => [...others].map((other) => [other, one])),
);
const NEEDS_FOLDING = /[^ -@[-~×÷²³√∛π]/g;
const SPACE = /\p{Zs}/u;

function foldCharacter(char: string): string {
  let code = char.charCodeAt(0);
  if (code >= 0xff01 && code <= 0xff5e) code -= 0xfee0; // full-width ASCII
  if (code >= 0x660 && code <= 0x669) return String(code - 0x660); // Arabic-Indic
  if (code >= 0x6f0 && code <= 0x6f9) return String(code - 0x6f0); // Persian
  const lower = String.fromCharCode(code).toLowerCase();
  return LOOKALIKES.get(char) ?? (SPACE.test(char) ? ' ' : lower.length === 1 ? lower : char);
}

/** Each code unit folds to one code unit, so positions hold. */
export const fold = (text: string) => text.replace(NEEDS_FOLDING, foldCharacter);

export const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

/** What a sticky pattern matches at `index`. */
export function matchAt(pattern: RegExp, text: string, index: number): RegExpExecArray | null {
  pattern.lastIndex = index;
  return pattern.exec(text);
}
