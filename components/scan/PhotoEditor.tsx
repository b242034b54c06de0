import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { usePalette } from '@/components/hooks/use-look';
import { SPACE, TOUCH_TARGET } from '@/constants/tokens';
import type { Size } from '@/lib/scan/crop';
import { framingOf, layOut, zoomOnFrame, type Layout } from '@/lib/scan/framing';
import { reframe, type FramedPhoto } from '@/store/framed-photo';

import { Cropper } from './Cropper';
import { Stage } from './Stage';

const ZOOM_STEP = 1.5;

interface Props extends FramedPhoto {
  isBusy: boolean;
  onTurn: () => void;
  onDiscard: () => void;
  /** Under the photo's own buttons. */
  children: ReactNode;
}

/** The photo on its stage, and the buttons that zoom, turn and discard it. */
export function PhotoEditor({ photo, framing, isBusy, onTurn, onDiscard, children }: Props) {
  const palette = usePalette();
  const [stage, setStage] = useState<Size>();
  const change = (move: (layout: Layout) => Layout) =>
    stage && reframe((now) => framingOf(move(layOut(now, photo, stage))));
  const zoom = (factor: number) => change((now) => zoomOnFrame(now, factor));
  const tool = { repeats: true, color: palette.accent, fill: palette.accentTint };
  return (
    <>
      <Stage isBusy={isBusy} onSize={setStage}>
        {stage && <Cropper photo={photo} stage={stage} layout={layOut(framing, photo, stage)} onChange={change} />}
      </Stage>
      <ScrollView style={styles.controls} contentContainerStyle={styles.spaced}>
        <View style={styles.tools}>
          <Button
            kind="soft"
            icon="close-outline"
            label="Discard"
            disabled={isBusy}
            onPress={onDiscard}
            style={styles.discard}
          />
          <IconButton {...tool} icon="refresh-outline" spoken="Rotate" onPress={onTurn} />
          <IconButton {...tool} icon="remove-outline" spoken="Zoom out" onPress={() => zoom(1 / ZOOM_STEP)} />
          <IconButton {...tool} icon="add-outline" spoken="Zoom in" onPress={() => zoom(ZOOM_STEP)} />
        </View>
        {children}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flexGrow: 0 },
  spaced: { gap: SPACE.m },
  tools: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  discard: { flex: 1, minHeight: TOUCH_TARGET },
});
