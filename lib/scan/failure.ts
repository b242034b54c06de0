// prettier-ignore
const WORDING = {
  no_math: ['No maths problem found', 'Fit one problem inside the frame, sharp and in good light.'],
  doubtful: ['Is this the problem?', 'Check it against the photo, correct what differs, and press Solve.'],
  unsupported: ['This problem could not be read', 'Type it here, or frame it alone, sharp and in good light.'],
  unsolved: ['This problem could not be solved', 'Check it for a slip, and that it is of a kind that Scan solves.'],
  not_set_up: ['Scan is not set up', 'This copy of the app has no server to solve problems, so it sends nothing.'],
  timeout: ['The server took too long', 'No answer came in time. Try again.'],
  network: ['The server could not be reached', 'Check your connection and try again.'],
  busy: ['The server is busy', 'Wait a moment and try again.'],
  server: ['The server had a fault', 'Try again later.'],
  refused: ['The server refused this problem', 'Try another photo, or type the problem.'],
  malformed: ['The server’s reply could not be read', 'Try again. On public Wi-Fi you may have to sign in first.'],
  interrupted: ['The scan was interrupted', 'The app closed before the answer came. Try again.'],
  storage: ['The photo could not be read from this device', 'Try again, or scan the problem anew.'],
} as const;

/** Why a scan has no solution. */
export interface Failure {
  reason: keyof typeof WORDING;
  /** The server's own sentence, if it gave one. */
  message?: string;
  /** What the server made of a `doubtful` photo. */
  reading?: string;
}

export function describeFailure({ reason, message }: Failure) {
  const [title, hint] = WORDING[reason];
  return { title, hint: message ?? hint, tone: reason === 'doubtful' ? 'warning' : 'error' } as const;
}

export function reasonForStatus(status: number): Failure['reason'] {
  if (status === 429 || status === 503) return 'busy';
  if (status === 408 || status === 504) return 'timeout';
  return status >= 500 ? 'server' : 'refused';
}
