/** The field `text` of `POST /solve`. The app's form and the server hold it to the same rules. */
import { z } from 'zod';

export const MAX_PROBLEM_LENGTH = 600;

/** Gives the problem on one line. */
export const problemTextSchema = z
  .string('The problem must be text.')
  .max(MAX_PROBLEM_LENGTH, `A problem can have at most ${MAX_PROBLEM_LENGTH} characters.`)
  .overwrite((text) => text.replace(/\s+/g, ' ').trim())
  .min(1, 'Type a problem, such as 2x + 3 = 11.');
