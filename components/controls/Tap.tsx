/**
 * One tap, one action. A tap often changes what lies under the finger: a screen or a dialog opens or closes, a row
 * goes, a button becomes its opposite. So the spot that was tapped is covered for as long as a double tap takes,
 * while the rest of the screen answers at once.
 */
import { createContext, useContext, useRef, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent, type PressableProps } from 'react-native';

import { TOUCH_TARGET } from '@/constants/tokens';

const DOUBLE_TAP_MS = 450;
/** How far from the first tap the second may land. */
const REACH = TOUCH_TARGET;

interface Spot {
  x: number;
  y: number;
}

const CoveredSpot = createContext<Spot | undefined>(undefined);
const IsFirstTap = createContext<(spot: Spot) => boolean>(() => true);

function watchTaps(showCover: (spot?: Spot) => void) {
  let covered: Spot | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const cover = (spot?: Spot) => showCover((covered = spot));
  return (spot: Spot) => {
    // On a busy phone the second tap can land before the cover is drawn.
    if (covered && Math.abs(spot.x - covered.x) < REACH && Math.abs(spot.y - covered.y) < REACH) return false;
    cover(spot);
    clearTimeout(timer);
    timer = setTimeout(() => cover(), DOUBLE_TAP_MS);
    return true;
  };
}

/** Wraps the whole app. */
export function TapGuard({ children }: { children: ReactNode }) {
  const [spot, setSpot] = useState<Spot>();
  const [isFirstTap] = useState(() => watchTaps(setSpot));
  return (
    <IsFirstTap value={isFirstTap}>
      <CoveredSpot value={spot}>
        {children}
        <TapCover />
      </CoveredSpot>
    </IsFirstTap>
  );
}

/** A modal lies over the app's own cover, so it ends with one of these. */
export function TapCover() {
  const spot = useContext(CoveredSpot);
  if (!spot) return null;
  return (
    <View style={styles.screen}>
      <View
        testID="tap-cover"
        onStartShouldSetResponder={() => true}
        style={[styles.cover, { left: spot.x - REACH, top: spot.y - REACH }]}
      />
    </View>
  );
}

export interface TapProps extends Omit<PressableProps, 'onPress'> {
  onPress: () => void;
  /** For a control that is meant to be tapped again and again, such as a stepper. */
  repeats?: boolean;
}

/** A `Pressable` for which a double tap counts as one. */
export function Tap({ onPress, repeats, ...pressable }: TapProps) {
  const isFirstTap = useContext(IsFirstTap);
  const press = (event?: GestureResponderEvent) => {
    // A press by a keyboard or a screen reader has no place.
    const { pageX: x = 0, pageY: y = 0 } = event?.nativeEvent ?? {};
    if (repeats || !(x || y) || isFirstTap({ x, y })) onPress();
  };
  return <Pressable {...pressable} onPress={press} />;
}

/** For work that can outlast the cover: `run` starts a job, unless one that it started is still under way. */
export function useOneJob(): [run: (job: () => Promise<unknown>) => Promise<void>, isBusy: boolean] {
  const [isBusy, setBusy] = useState(false);
  const isRunning = useRef(false);
  const mark = (running: boolean) => setBusy((isRunning.current = running));
  async function run(job: () => Promise<unknown>) {
    if (isRunning.current) return;
    mark(true);
    await job().finally(() => mark(false));
  }
  return [run, isBusy];
}

const styles = StyleSheet.create({
  screen: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  cover: { position: 'absolute', width: 2 * REACH, height: 2 * REACH, userSelect: 'none' },
});
