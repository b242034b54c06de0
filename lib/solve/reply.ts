/** What `POST /solve` answers with status 200. The server writes it and the app checks it. */
import { z } from 'zod';

export const solutionSchema = z.object({
  problemText: z.string().min(1),
  steps: z.array(z.string().min(1)).min(1),
  answer: z.string().min(1),
});

/** `no_math`: the picture holds no problem. `unsupported`: it holds one that could not be read or solved. */
const declinedSchema = z.object({ error: z.enum(['no_math', 'unsupported']), reading: z.string().optional() });

export const solveReplySchema = z.union([solutionSchema, declinedSchema]);

export type Solution = z.infer<typeof solutionSchema>;
export type SolveReply = z.infer<typeof solveReplySchema>;
