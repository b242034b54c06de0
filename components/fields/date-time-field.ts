import type { FieldBoxProps } from './FieldBox';

export interface DateTimeFieldProps extends FieldBoxProps {
  mode: 'date' | 'time';
  /** As on a wall calendar or clock: `2025-03-14` or `22:00`. */
  value: string;
  onChange: (value: string) => void;
  disabled?: boolean;
}
