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
  ) {}
}

export type Outcome<T> = { ok: true; value: T } | { ok: false; error: CalcError };

export function attempt<T>(work: () => T): Outcome<T> {
  try {
    return { ok: true, value: work() };
  } catch (error) {
    if (error instanceof CalcError) return { ok: false, error };
    throw error;
  }
}

const TITLES: Record<Cause, string> = {
  'division-by-zero': 'Division by zero',
  'not-defined': 'Not defined',
  'too-large': 'Too large',
  'too-small': 'Too small',
  unreadable: 'Cannot be read',
  'too-long': 'Too long',
  'too-complex': 'Too complex',
};

/** The small line under "Error". */
export function describeError({ cause, position, detail }: CalcError): string {
  const title = cause === 'unreadable' ? `${TITLES[cause]} at position ${position + 1}` : TITLES[cause];
  return detail ? `${title}: ${detail}` : title;
}
