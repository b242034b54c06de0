/** How numbers are written for a reader: their marks, and a real minus sign. */

export interface NumberStyle {
  decimalMark: string;
  /** Empty when grouping is off. */
  groupMark: string;
  /** Groups of two above the thousands, as in 12,34,567. */
  indianGroups: boolean;
}

export const PLAIN_STYLE: NumberStyle = { decimalMark: '.', groupMark: '', indianGroups: false };

/** Throws a RangeError if `tag` is no BCP 47 tag. */
export function styleOfLocale(tag: string): NumberStyle {
  const sample = new Intl.NumberFormat(tag).format(1234567.5);
  // Split on the digits of whichever script the locale writes in.
  const marks = sample.match(/\P{Nd}+/gu) ?? [];
  const groups = sample.split(/\P{Nd}+/u);
  return {
    decimalMark: marks[marks.length - 1] ?? '.',
    groupMark: marks.length > 1 ? (marks[0] ?? '') : '',
    indianGroups: groups.length === 4 && [...(groups[1] ?? '')].length === 2,
  };
}

/** Whether a group mark follows a digit that has `digitsAfter` more digits before the point. */
export function endsGroup(digitsAfter: number, style: NumberStyle): boolean {
  if (digitsAfter < 3) return false;
  return style.indianGroups ? digitsAfter % 2 === 1 : digitsAfter % 3 === 0;
}

/** Restyles a plain ASCII number such as `-1234.5E-3`. */
export function localize(plain: string, style: NumberStyle): string {
  return plain
    .replace('.', style.decimalMark)
    .replace(/^(-?)(\d{4,})/, (_, sign: string, whole: string) => {
      const digits = [...whole].map((digit, i) =>
        endsGroup(whole.length - 1 - i, style) ? digit + style.groupMark : digit,
      );
      return sign + digits.join('');
    })
    .replace(/-/g, '−');
}

/** Restyles every plain number in an expression. */
export function localizeAll(expression: string, style: NumberStyle): string {
  return expression.replace(/\d+(\.\d*)?(E−?\d*)?/g, (plain) => localize(plain, style));
}
