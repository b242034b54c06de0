import type { Solution } from '../solve/reply';
import type { Failure } from './failure';

export type Outcome = { status: 'done'; solution: Solution } | { status: 'failed'; failure: Failure };

export type Standing = Outcome | { status: 'pending' };

export type ScanRecord = Standing & {
  id: string;
  /** Names for `services/files`. A path would not last: iOS moves the app's folder at an update. */
  image: string;
  imageThumb: string;
  createdAt: string;
};
