/** The text of a field, with the sign of its whole value changed. */
export function changeSign(typed: string): string {
  const text = typed.trim().replace(/^\+/, '');
  const [, negated] = /^[-−–]\(([^()]*)\)$/.exec(text) ?? [];
  if (negated !== undefined) return negated;
  // A minus in front of 5+3 would reach only the 5.
  if (/.[-−–+]/.test(text)) return `−(${text})`;
  return /^[-−–]/.test(text) ? text.slice(1) : `−${text}`;
}
