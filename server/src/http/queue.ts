/** The bounded line in front of a solver. Files are decoded only at its head, which bounds memory too. */
import fastq from 'fastq';
import { addAbortListener } from 'node:events';

import type { SolveReply } from '@/lib/solve/reply';

import { decodeImage } from '../picture';
import { Refusal, timedOut } from '../refusal';
import type { Deadline, Solver } from '../solvers/solver';

interface Job {
  /** An image file, or a typed line. */
  problem: Buffer | string;
  deadline: Deadline;
}

/** A job's promise settles by its deadline, whatever the solver does. */
export function queueFor(solver: Solver, workers: number, length: number): (job: Job) => Promise<SolveReply> {
  const queue = fastq.promise(async ({ problem, deadline }: Job) => {
    deadline.signal.throwIfAborted();
    return solver.solve(typeof problem === 'string' ? problem : await decodeImage(problem), deadline);
  }, workers);

  return (job) =>
    new Promise((resolve, reject) => {
      if (queue.length() >= length) throw new Refusal(503, 'busy', 'The server is busy. Try again in a moment.');
      addAbortListener(job.deadline.signal, () => reject(timedOut()));
      queue.push(job).then(resolve, reject);
    });
}
