import { useRef } from 'react';
import { Image, PixelRatio, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  type PanGestureActiveEvent,
} from 'react-native-gesture-handler';

import { useLook } from '@/components/hooks/use-look';
import { CORNER, type Palette } from '@/constants/tokens';
import type { Size } from '@/lib/scan/crop';
import {
  between,
  centreOf,
  CORNERS,
  cropOf,
  drag,
  GRIP_SIZE,
  gripAt,
  holdAt,
  sizeOf,
  zoomAt,
  type Hold,
  type Layout,
  type Point,
  type Rect,
} from '@/lib/scan/framing';
import type { Photo } from '@/services/photos';

import { CropFrame } from './CropFrame';

interface Props {
  photo: Photo;
  stage: Size;
  layout: Layout;
  onChange: (change: (layout: Layout) => Layout) => void;
}

/** One finger drags a grip, the frame or the photo. Two fingers zoom and pan the photo. */
function useFramingGesture({ layout, onChange }: Props) {
  const grab = useRef<{ hold: Hold; at: Point; layout: Layout }>(undefined);
  const follow = (finger: PanGestureActiveEvent) => {
    if (finger.numberOfPointers > 1) grab.current = undefined;
    const from = grab.current;
    onChange((now) =>
      from
        ? drag(from.layout, from.hold, between(from.at, finger))
        : drag(now, 'photo', { x: finger.changeX, y: finger.changeY }),
    );
  };
  const pan = usePanGesture({
    minDistance: 0,
    averageTouches: true,
    disableReanimated: true,
    onBegin: ({ x, y }) => {
      grab.current = { hold: holdAt(layout, { x, y }), at: { x, y }, layout };
    },
    onActivate: follow,
    onUpdate: follow,
  });
  const pinch = usePinchGesture({
    disableReanimated: true,
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      grab.current = undefined;
      onChange((now) => zoomAt(now, scaleChange, { x: focalX, y: focalY }));
    },
  });
  return useSimultaneousGestures(pan, pinch);
}

/** A phone decodes a picture at the size of its view, so the view keeps the photo's own size and is scaled. */
function placePhoto(photo: Size, picture: Rect) {
  const width = photo.width / PixelRatio.get();
  const height = photo.height / PixelRatio.get();
  const { x, y } = between({ x: width / 2, y: height / 2 }, centreOf(picture));
  const transform = [{ translateX: x }, { translateY: y }, { scale: sizeOf(picture).width / width }];
  return { position: 'absolute' as const, width, height, transform };
}

/** The photo under its frame, with a grip outside each corner. */
export function Cropper(props: Props) {
  const { photo, stage, layout } = props;
  const [styles] = useLook(paint);
  const gesture = useFramingGesture(props);
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture}>
        <View testID="crop-stage" collapsable={false} style={styles.surface}>
          <Image
            accessible
            aria-label="Your photo"
            source={{ uri: photo.uri }}
            resizeMethod="none"
            style={placePhoto(photo, layout.picture)}
          />
          <CropFrame crop={cropOf(layout.frame, { left: 0, top: 0, right: stage.width, bottom: stage.height })} />
          {CORNERS.map((corner) => {
            const { x, y } = gripAt(layout.frame, corner);
            const name = `crop-${corner.join('-')}`;
            return <View key={name} testID={name} style={[styles.grip, { left: x, top: y }]} />;
          })}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const paint = (palette: Palette) =>
  StyleSheet.create({
    surface: { flex: 1, overflow: 'hidden' },
    grip: {
      position: 'absolute',
      width: GRIP_SIZE,
      height: GRIP_SIZE,
      margin: -GRIP_SIZE / 2,
      borderRadius: CORNER.round,
      borderWidth: 3,
      borderColor: palette.onDisplay,
      backgroundColor: palette.accent,
    },
  });
