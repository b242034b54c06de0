import { test as base, expect } from '@playwright/test';
import sharp from 'sharp';

import { startStandIn } from '../tests/support/solve-stand-in';
import { button, startTrial, tap } from './support';

/** A test that asks for `standIn` has its uploads sent there, in place of the real server. */
export const test = base.extend({
  standIn: async ({ page }, provide) => {
    const standIn = await startStandIn();
    await page.route('**/solve', (route) => route.continue({ url: `${standIn.url}/solve` }));
    await provide(standIn);
    standIn.stop();
  },
});

export async function openScan(page) {
  await startTrial(page);
  await page.goto('/tools/scan');
}

export async function chooseFile(page, buffer, mimeType = 'image/png') {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Library');
  await (await chooser).setFiles({ name: 'problem', mimeType, buffer });
}

export async function pick(page, picture) {
  await chooseFile(page, await picture.toBuffer());
  await expect(button(page, 'Rotate')).toBeEnabled();
}

export const drawn = (width, height, shapes) =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`),
  ).png();

export const printed = (text) =>
  drawn(
    900,
    300,
    `<text x="450" y="175" font-family="DejaVu Sans" font-size="80" text-anchor="middle">${text}</text>`,
  ).flatten({
    background: '#F4F1EA',
  });

/** The size and format of an uploaded picture, and the colour at each point, given as shares of its sides. */
export async function look(upload, points = []) {
  const picture = sharp(Buffer.from(await upload.image.arrayBuffer()));
  const { width, height, format } = await picture.metadata();
  const pixels = await picture.raw().toBuffer();
  const colours = points.map(([x, y]) => {
    const at = 3 * (Math.floor(y * height) * width + Math.floor(x * width));
    return `#${[...pixels.subarray(at, at + 3)].map((level) => (level > 127 ? 'f' : '0')).join('')}`;
  });
  return { width, height, format, colours };
}

export const middleOf = ({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 });

export async function dragFrom(page, { x, y }, dx, dy) {
  await expect(page.getByTestId('tap-cover')).toHaveCount(0);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + dx, y + dy, { steps: 4 });
  await page.mouse.up();
}

export const drag = async (page, testId, dx, dy) =>
  dragFrom(page, middleOf(await page.getByTestId(testId).boundingBox()), dx, dy);
