/** A vision model, with the built-in solver as its examiner and its stand-by. */
import { wordsAndFormulas } from '@/lib/solve/formulas';
import type { Solution, SolveReply } from '@/lib/solve/reply';

import { isSameAnswer } from '../maths/same-answer';
import { solveText } from '../maths/solve-text';
import { Refusal } from '../refusal';
import type { AskModel } from './llama';
import type { Solver } from './solver';

/** The share of the time left that the model gets. With an answer in hand, the rest is saved for those in the queue. */
const TIME_SHARE = { toConfirm: 0.5, toSolve: 0.9 };

const isSolved = (reply: SolveReply): reply is Solution => !('error' in reply);

export function visionSolver(askModel: AskModel, builtIn: Solver): Solver {
  return {
    ...builtIn,
    async solve(problem, deadline) {
      const isTyped = typeof problem === 'string';
      const ours = await builtIn.solve(problem, deadline);
      // A typed line cannot have been misread.
      if (isTyped && isSolved(ours)) return ours;

      const share = isSolved(ours) ? TIME_SHARE.toConfirm : TIME_SHARE.toSolve;
      const model = await askModel(problem, deadline.signal, share * deadline.msLeft());
      if (!model) {
        if (isSolved(ours) || (!isTyped && ours.reading)) return ours;
        throw new Refusal(503, 'model_unavailable', 'The vision model did not answer. Try again in a moment.');
      }
      if (isTyped) return isSolved(model) ? examine({ ...model, problemText: problem }) : ours;
      if (isSolved(model)) return examine(model, isSolved(ours) ? ours : undefined);
      return isSolved(ours) || (ours.reading && !model.reading) ? ours : model;
    },
  };
}

/** The model's answer must match the rules' answer to its own transcript, and to our reading of the picture. */
function examine(model: Solution, ours?: Solution): SolveReply {
  const transcribed = solveText(model.problemText) ?? solveOnlyFormula(model.problemText);
  // LaTeX, which the prompt forbids, would hide even a plain sum from the rules.
  const evadesChecks = !ours && model.problemText.includes('\\');
  if (!evadesChecks && [transcribed, ours].every((check) => !check || isSameAnswer(check.answer, model.answer)))
    return model;
  // Both read the same problem, so only the model's working was wrong.
  if (transcribed && ours && isSameAnswer(transcribed.answer, ours.answer)) return ours;
  return { error: 'unsupported', reading: model.problemText };
}

/**
 * The solution of the one sum or equation among words that the rules do not know. The words may ask for something
 * else, so it can put the model's answer in doubt, but is never served.
 */
function solveOnlyFormula(problemText: string): Solution | undefined {
  const [formula, ...others] = wordsAndFormulas(problemText).filter(
    (piece) => /[-−+×*÷=^²³√]|\d ?x ?\d/.test(piece) && /\d/.test(piece),
  );
  if (!formula || others.length > 0) return undefined;
  const questionNumber = /^\(?\w{1,3}\) /;
  const blankOrPunctuation = / ?= ?([?_□…(].*)?$|[.,:;?]$/;
  return solveText(formula) ?? solveText(formula.replace(questionNumber, '').replace(blankOrPunctuation, ''));
}
