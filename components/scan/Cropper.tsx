import { useRef, useState } from 'react';
import { Image, StyleSheet, View, type GestureResponderEvent, type ViewProps } from 'react-native';

import { useLook } from '@/components/use-look';
import { CORNER, TOUCH_TARGET, type Palette } from '@/constants/tokens';
import { dragCrop, fitInside, type Corner, type Crop, type Size } from '@/lib/scan/crop';

import { CropFrame, placeCrop } from './CropFrame';
import { Stage } from './Stage';
import type { Draft } from './use-draft';

const CORNERS: Corner[] = [
  ['top', 'left'],
  ['top', 'right'],
  ['bottom', 'left'],
  ['bottom', 'right'],
];

interface GripProps extends ViewProps {
  crop: Crop;
  corner?: Corner;
  shown: Size;
  onCrop: (crop: Crop) => void;
}

/** A view that drags one corner of the frame, or all of it. */
function Grip({ crop, corner, shown, onCrop, ...view }: GripProps) {
  const start = useRef({ crop, pageX: 0, pageY: 0 });
  const hold = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) => {
    start.current = { crop, pageX, pageY };
  };
  const move = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) => {
    const from = start.current;
    onCrop(dragCrop(from.crop, { corner, dx: pageX - from.pageX, dy: pageY - from.pageY }, shown));
  };
  return (
    <View
      {...view}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={hold}
      onResponderMove={move}
    />
  );
}

interface Props extends Draft {
  isBusy: boolean;
  onCrop: (crop: Crop) => void;
}

/** The whole photo, under a frame that can be moved and resized. */
export function Cropper({ photo, crop, isBusy, onCrop }: Props) {
  const [styles] = useLook(paint);
  const [stage, setStage] = useState<Size>();
  // The margin keeps the grips inside the stage.
  const shown =
    stage?.width && fitInside(photo, { width: stage.width - TOUCH_TARGET, height: stage.height - TOUCH_TARGET });
  return (
    <Stage isBusy={isBusy} onSize={setStage}>
      {!!shown && (
        <View style={styles.centre}>
          <View style={styles.board}>
            <View style={shown}>
              <Image accessible aria-label="Your photo" source={{ uri: photo.uri }} style={shown} />
              <CropFrame crop={crop} />
              <Grip crop={crop} shown={shown} onCrop={onCrop} style={placeCrop(crop)} />
            </View>
            {CORNERS.map((corner) => (
              <Grip
                key={corner.join()}
                testID={`crop-${corner.join('-')}`}
                {...{ crop, corner, shown, onCrop }}
                style={[styles.grip, { top: crop[corner[0]] * shown.height, left: crop[corner[1]] * shown.width }]}
              >
                <View style={styles.knob} />
              </Grip>
            ))}
          </View>
        </View>
      )}
    </Stage>
  );
}

const paint = (palette: Palette) =>
  StyleSheet.create({
    centre: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', userSelect: 'none' },
    board: { padding: TOUCH_TARGET / 2 },
    grip: {
      position: 'absolute',
      width: TOUCH_TARGET,
      height: TOUCH_TARGET,
      alignItems: 'center',
      justifyContent: 'center',
    },
    knob: {
      width: 20,
      height: 20,
      borderRadius: CORNER.round,
      borderWidth: 3,
      borderColor: palette.onDisplay,
      backgroundColor: palette.accent,
    },
  });
