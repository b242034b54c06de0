import type { Solution } from '../solve/reply';
import type { Failure } from './failure';

export type SolutionOrFailure = { status: 'done'; solution: Solution } | { status: 'failed'; failure: Failure };

/** What a student asked. It has a photo, a typed line, or both. */
export interface ScanQuestion {
  id: string;
  /** Names for `services/files`. A path would not last: iOS moves the app's folder at an update. */
  image?: string;
  imageThumb?: string;
  /** The line that the student typed, corrected or confirmed. It is sent in place of the photo. */
  typedText?: string;
  createdAt: string;
}

export type ScanRecord = ScanQuestion & (SolutionOrFailure | { status: 'pending' });

/** The problem as one line, if it has been read or typed. */
export const problemOf = (scan: ScanRecord): string | undefined =>
  scan.status === 'done'
    ? scan.solution.problemText
    : (scan.typedText ?? (scan.status === 'failed' ? scan.failure.reading : undefined));

/** Whether the way on is for the student to put the problem in writing. */
export const needsTyping = (scan: ScanRecord) =>
  scan.status === 'failed' && ['doubtful', 'unsupported', 'unsolved'].includes(scan.failure.reason);
