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

  // A closing wipes out whatever is thinner than its window, and keeps the edge of a shadow where it is.
  const small = await shrink(upright, SHRINK);
  const radius = Math.ceil(Math.max(width, height) / SHRINK / 32);
  const closed = invert(brighten(invert(brighten(small, radius)), radius));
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

/** Writing covers less than its ground does, so it is the side on which pixels stray furthest from the local median. */
async function isLightOnDark(picture: Picture): Promise<boolean> {
  const small = await shrink(picture, 12);
  const shortEdge = Math.min(small.width, small.height);
  const ground = await toPicture(toSharp(small).median(Math.min(17, shortEdge - 1 + (shortEdge % 2))));
  return small.pixels.reduce((skew, value, at) => skew + (value - ground.pixels[at]!) ** 3, 0) > 0;
}

/** Each pixel becomes the brightest of the square around it. */
function brighten(picture: Picture, radius: number): Picture {
  const alongRowsTransposed = ({ width, height, pixels }: Picture): Picture => {
    const result = new Uint8Array(pixels.length);
    for (let y = 0; y < height; y++) {
      for (let x = 0; x < width; x++) {
        let value = pixels[y * width + x]!;
        for (let near = Math.max(0, x - radius); near <= Math.min(width - 1, x + radius); near++)
          value = Math.max(value, pixels[y * width + near]!);
        result[x * height + y] = value;
      }
    }
    return { width: height, height: width, pixels: result };
  };
  return alongRowsTransposed(alongRowsTransposed(picture));
}
