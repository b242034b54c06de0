import { memo } from 'react';

import { IconButton } from '@/components/controls/IconButton';
import { FieldButton } from '@/components/fields/FieldButton';
import { usePalette } from '@/components/hooks/use-look';
import type { FieldReading } from '@/lib/tools/read-field';

import { DurationField, readDurationField } from './DurationField';

export interface Row {
  id: number;
  text: string;
  reading: FieldReading;
  isSubtracted: boolean;
  autoFocus?: boolean;
}

interface Props {
  row: Row;
  /** Counted from 1. */
  place: number;
  isRemovable: boolean;
  /** Without `next` the row is removed. */
  onReplace: (id: number, next?: Row) => void;
}

/** One duration of a sum. A key redraws only the row that it was typed in. */
export const DurationRow = memo(function DurationRow({ row, place, isRemovable, onReplace }: Props) {
  const palette = usePalette();
  const { id, text, reading, isSubtracted, autoFocus } = row;
  return (
    <DurationField
      label={`Duration ${place}`}
      {...{ reading, autoFocus }}
      value={text}
      onChangeText={(next) => onReplace(id, { ...row, text: next, reading: readDurationField(next) })}
      leading={
        <FieldButton
          label={isSubtracted ? '−' : '+'}
          spoken={`Duration ${place} is ${isSubtracted ? 'subtracted. Add' : 'added. Subtract'} it`}
          onPress={() => onReplace(id, { ...row, isSubtracted: !isSubtracted })}
        />
      }
    >
      {isRemovable && (
        <IconButton
          icon="close-outline"
          spoken={`Remove duration ${place}`}
          color={palette.textSoft}
          onPress={() => onReplace(id)}
        />
      )}
    </DurationField>
  );
});
