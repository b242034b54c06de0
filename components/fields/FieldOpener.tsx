import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { Tap } from '@/components/controls/Tap';
import { useLook } from '@/components/hooks/use-look';
import { PRESSED } from '@/constants/tokens';

import { paintField } from './FieldBox';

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
    <Tap
      role="button"
      aria-label={`${label}: ${shown}`}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [styles.opener, pressed && PRESSED]}
    >
      <Text style={styles.chosen}>{shown}</Text>
      {children}
    </Tap>
  );
}
