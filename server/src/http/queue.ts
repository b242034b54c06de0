/** The bounded line in front of a solver. Files are decoded only at its head, which bounds memory too. */
import fastq from 'fastq';

import type { SolveReply } from '@/lib/solve/reply';

import { decodeImage } from '../picture';
import { Refusal } from '../refusal';
import type { Solver } from '../solvers/solver';

interface Job {
  file: Buffer;
  signal: AbortSignal;
}

const busy = () => new Refusal(503, 'busy', 'The server is busy. Try again in a moment.');

export function queueFor(solver: Solver, workers: number, length: number): (job: Job) => Promise<SolveReply> {
  const queue = fastq.promise(async ({ file, signal }: Job) => {
    if (signal.aborted) throw busy();
    return solver.solve(await decodeImage(file), signal);
  }, workers);

  return async (job) => {
    if (queue.length() >= length) throw busy();
    return queue.push(job);
  };
}
