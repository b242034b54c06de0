const WHAT_IS_SOLVED =
  'Scan solves one printed problem at a time: arithmetic, or a linear or quadratic equation in one unknown.';

// prettier-ignore
const WORDING = {
  no_math: ['No maths problem found', 'Fit one problem inside the frame, sharp and in good light.'],
  unsupported: ['This problem could not be solved', `It could not be read with certainty, or is of another kind. ${WHAT_IS_SOLVED}`],
  timeout: ['The server took too long', 'No answer came in 30 seconds. Try again.'],
  network: ['The server could not be reached', 'Check your connection and try again.'],
  busy: ['The server is busy', 'Wait a moment and try again.'],
  server: ['The server had a fault', 'Try again later.'],
  refused: ['The server refused this photo', 'Try another photo.'],
  malformed: ['The server’s reply could not be read', 'Try again. On public Wi-Fi you may have to sign in first.'],
  interrupted: ['The scan was interrupted', 'The app closed before the answer came. Try again.'],
  storage: ['The photo could not be read from this device', 'Try again, or scan the problem anew.'],
} as const;

/** Why a scan has no solution. */
export interface Failure {
  reason: keyof typeof WORDING;
  /** The server's own sentence, if it gave one. */
  message?: string;
}

export function describeFailure({ reason, message }: Failure): { title: string; hint: string } {
  const [title, hint] = WORDING[reason];
  return { title, hint: message ?? hint };
}

export function reasonForStatus(status: number): Failure['reason'] {
  if (status === 429 || status === 503) return 'busy';
  return status >= 500 ? 'server' : 'refused';
}
