import Ionicons from '@expo/vector-icons/Ionicons';
import { useState } from 'react';
import { Keyboard, Pressable, Text } from 'react-native';

import { PRESSED } from '@/constants/tokens';

import { FieldBox, paintField, type FieldBoxProps } from './FieldBox';
import { PickerSheet, type Choice } from './PickerSheet';
import { useLook } from './use-look';

interface Props<Value> extends FieldBoxProps {
  options: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

/** One choice of many, made in a searchable sheet. */
export function PickerField<Value extends string>({ options, value, onChange, disabled, ...box }: Props<Value>) {
  const [styles, palette] = useLook(paintField);
  const [isOpen, setOpen] = useState(false);
  const shown = options.find((option) => option.value === value)?.label ?? value;
  const open = () => {
    Keyboard.dismiss();
    setOpen(true);
  };
  return (
    <FieldBox {...box}>
      <Pressable
        role="button"
        aria-label={`${box.label}: ${shown}`}
        disabled={disabled}
        onPress={open}
        style={({ pressed }) => [styles.opener, pressed && PRESSED]}
      >
        <Text style={styles.chosen}>{shown}</Text>
        <Ionicons aria-hidden name="chevron-down" size={18} color={palette.textSoft} />
      </Pressable>
      {isOpen && <PickerSheet title={box.label} {...{ options, value, onChange }} onClose={() => setOpen(false)} />}
    </FieldBox>
  );
}
