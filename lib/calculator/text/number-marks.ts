/** Tells decimal marks from grouping. A point or a comma means the same throughout one text. */
import { quote, unreadable } from '../errors';
import type { Token } from '../tokens';

type Role = 'decimal' | 'grouping';
type NumberToken = Extract<Token, { kind: 'number' }>;

const GROUPED = /^[1-9]\d{0,2}([.,' ])\d{3}(\1\d{3})*$/;
const INDIAN_GROUPED = /^[1-9]\d?(,\d\d)+,\d{3}$/;
/** The last mark is the decimal one if it stands only once. The Arabic ٫ is never grouping. */
const WITH_FRACTION = /^(.*)([.,٫])(\d*)$/;
const EITHER_WAY = /^[1-9]\d{0,2}([.,])\d{3}$/;

/** The digits of a whole number, if its grouping is valid. */
export function ungroup(whole: string): string | undefined {
  return /^\d*$/.test(whole) || GROUPED.test(whole) || INDIAN_GROUPED.test(whole)
    ? whole.replace(/\D/g, '')
    : undefined;
}

/** The only reading of `written`, and what that says of its marks. */
function readMarks(written: string): { plain: string; roles: [string | undefined, Role][] } | undefined {
  const [, before = '', mark = '', after = ''] = WITH_FRACTION.exec(written) ?? [];
  const hasFraction = mark !== '' && !before.includes(mark);
  const whole = hasFraction ? before : written;
  const digits = ungroup(whole);
  if (digits === undefined || written === mark) return undefined;
  const roles: [string | undefined, Role][] = [[/[.,]/.exec(whole)?.[0], 'grouping']];
  // A mark with nothing after it may only end a sentence.
  if (hasFraction && after) roles.push([mark, 'decimal']);
  return { plain: hasFraction ? `${digits}.${after}` : digits, roles };
}

/** Rewrites each number with no grouping and a point for its decimal mark. Throws a CalcError. */
export function resolveMarks(tokens: readonly NumberToken[], source: string, groupMark: string): void {
  const settled = new Map<string | undefined, Role>();
  const open: { token: NumberToken; mark: string }[] = [];
  const refusal = ({ at, text }: NumberToken, why: string) =>
    unreadable(`${quote(source.slice(at, at + text.length))} ${why}`, at, at + text.length);

  for (const token of tokens) {
    const [written = ''] = token.text.split('E');
    const [, mark] = EITHER_WAY.exec(written) ?? [];
    if (mark) {
      open.push({ token, mark });
      continue;
    }
    const reading = readMarks(written);
    if (!reading) throw refusal(token, 'is not one number.');
    for (const [used, role] of reading.roles) {
      if (used && (settled.get(used) ?? role) !== role)
        throw refusal(token, `uses “${used}” unlike the number before it. Write them all one way.`);
      settled.set(used, role);
    }
    token.text = reading.plain + token.text.slice(written.length);
  }

  for (const { token, mark } of open) {
    const role = settled.get(mark) ?? (mark === groupMark ? 'grouping' : 'decimal');
    // A text that gives this role to the other mark was not written in this locale.
    if (!settled.has(mark) && settled.get(mark === '.' ? ',' : '.') === role)
      throw refusal(token, 'could be thousands or decimals. Write the numbers all one way.');
    settled.set(mark, role);
    token.text = token.text.replace(mark, role === 'decimal' ? '.' : '');
  }
}
