import { calculateText, parseText } from '@/lib/calculator';

export const DEFAULTS = { angle: 'deg', decimals: 10, groupMark: ',' };

/** The shown text, or the error's cause. */
export function calc(text, options = {}) {
  const outcome = calculateText(text, { ...DEFAULTS, ...options });
  return outcome.ok ? outcome.value.text : outcome.error.cause;
}

export function treeOf(text, options = {}) {
  const outcome = parseText(text, { ...DEFAULTS, ...options });
  if (!outcome.ok) throw new Error(`${text}: ${JSON.stringify(outcome.error)}`);
  return outcome.value;
}
