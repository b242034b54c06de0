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
  if (!reading) return { error: 'no_math' };
  return reading.doubts.length > 0 ? { error: 'unsupported', reading: reading.text } : solveTyped(reading.text);
}

export function solveTyped(text: string): SolveReply {
  return solveText(text) ?? { error: 'unsupported', reading: text };
}
