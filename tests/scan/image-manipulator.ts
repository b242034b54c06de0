/**
 * A stand-in for expo-image-manipulator on a phone, after its Kotlin and Swift source: it saves into the cache, has no
 * `extent`, throws on a crop outside the picture and, as on Android, makes clear pixels black in a JPEG.
 * A picture is its size and `at(x, y)`, which gives RGBA. A file holds the picture's number.
 */
import * as UPNG from 'upng-js';

import { disk } from '../support/expo-file-system';

const pictures = [];

export function savePicture(folder, picture) {
  const number = pictures.push(picture) - 1;
  const uri = `file:///cache/${folder}/${number}`;
  disk.set(uri, Buffer.from(String(number)));
  return { uri, width: picture.width, height: picture.height };
}

export function pictureAt(uri) {
  if (!uri.startsWith('data:')) return pictures[String(disk.get(uri))];
  const png = UPNG.decode(new Uint8Array(Buffer.from(uri.split(',')[1], 'base64')).buffer);
  const [rgba] = UPNG.toRGBA8(png);
  return { width: png.width, height: png.height, at: (x, y) => [...new Uint8Array(rgba, 4 * (y * png.width + x), 4)] };
}

const resize = (from, { width, height }) => ({
  width,
  height,
  at: (x, y) => from.at(Math.floor((x * from.width) / width), Math.floor((y * from.height) / height)),
});

function load(uri, { maxWidth = Infinity, maxHeight = Infinity } = {}) {
  const picture = pictureAt(uri);
  if (!picture) throw new Error(`Could not load the image: ${uri}`);
  const scale = Math.min(1, maxWidth / picture.width, maxHeight / picture.height);
  return resize(picture, { width: Math.round(scale * picture.width), height: Math.round(scale * picture.height) });
}

function crop(from, { originX, originY, width, height }) {
  if (originX + width > from.width || originY + height > from.height) throw new Error('Invalid crop options');
  return { width, height, at: (x, y) => from.at(originX + x, originY + y) };
}

function toPng({ width, height, at }) {
  const rgba = new Uint8Array(4 * width * height);
  for (let pixel = 0; pixel < width * height; pixel++)
    rgba.set(at(pixel % width, Math.floor(pixel / width)), 4 * pixel);
  return Buffer.from(UPNG.encode([rgba.buffer], width, height, 0));
}

function save(picture, { format, compress, base64 }) {
  const onBlack = ([red, green, blue, alpha]) => [...[red, green, blue].map((level) => (level * alpha) / 255), 255];
  const at = format === 'jpeg' ? (x, y) => onBlack(picture.at(x, y)) : picture.at;
  const saved = savePicture('ImageManipulator', { ...picture, at, format, compress });
  return { ...saved, base64: base64 && (format === 'png' ? toPng(picture) : disk.get(saved.uri)).toString('base64') };
}

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

export const ImageManipulator = {
  manipulate(uri, bounds) {
    const steps = [];
    const context = {
      crop: (rect) => (steps.push((picture) => crop(picture, rect)), context),
      resize: (size) => (steps.push((picture) => resize(picture, size)), context),
      async renderAsync() {
        const picture = steps.reduce((from, step) => step(from), load(uri, bounds));
        return { saveAsync: async (options) => save(picture, options), release() {} };
      },
      release() {},
    };
    return context;
  },
};
