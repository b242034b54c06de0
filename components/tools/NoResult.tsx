import type { FieldReading } from '../NumberField';
import { AnswerPanel } from '../AnswerPanel';

interface Props {
  caption: string;
  fields: readonly FieldReading[];
  /** What to enter. */
  prompt: string;
}

/** Holds the result's place, and says what it waits for. */
export function NoResult({ caption, fields, prompt }: Props) {
  const hasError = fields.some((field) => field.error);
  return <AnswerPanel caption={caption} sentence={hasError ? 'Correct the marked field to see a result.' : prompt} />;
}
