import Ionicons from '@expo/vector-icons/Ionicons';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { usePalette } from '@/components/hooks/use-look';
import { PickerSheet } from '@/components/overlays/PickerSheet';
import type { Choice } from '@/lib/search';

import { FieldBox, type FieldBoxProps } from './FieldBox';
import { FieldOpener } from './FieldOpener';

interface Props<Value> extends FieldBoxProps {
  options: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

/** One choice of many, made in a searchable sheet. */
export function PickerField<Value extends string>({ options, value, onChange, disabled, ...box }: Props<Value>) {
  const palette = usePalette();
  const [isOpen, setOpen] = useState(false);
  const shown = options.find((option) => option.value === value)?.label ?? value;
  const open = () => {
    Keyboard.dismiss();
    setOpen(true);
  };
  return (
    <FieldBox {...box}>
      <FieldOpener label={box.label} shown={shown} disabled={disabled} onPress={open}>
        <Ionicons aria-hidden name="chevron-down" size={18} color={palette.textSoft} />
      </FieldOpener>
      {isOpen && <PickerSheet title={box.label} {...{ options, value, onChange }} onClose={() => setOpen(false)} />}
    </FieldBox>
  );
}
