import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Tap } from '@/components/controls/Tap';
import { PRESSED, TOUCH_TARGET } from '@/constants/tokens';
import type { KeptResult } from '@/lib/calculator';
import { pressKey } from '@/lib/calculator/editor';
import { useCalculator } from '@/store/calculator';
import { useSettings } from '@/store/settings';

import { Figures } from './Figures';
import { ResultDetails } from './ResultDetails';

/** The room that the result stands in. A tap opens all its digits. A key press renders only the figures again. */
export function Result() {
  const [room, setRoom] = useState({ width: 240, height: TOUCH_TARGET });
  const [detailed, setDetailed] = useState<KeptResult>();
  const showDetails = () => {
    const { editor, typing } = useCalculator.getState();
    if (!typing?.fault) setDetailed(pressKey(editor, '=', useSettings.getState()).result);
  };
  return (
    <>
      <Tap
        role="button"
        accessibilityHint="Shows all digits, and copies"
        onPress={showDetails}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout)}
        style={({ pressed }) => [styles.room, pressed && PRESSED]}
      >
        <Figures room={room} />
      </Tap>
      {detailed && <ResultDetails result={detailed} onClose={() => setDetailed(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({ room: { flex: 1, justifyContent: 'flex-end' } });
