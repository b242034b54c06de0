import { Keyboard, StyleSheet, View } from 'react-native';

import { KEYBOARD_BAR_HEIGHT } from '@/components/frame/keyboard-bar';
import { useLook } from '@/components/hooks/use-look';
import { SPACE, TOUCH_TARGET, type Palette } from '@/constants/tokens';

import { FieldButton } from './FieldButton';

/** What each key types, under its spoken name. */
export type KeySet = Record<string, string>;

/** A browser takes the focus from the field when anything else is pressed. */
const KEEPS_FOCUS = { onMouseDown: (event: Event) => event.preventDefault() };

/** A row of the keys that a phone's number pad lacks. */
export function ExtraKeys({ keys, onKey }: { keys: KeySet; onKey: (text: string) => void }) {
  const [styles] = useLook(paint);
  return (
    <View {...KEEPS_FOCUS} style={styles.bar}>
      {Object.entries(keys).map(([name, text]) => (
        <FieldButton
          key={name}
          label={text.trim() || name}
          spoken={`Type ${name}`}
          tabIndex={-1}
          onPress={() => onKey(text)}
          style={styles.key}
        />
      ))}
      <FieldButton
        label="Done"
        spoken="Done typing"
        tabIndex={-1}
        repeats={false}
        onPress={() => Keyboard.dismiss()}
        style={[styles.key, styles.plain]}
      />
    </View>
  );
}

const paint = (palette: Palette) =>
  StyleSheet.create({
    bar: {
      height: KEYBOARD_BAR_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACE.xs,
      paddingHorizontal: SPACE.xs,
      borderTopWidth: 1,
      borderColor: palette.hairline,
      backgroundColor: palette.bar,
    },
    key: { flex: 1, maxWidth: 2 * TOUCH_TARGET },
    plain: { backgroundColor: 'transparent' },
  });
