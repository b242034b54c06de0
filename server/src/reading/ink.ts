/** A picture to how much ink is on each pixel, with the paper's colour and its shadows divided out. */
import { toPicture, toSharp, type Picture } from '../picture';

/** The paper is estimated at this fraction of the size, which also averages noise away. */
const SHRINK = 4;
/** Dividing by less than this would turn the noise of a dark table into ink. */
const DARKEST_PAPER = 64;

/** 0 is bare paper and 255 is black ink. Light writing on a dark ground gives the same. */
export async function inkOf(picture: Picture): Promise<Picture> {
  const { width, height } = picture;
  const upright = (await isLightOnDark(picture)) ? invert(picture) : picture;
  const smooth = await toPicture(toSharp(upright).blur({ sigma: 0.8, precision: 'float' }));

  // The estimate leans to the dark side of every edge, or the rim of a sheet on a table would count as ink.
  const closed = darken(withoutDarkStrokes(await shrink(upright, SHRINK)), 2);
  const paper = await toPicture(toSharp(closed).resize(width, height, { fit: 'fill', kernel: 'linear' }));

  const pixels = new Uint8Array(width * height);
  for (let at = 0; at < pixels.length; at++) {
    const level = paper.pixels[at]!;
    pixels[at] = (255 * Math.max(0, level - smooth.pixels[at]!)) / Math.max(level, DARKEST_PAPER);
  }
  return { width, height, pixels };
}

const invert = (picture: Picture): Picture => ({ ...picture, pixels: picture.pixels.map((value) => 255 - value) });

function shrink(picture: Picture, by: number): Promise<Picture> {
  const size = [picture.width, picture.height].map((length) => Math.ceil(length / by));
  return toPicture(toSharp(picture).resize(size[0], size[1], { fit: 'fill', kernel: 'linear' }));
}

/** A closing wipes out dark things thinner than its window, and keeps the edge of a shadow where it is. */
function withoutDarkStrokes(picture: Picture): Picture {
  return darken(brighten(picture, reachIn(picture)), reachIn(picture));
}

/** Half the width of the thickest stroke that is expected. */
const reachIn = ({ width, height }: Picture) => Math.ceil(Math.max(width, height) / 32);

/**
 * Writing is thin, and covers less than its ground does. Both are asked for, since the gaps between strokes are thin
 * too, and the corner of a sheet covers less than the table round it.
 */
async function isLightOnDark(picture: Picture): Promise<boolean> {
  const small = await shrink(picture, 12);
  const shortEdge = Math.min(small.width, small.height);
  const median = await toPicture(toSharp(small).median(Math.min(2 * reachIn(small) + 1, (shortEdge - 1) | 1)));
  const darkWriting = (grey: Picture, usual: Picture) => {
    const ground = withoutDarkStrokes(grey);
    const depthAt = (at: number) => Math.min(ground.pixels[at]!, usual.pixels[at]!) - grey.pixels[at]!;
    return grey.pixels.reduce((total, _, at) => total + Math.max(0, depthAt(at)) ** 3, 0);
  };
  return darkWriting(invert(small), invert(median)) > darkWriting(small, median);
}

const darken = (picture: Picture, radius: number) => invert(brighten(invert(picture), radius));

/** Each pixel becomes the brightest of the square around it. */
function brighten(picture: Picture, radius: number): Picture {
  const alongRowsTransposed = ({ width, height, pixels }: Picture): Picture => {
    const result = new Uint8Array(pixels.length);
    const row = new Uint8Array(width + 2 * radius);
    for (let y = 0; y < height; y++) {
      row.fill(0).set(pixels.subarray(y * width, (y + 1) * width), radius);
      // Each round doubles the run that an entry is the brightest of.
      for (let run = 1; run <= 2 * radius; run *= 2) {
        const step = Math.min(run, 2 * radius + 1 - run);
        for (let x = 0; x + step < row.length; x++) row[x] = Math.max(row[x]!, row[x + step]!);
      }
      for (let x = 0; x < width; x++) result[x * height + y] = row[x]!;
    }
    return { width: height, height: width, pixels: result };
  };
  return alongRowsTransposed(alongRowsTransposed(picture));
}
