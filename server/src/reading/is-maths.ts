/** Tells maths from other writing with digits in it. */

const OPERATION =
  /\S ?[+×÷=^<>≤≥≠±] ?\S|[\w)][²³]|[√∛∫∑]|\d ?[([|]−?[\w√]+[ )²³]|\)\(|\|.+\||% of|\d of \W?\d|(sin|cos|tan|log|ln) ?\(?(\d|[a-z]\b)|\d!$/;
/** Among words, − and / join dates and opening hours far more often than they subtract and divide. */
const BARE_OPERATION = /[\w)\]%°] ?[−/] ?[−\w([$£€.]|^−?[\d.]+[a-z]$|−[([]|^[+−×÷x]\d{1,6}$/;
const QUESTION =
  /\b(how (many|much|far|long|old)|what|calculate|solve|work out|simplify|evaluate|expand|factori?[sz]?e?|round|write|convert|express|find|add|subtract|multiply|divide)\b/i;

export const hasWords = (text: string) => /[a-z]{3}/i.test(text);

export const hasOperation = (text: string) => OPERATION.test(text) || (!hasWords(text) && BARE_OPERATION.test(text));

export const asksAboutNumber = (text: string) => /\d/.test(text) && QUESTION.test(text);

/** Digits joined by − or / that could be a date, a school year or a phone number. */
export function isDateOrPhone(line: string): boolean {
  const text = line.replaceAll(' ', '');
  const [, from, to] = /^(?:19|20)(\d\d)[−/](?:19|20)?(\d\d)$/.exec(text) ?? [];
  return (
    Number(to) > Number(from) ||
    /^\d\d?([/.−])\d\d?\1(19|20)\d\d$|^(19|20)\d\d([/.−])\d\d\4\d\d$|^(\(\d{3}\)|\d{3}−)?\d{3}−\d{4}$|(^|[/−])0\d+($|[/−])/.test(
      text,
    )
  );
}
