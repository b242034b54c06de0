import type { Tree } from '@/lib/calculator';
import { percentChange, percentOf, shareOf } from '@/lib/tools/percentage';

export interface Question {
  label: string;
  fields: Record<'x' | 'y', string>;
  /** The field that is divided by, if any. */
  base?: 'x' | 'y';
  /** Whether X is the percentage. Otherwise the answer is. */
  takesPercent?: boolean;
  answer: (x: Tree, y: Tree) => Tree;
  sentence: (x: string, y: string, answer: string) => string;
}

export const PERCENT_QUESTIONS = {
  of: {
    label: 'X% of Y',
    fields: { x: 'Percentage (X)', y: 'Number (Y)' },
    takesPercent: true,
    answer: percentOf,
    sentence: (x, y, answer) => `${x}% of ${y} is ${answer}`,
  },
  share: {
    label: 'X is what % of Y',
    fields: { x: 'Part (X)', y: 'Whole (Y)' },
    base: 'y',
    answer: shareOf,
    sentence: (x, y, answer) => `${x} is ${answer} of ${y}`,
  },
  change: {
    label: '% change from X to Y',
    fields: { x: 'From (X)', y: 'To (Y)' },
    base: 'x',
    answer: percentChange,
    sentence: (x, y, answer) => `From ${x} to ${y} is a change of ${answer}`,
  },
} satisfies Record<string, Question>;

export type QuestionId = keyof typeof PERCENT_QUESTIONS;
