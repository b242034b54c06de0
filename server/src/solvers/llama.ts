/** The client of a vision model behind a llama.cpp server. */
import { create, type AxiosError } from 'axios';
import { z } from 'zod';

import { MAX_PROBLEM_LENGTH, problemTextSchema } from '@/lib/solve/problem';
import { solutionSchema, type SolveReply } from '@/lib/solve/reply';

import { toSharp } from '../picture';
import type { Problem } from './solver';

const PROMPT = `The picture or text that follows may hold one maths problem, printed, handwritten or typed. Reply in JSON.
Set "verdict" to "no_math" if it holds none, "unsupported" if you cannot read or solve it with confidence, else "solved".
"problemText" is the problem with its instruction and without its question number, on one line in plain text, with no LaTeX. Write a stacked fraction as (x + 7)/2.
"steps" are short sentences, one for each step of the working.
"answer" is exact, in the style of: 14; 57/56; x = 37/9; x = 1 + √(2) or x = 1 − √(2); No real solution; Any number.
Unless the verdict is "solved", leave "steps" and "answer" empty.`;

const verdictSchema = z.object({
  verdict: z.enum(['solved', 'no_math', 'unsupported']),
  problemText: z.string().max(MAX_PROBLEM_LENGTH),
  steps: z.array(z.string().max(400)).max(20),
  answer: z.string().max(200),
});

const completionSchema = z.object({
  choices: z.tuple([z.object({ finish_reason: z.literal('stop'), message: z.object({ content: z.string() }) })]),
});

/** Resolves to the model's own, unchecked reply, or to undefined if none came. */
export type AskModel = (problem: Problem, signal: AbortSignal, timeoutMs: number) => Promise<SolveReply | undefined>;

export function llamaClient(baseURL: string, model?: string): AskModel {
  const client = create({ baseURL, proxy: false, maxRedirects: 0, maxContentLength: 1_000_000 });
  return async (problem, signal, timeoutMs) => {
    const request = {
      model,
      messages: [{ role: 'user', content: [{ type: 'text', text: PROMPT }, await toContent(problem)] }],
      temperature: 0,
      max_tokens: 1500,
      response_format: { type: 'json_schema', json_schema: { name: 'verdict', schema: z.toJSONSchema(verdictSchema) } },
    };
    // To axios, a timeout of 0 is none.
    const options = { signal, timeout: Math.max(1, timeoutMs), transitional: { clarifyTimeoutError: true } };
    try {
      return readCompletion((await client.post('/v1/chat/completions', request, options)).data);
    } catch (error) {
      // The model's own message could quote the problem.
      const { status, code } = error as AxiosError;
      if (!signal.aborted) console.error(`The vision model failed: ${status ? `status ${status}` : code}`);
      return undefined;
    }
  };
}

async function toContent(problem: Problem) {
  if (typeof problem === 'string') return { type: 'text', text: problem };
  const jpeg = await toSharp(problem).jpeg({ quality: 90 }).toBuffer();
  return { type: 'image_url', image_url: { url: `data:image/jpeg;base64,${jpeg.toString('base64')}` } };
}

function readCompletion(body: unknown): SolveReply {
  try {
    const [{ message }] = completionSchema.parse(body).choices;
    const { verdict, ...solution } = verdictSchema.parse(JSON.parse(message.content));
    const reading = problemTextSchema.safeParse(solution.problemText).data;
    if (verdict === 'no_math') return { error: verdict };
    if (verdict === 'unsupported') return { error: verdict, reading };
    return solutionSchema.parse({ ...solution, problemText: reading });
  } catch {
    console.error('The vision model failed: its reply was cut off, or broke the schema');
    return { error: 'unsupported' };
  }
}
