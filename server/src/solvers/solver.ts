import type { SolveReply } from '@/lib/solve/reply';

import type { Picture } from '../picture';

export interface Solver {
  /** `signal` aborts once nobody waits for the answer. */
  solve(picture: Picture, signal: AbortSignal): Promise<SolveReply>;
  close(): Promise<void>;
}
