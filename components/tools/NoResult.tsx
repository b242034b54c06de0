import { AnswerPanel } from '@/components/content/AnswerPanel';
import type { FieldReading } from '@/lib/tools/read-field';

interface Props {
  caption: string;
  fields: readonly FieldReading[];
  /** What to enter. */
  prompt: string;
}

function obstacleOf(fields: Props['fields']): string | undefined {
  if (fields.some((field) => field.error)) return 'Correct the marked field to see a result.';
  if (fields.some((field) => field.isUnfinished)) return 'Finish typing to see a result.';
  return fields.every((field) => field.read) ? 'This is too complex to work out.' : undefined;
}

/** Holds the result's place, and says what it waits for. */
export function NoResult({ caption, fields, prompt }: Props) {
  return <AnswerPanel caption={caption} sentence={obstacleOf(fields) ?? prompt} />;
}
