/** An uploaded file to the upright grey picture that the solvers read. */
import sharp, { type Sharp } from 'sharp';

import { Refusal } from './refusal';

/** One byte a pixel, row by row. */
export interface Picture {
  width: number;
  height: number;
  pixels: Uint8Array;
}

const MAX_PIXELS = 25_000_000;
const LONG_EDGE = 1600;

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
  const { data, info } = await sharp(file, { autoOrient: true, failOn: 'error', limitInputPixels: MAX_PIXELS })
    .resize(LONG_EDGE, LONG_EDGE, { fit: 'inside' })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(() => {
      throw new Refusal(400, 'damaged_image', 'The image is damaged or cut short.');
    });
  const raw = { width: info.width, height: info.height, channels: 4 } as const;
  return toPicture(sharp(data, { raw }).flatten({ background: isLightCutOut(data) ? 'black' : 'white' }));
}

/** Whether RGBA pixels are light writing on nothing, which a white backdrop would hide. */
function isLightCutOut(rgba: Buffer): boolean {
  let cover = 0;
  let light = 0;
  for (let at = 0; at < rgba.length; at += 4) {
    const alpha = rgba[at + 3]! / 255;
    cover += alpha;
    light += alpha * rgba[at + 1]!;
  }
  return cover < rgba.length / 4 / 3 && light > cover * 160;
}

export function toSharp({ width, height, pixels }: Picture): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 1 } });
}

export async function toPicture(image: Sharp): Promise<Picture> {
  const { data, info } = await image.greyscale().raw().toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, pixels: data };
}
