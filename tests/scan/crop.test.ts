import * as fc from 'fast-check';

import { cropUnderViewfinder, dragCrop, pixelsOf, shrinkTo, turnCrop, WHOLE } from '@/lib/scan/crop';

const size = (width, height) => ({ width, height });
const box = (originX, originY, width, height) => ({ originX, originY, width, height });

test.each([
  ['a photo cut to the preview, as on iOS', size(3000, 4000), size(300, 400), false, box(180, 1200, 2640, 1600)],
  ['a tall photo in a square view', size(3000, 4000), size(300, 300), false, box(180, 1400, 2640, 1200)],
  ['a wide photo in a tall view', size(640, 480), size(300, 480), false, box(188, 144, 264, 192)],
  ['a photo that Android turned', size(4000, 3000), size(300, 300), true, box(1400, 180, 1200, 2640)],
])('the viewfinder is found in %s', (_, photo, view, isTurned, pixels) => {
  expect(pixelsOf(cropUnderViewfinder(photo, view, isTurned), photo)).toEqual(pixels);
});

test.each([
  [size(4000, 3000), size(1600, 1200)],
  [size(1000, 3200), size(500, 1600)],
  [size(1600, 90), size(1600, 90)],
  [size(400, 120), size(400, 120)],
  [size(9000, 1), size(1600, 1)],
])('%j is sent as %j', (picture, sent) => expect(shrinkTo(picture, 1600)).toEqual(sent));

test('a clockwise turn takes the top left corner to the top right', () => {
  expect(turnCrop({ left: 0, top: 0, right: 0.5, bottom: 0.25 })).toEqual({
    left: 0.75,
    top: 0,
    right: 1,
    bottom: 0.5,
  });
});

test('a corner moves alone, and the frame stops at the edge with its size kept', () => {
  const shown = size(200, 400);
  const crop = dragCrop(WHOLE, { corner: ['bottom', 'left'], dx: 50, dy: -200 }, shown);
  expect(crop).toEqual({ left: 0.25, top: 0, right: 1, bottom: 0.5 });
  expect(dragCrop(crop, { dx: -999, dy: 100 }, shown)).toEqual({ left: 0, top: 0.25, right: 0.75, bottom: 0.75 });
});

test('no drags turn the frame inside out or take it off the picture', () => {
  const side = fc.integer({ min: 1, max: 4000 });
  const sizes = fc.record({ width: side, height: side });
  const distance = fc.integer({ min: -900, max: 900 });
  const corner = fc.option(fc.tuple(fc.constantFrom('top', 'bottom'), fc.constantFrom('left', 'right')), {
    nil: undefined,
  });
  const drags = fc.array(fc.record({ corner, dx: distance, dy: distance }));
  fc.assert(
    fc.property(sizes, sizes, drags, (photo, shown, moves) => {
      const crop = moves.reduce((frame, drag) => dragCrop(frame, drag, shown), WHOLE);
      expect(crop.left).toBeLessThan(crop.right);
      expect(crop.top).toBeLessThan(crop.bottom);
      const { originX, originY, width, height } = pixelsOf(crop, photo);
      expect(Math.min(originX, originY, width - 1, height - 1)).toBeGreaterThanOrEqual(0);
      expect(originX + width).toBeLessThanOrEqual(photo.width);
      expect(originY + height).toBeLessThanOrEqual(photo.height);
    }),
  );
});
