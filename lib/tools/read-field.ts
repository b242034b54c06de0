/** What a tool makes of one field's text: a value, an error, or nothing yet. */
import type { Decimal } from '@/lib/decimal';
import { refuse, type Refusal } from '@/lib/verdict';

import type { Rule } from './rules';

export interface Valued {
  ok: true;
  value: Decimal;
}

/** A blank field has none of these. */
export interface FieldReading<Read = Valued> {
  read?: Read;
  error?: string;
  isUnfinished?: boolean;
  /** What is wrong if the text is left unfinished. A sign alone is not wrong, since ± comes before the digits. */
  lateError?: string;
}

/** Whether a result may be shown beside this field, if it is one that may be left blank. */
export const isUsable = ({ error, isUnfinished }: FieldReading) => !error && !isUnfinished;

export function readField<Read extends Valued>(
  text: string,
  reader: (text: string) => Read | Refusal,
  rule?: Rule,
): FieldReading<Read> {
  function judge(typed: string): Read | Refusal {
    const read = reader(typed);
    const complaint = read.ok && rule?.(read.value);
    return complaint ? refuse(complaint) : read;
  }

  if (text.trim() === '') return {};
  if (/^\s*[-−–]\s*$/.test(text)) return { isUnfinished: true };
  const read = judge(text);
  if (read.ok) return { read };
  // A refused value may be the start of a good one: 0 of 0.5, 1/0 of 1/0.5, and 1.2 years of 1.25.
  const isUnfinished = read.isUnfinished || judge(`${text}5`).ok;
  return isUnfinished ? { isUnfinished, lateError: read.message } : { error: read.message };
}
