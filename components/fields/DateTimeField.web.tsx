import { useState } from 'react';

import { usePalette } from '@/components/hooks/use-look';
import { SPACE, TYPEFACE } from '@/constants/tokens';

import type { DateTimeFieldProps } from './date-time-field';
import { FieldBox } from './FieldBox';

/** The browser's own picker. While it is half typed it has no value, and the last whole one stands. */
export function DateTimeField({ mode, value, onChange, disabled, ...box }: DateTimeFieldProps) {
  const palette = usePalette();
  const [isHalfTyped, setHalfTyped] = useState(false);
  return (
    <FieldBox {...box}>
      <input
        type={mode}
        aria-label={box.label}
        disabled={disabled}
        max={mode === 'date' ? '9999-12-31' : undefined}
        value={isHalfTyped ? '' : value}
        onChange={({ target }) => {
          setHalfTyped(target.value === '');
          if (target.value) onChange(target.value);
        }}
        onBlur={() => setHalfTyped(false)}
        style={{
          flex: 1,
          width: 0,
          height: 46,
          padding: `0 ${SPACE.s}px 0 ${SPACE.m}px`,
          border: 0,
          background: 'none',
          color: palette.text,
          colorScheme: palette.scheme,
          font: `16px ${TYPEFACE.medium}`,
        }}
      />
    </FieldBox>
  );
}
