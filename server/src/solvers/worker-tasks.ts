/** What runs on each worker thread of the built-in solver. */
import { workerData } from 'piscina';

import type { SolveReply } from '@/lib/solve/reply';

import { solveText } from '../maths/solve-text';
import type { Picture } from '../picture';
import { loadModels, type Models } from '../reading/models';
import { readProblem } from '../reading/read-problem';

let loading: Promise<Models> | undefined;
const models = () => (loading ??= loadModels(workerData));

export async function warmUp(): Promise<void> {
  await models();
}

export async function solve(picture: Picture): Promise<SolveReply> {
  const reading = await readProblem(picture, await models());
  if ('error' in reading) return { error: reading.error };
  return solveText(reading.text) ?? { error: 'unsupported' };
}
