import * as fc from 'fast-check';

import { pixelsOf, WHOLE } from '@/lib/scan/crop';
import { CORNERS, drag, framingOf, holdAt, layOut, unzoomed, zoomAt, zoomOnFrame } from '@/lib/scan/framing';

/** The page shows at 200 by 300 points, with 26 around it. */
const PAGE = { width: 2000, height: 3000 };
const STAGE = { width: 252, height: 352 };
const LINE = { left: 0.25, top: 0.5, right: 0.75, bottom: 0.52 };

const start = (crop) => layOut(unzoomed(crop), PAGE, STAGE);
const framed = (layout) => Object.values(pixelsOf(framingOf(layout).crop, PAGE));

test('a corner moves alone, and the frame stops at the edge with its size kept', () => {
  const resized = drag(start(WHOLE), ['bottom', 'left'], { x: 50, y: -150 });
  expect(framed(resized)).toEqual([500, 0, 1500, 1500]);
  expect(framed(drag(resized, 'frame', { x: -999, y: 75 }))).toEqual([0, 750, 1500, 1500]);
});

test('the photo moves under the frame, as far as its last line', () => {
  expect(framed(drag(start(LINE), 'photo', { x: 0, y: -6 }))).toEqual([500, 1560, 1000, 60]);
  expect(framed(drag(start(LINE), 'photo', { x: 999, y: -999 }))).toEqual([0, 2940, 1000, 60]);
});

test('the zoom buttons keep what is framed for as long as it fits', () => {
  const firstLine = start({ left: 0, top: 0, right: 0.5, bottom: 0.02 });
  expect(framed(zoomOnFrame(firstLine, 2))).toEqual([0, 0, 1000, 60]);
  expect(framed(zoomOnFrame(firstLine, 4))).toEqual([250, 0, 500, 60]);
});

test('a pinch far from the frame holds its spot still, and the frame comes along', () => {
  const { picture, frame, room } = zoomAt(start(LINE), 4, { x: 76, y: 56 });
  const edges = [picture.left, picture.top, frame.bottom];
  expect(edges).toEqual([76 - 4 * 50, 56 - 4 * 30, room.bottom].map((edge) => expect.closeTo(edge)));
});

test('zooming right out brings the whole photo back to the middle', () => {
  const adrift = drag(zoomAt(start(LINE), 2, { x: 30, y: 30 }), 'photo', { x: 40, y: 90 });
  const { zoom, centre } = framingOf(zoomAt(adrift, 0.01, { x: 200, y: 50 }));
  expect([zoom, centre.x, centre.y]).toEqual([1, 0.5, 0.5].map((value) => expect.closeTo(value)));
});

test.each([
  ['the grip above a thin frame', LINE, 70, 170, ['top', 'left']],
  ['the grip below it', LINE, 70, 186, ['bottom', 'left']],
  ['just above a thin frame', LINE, 126, 165, 'frame'],
  ['far from the frame', LINE, 126, 60, 'photo'],
  ['inside a frame that fills the view', WHOLE, 126, 176, 'photo'],
])('a finger on %s', (_, crop, x, y, hold) => expect(holdAt(start(crop), { x, y })).toEqual(hold));

test('no gestures take the frame off the photo or the stage, and a new stage size changes no crop', () => {
  const sizes = (min, max) => fc.record({ width: fc.integer({ min, max }), height: fc.integer({ min, max }) });
  const point = fc.record({ x: fc.integer({ min: -900, max: 900 }), y: fc.integer({ min: -900, max: 900 }) });
  const gesture = fc.tuple(fc.constantFrom(...CORNERS, 'frame', 'photo', 0.1, 0.7, 1.5, 9), point, sizes(180, 900));
  const expectWithin = (inner, outer) =>
    expect(
      Math.min(inner.left - outer.left, inner.top - outer.top, outer.right - inner.right, outer.bottom - inner.bottom),
    ).toBeGreaterThan(-1e-6);
  fc.assert(
    fc.property(sizes(1, 3200), fc.array(gesture, { maxLength: 20, size: 'max' }), (photo, gestures) => {
      let framing = unzoomed(WHOLE);
      for (const [what, where, stage] of gestures) {
        const before = layOut(framing, photo, stage);
        expectWithin(framingOf(before).crop, framing.crop);
        expectWithin(framing.crop, framingOf(before).crop);
        const after = typeof what === 'number' ? zoomAt(before, what, where) : drag(before, what, where);
        for (const { frame, picture, room } of [before, after])
          [picture, room].forEach((outer) => expectWithin(frame, outer));
        framing = framingOf(after);
        expect(
          Math.min(framing.crop.right - framing.crop.left, framing.crop.bottom - framing.crop.top),
        ).toBeGreaterThan(0);
        const { originX, originY, width, height } = pixelsOf(framing.crop, photo);
        expect(
          Math.min(
            originX,
            originY,
            width - 1,
            height - 1,
            photo.width - originX - width,
            photo.height - originY - height,
          ),
        ).toBeGreaterThanOrEqual(0);
      }
    }),
  );
});
