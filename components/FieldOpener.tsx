import type { ReactNode } from 'react';
import { Pressable, Text } from 'react-native';

import { PRESSED } from '@/constants/tokens';

import { paintField } from './FieldBox';
import { useLook } from './use-look';

interface Props {
  label: string;
  shown: string;
  disabled?: boolean;
  onPress: () => void;
  /** An icon after the value. */
  children?: ReactNode;
}

/** A field's value, as the button that opens its picker. */
export function FieldOpener({ label, shown, disabled, onPress, children }: Props) {
  const [styles] = useLook(paintField);
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${shown}`}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [styles.opener, pressed && PRESSED]}
    >
      <Text style={styles.chosen}>{shown}</Text>
      {children}
    </Pressable>
  );
}
