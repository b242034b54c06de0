/** What goes behind the clear parts of a picture. Pixels are RGBA, a byte for each channel. */

export const hasClearParts = (rgba: Uint8Array) => rgba.some((level, at) => at % 4 === 3 && level < 128);

/** Whether the pixels are light writing on nothing, which a white backdrop would hide. */
export function isLightCutOut(rgba: Uint8Array): boolean {
  let cover = 0;
  let light = 0;
  for (let at = 0; at < rgba.length; at += 4) {
    const alpha = rgba[at + 3]! / 255;
    cover += alpha;
    light += alpha * rgba[at + 1]!;
  }
  return cover < rgba.length / 4 / 3 && light > cover * 160;
}

/** Makes the pixels opaque, in place. */
export function addBackdrop(rgba: Uint8Array): void {
  const backdrop = isLightCutOut(rgba) ? 0 : 255;
  for (let at = 0; at < rgba.length; at += 4) {
    const alpha = rgba[at + 3]! / 255;
    for (let channel = at; channel < at + 3; channel++) rgba[channel] = backdrop + alpha * (rgba[channel]! - backdrop);
    rgba[at + 3] = 255;
  }
}
