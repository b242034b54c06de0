/** Why something that a person entered or asked for was not taken, in words to show them. */
export interface Refusal {
  ok: false;
  message: string;
  /** Typing on could make the text readable. */
  isUnfinished?: boolean;
}

export type Verdict<Result = unknown> = ({ ok: true } & Result) | Refusal;

export const refuse = (message: string): Refusal => ({ ok: false, message });
