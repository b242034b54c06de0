import { ImageManipulator, SaveFormat, type ImageManipulatorContext, type SaveOptions } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { pixelsOf, shrinkTo, type Crop, type Size } from '@/lib/scan/crop';

/** An upright JPEG in the scratch folders. */
export interface Photo extends Size {
  uri: string;
}

const UPLOAD = { longEdge: 1600, quality: 0.8 };
const THUMBNAIL_EDGE = 240;
/** Twice the upload, so that a crop keeps its detail and a 48-megapixel photo still fits in memory. */
const WORKING_BOUNDS = { maxWidth: 2 * UPLOAD.longEdge, maxHeight: 2 * UPLOAD.longEdge };
const WORKING_COPY = { compress: 0.95 };

async function toJpeg(context: ImageManipulatorContext, options: SaveOptions) {
  try {
    const image = await context.renderAsync();
    return await image.saveAsync({ format: SaveFormat.JPEG, ...options }).finally(() => image.release());
  } finally {
    context.release();
  }
}

/**
 * Redraws a picture with its EXIF orientation applied and its metadata dropped, so that the screen and the cropper
 * see the same pixels.
 */
export async function openPhoto(uri: string): Promise<Photo> {
  const context = ImageManipulator.manipulate(uri, WORKING_BOUNDS);
  if (Platform.OS === 'web') {
    // A browser would make the clear parts of a PNG black, like its text.
    const image = await context.renderAsync();
    context.extent({ width: image.width, height: image.height, backgroundColor: '#FFFFFF' });
    image.release();
  }
  return toJpeg(context, WORKING_COPY);
}

/** The address of the chosen picture, if one was. The system's picker needs no permission. */
export async function pickFromLibrary(): Promise<string | undefined> {
  return (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0]?.uri;
}

/** A quarter turn clockwise. */
export const turnPhoto = ({ uri }: Photo): Promise<Photo> =>
  toJpeg(ImageManipulator.manipulate(uri).rotate(90), WORKING_COPY);

async function cut(photo: Photo, crop: Crop, longEdge: number): Promise<string> {
  const pixels = pixelsOf(crop, photo);
  const context = ImageManipulator.manipulate(photo.uri).crop(pixels);
  if (Math.max(pixels.width, pixels.height) > longEdge) context.resize(shrinkTo(pixels, longEdge));
  const { base64 } = await toJpeg(context, { compress: UPLOAD.quality, base64: true });
  if (!base64) throw new Error('The picture was not encoded');
  return base64;
}

/** What is inside the frame, as base64 JPEGs. */
export async function cutOut(photo: Photo, crop: Crop): Promise<{ image: string; thumbnail: string }> {
  return { image: await cut(photo, crop, UPLOAD.longEdge), thumbnail: await cut(photo, crop, THUMBNAIL_EDGE) };
}
