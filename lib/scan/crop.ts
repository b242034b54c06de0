/** Sizes of pictures, and parts of them. */

export interface Size {
  width: number;
  height: number;
}

/** A part of a picture or a view. Each edge is a share of its width or height, from 0 to 1. */
export interface Crop {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const WHOLE: Crop = { left: 0, top: 0, right: 1, bottom: 1 };

/** The frame over the live camera. `cropUnderViewfinder` relies on its being centred. */
export const VIEWFINDER: Crop = { left: 0.06, top: 0.3, right: 0.94, bottom: 0.7 };

export const clamp = (value: number, least: number, most: number) => Math.min(Math.max(value, least), most);

const containScale = (size: Size, room: Size) => Math.min(room.width / size.width, room.height / size.height);

const scaled = ({ width, height }: Size, scale: number) => ({ width: width * scale, height: height * scale });

export const isLandscape = ({ width, height }: Size) => width > height;

/** The size at which all of a picture shows in `room`. */
export const fitInside = (picture: Size, room: Size): Size => scaled(picture, containScale(picture, room));

/** Whole pixels with at most this long edge. A smaller picture keeps its size. */
export function shrinkTo(picture: Size, longEdge: number): Size {
  const { width, height } = scaled(picture, Math.min(1, longEdge / Math.max(picture.width, picture.height)));
  return { width: Math.max(1, Math.round(width)), height: Math.max(1, Math.round(height)) };
}

/** The same part of a picture, after the picture has made a quarter turn clockwise. */
export const turnCrop = ({ left, top, right, bottom }: Crop): Crop => ({
  left: 1 - bottom,
  top: left,
  right: 1 - top,
  bottom: right,
});

/**
 * The part of a photo that lay under the viewfinder. The preview covers its view, so two sides of the photo may
 * never have shown. `isTurned` says that the photo is a quarter turn, either way, from the preview.
 */
export function cropUnderViewfinder(photo: Size, view: Size, isTurned: boolean): Crop {
  if (isTurned) return turnCrop(cropUnderViewfinder({ width: photo.height, height: photo.width }, view, false));
  const seen = fitInside(view, photo);
  const across = (edge: number) => 0.5 + ((edge - 0.5) * seen.width) / photo.width;
  const down = (edge: number) => 0.5 + ((edge - 0.5) * seen.height) / photo.height;
  const { left, top, right, bottom } = VIEWFINDER;
  return { left: across(left), top: down(top), right: across(right), bottom: down(bottom) };
}

/** Whole pixels, at least one each way and none outside the picture: the phones' croppers throw otherwise. */
export function pixelsOf(crop: Crop, { width, height }: Size) {
  const originX = clamp(Math.round(crop.left * width), 0, width - 1);
  const originY = clamp(Math.round(crop.top * height), 0, height - 1);
  return {
    originX,
    originY,
    width: clamp(Math.round(crop.right * width), originX + 1, width) - originX,
    height: clamp(Math.round(crop.bottom * height), originY + 1, height) - originY,
  };
}
