/** Pictures through the real server, its worker and the recognisers. */
import type { FastifyInstance } from 'fastify';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';

import { startServer } from '@/server/src/server';

import { blank, onPaper, post, printed, settingsWith } from './support';

let app: FastifyInstance;
beforeAll(async () => {
  app = await startServer(settingsWith());
});
afterAll(() => app.close());

async function read(image: Buffer): Promise<string> {
  const { status, body } = await post(app, { image, installId: 'test' });
  expect(status).toBe(200);
  return body.problemText ?? body.error;
}

test('a picture of 2x + 3 = 11 gets the whole solution', async () => {
  expect((await post(app, { image: await onPaper('2x + 3 = 11'), installId: 'test' })).body).toEqual({
    problemText: '2x + 3 = 11',
    steps: ['Subtract 3 from both sides: 2x = 8', 'Divide by 2: x = 4'],
    answer: 'x = 4',
  });
});

test.each([
  ['skewed-in-shadow', '7x − 8 = 4x + 96'],
  ['superscript', 'x² − 2x + 5 = 0'],
  ['divided-fractions', '(5/6) ÷ (1/6)'],
  ['stacked-equation', '(7x − 1)/6 = x/6'],
  ['numbered', '0.4x + 1 = 5'],
  ['instruction', '80 × 87 ÷ 4'],
  ['phone-number', 'no_math'],
])('%s.jpg reads as %s', async (name, expected) => {
  expect(await read(readFileSync(join(__dirname, 'pictures', `${name}.jpg`)))).toBe(expected);
});

test.each([
  ['4<sup>2</sup> + 9<sup>2</sup>', '4² + 9²'],
  ['3. 12 + 4', '12 + 4'],
  ['3.12 + 4', '3.12 + 4'],
  ['(b) 3 x 4 = ?', '3 × 4'],
  ['Solve 5x − 1 = 9 for x.', '5x − 1 = 9'],
  ['3 ⋅ 4 + 1', '3 × 4 + 1'],
  ['3 12 + 4', 'unsupported'],
  ['12     4 + 3', 'unsupported'],
  ['4y ⋅ + 9 = 5', 'unsupported'],
  ['10<sub>2</sub> + 3', 'unsupported'],
  ['9 ± 2', 'unsupported'],
  ['6x − 3', 'unsupported'],
  ['2x + 3 = 11\nx − 4 = 2', 'unsupported'],
  ['Subtract 4 from 2 + 9', 'unsupported'],
  ['Tom has 3 cats and buys 5.\nHow many has he now?', 'unsupported'],
  ['12/05/2027', 'no_math'],
  ['Meeting in room 12', 'no_math'],
])('%j reads as %s', async (markup, expected) => {
  expect(await read(await onPaper(markup))).toBe(expected);
});

describe('what phones send', () => {
  const PROBLEM = '18 + 25 × 3';
  const paper = async () => sharp(await onPaper(PROBLEM));
  const table = { top: 200, bottom: 200, left: 200, right: 200, background: '#302418' };

  test.each<[string, () => Promise<sharp.Sharp>]>([
    ['stored on its side, with an EXIF turn', async () => (await paper()).rotate(270).withMetadata({ orientation: 6 })],
    ['dark on transparent', async () => printed(PROBLEM)],
    ['white on transparent', async () => printed(`<span color="white">${PROBLEM}</span>`)],
    ['light on dark', async () => (await paper()).negate()],
    ['a sheet on a dark table', async () => (await paper()).extend(table)],
    ['a small WebP', async () => (await paper()).resize(240).webp()],
    ['in CMYK', async () => (await paper()).toColourspace('cmyk')],
  ])('%s', async (_, make) => {
    expect(await read(await (await make()).toBuffer())).toBe(PROBLEM);
  });

  test('a problem that the edge cuts through is refused', async () => {
    const { width, height } = await (await paper()).metadata();
    const cut = (await paper()).extract({ left: 95, top: 0, width: width - 95, height });
    expect(await read(await cut.toBuffer())).toBe('unsupported');
  });

  test.each([
    [1, 1],
    [4000, 1],
    [3, 3000],
  ])('a blank of %i by %i pixels has no maths', async (width, height) => {
    expect(await read(await blank(width, height).png().toBuffer())).toBe('no_math');
  });
});

test('the server does not start on weights with another hash', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'weights-'));
  writeFileSync(join(folder, 'en_PP-OCRv4_rec.onnx'), 'other weights');
  await expect(startServer(settingsWith({ MODEL_DIR: folder }))).rejects.toThrow('SHA-256');
  rmSync(folder, { recursive: true });
});
