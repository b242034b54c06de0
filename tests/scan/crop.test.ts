import { cropUnderViewfinder, pixelsOf, shrinkTo, turnCrop } from '@/lib/scan/crop';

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
