/** Tells a number's decimal mark from its grouping. */

/** Stands for a mark that is never grouping, such as the Arabic decimal separator. */
export const DECIMAL_ONLY = '٫';

const GROUPED = /^[1-9]\d{0,2}([.,' ])\d{3}(\1\d{3})*$/;
const INDIAN_GROUPED = /^[1-9]\d?(,\d\d)+,\d{3}$/;

function ungroup(whole: string): string | undefined {
  return GROUPED.test(whole) || INDIAN_GROUPED.test(whole) ? whole.replace(/\D/g, '') : undefined;
}

/**
 * `written` holds ASCII digits and `markCount` marks, the last at `lastMark`. Returns it with no
 * grouping and a point for its decimal mark, or undefined if no reading is valid.
 */
export function resolveMarks(
  written: string,
  markCount: number,
  lastMark: number,
  decimalMark: string,
): string | undefined {
  const mark = written.charAt(lastMark);
  if (markCount === 1 && mark === '.' && decimalMark !== ',' && written.length > 1) return written;
  if (mark === ' ' || mark === "'" || written.indexOf(mark) < lastMark) return ungroup(written);

  const whole = written.slice(0, lastMark);
  const fraction = written.slice(lastMark + 1);
  if (markCount > 1) {
    const digits = ungroup(whole);
    return digits && `${digits}.${fraction}`;
  }
  if (written.length === 1) return undefined;
  const isForeignMark = mark === (decimalMark === ',' ? '.' : ',');
  return (isForeignMark && ungroup(written)) || `${whole}.${fraction}`;
}
