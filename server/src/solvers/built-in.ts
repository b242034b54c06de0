/** The default solver: the text recogniser and the rules, on worker threads. */
import { join } from 'node:path';
import { Piscina } from 'piscina';

import type { SolveReply } from '@/lib/solve/reply';

import { logFault } from '../log';
import { timedOut } from '../refusal';
import type { Settings } from '../settings';
import type { Problem, Solver } from './solver';

/** Rejects if the weights in `MODEL_DIR` are missing or are not the expected ones. */
export async function startBuiltInSolver(
  { MODEL_DIR, WORKERS, TIMEOUT_MS }: Settings,
  filename = join(__dirname, 'worker.cjs'),
): Promise<Solver> {
  const pool = new Piscina<Problem, SolveReply>({
    filename,
    workerData: MODEL_DIR,
    minThreads: WORKERS,
    maxThreads: WORKERS,
    // With atomics an idle thread sleeps, and a fault that is pending in it would wait for the next caller.
    atomics: 'disabled',
  });
  const readyThreads = new Set<number>();
  pool.on('workerCreate', ({ id }) => readyThreads.add(id));
  // A failed start is reported once, by the rejection below.
  let hasStarted = false;
  pool.on('error', (error) => hasStarted && logFault('in an idle worker', error));

  try {
    await Promise.all(Array.from({ length: WORKERS }, () => pool.run('1 + 1')));
    hasStarted = true;
  } catch (error) {
    await pool.destroy();
    throw error;
  }

  // An abort ends the thread. That is worth a new load of the weights for a stall, but not for a caller who has gone.
  async function run(problem: Problem, triesLeft: number): Promise<SolveReply> {
    const stalled = AbortSignal.timeout(Math.ceil(TIMEOUT_MS / 2));
    try {
      return await pool.run(problem, { signal: stalled });
    } catch (error) {
      if (stalled.aborted) {
        console.error('A worker stalled, and is being replaced');
        throw timedOut();
      }
      if (triesLeft === 0) throw error;
      // The thread may have died of something other than this problem.
      logFault('in a worker, which is given a second try', error as Error);
      return run(problem, triesLeft - 1);
    }
  }

  return {
    solve: (problem) => run(problem, 1),
    isReady: () => pool.threads.some(({ threadId }) => readyThreads.has(threadId)),
    close: () => pool.destroy(),
  };
}
