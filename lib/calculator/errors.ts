export type Cause =
  'division-by-zero' | 'not-defined' | 'too-large' | 'too-small' | 'unreadable' | 'too-long' | 'too-complex';

/**
 * Why there is no result. It is thrown inside the evaluator and returned at its edge. It does not
 * extend Error because a preview meets one on most key presses and has no use for a stack.
 */
export class CalcError {
  constructor(
    readonly cause: Cause,
    /** Index into the text, or into the editor's pieces, of the token at fault. */
    readonly position: number,
    readonly detail = '',
    /** Just past what is at fault. */
    readonly end = position + 1,
  ) {}
}

/** `sentence` speaks to the person, and makes sense without the mark on the place. */
export const unreadable = (sentence: string, at: number, end?: number) =>
  new CalcError('unreadable', at, sentence, end);

export const sideBySide = (at: number) => unreadable('Two numbers stand side by side. Put a sign between them.', at);

export const quote = (text: string) => (text.length > 24 ? `“${text.slice(0, 23)}…”` : `“${text}”`);

export type ValueOrError<T> = { ok: true; value: T } | { ok: false; error: CalcError };

export function attempt<T>(work: () => T): ValueOrError<T> {
  try {
    return { ok: true, value: work() };
  } catch (error) {
    if (error instanceof CalcError) return { ok: false, error };
    throw error;
  }
}

const TITLES: Record<Exclude<Cause, 'unreadable'>, string> = {
  'division-by-zero': 'Division by zero',
  'not-defined': 'Not defined',
  'too-large': 'Too large',
  'too-small': 'Too small',
  'too-long': 'Too long',
  'too-complex': 'Too complex',
};

/** The small line under "Error". */
export function describeError({ cause, detail }: CalcError): string {
  if (cause === 'unreadable') return detail;
  return detail ? `${TITLES[cause]}: ${detail}` : TITLES[cause];
}

/** Whether one part of the sum is to blame, and not its size. */
export const hasPlace = ({ cause }: CalcError) => cause !== 'too-long' && cause !== 'too-complex';
