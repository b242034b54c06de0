import type { SolveReply } from '@/lib/solve/reply';

import type { Picture } from '../picture';

/** A picture of a problem, or the line that a student typed. */
export type Problem = Picture | string;

export interface Deadline {
  /** Aborts once nobody waits for the answer: the time is up, or the caller has gone. */
  signal: AbortSignal;
  msLeft(): number;
}

export interface Solver {
  solve(problem: Problem, deadline: Deadline): Promise<SolveReply>;
  isReady(): boolean;
  close(): Promise<void>;
}
