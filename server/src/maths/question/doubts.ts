/** Text that is written for more than one meaning. The right value of the wrong meaning is a wrong answer. */

const DOUBTFUL: Record<string, RegExp> = {
  'a power that lost its place, as in x2': /(?<![a-z])[a-z] ?[\d.]/i,
  'a power after a bracket that lost its place, as in (x + 1)2': /\)[23](?![\d./])/,
  'an x that may be times, as in 2x(3 + 4)': /^[^a-z=]*\dx\([^a-z=]*$|[\d)x] x [(x]/i,
  'a letter that may be in the exponent, as in 2^3x': /\^ ?[-−]?[\d.]+[a-z]|\d\^[-−]?[\d.]+\([^)]*[a-z]/i,
  'a function or a product, as in f(3)': /(?:(?<![a-z\d])[a-z]|(?<![a-z])[fgh]) ?\([^a-z()]*\)/i,
  'a point or a decimal, as in (3,4)': /\(\d+,\d\d?\)/,
  '“of” before or after the division, as in 6 ÷ 1/2 of 4': /÷[^-−+]* of /i,
  'a letter that may be below the line, as in 5/2x + 3/x':
    /^(?=.*(?<![a-z\d^])\d+\/\d+[a-z])(?=.*\/(?:\([^()]*)?[a-z])/i,
  'a count, as in 2 of 5': /(?<![\d.,/] ?)\d+ of/i,
  'a fraction that may be the exponent, as in 16^1/2': /^[^a-z]*\^[-−]?\d\/\d(?!\d)|\^[-−]?1\/\d/i,
  'a letter that may be under the root, as in √4x': /(?:√|sqrt) ?[\d.]+ ?[a-z](?![a-z])/i,
  'a fraction that may be the percentage, as in 1/2%': /(?<![\d]|\d )\d+\/\d+ ?%/,
  'a mixed number or a product, as in 3 (1/2)': /\d \(\d+\/\d+\)/,
  'a divisor that may take its power of ten, as in 8 ÷ 2 × 10³': /[÷/] ?[\d.]+ ?[×*·] ?10[\^⁰¹²³⁴-⁹⁻]/,
  'E notation or a letter, as in 2e-3': /^[^=]*\de[-−+]\d[^=]*$/i,
  'a question number or a factor, as in (2) x + 1 = 5': /^\(\d{1,2}\) [^-−+×÷*/·=]/,
  'marks or a factor, as in 3 + 4 [2]': /[-−+×÷*/=].*[\da-z²³] [([]\d[)\]]$(?<![a-z]{2} ...)/i,
  'a code or a date, as in 01-02': /(?<![\d.,]|\d )0\d/,
};

export const doubtAbout = (maths: string) => Object.keys(DOUBTFUL).find((name) => DOUBTFUL[name]?.test(maths));

/** With no instruction and no =, these are headings: 2023-2024, 2023/24, 25-12-2024 and 555-123-4567. */
const YEARS = /^(1[5-9]\d\d|20\d\d)( ?[-−–/] ?)(\d\d|1[5-9]\d\d|20\d\d)$/;
/** Answers 1-5, Equation 2-1, Question 1 - 4 */
const NUMBERED = /^[a-z]+(?:s|ion):? \d+ ?[-−–] ?\d+$/i;
const PHONE = /^\d{3}-\d{3}-\d{4}$/;
const DATE = /^(?:\d\d?[-−–]\d\d?[-−–](?:19|20)\d\d|(?:19|20)\d\d[-−–]\d\d?[-−–]\d\d?)$/;

export function isHeading(line: string): boolean {
  const [, from, sign, to] = YEARS.exec(line) ?? [];
  if (!from || !sign || !to) return DATE.test(line.replaceAll(' ', '')) || PHONE.test(line) || NUMBERED.test(line);
  const years = Number(to.padStart(4, from)) - Number(from);
  // 2000-75 and 1500/2000 are more likely sums.
  return years === 1 || (years > 0 && (sign === '–' || (to.length === 4 && !sign.includes('/'))));
}
