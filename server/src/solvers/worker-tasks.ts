/** What runs on each worker thread of the built-in solver. */
import { workerData } from 'piscina';

import type { SolveReply } from '@/lib/solve/reply';

import { solveText } from '../maths/solve-text';
import type { Picture } from '../picture';
import { readProblem } from '../reading/read-problem';
import { Recogniser } from '../reading/recogniser';

let loading: Promise<Recogniser> | undefined;
const recogniser = () => (loading ??= Recogniser.load(workerData));

export async function warmUp(): Promise<void> {
  await recogniser();
}

export async function solve(picture: Picture): Promise<SolveReply> {
  const reading = await readProblem(picture, await recogniser());
  if ('error' in reading) return { error: reading.error };
  return solveText(reading.text) ?? { error: 'unsupported' };
}
