import { fromByteArray, toByteArray } from 'base64-js';
import { ImageManipulator, SaveFormat, type ImageManipulatorContext, type SaveOptions } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import * as UPNG from 'upng-js';

import { addBackdrop, hasClearParts } from '@/lib/scan/backdrop';
import { pixelsOf, shrinkTo, type Crop, type Size } from '@/lib/scan/crop';

/** An upright JPEG in the scratch folders. */
export interface Photo extends Size {
  uri: string;
}

const UPLOAD = { longEdge: 1600, quality: 0.8 };
const THUMBNAIL_EDGE = 240;
/** Twice the upload, so that a crop keeps its detail and a 48-megapixel photo still fits in memory. */
const WORKING_EDGE = 2 * UPLOAD.longEdge;
const WORKING_COPY = { format: SaveFormat.JPEG, compress: 0.95 };
/** Enough to see whether a picture has clear parts. */
const GLIMPSE_EDGE = 64;

const load = (uri: string, longEdge: number) =>
  ImageManipulator.manipulate(uri, { maxWidth: longEdge, maxHeight: longEdge });

async function save(context: ImageManipulatorContext, options: SaveOptions) {
  try {
    const image = await context.renderAsync();
    return await image.saveAsync(options).finally(() => image.release());
  } finally {
    context.release();
  }
}

async function toBase64(context: ImageManipulatorContext, options: SaveOptions): Promise<string> {
  const { base64 } = await save(context, { ...options, base64: true });
  if (!base64) throw new Error('The picture was not encoded');
  return base64;
}

/**
 * Redraws a picture with its EXIF orientation applied and its metadata dropped, so that the screen and the cropper
 * see the same pixels.
 */
export const openPhoto = (uri: string): Promise<Photo> => save(load(uri, WORKING_EDGE), WORKING_COPY);

async function readPixels(uri: string, longEdge: number) {
  const file = toByteArray(await toBase64(load(uri, longEdge), { format: SaveFormat.PNG }));
  const png = UPNG.decode(file.slice().buffer);
  return { width: png.width, height: png.height, rgba: new Uint8Array(UPNG.toRGBA8(png)[0]!) };
}

/**
 * In a JPEG, Android and browsers make the clear parts of a picture black, like its writing, and on a phone the
 * manipulator cannot put anything behind them. Doing it here is slow, so only a picture that has such parts is redrawn.
 */
async function withBackdrop(uri: string): Promise<string> {
  if (!hasClearParts((await readPixels(uri, GLIMPSE_EDGE)).rgba)) return uri;
  const { width, height, rgba } = await readPixels(uri, UPLOAD.longEdge);
  addBackdrop(rgba);
  return `data:image/png;base64,${fromByteArray(new Uint8Array(UPNG.encode([rgba.buffer], width, height, 0)))}`;
}

/** The chosen picture, if one was. The system's picker needs no permission. */
export async function pickFromLibrary(): Promise<Photo | undefined> {
  const chosen = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
  return chosen && openPhoto(await withBackdrop(chosen.uri));
}

/** A quarter turn clockwise. */
export const turnPhoto = ({ uri }: Photo): Promise<Photo> =>
  save(ImageManipulator.manipulate(uri).rotate(90), WORKING_COPY);

async function cut(photo: Photo, crop: Crop, longEdge: number): Promise<string> {
  const pixels = pixelsOf(crop, photo);
  const context = ImageManipulator.manipulate(photo.uri).crop(pixels);
  if (Math.max(pixels.width, pixels.height) > longEdge) context.resize(shrinkTo(pixels, longEdge));
  return toBase64(context, { format: SaveFormat.JPEG, compress: UPLOAD.quality });
}

/** What is inside the frame, as base64 JPEGs. */
export async function cutOut(photo: Photo, crop: Crop): Promise<{ image: string; thumbnail: string }> {
  return { image: await cut(photo, crop, UPLOAD.longEdge), thumbnail: await cut(photo, crop, THUMBNAIL_EDGE) };
}
