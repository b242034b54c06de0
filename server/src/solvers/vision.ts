/** A vision model behind a llama.cpp server, with the built-in solver as its examiner. */
import { create } from 'axios';
import { z } from 'zod';

import { solutionSchema, type SolveReply } from '@/lib/solve/reply';

import { isSameAnswer } from '../maths/same-answer';
import { solveText } from '../maths/solve-text';
import { toSharp, type Picture } from '../picture';
import { Refusal } from '../refusal';
import type { Solver } from './solver';

const PROMPT = `The picture may show one maths problem, printed or handwritten. Reply in JSON.
Set "verdict" to "no_math" if it shows none, "unsupported" if you cannot read or solve it with confidence, else "solved".
"problemText" is the problem on one line in plain text, with no LaTeX. Write a stacked fraction as (x + 7)/2.
"steps" are short sentences, one for each step of the working.
"answer" is exact, in the style of: 14; 57/56; x = 37/9; x = 1 + √(2) or x = 1 − √(2); No real solution; Any number.
Unless the verdict is "solved", leave the other fields empty.`;

const verdictSchema = z.object({
  verdict: z.enum(['solved', 'no_math', 'unsupported']),
  problemText: z.string().max(600),
  steps: z.array(z.string().max(400)).max(20),
  answer: z.string().max(200),
});

const completionSchema = z.object({
  choices: z.tuple([z.object({ finish_reason: z.literal('stop'), message: z.object({ content: z.string() }) })]),
});

const UNSUPPORTED = { error: 'unsupported' } as const;

export function visionSolver(llamaUrl: string, builtIn: Solver): Solver {
  const client = create({ baseURL: llamaUrl, proxy: false, maxRedirects: 0, maxContentLength: 1_000_000 });

  async function ask(picture: Picture, signal: AbortSignal): Promise<SolveReply> {
    const url = `data:image/jpeg;base64,${(await toSharp(picture).jpeg({ quality: 90 }).toBuffer()).toString('base64')}`;
    const content = [
      { type: 'text', text: PROMPT },
      { type: 'image_url', image_url: { url } },
    ];
    const request = {
      messages: [{ role: 'user', content }],
      temperature: 0,
      max_tokens: 1500,
      response_format: { type: 'json_schema', json_schema: { name: 'verdict', schema: z.toJSONSchema(verdictSchema) } },
    };
    const response = await client.post('/v1/chat/completions', request, { signal }).catch(() => {
      throw new Refusal(503, 'model_unavailable', 'The vision model did not answer. Try again in a moment.');
    });
    return readCompletion(response.data);
  }

  return {
    async solve(picture, signal) {
      const ours = await builtIn.solve(picture, signal);
      return examine(await ask(picture, signal), ours);
    },
    close: () => builtIn.close(),
  };
}

/** A reply that is cut off or breaks the schema is no solution. */
function readCompletion(body: unknown): SolveReply {
  try {
    const [{ message }] = completionSchema.parse(body).choices;
    const { verdict, ...solution } = verdictSchema.parse(JSON.parse(message.content));
    if (verdict !== 'solved') return { error: verdict };
    return solutionSchema.parse({ ...solution, problemText: solution.problemText.replace(/\s+/g, ' ').trim() });
  } catch {
    return UNSUPPORTED;
  }
}

/** The model's answer must match the rules' answer to its own transcript, and to our reading of the picture. */
function examine(model: SolveReply, ours: SolveReply): SolveReply {
  if ('error' in model) return 'error' in ours ? model : ours;
  const transcribed = solveText(model.problemText);
  const checks = [transcribed, 'error' in ours ? undefined : ours];
  if (checks.every((check) => !check || isSameAnswer(check.answer, model.answer))) return model;
  // Both read the same problem, so only the model's working was wrong.
  return transcribed && 'answer' in ours && isSameAnswer(transcribed.answer, ours.answer) ? ours : UNSUPPORTED;
}
