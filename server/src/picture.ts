/** An uploaded file to the upright grey picture that the solvers read. */
import sharp, { type Sharp } from 'sharp';

import { isLightCutOut } from '@/lib/scan/backdrop';

import { Refusal } from './refusal';

/** One byte a pixel, row by row. */
export interface Picture {
  width: number;
  height: number;
  pixels: Uint8Array;
}

const MAX_PIXELS = 25_000_000;
const LONG_EDGE = 1600;
const SHORT_EDGE = 150;
/** Small type needs a few pixels to each stroke. More than this would only be slower. */
const MOST_ENLARGEMENT = 3;

// Nothing of an upload outlives its request, and only these three decoders ever see one.
sharp.cache(false);
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'] });

/** Reads only the header. Throws a Refusal. */
export async function checkImage(file: Buffer): Promise<void> {
  let size;
  try {
    size = await sharp(file, { limitInputPixels: false }).metadata();
  } catch {
    throw new Refusal(415, 'not_an_image', 'The file is not a JPEG, PNG or WebP image.');
  }
  if (size.width * size.height > MAX_PIXELS)
    throw new Refusal(413, 'too_many_pixels', 'The image is larger than 25 megapixels.');
}

/** Throws a Refusal. */
export async function decodeImage(file: Buffer): Promise<Picture> {
  try {
    const image = sharp(file, { autoOrient: true, failOn: 'error', limitInputPixels: MAX_PIXELS });
    const { width, height, hasAlpha } = await image.metadata();
    const longEdge = longEdgeFor(Math.max(width, height), Math.min(width, height));
    image.resize(longEdge, longEdge, { fit: 'inside' }).toColourspace('srgb');
    if (!hasAlpha) return await toPicture(image);
    const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
    const raw = { width: info.width, height: info.height, channels: 4 } as const;
    return await toPicture(sharp(data, { raw }).flatten({ background: isLightCutOut(data) ? 'black' : 'white' }));
  } catch {
    throw new Refusal(400, 'damaged_image', 'The image is damaged or cut short.');
  }
}

/** One line from across a page is long and low, so it is enlarged past the usual size. */
function longEdgeFor(long: number, short: number): number {
  const wanted = Math.max(LONG_EDGE, (long * SHORT_EDGE) / short);
  return Math.round(Math.min(wanted, MOST_ENLARGEMENT * Math.min(long, LONG_EDGE)));
}

export function toSharp({ width, height, pixels }: Picture): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 1 } });
}

export async function toPicture(image: Sharp): Promise<Picture> {
  const { data, info } = await image.greyscale().raw().toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, pixels: data };
}
