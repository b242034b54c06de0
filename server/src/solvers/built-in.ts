/** The default solver: the text recogniser and the rules, on worker threads. */
import { join } from 'node:path';
import { Piscina } from 'piscina';

import type { SolveReply } from '@/lib/solve/reply';

import type { Picture } from '../picture';
import type { Solver } from './solver';

/** Rejects if the weights in `modelDir` are missing or are not the expected ones. */
export async function startBuiltInSolver(modelDir: string, workers: number): Promise<Solver> {
  const pool = new Piscina<Picture | undefined, SolveReply>({
    filename: join(__dirname, 'worker.cjs'),
    workerData: modelDir,
    minThreads: workers,
    maxThreads: workers,
  });
  try {
    await Promise.all(Array.from({ length: workers }, () => pool.run(undefined, { name: 'warmUp' })));
  } catch (error) {
    await pool.destroy();
    throw error;
  }
  // The signal is not passed on: it would end the thread, and loading the weights again costs more than one picture.
  return { solve: (picture) => pool.run(picture, { name: 'solve' }), close: () => pool.destroy() };
}
